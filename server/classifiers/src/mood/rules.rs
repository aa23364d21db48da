//! The rules that turn expression probabilities and eyelid shape into one of six moods.

use super::{MoodLabel, MoodResult};

/// Difference of the two lid gaps over their sum. The mesh barely follows a closing eyelid.
const MIN_WINK_ASYMMETRY: f32 = 0.03;
const MIN_SURPRISE_PROBABILITY: f32 = 0.5;
/// The network calls a closed-lip smile neutral, but gives a neutral face under 0.01.
const MIN_SMILE_PROBABILITY: f32 = 0.02;
const MAX_TIRED_APERTURE: f32 = 0.25;
const MIN_FROWN_PROBABILITY: f32 = 0.02;
/// Median aperture of relaxed, open eyes.
const OPEN_APERTURE: f32 = 0.355;

/// Probabilities of the network's classes, grouped by the mood that they support.
#[derive(Debug, Clone, Copy)]
pub(super) struct Expressions {
    smile: f32,
    frown: f32,
    surprise: f32,
}

impl From<[f32; 7]> for Expressions {
    fn from([_neutral, happy, sad, angry, fearful, disgusted, surprised]: [f32; 7]) -> Self {
        Self {
            smile: happy,
            frown: sad + angry + disgusted,
            surprise: surprised + fearful,
        }
    }
}

/// Each eye's lid gap divided by the mean width of both eyes, which a turned head does not skew.
pub(super) type EyeApertures = [f32; 2];

/// Returns the first mood whose support exceeds 0.5, else calm.
///
/// The confidence is that support. For calm it is 1 minus the strongest support of another mood.
pub(super) fn select_mood(expressions: Expressions, apertures: EyeApertures) -> MoodResult {
    let supports = compute_supports(expressions, apertures);
    let strongest = supports.iter().map(|rule| rule.1).fold(0.0, f32::max);
    let (label, support) = supports
        .into_iter()
        .find(|(_, support)| *support > 0.5)
        .unwrap_or((MoodLabel::Calm, 1.0 - strongest));
    MoodResult {
        label,
        confidence: (f64::from(support) * 100.0).round() / 100.0,
    }
}

/// Returns each rule's support from 0 to 1, in order of precedence.
fn compute_supports(
    expressions: Expressions,
    [right, left]: EyeApertures,
) -> [(MoodLabel, f32); 5] {
    let Expressions {
        smile,
        frown,
        surprise,
    } = expressions;
    let asymmetry = (right - left).abs() / (right + left).max(f32::EPSILON);
    let droop = (OPEN_APERTURE - (right + left) / 2.0).max(0.0);
    [
        (
            MoodLabel::Playful,
            weigh_signal(asymmetry, MIN_WINK_ASYMMETRY),
        ),
        (
            MoodLabel::Surprised,
            weigh_probability(surprise, MIN_SURPRISE_PROBABILITY),
        ),
        (
            MoodLabel::Happy,
            weigh_probability((smile - frown).max(0.0), MIN_SMILE_PROBABILITY),
        ),
        (
            MoodLabel::Tired,
            weigh_signal(droop, OPEN_APERTURE - MAX_TIRED_APERTURE),
        ),
        (
            MoodLabel::Serious,
            weigh_probability(frown, MIN_FROWN_PROBABILITY),
        ),
    ]
}

/// Maps a non-negative `signal` to 0 at zero, 0.5 at `threshold` and towards 1 above it.
fn weigh_signal(signal: f32, threshold: f32) -> f32 {
    1.0 - 1.0 / (1.0 + (signal / threshold).powi(3))
}

/// Maps `probability` piecewise linearly to 0 at zero, 0.5 at `threshold` and 1 at one.
fn weigh_probability(probability: f32, threshold: f32) -> f32 {
    if probability <= threshold {
        return 0.5 * probability / threshold;
    }
    (0.5 + 0.5 * (probability - threshold) / (1.0 - threshold)).min(1.0)
}
