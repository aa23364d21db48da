//! A moderator's two decisions, each of which closes the open reports of a post.

use actix_web::{HttpResponse, post, web};
use sqlx::PgConnection;
use uuid::Uuid;

use super::{ReportState, lock_post};
use crate::auth::Moderator;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::state::AppState;

/// Hide a post permanently. Its scan cannot be shared again.
#[utoipa::path(tag = "moderation", security(("session" = [])), responses(
    (status = 204, description = "Hidden, now or earlier"),
    (status = 403, description = "`forbidden`"),
    (status = 404, description = "`not_found`"),
))]
#[post("/moderation/{id}/hide")]
pub async fn hide_post(
    state: web::Data<AppState>,
    _moderator: Moderator,
    id: web::Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let mut transaction = state.pool.begin().await?;
    lock_post(&mut transaction, *id).await?;
    sqlx::query!(
        "UPDATE posts SET is_hidden_by_moderator = true,
            status = CASE status WHEN 'visible' THEN 'hidden' ELSE status END
        WHERE id = $1",
        *id,
    )
    .execute(&mut *transaction)
    .await?;
    close_reports(&mut transaction, *id, ReportState::Actioned).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Dismiss the open reports of a post, and restore it if they hid it.
#[utoipa::path(tag = "moderation", security(("session" = [])), responses(
    (status = 204, description = "Dismissed, now or earlier"),
    (status = 403, description = "`forbidden`"),
    (status = 404, description = "`not_found`"),
    (status = 409, description = "`post_hidden`: a moderator has already hidden it"),
))]
#[post("/moderation/{id}/dismiss")]
pub async fn dismiss_reports(
    state: web::Data<AppState>,
    _moderator: Moderator,
    id: web::Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let mut transaction = state.pool.begin().await?;
    if lock_post(&mut transaction, *id)
        .await?
        .is_hidden_by_moderator
    {
        return Err(ApiError::new(
            ErrorCode::PostHidden,
            "a moderator has already hidden this post",
        ));
    }
    close_reports(&mut transaction, *id, ReportState::Dismissed).await?;
    sqlx::query!(
        "UPDATE posts SET status = 'visible' WHERE id = $1 AND status = 'hidden'",
        *id,
    )
    .execute(&mut *transaction)
    .await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

async fn close_reports(
    connection: &mut PgConnection,
    post_id: Uuid,
    new_state: ReportState,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE reports SET state = $2 WHERE post_id = $1 AND state = 'open'",
        post_id,
        new_state as ReportState,
    )
    .execute(connection)
    .await?;
    Ok(())
}
