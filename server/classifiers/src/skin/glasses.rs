//! Detection of glasses, as unbroken lines across the nose bridge and under both eyes.

use std::ops::Range;

use super::face::{AlignedFace, EYE_CORNER};
use super::lighting::Lighting;
use super::statistics::compute_median;

const NOSE_BRIDGE_LANDMARK: usize = 168;
/// Search windows. Rows are offsets from the eye line; columns are offsets from the nose bridge.
const BRIDGE_ROWS: Range<isize> = -26..14;
const BRIDGE_COLUMNS: Range<isize> = -16..16;
const RIM_ROWS: Range<isize> = 24..66;
const RIM_COLUMNS: [Range<isize>; 2] = [-80..-36, 36..80];
/// Half thicknesses of the lines searched for: wire frames and plastic frames.
const HALF_THICKNESSES: [isize; 2] = [3, 6];
/// Added to linear values and to contrasts before a logarithm, so that noise is not a line.
const NOISE_FLOOR: f32 = 0.01;
/// Cost of a path's step to a neighbouring row, in log contrast.
const STEP_PENALTY: f32 = 0.15;
/// Share of a window's median log contrast that is discounted, as wrinkles and a sharpened photo
/// raise the whole window while a frame raises one path.
const BACKGROUND_WEIGHT: f32 = 0.5;
/// Weight of the bridge against the rims, which the folds under the eyes resemble.
const BRIDGE_WEIGHT: f32 = 0.6;
/// Rimless glasses show only a bridge, which must then be stronger by this log contrast.
const RIMLESS_MARGIN: f32 = 0.3;
/// Folds and frames both have more log contrast on deeper skin. This slope removes that trend.
const LIGHTNESS_SLOPE: f32 = 0.3;

/// Returns the strength of the evidence for a frame, in log contrast above the skin's own.
pub(super) fn measure_frame_evidence(face: &AlignedFace, lighting: &Lighting) -> f32 {
    let bridge = trace_line(face, BRIDGE_COLUMNS, BRIDGE_ROWS);
    let [right, left] = RIM_COLUMNS.map(|columns| trace_line(face, columns, RIM_ROWS));
    let full_frame = BRIDGE_WEIGHT * bridge + (1.0 - BRIDGE_WEIGHT) * right.min(left);
    full_frame.max(bridge - RIMLESS_MARGIN) + LIGHTNESS_SLOPE * lighting.get_lightness()
}

/// Returns the mean log contrast of the best left-to-right path through a window, found by
/// dynamic programming, minus the discount for the window's background.
fn trace_line(face: &AlignedFace, columns: Range<isize>, rows: Range<isize>) -> f32 {
    let center_column = face.points[NOSE_BRIDGE_LANDMARK][0] as isize;
    let eye_row = EYE_CORNER[1] as isize;
    let mut totals = vec![0.0; rows.len()];
    let mut contrasts = Vec::new();
    for column in columns.clone() {
        let previous = totals.clone();
        for (index, row) in rows.clone().enumerate() {
            let contrast = measure_line_contrast(face, center_column + column, eye_row + row);
            let neighbors = &previous[index.saturating_sub(1)..(index + 2).min(previous.len())];
            let best_step = get_maximum(neighbors) - STEP_PENALTY;
            totals[index] = contrast + previous[index].max(best_step);
            contrasts.push(contrast);
        }
    }
    get_maximum(&totals) / columns.len() as f32 - BACKGROUND_WEIGHT * compute_median(contrasts)
}

/// Returns the log of the amount by which a pixel differs, in the same direction, from the pixels
/// both above and below it. An edge, such as a shadow's, differs from only one of them.
fn measure_line_contrast(face: &AlignedFace, column: isize, row: isize) -> f32 {
    let center = sample_log_color(face, column, row);
    let contrasts = HALF_THICKNESSES.map(|offset| {
        let [above, below] =
            [-offset, offset].map(|step| sample_log_color(face, column, row + step));
        let squares = (0..3).map(|channel| {
            let (up, down) = (
                center[channel] - above[channel],
                center[channel] - below[channel],
            );
            (up.min(down).max(0.0) + up.max(down).min(0.0)).powi(2)
        });
        (squares.sum::<f32>() / 3.0).sqrt()
    });
    (get_maximum(&contrasts) + NOISE_FLOOR).ln()
}

/// Returns the log of the mean colour of three pixels along a row.
fn sample_log_color(face: &AlignedFace, column: isize, row: isize) -> [f32; 3] {
    let pixels = [-1, 0, 1].map(|offset| face.linear_rgb.get_pixel(column + offset, row));
    [0, 1, 2].map(|channel| {
        (pixels.iter().map(|pixel| pixel[channel]).sum::<f32>() / 3.0 + NOISE_FLOOR).ln()
    })
}

fn get_maximum(values: &[f32]) -> f32 {
    values.iter().copied().fold(f32::NEG_INFINITY, f32::max)
}
