use lumela_classifiers::Rejection;

use crate::portrait::{Color, EYE_CORNERS, NOSE, NOSE_BRIDGE, Portrait, get_distance};

/// Draws a bridge, and round rims unless `rim_radius` is 0, in lines `width` pixels wide.
fn draw_glasses(portrait: &Portrait, color: Color, width: f32, rim_radius: f32) -> Portrait {
    let [bridge_x, bridge_y] = portrait.get_point(NOSE_BRIDGE);
    let eyes = portrait.get_eye_centers();
    portrait.paint(color, |[x, y]| {
        let is_on_rim = |eye| (get_distance([x, y], eye) - rim_radius).abs() < width / 2.0;
        ((x - bridge_x).abs() < 45.0 && (y - bridge_y).abs() < width / 2.0)
            || (rim_radius > 0.0 && eyes.into_iter().any(is_on_rim))
    })
}

#[test]
fn a_photo_with_glasses_is_refused() {
    assert_eq!(
        Portrait::load_with_glasses().analyze(),
        Err(Rejection::GlassesDetected)
    );
}

#[test]
fn thick_thin_light_and_rimless_frames_are_refused_on_both_tones() {
    let frames = [
        ("black plastic", [0.005; 3], 16.0, 90.0),
        ("white plastic", [0.8; 3], 12.0, 90.0),
        ("gold wire", [0.35, 0.22, 0.05], 4.0, 90.0),
        ("rimless", [0.17; 3], 5.0, 0.0),
    ];
    for portrait in [Portrait::load_light(), Portrait::load_darkened()] {
        for (style, color, width, rim_radius) in frames {
            let result = draw_glasses(&portrait, color, width, rim_radius).analyze();
            assert_eq!(result, Err(Rejection::GlassesDetected), "{style}");
        }
    }
}

#[test]
fn a_greyscale_photo_is_refused() {
    let greyscale = Portrait::load_light().edit(|_, [_, green, _]| [green; 3]);
    assert_eq!(greyscale.analyze(), Err(Rejection::PhotoGreyscale));
}

#[test]
fn an_overexposed_photo_is_refused() {
    let overexposed = Portrait::load_light().apply_gain([4.0; 3]);
    assert_eq!(overexposed.analyze(), Err(Rejection::PhotoOverexposed));
}

#[test]
fn an_underexposed_photo_is_refused() {
    let underexposed = Portrait::load_light().apply_gain([0.08; 3]);
    assert_eq!(underexposed.analyze(), Err(Rejection::PhotoTooDark));
}

#[test]
fn deep_skin_in_dim_light_is_not_underexposed() {
    assert_eq!(
        Portrait::load_darkened()
            .apply_gain([0.3; 3])
            .analyze()
            .err(),
        None
    );
}

#[test]
fn a_blurred_photo_is_refused() {
    assert_eq!(
        Portrait::load_light().blur(6.0).analyze(),
        Err(Rejection::PhotoBlurred)
    );
}

#[test]
fn light_from_one_side_is_refused() {
    let portrait = Portrait::load_light();
    let nose_x = portrait.get_point(NOSE)[0];
    let side_lit = portrait.multiply(|[x, _]| [((nose_x - x) / 250.0).exp2().min(1.3); 3]);
    assert_eq!(side_lit.analyze(), Err(Rejection::LightUneven));
}

#[test]
fn a_covered_cheek_is_refused() {
    let portrait = Portrait::load_light();
    let [edge_x, edge_y] = [portrait.get_point(98)[0], portrait.get_point(230)[1]];
    let covered = portrait.paint([0.01; 3], |[x, y]| x < edge_x && y > edge_y);
    assert_eq!(covered.analyze(), Err(Rejection::SkinNotVisible));
}

#[test]
fn a_surgical_mask_is_not_skin() {
    let portrait = Portrait::load_light();
    let edge_y = portrait.get_point(230)[1];
    let masked = portrait.paint([0.2, 0.35, 0.5], |[_, y]| y > edge_y);
    assert_eq!(masked.analyze(), Err(Rejection::SkinNotVisible));
}

#[test]
fn a_striped_scarf_is_not_skin() {
    let portrait = Portrait::load_light();
    let edge_y = portrait.get_point(230)[1];
    let covered = portrait.edit(|[x, y], color| match y > edge_y {
        true => [0.45, 0.3, 0.2].map(|value| value * (1.0 + 0.3 * (x / 3.0).sin())),
        false => color,
    });
    assert_eq!(covered.analyze(), Err(Rejection::SkinNotVisible));
}

#[test]
fn eyes_with_the_colour_of_the_skin_are_refused() {
    let portrait = Portrait::load_light();
    let closed = portrait.edit(|point, color| match portrait.is_in_eye(point) {
        true => [1.4, 1.0, 0.7].map(|ratio| ratio * color[1]),
        false => color,
    });
    assert_eq!(closed.analyze(), Err(Rejection::EyesNotVisible));
}

#[test]
fn closed_eyelid_landmarks_are_refused() {
    let mut portrait = Portrait::load_light();
    let eye_y = portrait.landmarks[EYE_CORNERS[0][0]][1];
    for index in [
        7, 163, 144, 145, 153, 154, 155, 173, 157, 158, 159, 160, 161, 246,
    ] {
        portrait.landmarks[index][1] = eye_y;
    }
    assert_eq!(portrait.analyze(), Err(Rejection::EyesNotVisible));
}
