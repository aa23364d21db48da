//! Routes that describe the deployment.

use actix_web::{get, web};
use serde::Serialize;
use utoipa::ToSchema;

use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::state::AppState;

#[derive(Serialize, ToSchema)]
struct Health {
    /// Always `ok`.
    status: &'static str,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ClientConfig {
    contact_email: String,
    /// Null when Google sign-in is not configured.
    #[schema(required)]
    google: Option<GoogleClientConfig>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct GoogleClientConfig {
    client_id: String,
    authorization_url: String,
    redirect_uri: String,
}

/// Check that the server reaches its database.
#[utoipa::path(tag = "operations", responses(
    (status = 200, description = "Ready", body = Health),
    (status = 503, description = "`service_unavailable`"),
))]
#[get("/health")]
pub async fn get_health(state: web::Data<AppState>) -> ApiResult<web::Json<Health>> {
    sqlx::query("SELECT 1")
        .execute(&state.pool)
        .await
        .map_err(|error| {
            ApiError::unavailable(ErrorCode::ServiceUnavailable, "the database", error)
        })?;
    Ok(web::Json(Health { status: "ok" }))
}

/// Get the public settings that the app needs.
#[utoipa::path(tag = "operations", responses((status = 200, description = "Settings", body = ClientConfig)))]
#[get("/config")]
pub async fn get_config(state: web::Data<AppState>) -> web::Json<ClientConfig> {
    let config = &state.config;
    web::Json(ClientConfig {
        contact_email: config.contact_email.as_str().to_owned(),
        google: config.google.as_ref().map(|google| GoogleClientConfig {
            client_id: google.client_id.clone(),
            authorization_url: google.authorization_url.to_string(),
            redirect_uri: format!("{}/auth/google/callback", config.public_url),
        }),
    })
}
