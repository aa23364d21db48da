//! Stored photos.
//!
//! A table that references `media` installs the `track_media_reference` trigger on its key column.
//! The trigger keeps a referenced object alive and expires it when the reference goes, so no code
//! path has to delete objects itself.

mod access;
mod encoding;
mod framing;
pub mod handlers;
mod objects;
mod store;

pub use framing::FaceBox;
pub use store::MediaStore;
