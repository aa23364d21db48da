use serde::Deserialize;

use crate::error::{InputError, validate_length, validate_range};

pub const LANDMARK_COUNT: usize = 468;

/// A face at the edge of a photo has landmarks outside it.
const COORDINATE_RANGE: [f32; 2] = [-0.5, 1.5];

/// Outer eye corners, in image order: the subject's right eye is on the left of the image.
pub(crate) const OUTER_EYE_CORNERS: [usize; 2] = [33, 263];

/// `[x, y]`, with the centre of a pixel at its index plus 0.5.
pub(crate) type Point = [f32; 2];

/// The points of MediaPipe's face mesh, as fractions of the image width and height.
#[derive(Debug, Clone, Deserialize)]
#[serde(try_from = "Vec<[f32; 2]>")]
pub struct Landmarks(Box<[Point; LANDMARK_COUNT]>);

impl Landmarks {
    pub fn as_slice(&self) -> &[[f32; 2]] {
        self.0.as_slice()
    }
}

impl TryFrom<Vec<[f32; 2]>> for Landmarks {
    type Error = InputError;

    fn try_from(points: Vec<[f32; 2]>) -> Result<Self, InputError> {
        let points = validate_length("landmarks", points)?;
        validate_range("landmarks", points.as_flattened(), COORDINATE_RANGE)?;
        Ok(Self(points))
    }
}

pub(crate) fn get_distance(from: Point, to: Point) -> f32 {
    (to[0] - from[0]).hypot(to[1] - from[1])
}

/// Returns the top-left and bottom-right corners of the box around `points`.
pub(crate) fn get_bounds(points: &[Point]) -> [Point; 2] {
    let empty = [[f32::INFINITY; 2], [f32::NEG_INFINITY; 2]];
    points.iter().fold(empty, |[low, high], &[x, y]| {
        [
            [low[0].min(x), low[1].min(y)],
            [high[0].max(x), high[1].max(y)],
        ]
    })
}
