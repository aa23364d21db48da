//! The signed-in user's account: profile, export and deletion.

pub mod deletion;
pub mod deletion_pages;
pub mod export;
pub mod profile;
mod user;

pub use user::{Role, User, get_user, grant_moderator, lock_user};
