//! Stars: posts made from face scans, their feeds and their likes.
//!
//! A writer locks its user's row before a post's row.

mod cursor;
pub mod feed;
pub mod likes;
mod post;
pub mod share;

pub use cursor::{Cursor, PageQuery, QUERY_LIMIT, split_page};
pub use post::{Post, PostStatus, build_not_found_error, expire_recent_posts, list_own_posts};
