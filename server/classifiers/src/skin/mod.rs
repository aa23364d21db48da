//! Skin metrics, measured inside landmark regions at a fixed face scale.

mod plane;
mod statistics;

use std::array;

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::crop::FaceCrop;
use crate::error::Rejection;
use plane::{Grid, Mask, Plane, SIDE};
use statistics::{compute_mean, compute_median, compute_quantile_mean};

const FOREHEAD: &[usize] = &[69, 67, 109, 10, 338, 297, 299, 337, 9, 108];
const RIGHT_CHEEK: &[usize] = &[117, 118, 119, 101, 205, 187, 123, 116];
const LEFT_CHEEK: &[usize] = &[346, 347, 348, 330, 425, 411, 352, 345];
const NOSE: &[usize] = &[6, 122, 196, 236, 134, 45, 4, 275, 363, 456, 419, 351];
const EYES: [[usize; 16]; 2] = [
    [
        33, 7, 163, 144, 145, 153, 154, 155, 133, 173, 157, 158, 159, 160, 161, 246,
    ],
    [
        263, 249, 390, 373, 374, 380, 381, 382, 362, 398, 384, 385, 386, 387, 388, 466,
    ],
];

/// Category of the individual typology angle, from lightest to deepest.
#[derive(Debug, Clone, Copy, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum SkinTone {
    Fair,
    Light,
    Medium,
    Tan,
    Deep,
}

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

fn require(condition: bool, rejection: Rejection) -> Result<(), Rejection> {
    condition.then_some(()).ok_or(rejection)
}

