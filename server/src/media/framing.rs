//! Frames a face as a 4:5 portrait, so that clients need no face position to display it.

const ASPECT_RATIO: f64 = 0.8;
/// The largest share of the frame's width or height that the landmarks take.
const FACE_FRACTION: f64 = 0.58;
/// Below the middle, because the landmarks end at the forehead and the hair needs room.
const FACE_CENTER_Y: f64 = 0.55;
/// Keeps the frame usable when the landmarks span no area.
const MIN_HEIGHT: f64 = 160.0;

/// The bounding box of the landmarks, in fractions of the image's width and height.
#[derive(Clone, Copy)]
pub struct FaceBox {
    min: [f64; 2],
    max: [f64; 2],
}

/// A rectangle of pixels inside the image.
#[derive(Debug, PartialEq)]
pub(super) struct Frame {
    pub left: u32,
    pub top: u32,
    pub width: u32,
    pub height: u32,
}

impl FaceBox {
    pub fn from_points(points: impl Iterator<Item = [f64; 2]>) -> Self {
        let empty = Self {
            min: [f64::INFINITY; 2],
            max: [f64::NEG_INFINITY; 2],
        };
        points.fold(empty, |Self { min, max }, [x, y]| Self {
            min: [min[0].min(x), min[1].min(y)],
            max: [max[0].max(x), max[1].max(y)],
        })
    }

    /// The frame shrinks and shifts as far as needed to stay inside the image.
    pub(super) fn compute_frame(self, image_width: u32, image_height: u32) -> Frame {
        let (image_width, image_height) = (f64::from(image_width), f64::from(image_height));
        let face_width = (self.max[0] - self.min[0]) * image_width;
        let face_height = (self.max[1] - self.min[1]) * image_height;
        let height = (face_height.max(face_width / ASPECT_RATIO) / FACE_FRACTION)
            .max(MIN_HEIGHT)
            .min(image_height.min(image_width / ASPECT_RATIO))
            .floor();
        let width = (height * ASPECT_RATIO).round();
        let left = self.min[0].midpoint(self.max[0]) * image_width - width / 2.0;
        let top = self.min[1].midpoint(self.max[1]) * image_height - height * FACE_CENTER_Y;
        Frame {
            left: left.clamp(0.0, image_width - width) as u32,
            top: top.clamp(0.0, image_height - height) as u32,
            width: width as u32,
            height: height as u32,
        }
    }
}

#[cfg(test)]
mod tests {
    use rand::rngs::StdRng;
    use rand::{Rng, SeedableRng};

    use super::*;

    #[test]
    fn centres_a_face_that_has_room_around_it() {
        let face_box = FaceBox::from_points([[0.2, 0.355], [0.3, 0.645]].into_iter());

        let frame = face_box.compute_frame(2000, 1001);

        let expected = Frame {
            left: 300,
            top: 225,
            width: 400,
            height: 500,
        };
        assert_eq!(frame, expected);
    }

    #[test]
    fn returns_a_portrait_inside_the_image_for_any_landmarks() {
        let mut random = StdRng::seed_from_u64(1);
        for _ in 0..10_000 {
            let max_side = if random.random() { 8 } else { 4096 };
            let [width, height] = [(); 2].map(|()| random.random_range(1..=max_side));
            let points = [(); 2].map(|()| [(); 2].map(|()| random.random_range(-0.5..1.5)));

            let frame = FaceBox::from_points(points.into_iter()).compute_frame(width, height);

            assert!(frame.width >= 1 && frame.left + frame.width <= width);
            assert!(frame.height >= 1 && frame.top + frame.height <= height);
            assert!((f64::from(frame.width) - f64::from(frame.height) * 0.8).abs() <= 0.5);
        }
    }
}
