//! The light on the face, read from the white of the eyes, which is alike in all skin tones.

use std::array;
use std::ops::Range;

use super::face::AlignedFace;
use super::plane::Mask;
use super::regions::Regions;
use super::statistics::compute_median;

/// Ranks by brightness of the pixels of one eye. The first four are skipped as catchlights.
const BRIGHTEST_RANKS: Range<usize> = 4..20;
const NEXT_RANKS: Range<usize> = 20..60;
/// Narrow or smiling eyes shade the sclera, and their brightness then falls faster with rank.
/// This multiple of the fall between the two rank ranges restores the unshaded value.
const EYELID_SHADOW_GAIN: f32 = 1.2;
/// Skin reflects less red than an unshaded sclera, by at least this log ratio. A darker sclera
/// lies in the shadow of a squint or a brow, and is raised to this bound.
const MIN_SCLERA_MARGIN: f32 = 0.08;
/// Weight of the skin's blue-to-red ratio, a second sign of pigment, in `get_lightness`.
const PIGMENT_WEIGHT: f32 = 0.25;

/// Log RGB values of the light reference and of the skin under the same light.
pub(super) struct Lighting {
    pub sclera: [f32; 3],
    pub skin: [f32; 3],
}

impl Lighting {
    pub fn estimate(face: &AlignedFace, regions: &Regions) -> Self {
        let [right, left] = regions.eyes.each_ref().map(|eye| measure_sclera(face, eye));
        let pixels = face.log_rgb.select(&regions.get_upper_skin());
        let skin: [f32; 3] = array::from_fn(|channel| {
            compute_median(pixels.iter().map(|pixel| pixel[channel]).collect())
        });
        let sclera: [f32; 3] = array::from_fn(|channel| (right[channel] + left[channel]) / 2.0);
        let shadow = (skin[0] + MIN_SCLERA_MARGIN - sclera[0]).max(0.0);
        Self {
            sclera: sclera.map(|value| value + shadow),
            skin,
        }
    }

    /// Returns the skin's log RGB relative to the sclera, free of exposure and colour cast.
    pub fn get_reflectance(&self) -> [f32; 3] {
        array::from_fn(|channel| self.skin[channel] - self.sclera[channel])
    }

    /// Returns a log lightness of the skin: near -0.2 for the lightest and -1.5 for the deepest.
    pub fn get_lightness(&self) -> f32 {
        let [red, _, blue] = self.get_reflectance();
        red + PIGMENT_WEIGHT * (blue - red)
    }
}

/// `Regions::locate` guarantees that `eye` has more pixels than `NEXT_RANKS` reads.
fn measure_sclera(face: &AlignedFace, eye: &Mask) -> [f32; 3] {
    let mut pixels = face.log_rgb.select(eye);
    pixels.sort_unstable_by(|left, right| right[1].total_cmp(&left[1]));
    array::from_fn(|channel| {
        let [brightest, next] = [BRIGHTEST_RANKS, NEXT_RANKS].map(|ranks| {
            let ranked = &pixels[ranks];
            ranked.iter().map(|pixel| pixel[channel]).sum::<f32>() / ranked.len() as f32
        });
        brightest + EYELID_SHADOW_GAIN * (brightest - next)
    })
}
