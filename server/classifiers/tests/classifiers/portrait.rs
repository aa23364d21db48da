//! An editable analysis crop. The files in `fixtures` are what the app uploads for the
//! `astronaut` and `hopper` photos of `tests/support/photos.js`.

use image::codecs::jpeg::JpegEncoder;
use image::{Rgb, Rgb32FImage, RgbImage, imageops};
use lumela_classifiers::{FaceCrop, Landmarks, Rejection, SkinResult, analyze_skin};

pub const RIGHT_CHEEK: usize = 101;
pub const LEFT_CHEEK: usize = 330;
pub const NOSE: usize = 5;
pub const NOSE_BRIDGE: usize = 168;
pub const CHIN: usize = 199;
/// Outer and inner corner of each eye.
pub const EYE_CORNERS: [[usize; 2]; 2] = [[33, 133], [263, 362]];

const GAMMA: f32 = 2.2;

pub type Point = [f32; 2];
pub type Color = [f32; 3];

#[derive(Clone)]
pub struct Portrait {
    /// Linear light.
    image: Rgb32FImage,
    pub landmarks: Vec<Point>,
}

impl Portrait {
    fn load(jpeg: &[u8], landmarks: &str) -> Self {
        let mut image = image::load_from_memory(jpeg).unwrap().into_rgb32f();
        image
            .iter_mut()
            .for_each(|value| *value = value.powf(GAMMA));
        let landmarks = serde_json::from_str(landmarks).unwrap();
        Self { image, landmarks }
    }

    /// A smiling face with light skin and a fringe, exposed so that half a stop more clips nothing.
    pub fn load_light() -> Self {
        let jpeg = include_bytes!("../fixtures/astronaut.jpg");
        Self::load(jpeg, include_str!("../fixtures/astronaut.json")).apply_gain([0.55; 3])
    }

    /// The same face with everything except the eyes darkened to a deep tone. Pigment does not
    /// absorb surface reflection, so the contrast of fine detail is raised to match.
    pub fn load_darkened() -> Self {
        let light = Self::load_light();
        let smoothed = light.blur(10.0);
        light.multiply(|[x, y]| {
            if light.is_in_eye([x, y]) {
                return [1.0; 3];
            }
            let [sharp, smooth] = [&light, &smoothed]
                .map(|portrait| portrait.image.get_pixel(x as u32, y as u32)[1] + 0.002);
            [0.33, 0.25, 0.22].map(|gain| gain * (sharp / smooth).powf(0.9))
        })
    }

    pub fn load_with_glasses() -> Self {
        let jpeg = include_bytes!("../fixtures/hopper.jpg");
        Self::load(jpeg, include_str!("../fixtures/hopper.json"))
    }

    /// Returns a landmark in pixels. A millimetre is about 4 pixels.
    pub fn get_point(&self, index: usize) -> Point {
        self.landmarks[index].map(|value| value * self.image.width() as f32)
    }

    pub fn get_eye_centers(&self) -> [Point; 2] {
        EYE_CORNERS.map(|corners| {
            let [outer, inner] = corners.map(|index| self.get_point(index));
            [0, 1].map(|axis| (outer[axis] + inner[axis]) / 2.0)
        })
    }

    pub fn is_in_eye(&self, [x, y]: Point) -> bool {
        let centers = self.get_eye_centers();
        centers
            .iter()
            .any(|center| ((x - center[0]) / 62.0).hypot((y - center[1]) / 32.0) < 1.0)
    }

    pub fn edit(&self, mut compute: impl FnMut(Point, Color) -> Color) -> Self {
        let mut edited = self.clone();
        for (x, y, pixel) in edited.image.enumerate_pixels_mut() {
            pixel.0 = compute([x as f32, y as f32], pixel.0);
        }
        edited
    }

    pub fn multiply(&self, mut compute_gain: impl FnMut(Point) -> Color) -> Self {
        self.edit(|point, color| {
            let gain = compute_gain(point);
            [0, 1, 2].map(|channel| color[channel] * gain[channel])
        })
    }

    pub fn apply_gain(&self, gain: Color) -> Self {
        self.multiply(|_| gain)
    }

    pub fn paint(&self, color: Color, is_covered: impl Fn(Point) -> bool) -> Self {
        self.edit(|point, original| if is_covered(point) { color } else { original })
    }

    pub fn blur(&self, sigma: f32) -> Self {
        let image = imageops::fast_blur(&self.image, sigma);
        Self {
            image,
            ..self.clone()
        }
    }

    pub fn encode(&self) -> Vec<u8> {
        let image = RgbImage::from_fn(self.image.width(), self.image.height(), |x, y| {
            let color = self.image.get_pixel(x, y).0;
            Rgb(color.map(|value| (255.0 * value.powf(1.0 / GAMMA)).round() as u8))
        });
        encode_jpeg(&image)
    }

    pub fn get_landmarks(&self) -> Landmarks {
        self.landmarks.clone().try_into().unwrap()
    }

    pub fn decode(&self) -> FaceCrop {
        FaceCrop::decode(&self.encode(), &self.get_landmarks()).unwrap()
    }

    pub fn analyze(&self) -> Result<SkinResult, Rejection> {
        analyze_skin(&self.decode())
    }
}

pub fn encode_jpeg(image: &RgbImage) -> Vec<u8> {
    let mut jpeg = Vec::new();
    JpegEncoder::new_with_quality(&mut jpeg, 95)
        .encode_image(image)
        .unwrap();
    jpeg
}

pub fn get_distance(from: Point, to: Point) -> f32 {
    (to[0] - from[0]).hypot(to[1] - from[1])
}

/// A Gaussian that is 1 at `center`.
pub fn compute_spot(point: Point, center: Point, sigma: f32) -> f32 {
    (-0.5 * (get_distance(point, center) / sigma).powi(2)).exp()
}
