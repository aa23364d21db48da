//! Bounded decoding of the uploaded crop, and resampling of the face inside it.

use std::array;
use std::io::Cursor;

use image::{ImageFormat, ImageReader, Limits, RgbImage};

use crate::error::Rejection;
use crate::landmarks::{Landmarks, OUTER_EYE_CORNERS, Point, get_distance};

/// The app sends 768 px. A larger image is refused from its header, before any allocation.
pub const MAX_CROP_SIDE: u32 = 1024;

const END_OF_IMAGE_MARKER: [u8; 2] = [0xff, 0xd9];
const MAX_DECODE_BYTES: u64 = 16 << 20;
/// The smallest face that capture accepts has over 100 px between the outer eye corners.
const MIN_EYE_DISTANCE: f32 = 48.0;
const MAX_SAMPLES_PER_AXIS: f32 = 3.0;

/// A decoded photo of one face, with its landmarks in pixels.
pub struct FaceCrop {
    image: RgbImage,
    points: Vec<Point>,
}

/// A grid of pixels laid over the crop, with its rows parallel to the eyes.
pub(crate) struct Viewport {
    /// Position of the grid's top-left corner in the crop.
    origin: Point,
    /// Displacement in the crop of one pixel along a row.
    step: Point,
}

impl FaceCrop {
    /// Decodes an sRGB JPEG.
    ///
    /// # Errors
    /// `UnreadableImage` for any other data or a side above [`MAX_CROP_SIDE`].
    pub fn decode(jpeg: &[u8], landmarks: &Landmarks) -> Result<Self, Rejection> {
        // The decoder fills the missing rows of a truncated file with grey and reports no error.
        if !jpeg.ends_with(&END_OF_IMAGE_MARKER) {
            return Err(Rejection::UnreadableImage);
        }
        let mut limits = Limits::default();
        limits.max_image_width = Some(MAX_CROP_SIDE);
        limits.max_image_height = Some(MAX_CROP_SIDE);
        limits.max_alloc = Some(MAX_DECODE_BYTES);
        let mut reader = ImageReader::with_format(Cursor::new(jpeg), ImageFormat::Jpeg);
        reader.limits(limits);
        let image = reader.decode().or(Err(Rejection::UnreadableImage))?;
        Ok(Self::new(image.into_rgb8(), landmarks))
    }

    fn new(image: RgbImage, landmarks: &Landmarks) -> Self {
        let (width, height) = (image.width() as f32, image.height() as f32);
        let points = landmarks.as_slice().iter();
        let points = points.map(|[x, y]| [x * width, y * height]).collect();
        Self { image, points }
    }

    pub(crate) fn contains(&self, [x, y]: Point) -> bool {
        (0.0..self.image.width() as f32).contains(&x)
            && (0.0..self.image.height() as f32).contains(&y)
    }

    /// Returns the viewport in which the outer eye corners are at (0, 0) and (1, 0).
    pub(crate) fn align_to_eyes(&self) -> Result<Viewport, Rejection> {
        let [from, to] = OUTER_EYE_CORNERS.map(|index| self.points[index]);
        if !self.contains(from) || !self.contains(to) || get_distance(from, to) < MIN_EYE_DISTANCE {
            return Err(Rejection::EyesNotVisible);
        }
        Ok(Viewport {
            origin: from,
            step: [to[0] - from[0], to[1] - from[1]],
        })
    }

    /// Returns the landmarks in the coordinates of `viewport`.
    pub(crate) fn project_landmarks(&self, viewport: &Viewport) -> Vec<Point> {
        let points = self.points.iter();
        points.map(|&point| viewport.map_from_crop(point)).collect()
    }

    /// Returns `height` rows of `width` RGB pixels, each the area average of the crop's samples
    /// mapped through `transfer_table`. The crop's border is replicated.
    pub(crate) fn resample(
        &self,
        viewport: &Viewport,
        [width, height]: [usize; 2],
        transfer_table: &[f32; 256],
    ) -> Vec<[f32; 3]> {
        let pixel_size = get_distance([0.0, 0.0], viewport.step);
        let count = pixel_size.round().clamp(2.0, MAX_SAMPLES_PER_AXIS) as usize;
        let offsets: Vec<f32> = (0..count)
            .map(|index| (index as f32 + 0.5) / count as f32)
            .collect();
        let average_pixel = |index: usize| {
            let (column, row) = ((index % width) as f32, (index / width) as f32);
            let mut sum = [0.0; 3];
            for y_offset in &offsets {
                for x_offset in &offsets {
                    let point = viewport.map_to_crop([column + x_offset, row + y_offset]);
                    let sample = self.sample_bilinear(point, transfer_table);
                    sum = array::from_fn(|channel| sum[channel] + sample[channel]);
                }
            }
            sum.map(|value| value / (count * count) as f32)
        };
        (0..width * height).map(average_pixel).collect()
    }

    fn sample_bilinear(&self, [x, y]: Point, transfer_table: &[f32; 256]) -> [f32; 3] {
        let (pixels, _) = self.image.as_raw().as_chunks::<3>();
        let width = self.image.width() as usize;
        let (columns, x_fraction) = find_neighbors(x, width);
        let (rows, y_fraction) = find_neighbors(y, self.image.height() as usize);
        let read_pixel = |row: usize, column: usize| {
            let [red, green, blue] = pixels[row * width + column];
            let transfer = |level: u8| transfer_table[usize::from(level)];
            [transfer(red), transfer(green), transfer(blue)]
        };
        let read_row = |row| {
            interpolate(
                read_pixel(row, columns[0]),
                read_pixel(row, columns[1]),
                x_fraction,
            )
        };
        interpolate(read_row(rows[0]), read_row(rows[1]), y_fraction)
    }
}

/// Returns the two pixel indices around `position` on an axis of `length` pixels, and the
/// fraction of the way from the first to the second.
fn find_neighbors(position: f32, length: usize) -> ([usize; 2], f32) {
    let last = length as i32 - 1;
    let position = (position - 0.5).clamp(0.0, last as f32);
    let index = position as i32;
    (
        [index as usize, (index + 1).min(last) as usize],
        position - index as f32,
    )
}

fn interpolate(from: [f32; 3], to: [f32; 3], fraction: f32) -> [f32; 3] {
    array::from_fn(|channel| from[channel] + fraction * (to[channel] - from[channel]))
}

impl Viewport {
    /// Returns the viewport whose corner is at `origin` and whose pixels are `pixel_size` wide,
    /// both in this viewport's coordinates.
    pub(crate) fn reframe(&self, origin: Point, pixel_size: f32) -> Self {
        Self {
            origin: self.map_to_crop(origin),
            step: self.step.map(|value| value * pixel_size),
        }
    }

    pub(crate) fn map_to_crop(&self, [x, y]: Point) -> Point {
        let [cosine, sine] = self.step;
        [
            self.origin[0] + x * cosine - y * sine,
            self.origin[1] + x * sine + y * cosine,
        ]
    }

    fn map_from_crop(&self, point: Point) -> Point {
        let [cosine, sine] = self.step;
        let [x, y] = [point[0] - self.origin[0], point[1] - self.origin[1]];
        let determinant = cosine * cosine + sine * sine;
        [
            (x * cosine + y * sine) / determinant,
            (y * cosine - x * sine) / determinant,
        ]
    }
}
