//! The face, resampled to a fixed position and scale.
//!
//! Every length in this module's siblings is in pixels of this grid, about 0.56 mm each. Values
//! are natural logarithms of linear RGB, so exposure and colour cast only add a constant.

use std::array;

use super::plane::{Grid, HEIGHT, Mask, Plane, WIDTH};
use crate::crop::FaceCrop;
use crate::error::Rejection;
use crate::landmarks::Point;

/// Pixels between the outer eye corners.
const EYE_DISTANCE: f32 = 160.0;
/// Position of the outer eye corner on the left of the grid.
pub(super) const EYE_CORNER: Point = [48.0, 115.0];
/// Added before a logarithm, so that black pixels stay finite.
const LOG_OFFSET: f32 = 0.002;
/// A linear value above this has lost its ratio to the other channels.
const CLIPPING_LEVEL: f32 = 0.97;
/// Gaussian sigmas of the band that holds pores, fine lines and stubble.
const GRAIN_SIGMAS: [f32; 2] = [1.2, 2.4];

pub(super) struct AlignedFace {
    pub points: Vec<Point>,
    pub linear_rgb: Grid<[f32; 3]>,
    pub log_rgb: Grid<[f32; 3]>,
    pub log_luminance: Plane,
    /// `log_luminance`, band-passed to `GRAIN_SIGMAS`.
    pub grain: Plane,
    pub clipped: Mask,
    /// Pixels beyond the border of the crop.
    pub outside: Mask,
}

impl AlignedFace {
    pub fn new(crop: &FaceCrop) -> Result<Self, Rejection> {
        let origin = EYE_CORNER.map(|position| -position / EYE_DISTANCE);
        let viewport = crop.align_to_eyes()?.reframe(origin, 1.0 / EYE_DISTANCE);
        let linear_table = array::from_fn(|level| decode_srgb(level as f32 / 255.0));
        let linear_rgb = Grid::new(crop.resample(&viewport, [WIDTH, HEIGHT], &linear_table));
        let log_luminance = linear_rgb.map(|pixel| (compute_luminance(pixel) + LOG_OFFSET).ln());
        let [fine, coarse] = GRAIN_SIGMAS.map(|sigma| log_luminance.blur(sigma));
        Ok(Self {
            points: crop.project_landmarks(&viewport),
            log_rgb: linear_rgb.map(|pixel| pixel.map(|value| (value + LOG_OFFSET).ln())),
            log_luminance,
            grain: fine.subtract(&coarse),
            clipped: linear_rgb.map(|pixel| pixel.iter().any(|&value| value > CLIPPING_LEVEL)),
            outside: Mask::from_fn(|point| !crop.contains(viewport.map_to_crop(point))),
            linear_rgb,
        })
    }
}

pub(super) fn compute_luminance([red, green, blue]: [f32; 3]) -> f32 {
    0.2126 * red + 0.7152 * green + 0.0722 * blue
}

/// Converts an sRGB value from 0 to 1 to linear light.
fn decode_srgb(value: f32) -> f32 {
    if value <= 0.04045 {
        return value / 12.92;
    }
    ((value + 0.055) / 1.055).powf(2.4)
}
