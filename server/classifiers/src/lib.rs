//! Skin, mood and attractiveness classifiers, free of HTTP and SQL.
//!
//! Every function is synchronous and CPU-bound: call the image analyses on a blocking thread.

mod crop;
mod embedding;
mod error;
mod landmarks;
mod mood;
mod skin;

pub use crop::{FaceCrop, MAX_CROP_SIDE};
pub use embedding::{
    EMBEDDING_DIMENSIONS, Embedding, estimate_attractiveness, transform_twin_embedding,
};
pub use error::{InputError, Rejection};
pub use landmarks::{LANDMARK_COUNT, Landmarks};
pub use mood::{MoodClassifier, MoodError, MoodLabel, MoodResult};
pub use skin::{SkinResult, SkinTone, analyze_skin};

/// Stored with every result. Increment it when a formula, constant or model changes a value.
pub const ANALYSIS_VERSION: i32 = 1;
