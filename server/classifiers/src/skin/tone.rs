//! The tone category, from the individual typology angle of the light-corrected skin colour.

use std::array;

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::face::compute_luminance;
use super::lighting::Lighting;

/// Log RGB of the sclera under the reference light, close to that of the London Set's studio.
const REFERENCE_SCLERA: [f32; 3] = [-0.6, -0.67, -0.67];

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

pub(super) fn classify_tone(lighting: &Lighting) -> SkinTone {
    match compute_typology_angle(lighting) {
        55.0.. => SkinTone::Fair,
        41.0.. => SkinTone::Light,
        28.0.. => SkinTone::Medium,
        -10.0.. => SkinTone::Tan,
        _ => SkinTone::Deep,
    }
}

/// Returns `atan((L* - 50) / b*)` in degrees, for the skin under the reference light.
fn compute_typology_angle(lighting: &Lighting) -> f32 {
    let reflectance = lighting.get_reflectance();
    let color = array::from_fn(|channel| (reflectance[channel] + REFERENCE_SCLERA[channel]).exp());
    let [red, green, blue] = color;
    let y = compute_luminance(color).cbrt();
    let z = ((0.0193 * red + 0.1192 * green + 0.9505 * blue) / 1.089).cbrt();
    let (lightness, yellowness) = (116.0 * y - 16.0, 200.0 * (y - z));
    (lightness - 50.0).atan2(yellowness).to_degrees()
}
