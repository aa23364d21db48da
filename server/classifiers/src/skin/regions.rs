//! The pixels that count as skin: landmark polygons without hair, beard and shadow.

use std::sync::LazyLock;

use serde::Deserialize;

use super::face::AlignedFace;
use super::lines::Lines;
use super::plane::Mask;
use super::statistics::compute_median;
use crate::error::Rejection;

const EYE_OUTLINES: [[usize; 16]; 2] = [
    [
        33, 7, 163, 144, 145, 153, 154, 155, 133, 173, 157, 158, 159, 160, 161, 246,
    ],
    [
        263, 249, 390, 373, 374, 380, 381, 382, 362, 398, 384, 385, 386, 387, 388, 466,
    ],
];
/// An open eye covers about 600 pixels.
const MIN_EYE_PIXELS: usize = 250;
/// For each cheek and the nose, which cover 1,000 to 2,000 pixels each.
const MIN_REGION_PIXELS: usize = 400;
/// Luminance below this fraction of the face's median is hair or shadow.
const SHADOW_RATIO: f32 = 0.4;
/// The same for the forehead and chin, where light hair is common and shading is slight.
const HAIR_RATIO: f32 = 0.55;
/// What shows between the strands of a fuller fringe lies in their shadow.
const MIN_FOREHEAD_COVERAGE: f32 = 0.5;
const MIN_CHIN_COVERAGE: f32 = 0.6;
/// A chin with more than this multiple of the cheeks' grain has stubble.
const MAX_CHIN_GRAIN_RATIO: f32 = 1.6;

/// Landmark indices of each region's polygon. The app draws the same outlines.
#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct Outlines {
    forehead: Vec<usize>,
    right_cheek: Vec<usize>,
    left_cheek: Vec<usize>,
    nose: Vec<usize>,
    chin: Vec<usize>,
}

static OUTLINES: LazyLock<Outlines> = LazyLock::new(|| {
    serde_json::from_str(include_str!("regions.json"))
        .expect("regions.json must hold five outlines")
});

pub(super) struct Regions {
    pub eyes: [Mask; 2],
    /// Empty under a fringe.
    pub forehead: Mask,
    pub cheeks: [Mask; 2],
    /// Cheek pixels on a hair, a smile fold or the edge of a frame too faint to be refused.
    pub cheek_lines: Mask,
    pub nose: Mask,
    /// Empty under a beard or stubble.
    pub chin: Mask,
}

impl Regions {
    pub fn locate(face: &AlignedFace) -> Result<Self, Rejection> {
        let fill = |indices: &[usize]| Mask::fill_polygon(&face.points, indices);
        let eyes = EYE_OUTLINES.map(|indices| fill(&indices).exclude(&face.outside));
        if eyes.iter().any(|eye| eye.count_pixels() < MIN_EYE_PIXELS) {
            return Err(Rejection::EyesNotVisible);
        }

        let polygons = [&OUTLINES.right_cheek, &OUTLINES.left_cheek, &OUTLINES.nose];
        let [right, left, nose] = polygons.map(|indices| fill(indices));
        let median = compute_median(face.log_luminance.select(&right.unite(&left).unite(&nose)));
        let smoothed = face.log_luminance.blur(1.0);
        let find_darker = |ratio: f32| {
            let limit = median + ratio.ln();
            smoothed.map(|value| value < limit).unite(&face.outside)
        };
        let shadow = find_darker(SHADOW_RATIO).dilate(3);
        let [right, left, nose] = [right, left, nose].map(|mask| mask.exclude(&shadow));
        if [&right, &left, &nose]
            .iter()
            .any(|mask| mask.count_pixels() < MIN_REGION_PIXELS)
        {
            return Err(Rejection::SkinNotVisible);
        }

        let hair = find_darker(HAIR_RATIO).dilate(4);
        let lines = Lines::find(&face.grain);
        let fringe = hair.unite(&lines.steep.dilate(2));
        let forehead = keep_uncovered(&fill(&OUTLINES.forehead), &fringe, MIN_FOREHEAD_COVERAGE);
        let chin = keep_uncovered(&fill(&OUTLINES.chin), &hair, MIN_CHIN_COVERAGE);
        let both_cheeks = right.unite(&left);
        let cheek_grain = measure_grain(face, &both_cheeks);
        let is_shaven = measure_grain(face, &chin) <= MAX_CHIN_GRAIN_RATIO * cheek_grain;
        Ok(Self {
            eyes,
            forehead,
            cheeks: [right, left],
            cheek_lines: both_cheeks.combine(&lines.all.dilate(2), |cheek, line| cheek && line),
            nose,
            chin: chin.map(|selected| selected && is_shaven),
        })
    }

    /// Returns the forehead and cheeks, where the shape of the face adds little contrast.
    pub fn get_flat_skin(&self) -> Mask {
        self.forehead.unite(&self.cheeks[0]).unite(&self.cheeks[1])
    }

    /// Returns the forehead, cheeks and nose, where no beard grows.
    pub fn get_upper_skin(&self) -> Mask {
        self.get_flat_skin().unite(&self.nose)
    }
}

/// Returns the median magnitude of the grain inside `mask`.
pub(super) fn measure_grain(face: &AlignedFace, mask: &Mask) -> f32 {
    compute_median(face.grain.map(f32::abs).select(mask))
}

/// Returns `region` without `cover`, or nothing when less than `min_coverage` of it remains.
fn keep_uncovered(region: &Mask, cover: &Mask, min_coverage: f32) -> Mask {
    let uncovered = region.exclude(cover);
    let is_sufficient = uncovered.get_coverage(region) >= min_coverage;
    uncovered.map(|selected| selected && is_sufficient)
}
