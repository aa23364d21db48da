//! Re-encodes untrusted images, so that only their pixels are stored.

use std::io::Cursor;

use anyhow::Context;
use image::codecs::jpeg::JpegEncoder;
use image::imageops::FilterType;
use image::{DynamicImage, ImageDecoder, ImageError, ImageReader, ImageResult, Limits};

use super::FaceBox;
use crate::error::{ApiError, ApiResult, ErrorCode};

const MAX_IMAGE_SIDE: u32 = 4096;
/// Fits the largest accepted image at 8 bits per RGBA channel.
const MAX_DECODED_BYTES: u64 = 4 * (MAX_IMAGE_SIDE as u64).pow(2);
const JPEG_QUALITY: u8 = 90;

/// Returns an upright JPEG without metadata.
pub fn reencode_image(bytes: &[u8]) -> ApiResult<Vec<u8>> {
    encode_jpeg(decode_image(bytes)?)
}

/// Returns the part of the image that frames the face, as a JPEG of at most `max_height` rows.
pub fn encode_portrait(bytes: &[u8], face_box: FaceBox, max_height: u32) -> ApiResult<Vec<u8>> {
    let image = decode_image(bytes)?;
    let frame = face_box.compute_frame(image.width(), image.height());
    let mut portrait = image.crop_imm(frame.left, frame.top, frame.width, frame.height);
    if frame.height > max_height {
        portrait = portrait.resize(max_height, max_height, FilterType::CatmullRom);
    }
    encode_jpeg(portrait)
}

fn decode_image(bytes: &[u8]) -> ApiResult<DynamicImage> {
    decode_upright(bytes).map_err(|error| match error {
        ImageError::Limits(_) => ApiError::new(
            ErrorCode::PayloadTooLarge,
            format!(
                "image exceeds {MAX_IMAGE_SIDE} pixels a side or {MAX_DECODED_BYTES} decoded bytes"
            ),
        ),
        error => ApiError::new(
            ErrorCode::UnreadableImage,
            format!("file is not a valid JPEG, PNG or WebP image: {error}"),
        ),
    })
}

fn encode_jpeg(image: DynamicImage) -> ApiResult<Vec<u8>> {
    let mut jpeg = Vec::new();
    DynamicImage::from(image.into_rgb8())
        .write_with_encoder(JpegEncoder::new_with_quality(&mut jpeg, JPEG_QUALITY))
        .context("cannot encode the JPEG")?;
    Ok(jpeg)
}

fn decode_upright(bytes: &[u8]) -> ImageResult<DynamicImage> {
    let mut limits = Limits::default();
    limits.max_image_width = Some(MAX_IMAGE_SIDE);
    limits.max_image_height = Some(MAX_IMAGE_SIDE);
    limits.max_alloc = Some(MAX_DECODED_BYTES);
    let mut reader = ImageReader::new(Cursor::new(bytes)).with_guessed_format()?;
    reader.limits(limits.clone());
    let mut decoder = reader.into_decoder()?;
    // `from_decoder` does not count its output buffer against `max_alloc`.
    limits.reserve(decoder.total_bytes())?;
    let orientation = decoder.orientation()?;
    let mut image = DynamicImage::from_decoder(decoder)?;
    image.apply_orientation(orientation);
    Ok(image)
}
