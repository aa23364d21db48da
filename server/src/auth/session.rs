//! Session tokens: JWTs that name a row of `sessions`, so deleting the row revokes the token.

use actix_web::{HttpResponse, post, web};
use anyhow::Context;
use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation};
use secrecy::{ExposeSecret, SecretString};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::CurrentUser;
use crate::account::{User, get_user};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::state::AppState;

const AUDIENCE: &str = "lumela-session";

#[derive(Serialize, Deserialize)]
pub(super) struct SessionClaims {
    #[serde(rename = "sub")]
    pub user_id: Uuid,
    #[serde(rename = "sid")]
    pub session_id: Uuid,
    aud: String,
    exp: i64,
}

pub struct SessionKeys {
    encoding_key: EncodingKey,
    decoding_key: DecodingKey,
    validation: Validation,
}

impl SessionKeys {
    pub fn new(secret: &SecretString) -> anyhow::Result<Self> {
        let secret = secret.expose_secret().as_bytes();
        let mut validation = Validation::new(Algorithm::HS256);
        validation.set_required_spec_claims(&["sub", "aud", "exp"]);
        validation.set_audience(&[AUDIENCE]);
        validation.leeway = 0;
        Ok(Self {
            encoding_key: EncodingKey::from_secret(secret)?,
            decoding_key: DecodingKey::from_secret(secret)?,
            validation,
        })
    }

    pub(super) fn decode_token(&self, token: &str) -> ApiResult<SessionClaims> {
        jsonwebtoken::decode(token, &self.decoding_key, &self.validation)
            .map(|data| data.claims)
            .map_err(|_| {
                ApiError::new(
                    ErrorCode::Unauthorized,
                    "session token is invalid or expired",
                )
            })
    }
}

#[derive(Serialize, ToSchema)]
pub(super) struct Session {
    /// Sent as `Authorization: Bearer TOKEN`.
    token: String,
    user: User,
}

pub(super) async fn create_session(
    connection: &mut PgConnection,
    keys: &SessionKeys,
    user_id: Uuid,
) -> ApiResult<Session> {
    let row = sqlx::query!(
        "INSERT INTO sessions (user_id, expires_at) VALUES ($1, now() + interval '1 year')
        RETURNING id, expires_at",
        user_id,
    )
    .fetch_one(&mut *connection)
    .await?;
    let claims = SessionClaims {
        user_id,
        session_id: row.id,
        aud: AUDIENCE.into(),
        exp: row.expires_at.timestamp(),
    };
    let token = jsonwebtoken::encode(&Header::new(Algorithm::HS256), &claims, &keys.encoding_key)
        .context("cannot sign the session token")?;
    Ok(Session {
        token,
        user: get_user(connection, user_id).await?,
    })
}

/// Revoke the caller's session.
#[utoipa::path(tag = "auth", security(("session" = [])), responses((status = 204, description = "Revoked")))]
#[post("/auth/sign-out")]
pub async fn sign_out(state: web::Data<AppState>, user: CurrentUser) -> ApiResult<HttpResponse> {
    sqlx::query!("DELETE FROM sessions WHERE id = $1", user.session_id)
        .execute(&state.pool)
        .await?;
    Ok(HttpResponse::NoContent().finish())
}
