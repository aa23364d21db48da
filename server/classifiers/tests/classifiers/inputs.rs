//! Malformed and degenerate images and landmarks.

use image::RgbImage;
use lumela_classifiers::{
    FaceCrop, InputError, LANDMARK_COUNT, Landmarks, MAX_CROP_SIDE, MoodClassifier, MoodError,
    Rejection, analyze_skin,
};
use rand::rngs::StdRng;
use rand::{Rng, SeedableRng};

use crate::portrait::{Point, Portrait, encode_jpeg};

fn decode_image(bytes: &[u8]) -> Result<FaceCrop, Rejection> {
    FaceCrop::decode(bytes, &Portrait::load_light().get_landmarks())
}

#[test]
fn data_that_is_not_a_jpeg_is_unreadable() {
    let png = include_bytes!("../../../../tests/fixtures/astronaut.png");
    for bytes in [b"".as_slice(), b"text", png] {
        assert_eq!(decode_image(bytes).err(), Some(Rejection::UnreadableImage));
    }
}

#[test]
fn a_truncated_jpeg_is_unreadable() {
    let jpeg = Portrait::load_light().encode();
    assert_eq!(
        decode_image(&jpeg[..jpeg.len() / 2]).err(),
        Some(Rejection::UnreadableImage)
    );
}

#[test]
fn a_side_above_the_limit_is_unreadable() {
    for (width, height) in [(MAX_CROP_SIDE + 1, 8), (8, MAX_CROP_SIDE + 1)] {
        let jpeg = encode_jpeg(&RgbImage::new(width, height));
        assert_eq!(decode_image(&jpeg).err(), Some(Rejection::UnreadableImage));
    }
}

#[test]
fn a_single_pixel_has_no_eyes() {
    let crop = decode_image(&encode_jpeg(&RgbImage::new(1, 1))).unwrap();
    assert_eq!(analyze_skin(&crop), Err(Rejection::EyesNotVisible));
}

#[test]
fn a_black_image_is_too_dark() {
    let black = Portrait::load_light().apply_gain([0.0; 3]);
    assert_eq!(black.analyze(), Err(Rejection::PhotoTooDark));
}

#[test]
fn landmarks_of_another_count_are_invalid() {
    let error = Landmarks::try_from(vec![[0.5; 2]; 467]).unwrap_err();
    assert_eq!(
        error.to_string(),
        "landmarks must have 468 elements, got 467"
    );
}

#[test]
fn landmarks_far_outside_the_image_are_invalid() {
    for value in [f32::NAN, -0.6, 1.6] {
        let result = Landmarks::try_from(vec![[0.5, value]; LANDMARK_COUNT]);
        assert!(matches!(result, Err(InputError::Range { .. })), "{value}");
    }
}

#[test]
fn coincident_collinear_and_out_of_frame_landmarks_have_no_eyes() {
    let distortions: [fn(Point) -> Point; 3] =
        [|_| [0.5, 0.5], |[x, _]| [x, 0.5], |[x, y]| [x + 0.5, y]];
    for distort in distortions {
        let mut portrait = Portrait::load_light();
        portrait.landmarks = portrait.landmarks.into_iter().map(distort).collect();
        assert_eq!(portrait.analyze(), Err(Rejection::EyesNotVisible));
    }
}

#[test]
fn any_valid_landmarks_give_bounded_values_or_a_rejection() {
    let portrait = Portrait::load_light();
    let jpeg = portrait.encode();
    let classifier = MoodClassifier::load(1).unwrap();
    let mut rng = StdRng::seed_from_u64(1);
    for jitter in [0.0, 0.003, 0.03, 0.3, 2.0].repeat(8) {
        let [scale, shift] = [rng.random_range(0.2..2.0), rng.random_range(-0.3..0.3)];
        let mut distort = |value: f32| {
            let noise = jitter * rng.random_range(-1.0..1.0);
            (0.5 + scale * (value - 0.5) + shift + noise).clamp(-0.5, 1.5)
        };
        let points: Vec<Point> = portrait
            .landmarks
            .iter()
            .map(|point| point.map(&mut distort))
            .collect();
        let crop = FaceCrop::decode(&jpeg, &points.try_into().unwrap()).unwrap();
        if let Ok(skin) = analyze_skin(&crop) {
            let values = [skin.texture, skin.evenness, skin.redness, skin.shine];
            assert!(values.iter().all(|&value| value <= 100), "{skin:?}");
        }
        match classifier.classify(&crop) {
            Ok(mood) => assert!((0.5..=1.0).contains(&mood.confidence), "{mood:?}"),
            Err(error) => assert!(matches!(error, MoodError::Rejected(_)), "{error:?}"),
        }
    }
}
