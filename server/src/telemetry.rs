//! Logging. A request is logged by route pattern, never by URL, client address or body.

use std::io::{self, IsTerminal};

use actix_web::Error;
use actix_web::body::MessageBody;
use actix_web::dev::{ServiceRequest, ServiceResponse};
use tracing::Span;
use tracing_actix_web::RootSpanBuilder;
use tracing_subscriber::EnvFilter;
use tracing_subscriber::filter::LevelFilter;
use tracing_subscriber::fmt::format::FmtSpan;

use crate::error::ApiError;

/// Logs to standard error, filtered by `RUST_LOG`. A span is logged with its duration on closing.
pub fn init_logging() {
    let filter = EnvFilter::builder().with_default_directive(LevelFilter::INFO.into());
    tracing_subscriber::fmt()
        .with_env_filter(filter.from_env_lossy())
        .with_span_events(FmtSpan::CLOSE)
        .with_writer(io::stderr)
        .with_ansi(io::stderr().is_terminal())
        .init();
}

/// Replaces the default span, which records the query string and so would log sign-in tokens.
pub struct RequestSpan;

impl RootSpanBuilder for RequestSpan {
    fn on_request_start(request: &ServiceRequest) -> Span {
        tracing::info_span!(
            "request",
            method = %request.method(),
            route = request.match_pattern(),
            status = tracing::field::Empty,
            code = tracing::field::Empty,
        )
    }

    fn on_request_end<B: MessageBody>(span: Span, outcome: &Result<ServiceResponse<B>, Error>) {
        let (status, error) = match outcome {
            Ok(response) => (response.status(), response.response().error()),
            Err(error) => (error.as_response_error().status_code(), Some(error)),
        };
        span.record("status", status.as_u16());
        if let Some(error) = error.and_then(Error::as_error::<ApiError>) {
            span.record("code", tracing::field::debug(error.code));
            log_cause(error);
        }
    }
}

/// Logs the internal cause of `error`, if it has one.
pub fn log_cause(error: &ApiError) {
    if let Some(cause) = &error.cause {
        tracing::error!("{error}: {cause:#}");
    }
}
