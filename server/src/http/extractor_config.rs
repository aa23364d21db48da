//! Body size limits, and conversion of extractor failures to the error envelope.

use std::fmt::Display;
use std::io;

use actix_multipart::MultipartError;
use actix_multipart::form::MultipartFormConfig;
use actix_web::dev::ServiceResponse;
use actix_web::error::{JsonPayloadError, PayloadError, UrlencodedError};
use actix_web::middleware::ErrorHandlerResponse;
use actix_web::{Error, web};

use crate::error::{ApiError, ErrorCode};

const MAX_JSON_BYTES: usize = 2 * 1024 * 1024;
const MAX_FORM_BYTES: usize = 4 * 1024;
const MAX_UPLOAD_BYTES: usize = 5 * 1024 * 1024;
/// Serde quotes the offending value, which can be as long as the body.
const MAX_MESSAGE_LENGTH: usize = 300;

pub fn configure_extractors(config: &mut web::ServiceConfig) {
    let json = web::JsonConfig::default()
        .limit(MAX_JSON_BYTES)
        .error_handler(|error, _| match error {
            JsonPayloadError::Overflow { .. } | JsonPayloadError::OverflowKnownLength { .. } => {
                convert_payload_error(PayloadError::Overflow, MAX_JSON_BYTES)
            }
            JsonPayloadError::Payload(error) => convert_payload_error(error, MAX_JSON_BYTES),
            error => convert_parse_error(error),
        });
    let form = web::FormConfig::default()
        .limit(MAX_FORM_BYTES)
        .error_handler(|error, _| match error {
            UrlencodedError::Overflow { .. } => {
                convert_payload_error(PayloadError::Overflow, MAX_FORM_BYTES)
            }
            UrlencodedError::Payload(error) => convert_payload_error(error, MAX_FORM_BYTES),
            error => convert_parse_error(error),
        });
    let multipart = MultipartFormConfig::default()
        .total_limit(MAX_UPLOAD_BYTES)
        .memory_limit(MAX_UPLOAD_BYTES)
        .error_handler(|error, _| match error {
            MultipartError::Payload(error) => convert_payload_error(error, MAX_UPLOAD_BYTES),
            error => convert_parse_error(error),
        });
    config.app_data(json).app_data(form).app_data(multipart);
}

/// Converts the remaining refusals of Actix's own extractors, which are plain text, to the envelope.
pub fn wrap_extractor_error<B>(
    response: ServiceResponse<B>,
) -> Result<ErrorHandlerResponse<B>, Error> {
    let response = match response.response().error() {
        Some(error) if error.as_error::<ApiError>().is_none() => {
            let error = convert_parse_error(error);
            response.error_response(error).map_into_right_body()
        }
        _ => response.map_into_left_body(),
    };
    Ok(ErrorHandlerResponse::Response(response))
}

fn convert_payload_error(error: PayloadError, max_bytes: usize) -> Error {
    match error {
        PayloadError::Overflow => ApiError::new(
            ErrorCode::PayloadTooLarge,
            format!("request body exceeds {max_bytes} bytes"),
        )
        .into(),
        PayloadError::Io(error) if error.kind() == io::ErrorKind::TimedOut => {
            ApiError::new(ErrorCode::RequestTimeout, "request body arrived too slowly").into()
        }
        error => convert_parse_error(error),
    }
}

fn convert_parse_error(error: impl Display) -> Error {
    let message: String = error.to_string().chars().take(MAX_MESSAGE_LENGTH).collect();
    ApiError::invalid_request(message).into()
}
