//! The error type of every handler, and its JSON envelope.

use std::time::Duration;

use actix_web::http::{StatusCode, header};
use actix_web::{HttpResponse, ResponseError};
use serde::Serialize;
use utoipa::ToSchema;

const OUTAGE_RETRY_DELAY: Duration = Duration::from_secs(5);

pub type ApiResult<T> = Result<T, ApiError>;

/// Stable reason for a failure, which clients translate. Each code has one HTTP status.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ErrorCode {
    InvalidRequest,
    SignInExpired,
    WrongCode,
    CodeDisabled,
    WrongDevice,
    GoogleTokenInvalid,
    MediaNotFound,
    Unauthorized,
    AccountDeleted,
    Forbidden,
    NotFound,
    ScanNotFound,
    RequestTimeout,
    MediaInUse,
    ScanLimitReached,
    NoteLimitReached,
    BlockLimitReached,
    ConsentRequired,
    DisplayNameRequired,
    PostHidden,
    TwinOptInRequired,
    ScanDeleted,
    NoteDeleted,
    PayloadTooLarge,
    UnreadableImage,
    SkinNotVisible,
    PhotoGreyscale,
    PhotoOverexposed,
    PhotoTooDark,
    PhotoBlurred,
    LightUneven,
    GlassesDetected,
    EyesNotVisible,
    RateLimited,
    ShareLimitReached,
    TwinLimitReached,
    InternalError,
    Overloaded,
    MailUnavailable,
    ServiceUnavailable,
}

impl ErrorCode {
    fn to_status(self) -> StatusCode {
        use ErrorCode::*;
        match self {
            InvalidRequest | SignInExpired | WrongCode | CodeDisabled | WrongDevice
            | GoogleTokenInvalid | MediaNotFound => StatusCode::BAD_REQUEST,
            Unauthorized | AccountDeleted => StatusCode::UNAUTHORIZED,
            Forbidden => StatusCode::FORBIDDEN,
            NotFound | ScanNotFound => StatusCode::NOT_FOUND,
            RequestTimeout => StatusCode::REQUEST_TIMEOUT,
            MediaInUse | ScanLimitReached | NoteLimitReached | BlockLimitReached
            | ConsentRequired | DisplayNameRequired | PostHidden | TwinOptInRequired => {
                StatusCode::CONFLICT
            }
            ScanDeleted | NoteDeleted => StatusCode::GONE,
            PayloadTooLarge => StatusCode::PAYLOAD_TOO_LARGE,
            UnreadableImage | SkinNotVisible | PhotoGreyscale | PhotoOverexposed | PhotoTooDark
            | PhotoBlurred | LightUneven | GlassesDetected | EyesNotVisible => {
                StatusCode::UNPROCESSABLE_ENTITY
            }
            RateLimited | ShareLimitReached | TwinLimitReached => StatusCode::TOO_MANY_REQUESTS,
            InternalError => StatusCode::INTERNAL_SERVER_ERROR,
            Overloaded | MailUnavailable | ServiceUnavailable => StatusCode::SERVICE_UNAVAILABLE,
        }
    }
}

/// Body of every failed API request.
#[derive(Serialize, ToSchema)]
pub struct ErrorResponse {
    error: ErrorDetail,
}

#[derive(Serialize, ToSchema)]
struct ErrorDetail {
    code: ErrorCode,
    /// Technical English, for developers.
    message: String,
}

#[derive(Debug, thiserror::Error)]
#[error("{message}")]
pub struct ApiError {
    pub code: ErrorCode,
    /// Sent to the client and never logged, because it can quote the request.
    message: String,
    retry_after: Option<Duration>,
    /// Logged and never sent to the client.
    pub cause: Option<anyhow::Error>,
}

impl ApiError {
    pub fn new(code: ErrorCode, message: impl Into<String>) -> Self {
        Self {
            code,
            message: message.into(),
            retry_after: None,
            cause: None,
        }
    }

    pub fn invalid_request(message: impl Into<String>) -> Self {
        Self::new(ErrorCode::InvalidRequest, message)
    }

    pub fn account_deleted() -> Self {
        Self::new(
            ErrorCode::AccountDeleted,
            "the account of this session was deleted",
        )
    }

    /// A temporary failure of `dependency`, such as the database or the object store.
    pub fn unavailable(code: ErrorCode, dependency: &str, cause: impl Into<anyhow::Error>) -> Self {
        Self {
            cause: Some(cause.into()),
            ..Self::new(code, format!("{dependency} is unavailable"))
                .with_retry_after(OUTAGE_RETRY_DELAY)
        }
    }

    /// Sets the `Retry-After` header, which every 429 and 503 carries.
    pub fn with_retry_after(self, delay: Duration) -> Self {
        Self {
            retry_after: Some(delay),
            ..self
        }
    }

    pub fn insert_retry_after(&self, headers: &mut header::HeaderMap) {
        if let Some(delay) = self.retry_after {
            let seconds = delay.as_secs_f64().ceil().max(1.0) as u64;
            headers.insert(header::RETRY_AFTER, seconds.into());
        }
    }
}

impl From<anyhow::Error> for ApiError {
    fn from(cause: anyhow::Error) -> Self {
        Self {
            cause: Some(cause),
            ..Self::new(ErrorCode::InternalError, "internal server error")
        }
    }
}

impl From<sqlx::Error> for ApiError {
    fn from(error: sqlx::Error) -> Self {
        match &error {
            sqlx::Error::Database(failure) if failure.constraint() == Some("media_attachable") => {
                Self::new(ErrorCode::MediaNotFound, failure.message())
            }
            _ if is_transient(&error) => {
                Self::unavailable(ErrorCode::ServiceUnavailable, "the database", error)
            }
            _ => anyhow::Error::new(error)
                .context("database query failed")
                .into(),
        }
    }
}

fn is_transient(error: &sqlx::Error) -> bool {
    // SQLSTATE classes: connection exception, transaction rollback, insufficient resources and
    // operator intervention.
    const TRANSIENT_CLASSES: [&str; 4] = ["08", "40", "53", "57"];
    match error {
        sqlx::Error::Io(_) | sqlx::Error::PoolTimedOut | sqlx::Error::PoolClosed => true,
        sqlx::Error::Database(failure) => failure.code().is_some_and(|code| {
            TRANSIENT_CLASSES
                .iter()
                .any(|class| code.starts_with(class))
        }),
        _ => false,
    }
}

impl ResponseError for ApiError {
    fn status_code(&self) -> StatusCode {
        self.code.to_status()
    }

    fn error_response(&self) -> HttpResponse {
        let mut response = HttpResponse::build(self.status_code());
        if self.status_code() == StatusCode::UNAUTHORIZED {
            response.insert_header((header::WWW_AUTHENTICATE, "Bearer"));
        }
        let mut response = response.json(ErrorResponse {
            error: ErrorDetail {
                code: self.code,
                message: self.message.clone(),
            },
        });
        self.insert_retry_after(response.headers_mut());
        response
    }
}
