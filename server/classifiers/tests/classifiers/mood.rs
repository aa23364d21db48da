use lumela_classifiers::{MoodClassifier, MoodError, MoodLabel, MoodResult, Rejection};

use crate::portrait::{EYE_CORNERS, Portrait};

fn classify_mood(portrait: &Portrait) -> Result<MoodResult, MoodError> {
    MoodClassifier::load(1)
        .unwrap()
        .classify(&portrait.decode())
}

#[test]
fn a_broad_smile_is_happy_on_both_tones() {
    for portrait in [Portrait::load_light(), Portrait::load_darkened()] {
        let mood = classify_mood(&portrait).unwrap();
        assert_eq!(mood.label, MoodLabel::Happy);
        assert!(mood.confidence > 0.9, "{mood:?}");
    }
}

#[test]
fn glasses_do_not_prevent_a_mood() {
    let mood = classify_mood(&Portrait::load_with_glasses()).unwrap();
    assert!(mood.confidence >= 0.5, "{mood:?}");
}

#[test]
fn one_closed_eyelid_is_playful() {
    let mut portrait = Portrait::load_light();
    portrait.landmarks[159] = portrait.landmarks[145];
    assert_eq!(classify_mood(&portrait).unwrap().label, MoodLabel::Playful);
}

#[test]
fn an_eye_without_width_is_refused() {
    let mut portrait = Portrait::load_light();
    let [outer, inner] = EYE_CORNERS[0];
    portrait.landmarks[inner] = portrait.landmarks[outer];
    assert!(matches!(
        classify_mood(&portrait),
        Err(MoodError::Rejected(Rejection::EyesNotVisible))
    ));
}
