//! The conditions under which a photo gets a retake message instead of values.

use std::f32::consts::LN_2;

use super::face::AlignedFace;
use super::glasses::measure_frame_evidence;
use super::lighting::Lighting;
use super::plane::Plane;
use super::regions::Regions;
use super::statistics::{compute_mean, compute_median};
use crate::error::Rejection;

const MIN_CHROMA: f32 = 0.05;
const MAX_CLIPPED_FRACTION: f32 = 0.25;
const MAX_FRAME_EVIDENCE: f32 = -0.15;
const MAX_CHEEK_LINE_FRACTION: f32 = 0.85;
const MIN_LIGHT_LEVEL: f32 = -2.4;
const MIN_SCLERA_WHITENESS: f32 = 0.08;
const MAX_SIDE_LIGHT_STOPS: f32 = 0.8;
const MIN_SHARPNESS: f32 = -1.35;

#[derive(Debug)]
pub(super) struct Quality {
    /// Mean log ratio of the skin's strongest channel to its weakest.
    chroma: f32,
    clipped_fraction: f32,
    frame_evidence: f32,
    /// Near 1 when hair or fabric covers the cheeks.
    cheek_line_fraction: f32,
    /// Log green of the sclera, so that deep skin does not count as underexposure.
    light_level: f32,
    /// How much bluer the sclera is than the skin, as a log ratio. A closed lid gives 0, and a
    /// blue mask over the cheeks a negative value.
    sclera_whiteness: f32,
    side_light_stops: f32,
    /// Log ratio of fine to coarse detail around the eyes: focus, whatever the skin's texture.
    pub sharpness: f32,
}

impl Quality {
    pub fn measure(face: &AlignedFace, regions: &Regions, lighting: &Lighting) -> Self {
        let skin = regions.get_upper_skin();
        let chroma = face
            .log_rgb
            .map(|[r, g, b]| r.max(g).max(b) - r.min(g).min(b));
        let [red, _, blue] = lighting.get_reflectance();
        let cheeks = regions.cheeks.each_ref();
        let [right, left] = cheeks.map(|cheek| compute_median(face.log_luminance.select(cheek)));
        Self {
            chroma: compute_mean(&chroma.select(&skin)),
            clipped_fraction: 1.0 - skin.exclude(&face.clipped).get_coverage(&skin),
            frame_evidence: measure_frame_evidence(face, lighting),
            cheek_line_fraction: regions
                .cheek_lines
                .get_coverage(&cheeks[0].unite(cheeks[1])),
            light_level: lighting.sclera[1],
            sclera_whiteness: red - blue,
            side_light_stops: (right - left).abs() / LN_2,
            sharpness: measure_sharpness(face, regions),
        }
    }

    /// Returns the first failed condition. A cause comes before the conditions that it disturbs.
    pub fn validate(&self) -> Result<(), Rejection> {
        let failures = [
            (
                self.clipped_fraction > MAX_CLIPPED_FRACTION,
                Rejection::PhotoOverexposed,
            ),
            (self.light_level < MIN_LIGHT_LEVEL, Rejection::PhotoTooDark),
            (self.chroma < MIN_CHROMA, Rejection::PhotoGreyscale),
            (
                self.frame_evidence > MAX_FRAME_EVIDENCE,
                Rejection::GlassesDetected,
            ),
            (
                self.cheek_line_fraction > MAX_CHEEK_LINE_FRACTION,
                Rejection::SkinNotVisible,
            ),
            (
                self.side_light_stops > MAX_SIDE_LIGHT_STOPS,
                Rejection::LightUneven,
            ),
            (self.sharpness < MIN_SHARPNESS, Rejection::PhotoBlurred),
            (
                self.sclera_whiteness < -MIN_SCLERA_WHITENESS,
                Rejection::SkinNotVisible,
            ),
            (
                self.sclera_whiteness < MIN_SCLERA_WHITENESS,
                Rejection::EyesNotVisible,
            ),
        ];
        match failures.into_iter().find(|(has_failed, _)| *has_failed) {
            Some((_, rejection)) => Err(rejection),
            None => Ok(()),
        }
    }
}

fn measure_sharpness(face: &AlignedFace, regions: &Regions) -> f32 {
    let eye_zone = regions.eyes[0].unite(&regions.eyes[1]).dilate(3);
    let measure_energy = |band: Plane| {
        compute_mean(&band.map(|value| value * value).select(&eye_zone)).max(f32::EPSILON)
    };
    let green = face.log_rgb.map(|[_, green, _]| green);
    let fine = measure_energy(green.subtract(&green.blur(1.0)));
    let coarse = measure_energy(green.blur(1.5).subtract(&green.blur(4.0)));
    0.5 * (fine / coarse).ln()
}
