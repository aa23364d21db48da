//! Skin metrics, measured inside landmark regions at a fixed face scale.

mod face;
mod glasses;
mod lighting;
mod lines;
mod metrics;
mod plane;
mod quality;
mod regions;
mod statistics;
mod tone;

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::crop::FaceCrop;
use crate::error::Rejection;
use face::AlignedFace;
use lighting::Lighting;
use metrics::Measurements;
use quality::Quality;
use regions::Regions;
pub use tone::SkinTone;

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
pub struct SkinResult {
    /// Higher is smoother.
    #[schema(maximum = 100)]
    pub texture: u8,
    /// Higher is more even.
    #[schema(maximum = 100)]
    pub evenness: u8,
    /// Level of redness relative to the rest of the face.
    #[schema(maximum = 100)]
    pub redness: u8,
    /// Level of surface reflection on the forehead and nose.
    #[schema(maximum = 100)]
    pub shine: u8,
    pub tone: SkinTone,
}

/// Measures the skin of the face in `crop`.
///
/// # Errors
/// The first reason for which the photo cannot give a reliable measurement.
pub fn analyze_skin(crop: &FaceCrop) -> Result<SkinResult, Rejection> {
    let face = AlignedFace::new(crop)?;
    let regions = Regions::locate(&face)?;
    let lighting = Lighting::estimate(&face, &regions);
    let quality = Quality::measure(&face, &regions, &lighting);
    quality.validate()?;
    let measurements = Measurements::measure(&face, &regions, &lighting, quality.sharpness);
    Ok(measurements.to_result(tone::classify_tone(&lighting)))
}
