//! Thin lines in the grain, found with the structure tensor: along a line the gradients share one
//! direction, whereas those of pores and freckles point everywhere.

use super::plane::{Mask, Plane};

const WINDOW_SIGMA: f32 = 4.0;
/// Share of a window's gradient energy that must lie in one direction.
const MIN_COHERENCE: f32 = 0.5;
/// Squared gradient per pixel below which an oriented pattern is noise.
const MIN_ENERGY: f32 = 5e-5;

pub(super) struct Lines {
    pub all: Mask,
    /// Lines that are not near horizontal: on a forehead, strands of hair but not wrinkles.
    pub steep: Mask,
}

impl Lines {
    pub fn find(grain: &Plane) -> Self {
        let [across, down] = grain.compute_gradient();
        let average =
            |compute: fn(f32, f32) -> f32| across.combine(&down, compute).blur(WINDOW_SIGMA);
        let threshold =
            average(|x, y| x * x + y * y).map(|total| MIN_ENERGY.max(MIN_COHERENCE * total));
        let vertical_excess = average(|x, y| x * x - y * y);
        let oriented = vertical_excess
            .combine(&average(|x, y| 2.0 * x * y), |vertical, diagonal| {
                (vertical * vertical + diagonal * diagonal).sqrt()
            });
        let steep = oriented.combine(&vertical_excess, |energy, vertical| {
            energy + vertical.min(0.0)
        });
        let select_lines =
            |energy: &Plane| energy.combine(&threshold, |energy, limit| energy > limit);
        Self {
            all: select_lines(&oriented),
            steep: select_lines(&steep),
        }
    }
}
