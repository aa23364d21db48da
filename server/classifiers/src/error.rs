use serde::Serialize;
use thiserror::Error;
use utoipa::ToSchema;

/// A malformed or out-of-range argument, which is a fault of the caller and not of the photo.
#[derive(Debug, Clone, PartialEq, Error)]
pub enum InputError {
    #[error("{parameter} must have {expected} elements, got {actual}")]
    Length {
        parameter: &'static str,
        expected: usize,
        actual: usize,
    },
    #[error("every value of {parameter} must be between {minimum} and {maximum}")]
    Range {
        parameter: &'static str,
        minimum: f32,
        maximum: f32,
    },
}

/// The final refusal of a photo. Serializes to its API error code.
#[derive(Debug, Clone, Copy, PartialEq, Eq, Error, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum Rejection {
    #[error("image must be a JPEG of at most {} px a side", crate::MAX_CROP_SIDE)]
    UnreadableImage,
    #[error("too little of the skin regions is visible")]
    SkinNotVisible,
    #[error("the skin regions have no colour")]
    PhotoGreyscale,
    #[error("too many skin pixels are clipped")]
    PhotoOverexposed,
    #[error("the face is underexposed")]
    PhotoTooDark,
    #[error("the face is out of focus")]
    PhotoBlurred,
    #[error("one cheek is much brighter than the other")]
    LightUneven,
    #[error("glasses cover the skin regions")]
    GlassesDetected,
    #[error("the eyes are closed, covered or outside the image")]
    EyesNotVisible,
}

/// Checks that every element of `values` is finite and inside `minimum..=maximum`.
pub(crate) fn validate_range(
    parameter: &'static str,
    values: &[f32],
    [minimum, maximum]: [f32; 2],
) -> Result<(), InputError> {
    if values
        .iter()
        .all(|value| (minimum..=maximum).contains(value))
    {
        return Ok(());
    }
    Err(InputError::Range {
        parameter,
        minimum,
        maximum,
    })
}

/// Converts `values` to an array of exactly `N` elements.
pub(crate) fn validate_length<T, const N: usize>(
    parameter: &'static str,
    values: Vec<T>,
) -> Result<Box<[T; N]>, InputError> {
    values
        .try_into()
        .map_err(|values: Vec<T>| InputError::Length {
            parameter,
            expected: N,
            actual: values.len(),
        })
}
