//! Handler arguments that require a session.

use actix_web::dev::Payload;
use actix_web::http::header;
use actix_web::{FromRequest, HttpRequest, web};
use anyhow::Context;
use futures_util::future::LocalBoxFuture;
use uuid::Uuid;

use crate::account::Role;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::state::AppState;

/// The user of a valid session. Any other request gets 401.
#[derive(Clone, Copy)]
pub struct CurrentUser {
    pub id: Uuid,
    pub session_id: Uuid,
    pub role: Role,
}

/// A user with the moderator role. Any other user gets 403.
pub struct Moderator(pub CurrentUser);

/// Checks the token's signature, then that its user and its session still exist.
pub async fn authenticate_token(state: &AppState, token: &str) -> ApiResult<CurrentUser> {
    let claims = state.session_keys.decode_token(token)?;
    let user = sqlx::query!(
        r#"SELECT role AS "role: Role",
            EXISTS (SELECT FROM sessions WHERE id = $2 AND user_id = $1 AND expires_at > now()) AS "has_session!"
        FROM users WHERE id = $1"#,
        claims.user_id,
        claims.session_id,
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or_else(ApiError::account_deleted)?;
    if !user.has_session {
        return Err(ApiError::new(
            ErrorCode::Unauthorized,
            "session is revoked or expired",
        ));
    }
    Ok(CurrentUser {
        id: claims.user_id,
        session_id: claims.session_id,
        role: user.role,
    })
}

fn get_bearer_token(request: &HttpRequest) -> Option<&str> {
    let value = request
        .headers()
        .get(header::AUTHORIZATION)?
        .to_str()
        .ok()?;
    let (scheme, token) = value.split_once(' ')?;
    scheme.eq_ignore_ascii_case("Bearer").then_some(token)
}

impl FromRequest for CurrentUser {
    type Error = ApiError;
    type Future = LocalBoxFuture<'static, ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let request = request.clone();
        Box::pin(async move {
            let state = request
                .app_data::<web::Data<AppState>>()
                .context("AppState is not registered")?;
            let token = get_bearer_token(&request).ok_or_else(|| {
                ApiError::new(
                    ErrorCode::Unauthorized,
                    "Authorization header has no bearer token",
                )
            })?;
            authenticate_token(state, token).await
        })
    }
}

impl FromRequest for Moderator {
    type Error = ApiError;
    type Future = LocalBoxFuture<'static, ApiResult<Self>>;

    fn from_request(request: &HttpRequest, payload: &mut Payload) -> Self::Future {
        let authentication = CurrentUser::from_request(request, payload);
        Box::pin(async move {
            let user = authentication.await?;
            match user.role {
                Role::Moderator => Ok(Self(user)),
                Role::User => Err(ApiError::new(
                    ErrorCode::Forbidden,
                    "route requires the moderator role",
                )),
            }
        })
    }
}
