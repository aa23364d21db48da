use actix_web::{HttpResponse, post, web};
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{AUTO_HIDE_REPORT_COUNT, ReportReason, ReportState, lock_post};
use crate::account::lock_user;
use crate::auth::CurrentUser;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::state::AppState;

#[derive(Deserialize, ToSchema)]
struct ReportRequest {
    reason: ReportReason,
}

/// Report another user's post.
///
/// A reporter counts once. The report is accepted whatever the post's status and despite a block,
/// so an author cannot evade it.
#[utoipa::path(tag = "stars", security(("session" = [])), responses(
    (status = 204, description = "Reported, now or earlier"),
    (status = 403, description = "`forbidden`: the post is the caller's own"),
    (status = 404, description = "`not_found`"),
))]
#[post("/stars/{id}/report")]
pub async fn report_post(
    state: web::Data<AppState>,
    user: CurrentUser,
    id: web::Path<Uuid>,
    request: web::Json<ReportRequest>,
) -> ApiResult<HttpResponse> {
    let mut transaction = lock_user(&state.pool, user.id).await?;
    let post = lock_post(&mut transaction, *id).await?;
    if post.author_id == user.id {
        return Err(ApiError::new(
            ErrorCode::Forbidden,
            "an author cannot report their own post",
        ));
    }
    let report_state = if post.is_hidden_by_moderator {
        ReportState::Actioned
    } else {
        ReportState::Open
    };
    sqlx::query!(
        "INSERT INTO reports (post_id, reporter_id, reason, state) VALUES ($1, $2, $3, $4)
        ON CONFLICT DO NOTHING",
        *id,
        user.id,
        request.reason as ReportReason,
        report_state as ReportState,
    )
    .execute(&mut *transaction)
    .await?;
    sqlx::query!(
        "UPDATE posts SET status = 'hidden' WHERE id = $1 AND status = 'visible' AND open_report_count >= $2",
        *id,
        AUTO_HIDE_REPORT_COUNT,
    )
    .execute(&mut *transaction)
    .await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}
