//! The four skin measurements and their scales.
//!
//! Each compares skin with the skin around it. The constants are fitted on the London Set's rows
//! 1, 3, 5, ... (zero-based); docs/skin-and-mood.md has the results on the other rows.

use super::face::AlignedFace;
use super::lighting::Lighting;
use super::plane::{Mask, MaskedBlur, Plane};
use super::regions::{Regions, measure_grain};
use super::statistics::{compute_mean, compute_quantile_mean};
use super::{SkinResult, SkinTone};

/// Pixels around the regions that a blur may read.
const SUPPORT_MARGIN: usize = 2;
/// Pixels around a clipped one that share its glare.
const GLARE_MARGIN: usize = 2;
/// Smaller log contrasts are quantization; the floor keeps their logarithm finite.
const MIN_CONTRAST: f32 = 1e-3;

const BLOTCH_SIGMAS: [f32; 2] = [2.0, 5.0];
/// Weight of lightness against the red-to-green ratio in a blotch's contrast.
const BLOTCH_LIGHTNESS_WEIGHT: f32 = 0.7;

const ERYTHEMA_SIGMA: f32 = 3.0;
const REDDEST_QUANTILES: [f32; 2] = [0.95, 1.0];
const BASELINE_QUANTILES: [f32; 2] = [0.0, 0.3];

const HIGHLIGHT_SIGMAS: [f32; 2] = [1.5, 12.0];
const HIGHLIGHT_QUANTILES: [f32; 2] = [0.95, 1.0];
const MATTE_QUANTILES: [f32; 2] = [0.4, 0.7];
const FOREHEAD_SHINE_WEIGHT: f32 = 2.0 / 3.0;
/// Mean log ratio of the nose's highlights to the forehead's. Subtracting it keeps the scale when
/// a fringe hides the forehead.
const NOSE_SHINE_OFFSET: f32 = 0.8;

/// A linear map from a measurement to points.
struct Scale {
    /// Corrected measurement that scores `center_score`.
    center: f32,
    center_score: f32,
    points_per_unit: f32,
    /// Surface reflection has more log contrast on deeper skin. This slope removes that trend.
    lightness_slope: f32,
    /// A sharper photo has more contrast. This slope removes that trend.
    sharpness_slope: f32,
}

const TEXTURE_SCALE: Scale = Scale {
    center: -4.8,
    center_score: 60.0,
    points_per_unit: -57.0,
    lightness_slope: 0.62,
    sharpness_slope: 0.34,
};
const EVENNESS_SCALE: Scale = Scale {
    center: -4.62,
    center_score: 60.0,
    points_per_unit: -67.0,
    lightness_slope: 0.58,
    sharpness_slope: 0.1,
};
const REDNESS_SCALE: Scale = Scale {
    center: 0.475,
    center_score: 40.0,
    points_per_unit: 152.0,
    lightness_slope: 0.0,
    sharpness_slope: 0.0,
};
const SHINE_SCALE: Scale = Scale {
    center: -2.51,
    center_score: 40.0,
    points_per_unit: 46.0,
    lightness_slope: 1.0,
    sharpness_slope: 0.0,
};

#[derive(Debug)]
pub(super) struct Measurements {
    grain: f32,
    blotches: f32,
    erythema: f32,
    highlights: f32,
    lightness: f32,
    sharpness: f32,
}

impl Measurements {
    pub fn measure(
        face: &AlignedFace,
        regions: &Regions,
        lighting: &Lighting,
        sharpness: f32,
    ) -> Self {
        let support = regions
            .get_upper_skin()
            .unite(&regions.chin)
            .dilate(SUPPORT_MARGIN);

        let excluded = face
            .clipped
            .dilate(GLARE_MARGIN)
            .unite(&regions.cheek_lines);
        let flat_skin = regions.get_flat_skin().exclude(&excluded);
        Self {
            grain: take_log(measure_grain(face, &flat_skin)),
            blotches: take_log(measure_blotches(
                face,
                &flat_skin,
                &support.exclude(&excluded),
            )),
            erythema: measure_erythema(face, regions, &support.exclude(&face.clipped)).sqrt(),
            highlights: measure_log_highlights(face, regions, &support),
            lightness: lighting.get_lightness(),
            sharpness,
        }
    }

