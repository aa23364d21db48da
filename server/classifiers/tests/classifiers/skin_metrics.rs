use lumela_classifiers::{SkinResult, SkinTone};
use rand::rngs::StdRng;
use rand::{Rng, SeedableRng};

use crate::portrait::{CHIN, LEFT_CHEEK, NOSE, Portrait, RIGHT_CHEEK, compute_spot, get_distance};

fn load_both_tones() -> [Portrait; 2] {
    [Portrait::load_light(), Portrait::load_darkened()]
}

/// Asserts that `read_value` rises at each of three strengths of `edit`, by 10 points in all.
fn assert_rises(edit: impl Fn(&Portrait, f32) -> Portrait, read_value: impl Fn(SkinResult) -> i16) {
    for portrait in load_both_tones() {
        let values = [0.0, 1.0, 2.0, 3.0]
            .map(|strength| read_value(edit(&portrait, strength).analyze().unwrap()));
        assert!(values.is_sorted_by(|low, high| low < high), "{values:?}");
        assert!(values[3] - values[0] >= 10, "{values:?}");
    }
}

/// Asserts that `edit` keeps the tone and moves no metric by more than `max_change` points.
fn assert_invariant(edit: impl Fn(&Portrait) -> Portrait, max_change: u8) {
    for portrait in load_both_tones() {
        let (expected, actual) = (
            portrait.analyze().unwrap(),
            edit(&portrait).analyze().unwrap(),
        );
        let changes = [
            expected.texture.abs_diff(actual.texture),
            expected.evenness.abs_diff(actual.evenness),
            expected.redness.abs_diff(actual.redness),
            expected.shine.abs_diff(actual.shine),
        ];
        assert!(
            changes.iter().all(|&change| change <= max_change),
            "{expected:?} {actual:?}"
        );
        assert_eq!(expected.tone, actual.tone);
    }
}

/// Multiplies the pixels within `radius` of the `landmarks` by seeded noise of `amplitude`.
fn add_noise(portrait: &Portrait, landmarks: &[usize], radius: f32, amplitude: f32) -> Portrait {
    let mut rng = StdRng::seed_from_u64(1);
    portrait.multiply(|point| {
        let is_near = |&index: &usize| get_distance(point, portrait.get_point(index)) < radius;
        let noise = amplitude * rng.random_range(-1.0..1.0);
        [1.0 + noise * f32::from(landmarks.iter().any(is_near)); 3]
    })
}

#[test]
fn added_grain_lowers_texture() {
    assert_rises(
        |portrait, strength| add_noise(portrait, &[RIGHT_CHEEK, LEFT_CHEEK], 65.0, 0.25 * strength),
        |skin| -i16::from(skin.texture),
    );
}

#[test]
fn added_blotches_lower_evenness() {
    let add_blotches = |portrait: &Portrait, strength: f32| {
        portrait.multiply(|[x, y]| {
            let pattern = ((x / 5.0).sin() * (y / 5.0).sin()).max(0.0);
            let melanin = strength * pattern * f32::from(!portrait.is_in_eye([x, y]));
            [0.1, 0.16, 0.2].map(|absorption| (-absorption * melanin).exp())
        })
    };
    assert_rises(add_blotches, |skin| -i16::from(skin.evenness));
}

fn add_red_patch(portrait: &Portrait, landmark: usize, strength: f32) -> Portrait {
    portrait.multiply(|point| {
        let blood = strength * compute_spot(point, portrait.get_point(landmark), 25.0);
        [0.0, 0.13, 0.07].map(|absorption| (-absorption * blood).exp())
    })
}

#[test]
fn a_red_patch_on_the_cheek_raises_redness() {
    assert_rises(
        |portrait, strength| add_red_patch(portrait, RIGHT_CHEEK, strength),
        |skin| skin.redness.into(),
    );
}

#[test]
fn a_red_patch_on_a_shaven_chin_raises_redness() {
    assert_rises(
        |portrait, strength| add_red_patch(portrait, CHIN, 2.0 * strength),
        |skin| skin.redness.into(),
    );
}

#[test]
fn added_highlights_raise_shine() {
    let add_highlight = |portrait: &Portrait, strength: f32| {
        portrait.edit(|point, color| {
            let reflection = 0.08 * strength * compute_spot(point, portrait.get_point(NOSE), 9.0);
            color.map(|value| value + reflection)
        })
    };
    assert_rises(add_highlight, |skin| skin.shine.into());
}

#[test]
fn half_a_stop_of_exposure_moves_no_metric_beyond_rounding_noise() {
    for stops in [-0.5_f32, 0.5] {
        assert_invariant(|portrait| portrait.apply_gain([stops.exp2(); 3]), 4);
    }
}

#[test]
fn a_colour_cast_moves_no_metric_beyond_rounding_noise() {
    for gain in [[1.15, 1.0, 0.85], [0.85, 1.0, 1.15]] {
        assert_invariant(|portrait| portrait.apply_gain(gain), 3);
    }
}

#[test]
fn stubble_is_not_texture() {
    assert_invariant(|portrait| add_noise(portrait, &[CHIN], 70.0, 0.9), 3);
}

#[test]
fn a_ginger_beard_is_not_redness() {
    let add_beard = |portrait: &Portrait| {
        let chin = portrait.get_point(CHIN);
        portrait.multiply(|point| match get_distance(point, chin) < 70.0 {
            true => [0.6, 0.25, 0.2],
            false => [1.0; 3],
        })
    };
    assert_invariant(add_beard, 3);
}

#[test]
fn the_colour_of_a_fringe_changes_nothing() {
    let dye_fringe = |portrait: &Portrait| {
        let hairline = portrait.get_point(108)[1];
        portrait.multiply(|[_, y]| {
            if y < hairline {
                [0.9, 0.3, 0.3]
            } else {
                [1.0; 3]
            }
        })
    };
    assert_invariant(dye_fringe, 1);
}

#[test]
fn a_lock_of_hair_on_the_cheek_is_excluded() {
    let add_lock = |portrait: &Portrait| {
        let [lock_x, lock_y] = portrait.get_point(50);
        portrait.paint([0.005; 3], |[x, y]| {
            (x - lock_x).abs() < 4.0 && (y - lock_y).abs() < 60.0
        })
    };
    assert_invariant(add_lock, 6);
}

#[test]
fn glare_on_the_cheek_is_excluded() {
    let add_glare = |portrait: &Portrait| {
        let cheek = portrait.get_point(LEFT_CHEEK);
        portrait.paint([1.0; 3], |point| get_distance(point, cheek) < 12.0)
    };
    assert_invariant(add_glare, 6);
}

#[test]
fn darker_skin_passes_through_every_tone_in_order() {
    let portrait = Portrait::load_light();
    let measure_tone = |step: i16| {
        let gain = [0.16, 0.18, 0.2].map(|absorption| (-absorption * f32::from(step)).exp());
        let tinted = portrait.multiply(|point| {
            if portrait.is_in_eye(point) {
                [1.0; 3]
            } else {
                gain
            }
        });
        tinted.analyze().unwrap().tone
    };
    let mut tones: Vec<SkinTone> = (-3..=7).map(measure_tone).collect();
    tones.dedup();
    use SkinTone::{Deep, Fair, Light, Medium, Tan};
    assert_eq!(tones, [Fair, Light, Medium, Tan, Deep]);
}