/// Measures the skin of the face in `crop`.
///
/// # Errors
/// The first reason for which the photo cannot give a reliable measurement.
pub fn analyze_skin(crop: &FaceCrop) -> Result<SkinResult, Rejection> {
    let viewport = crop.align_to_eyes()?.reframe([-0.3, -0.7], 1.0 / 160.0);
    let points = crop.project_landmarks(&viewport);
    let linear_table = array::from_fn(|level| match level as f32 / 255.0 {
        value if value <= 0.04045 => value / 12.92,
        value => ((value + 0.055) / 1.055).powf(2.4),
    });
    let linear = Grid::new(crop.resample(&viewport, SIDE, &linear_table));
    let get_luminance = |[r, g, b]: [f32; 3]| 0.2126 * r + 0.7152 * g + 0.0722 * b;
    let luminance = linear.map(get_luminance);
    let log_rgb = linear.map(|pixel| pixel.map(|value| (value + 0.002).ln()));
    let log_luminance = luminance.map(|value| (value + 0.002).ln());

    let eyes = EYES.map(|indices| Mask::fill_polygon(&points, &indices));
    require(
        eyes.iter().all(|eye| eye.count_pixels() >= 300),
        Rejection::EyesNotVisible,
    )?;
    let [forehead, right, left, nose] = [FOREHEAD, RIGHT_CHEEK, LEFT_CHEEK, NOSE]
        .map(|indices| Mask::fill_polygon(&points, indices));
    let median = compute_median(luminance.select(&right.unite(&left).unite(&nose)));
    let outside = Mask::from_fn(|point| !crop.contains(viewport.map_to_crop(point)));
    let occluded = luminance
        .blur(1.0)
        .map(|value| value < 0.4 * median)
        .unite(&outside)
        .dilate(3);
    let [forehead, right, left, nose] =
        [forehead, right, left, nose].map(|mask| mask.exclude(&occluded));
    require(
        [&right, &left, &nose]
            .iter()
            .all(|mask| mask.count_pixels() >= 300),
        Rejection::SkinNotVisible,
    )?;
    let flat = forehead.unite(&right).unite(&left);
    let skin = flat.unite(&nose);

    let log_skin: [f32; 3] =
        array::from_fn(|channel| compute_median(log_rgb.map(|pixel| pixel[channel]).select(&skin)));
    let mut log_sclera = [0.0; 3];
    for eye in &eyes {
        let mut pixels = log_rgb.select(eye);
        pixels.sort_by(|a, b| b[1].total_cmp(&a[1]));
        for pixel in &pixels[4..20] {
            log_sclera = array::from_fn(|channel| log_sclera[channel] + pixel[channel] / 32.0);
        }
    }
    let green = log_rgb.map(|pixel| pixel[1]);
    let eye_zone = eyes[0].unite(&eyes[1]).dilate(3);
    let get_energy =
        |band: Plane| compute_mean(&band.map(|value| value * value).select(&eye_zone)) + 1e-9;
    let sharpness = 0.5
        * (get_energy(green.subtract(&green.blur(1.0)))
            / get_energy(green.blur(1.5).subtract(&green.blur(4.0))))
        .ln();
    let chroma = log_rgb.map(|[r, g, b]| r.max(g).max(b) - r.min(g).min(b));
    let clipped = linear.map(|pixel| f32::from(pixel.iter().any(|&value| value > 0.97)));
    let side_light =
        compute_median(log_luminance.select(&left)) - compute_median(log_luminance.select(&right));
    require(
        compute_mean(&chroma.select(&skin)) >= 0.05,
        Rejection::PhotoGreyscale,
    )?;
    require(
        compute_mean(&clipped.select(&skin)) <= 0.25,
        Rejection::PhotoOverexposed,
    )?;
    require(log_sclera[1] >= -2.5, Rejection::PhotoTooDark)?;
    require(side_light.abs() <= 0.485, Rejection::LightUneven)?;
    require(sharpness >= -1.25, Rejection::PhotoBlurred)?;

    let support = skin.dilate(3).map(f32::from);
    let blur_skin = |plane: &Plane, sigma| {
        let weighted = plane.combine(&support, |value, weight| value * weight);
        weighted
            .blur(sigma)
            .combine(&support.blur(sigma), |sum, weight| sum / weight.max(1e-4))
    };
    let filter_band =
        |plane: &Plane, fine, coarse| blur_skin(plane, fine).subtract(&blur_skin(plane, coarse));
    let tone_term = 0.5 * (log_skin[1] - log_sclera[1] + 0.15).min(0.0);
    let grain = log_luminance
        .blur(1.2)
        .subtract(&log_luminance.blur(2.4))
        .map(f32::abs);
    let blotches = filter_band(&log_rgb.map(|[r, _, b]| r - b), 2.0, 5.0).combine(
        &filter_band(&log_luminance, 2.0, 5.0),
        |color, lightness| color.hypot(0.5 * lightness),
    );
    let erythema = blur_skin(&log_rgb.map(|[r, g, b]| r - 1.7 * g + 0.7 * b), 2.0).select(&skin);
    let highlights = filter_band(&log_rgb.map(|[r, _, b]| b - 0.5 * r), 1.5, 10.0);
    let take_log = |value: f32| value.max(1e-6).ln();
    let get_shine = |mask| take_log(compute_quantile_mean(highlights.select(mask), 0.8, 1.0));
    let texture =
        take_log(compute_median(grain.select(&flat))) + tone_term - 0.4 * (sharpness + 0.5);
    let evenness = take_log(compute_mean(&blotches.select(&flat))) + tone_term;
    let redness = take_log(
        compute_quantile_mean(erythema.clone(), 0.9, 1.0)
            - compute_quantile_mean(erythema, 0.0, 0.3),
    );
    let shine = 0.75 * (get_shine(&forehead) + 2.82) + 0.25 * (get_shine(&nose) + 1.88) + tone_term;

    let reference = [-0.76, -0.86, -0.88];
    let color: [f32; 3] = array::from_fn(|channel| {
        (log_skin[channel] - log_sclera[channel] + reference[channel]).exp()
    });
    let (y, z) = (
        get_luminance(color).cbrt(),
        ((0.0193 * color[0] + 0.1192 * color[1] + 0.9505 * color[2]) / 1.089).cbrt(),
    );
    let to_score = |value: f32| value.clamp(0.0, 100.0).round() as u8;
    Ok(SkinResult {
        texture: to_score(60.0 - 65.0 * (texture + 4.85)),
        evenness: to_score(60.0 - 65.0 * (evenness + 4.25)),
        redness: to_score(40.0 + 42.0 * (redness + 1.54)),
        shine: to_score(40.0 + 48.0 * shine),
        tone: match (116.0 * y - 66.0).atan2(200.0 * (y - z)).to_degrees() {
            55.0.. => SkinTone::Fair,
            41.0.. => SkinTone::Light,
            28.0.. => SkinTone::Medium,
            -10.0.. => SkinTone::Tan,
            _ => SkinTone::Deep,
        },
    })
}
