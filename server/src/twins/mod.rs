//! Twin Finder: opted-in profiles, and the search for the most similar ones.

mod index;
pub mod profile;
pub mod search;
mod vectors;

pub use index::TwinIndex;
