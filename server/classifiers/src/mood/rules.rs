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

#[cfg(test)]
mod tests {
    use rand::rngs::StdRng;
    use rand::{Rng, SeedableRng};

    use super::*;

    const NEUTRAL: usize = 0;
    const HAPPY: usize = 1;
    const SAD: usize = 2;
    const SURPRISED: usize = 6;
    const OPEN_EYES: EyeApertures = [0.35, 0.35];

    /// Gives `probability` to one class of the network and the rest to neutral.
    fn classify(class: usize, probability: f32, apertures: EyeApertures) -> MoodResult {
        let mut probabilities = [0.0; 7];
        probabilities[NEUTRAL] = 1.0 - probability;
        probabilities[class] += probability;
        select_mood(probabilities.into(), apertures)
    }

    #[test]
    fn a_neutral_face_with_open_eyes_is_calm() {
        assert_eq!(classify(NEUTRAL, 1.0, OPEN_EYES).label, MoodLabel::Calm);
    }

    #[test]
    fn a_faint_smile_is_happy() {
        assert_eq!(classify(HAPPY, 0.05, OPEN_EYES).label, MoodLabel::Happy);
    }

    #[test]
    fn a_surprised_expression_is_surprised() {
        assert_eq!(
            classify(SURPRISED, 0.6, OPEN_EYES).label,
            MoodLabel::Surprised
        );
    }

    #[test]
    fn a_frown_is_serious() {
        assert_eq!(classify(SAD, 0.1, OPEN_EYES).label, MoodLabel::Serious);
    }

    #[test]
    fn drooping_eyelids_are_tired() {
        assert_eq!(classify(NEUTRAL, 1.0, [0.2, 0.2]).label, MoodLabel::Tired);
    }

    #[test]
    fn a_wink_is_playful_even_with_a_smile() {
        assert_eq!(classify(HAPPY, 1.0, [0.35, 0.25]).label, MoodLabel::Playful);
    }

    #[test]
    fn eyes_narrowed_by_a_smile_are_not_tired() {
        assert_eq!(classify(HAPPY, 0.9, [0.2, 0.2]).label, MoodLabel::Happy);
    }

    #[test]
    fn a_trace_of_a_smile_in_a_frown_is_serious() {
        let probabilities = [0.15, 0.05, 0.8, 0.0, 0.0, 0.0, 0.0];
        assert_eq!(
            select_mood(probabilities.into(), OPEN_EYES).label,
            MoodLabel::Serious
        );
    }

    #[test]
    fn confidence_rises_with_the_evidence() {
        let series = [
            [0.1, 0.5, 0.9].map(|probability| classify(HAPPY, probability, OPEN_EYES)),
            [0.6, 0.8, 1.0].map(|probability| classify(SURPRISED, probability, OPEN_EYES)),
            [0.1, 0.5, 0.9].map(|probability| classify(SAD, probability, OPEN_EYES)),
            [0.24, 0.2, 0.1].map(|aperture| classify(NEUTRAL, 1.0, [aperture; 2])),
            [0.32, 0.3, 0.2].map(|aperture| classify(NEUTRAL, 1.0, [0.35, aperture])),
            [0.015, 0.005, 0.0].map(|probability| classify(SAD, probability, OPEN_EYES)),
        ];
        for moods in series {
            let is_rising = moods.is_sorted_by(|low, high| {
                low.label == high.label && low.confidence < high.confidence
            });
            assert!(is_rising, "{moods:?}");
        }
    }

    #[test]
    fn confidence_is_always_between_a_half_and_one() {
        let mut rng = StdRng::seed_from_u64(1);
        for _ in 0..2000 {
            let apertures = [(); 2].map(|()| rng.random_range(-0.2..0.6_f32).max(0.0));
            let mood = classify(rng.random_range(0..7), rng.random(), apertures);
            assert!((0.5..=1.0).contains(&mood.confidence), "{mood:?}");
        }
    }
}