    pub fn to_result(&self, tone: SkinTone) -> SkinResult {
        SkinResult {
            texture: self.compute_score(self.grain, &TEXTURE_SCALE),
            evenness: self.compute_score(self.blotches, &EVENNESS_SCALE),
            redness: self.compute_score(self.erythema, &REDNESS_SCALE),
            shine: self.compute_score(self.highlights, &SHINE_SCALE),
            tone,
        }
    }

    fn compute_score(&self, measurement: f32, scale: &Scale) -> u8 {
        let corrected = measurement + scale.lightness_slope * self.lightness
            - scale.sharpness_slope * self.sharpness;
        let score = scale.center_score + scale.points_per_unit * (corrected - scale.center);
        score.clamp(0.0, 100.0).round() as u8
    }
}

fn take_log(contrast: f32) -> f32 {
    contrast.max(MIN_CONTRAST).ln()
}

/// Returns the mean contrast of colour and lightness patches a few millimetres wide.
fn measure_blotches(face: &AlignedFace, skin: &Mask, support: &Mask) -> f32 {
    let [fine, coarse] = BLOTCH_SIGMAS.map(|sigma| MaskedBlur::new(support, sigma));
    let remove_coarse = |plane: &Plane| plane.subtract(&coarse.apply(plane));
    // The second pass removes the curvature that the shape of a cheek leaves after the first.
    let filter_band = |plane: &Plane| fine.apply(&remove_coarse(&remove_coarse(plane)));
    let color = filter_band(&face.log_rgb.map(|[red, green, _]| red - green));
    let contrast = color.combine(&filter_band(&face.log_luminance), |color, lightness| {
        (color.powi(2) + (BLOTCH_LIGHTNESS_WEIGHT * lightness).powi(2)).sqrt()
    });
    compute_mean(&contrast.select(skin))
}

/// Returns how much redder the reddest skin is than the least red.
///
/// Haemoglobin absorbs green more than red and blue, whereas melanin's absorption rises evenly
/// from red to blue, so this weighting of the channels responds to blood and not to tone.
/// The chin counts only among the reddest skin, because unseen stubble lowers its redness.
fn measure_erythema(face: &AlignedFace, regions: &Regions, support: &Mask) -> f32 {
    let index = face
        .log_rgb
        .map(|[red, green, blue]| red - 1.7 * green + 0.7 * blue);
    let index = MaskedBlur::new(support, ERYTHEMA_SIGMA).apply(&index);
    let select = |mask: &Mask| index.select(&mask.exclude(&face.clipped));
    let upper_skin = regions.get_upper_skin();
    let reddest =
        compute_quantile_mean(select(&upper_skin.unite(&regions.chin)), REDDEST_QUANTILES);
    (reddest - compute_quantile_mean(select(&upper_skin), BASELINE_QUANTILES)).max(0.0)
}

/// Returns the log contrast of the brightest spots of the forehead and nose over their matte skin.
fn measure_log_highlights(face: &AlignedFace, regions: &Regions, support: &Mask) -> f32 {
    let green = face.log_rgb.map(|[_, green, _]| green);
    let [fine, coarse] =
        HIGHLIGHT_SIGMAS.map(|sigma| MaskedBlur::new(support, sigma).apply(&green));
    let band = fine.subtract(&coarse);
    let measure_region = |region: &Mask| {
        let [bright, matte] = [HIGHLIGHT_QUANTILES, MATTE_QUANTILES]
            .map(|quantiles| compute_quantile_mean(band.select(region), quantiles));
        take_log(bright - matte)
    };
    let nose = measure_region(&regions.nose) - NOSE_SHINE_OFFSET;
    if regions.forehead.count_pixels() == 0 {
        return nose;
    }
    FOREHEAD_SHINE_WEIGHT * measure_region(&regions.forehead) + (1.0 - FOREHEAD_SHINE_WEIGHT) * nose
}
