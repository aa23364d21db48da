use actix_web::{get, patch, web};
use serde::Deserialize;
use utoipa::ToSchema;

use super::{User, get_user};
use crate::auth::CurrentUser;
use crate::domain::{DisplayName, Language, Timestamp};
use crate::error::ApiResult;
use crate::state::AppState;

/// An absent or null field keeps its value.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ProfileUpdate {
    display_name: Option<DisplayName>,
    language: Option<Language>,
    disclaimer_accepted_at: Option<Timestamp>,
}

/// Get the caller's account.
#[utoipa::path(tag = "account", security(("session" = [])), responses((status = 200, description = "The account", body = User)))]
#[get("/me")]
pub async fn get_me(state: web::Data<AppState>, user: CurrentUser) -> ApiResult<web::Json<User>> {
    get_user(&state.pool, user.id).await.map(web::Json)
}

/// Update the caller's account.
#[utoipa::path(tag = "account", security(("session" = [])), responses((status = 200, description = "The updated account", body = User)))]
#[patch("/me")]
pub async fn update_me(
    state: web::Data<AppState>,
    user: CurrentUser,
    body: web::Json<ProfileUpdate>,
) -> ApiResult<web::Json<User>> {
    sqlx::query!(
        "UPDATE users SET
            display_name = coalesce($2, display_name),
            language = coalesce($3, language),
            disclaimer_accepted_at = coalesce($4, disclaimer_accepted_at)
        WHERE id = $1",
        user.id,
        body.display_name.as_ref().map(DisplayName::as_str),
        body.language as Option<Language>,
        body.disclaimer_accepted_at as Option<Timestamp>,
    )
    .execute(&state.pool)
    .await?;
    get_user(&state.pool, user.id).await.map(web::Json)
}
