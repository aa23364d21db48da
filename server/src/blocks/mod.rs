//! Blocks. Two users with a block between them see nothing of each other, whoever made it.

use std::collections::HashSet;

use actix_web::{HttpResponse, delete, get, put, web};
use serde::Serialize;
use sqlx::{PgExecutor, PgPool};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::account::lock_user;
use crate::auth::CurrentUser;
use crate::domain::Timestamp;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::state::AppState;

const MAX_BLOCK_COUNT: i64 = 1000;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BlockedUser {
    user_id: Uuid,
    display_name: String,
    blocked_at: Timestamp,
}

#[derive(Serialize, ToSchema)]
struct BlockList {
    blocks: Vec<BlockedUser>,
}

/// List the users whom the caller blocked, most recent first.
#[utoipa::path(tag = "blocks", security(("session" = [])), responses(
    (status = 200, description = "Every block", body = BlockList),
))]
#[get("/me/blocks")]
pub async fn list_blocks(
    state: web::Data<AppState>,
    user: CurrentUser,
) -> ApiResult<web::Json<BlockList>> {
    let blocks = list_blocked_users(&state.pool, user.id).await?;
    Ok(web::Json(BlockList { blocks }))
}

/// Block a user.
#[utoipa::path(tag = "blocks", security(("session" = [])), responses(
    (status = 204, description = "Blocked, now or earlier"),
    (status = 404, description = "`not_found`"),
    (status = 409, description = "`block_limit_reached`"),
))]
#[put("/me/blocks/{id}")]
pub async fn block_user(
    state: web::Data<AppState>,
    user: CurrentUser,
    id: web::Path<Uuid>,
) -> ApiResult<HttpResponse> {
    if *id == user.id {
        return Err(ApiError::invalid_request("id must be another user's"));
    }
    let mut transaction = lock_user(&state.pool, user.id).await?;
    // A user without a display name has never been shown to others.
    let other_block_count = sqlx::query_scalar!(
        r#"SELECT (SELECT count(*) FROM blocks WHERE blocker_id = $1 AND blocked_id <> $2) AS "count!"
        FROM users WHERE id = $2 AND display_name IS NOT NULL FOR KEY SHARE"#,
        user.id,
        *id,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(|| ApiError::new(ErrorCode::NotFound, "no user has this id"))?;
    if other_block_count >= MAX_BLOCK_COUNT {
        let message = format!("an account blocks at most {MAX_BLOCK_COUNT} users");
        return Err(ApiError::new(ErrorCode::BlockLimitReached, message));
    }
    sqlx::query!(
        "INSERT INTO blocks (blocker_id, blocked_id) VALUES ($1, $2) ON CONFLICT DO NOTHING",
        user.id,
        *id,
    )
    .execute(&mut *transaction)
    .await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Withdraw the caller's block of a user.
#[utoipa::path(tag = "blocks", security(("session" = [])), responses(
    (status = 204, description = "Not blocked by the caller"),
))]
#[delete("/me/blocks/{id}")]
pub async fn unblock_user(
    state: web::Data<AppState>,
    user: CurrentUser,
    id: web::Path<Uuid>,
) -> ApiResult<HttpResponse> {
    sqlx::query!(
        "DELETE FROM blocks WHERE blocker_id = $1 AND blocked_id = $2",
        user.id,
        *id,
    )
    .execute(&state.pool)
    .await?;
    Ok(HttpResponse::NoContent().finish())
}

pub async fn list_blocked_users(
    executor: impl PgExecutor<'_>,
    blocker_id: Uuid,
) -> sqlx::Result<Vec<BlockedUser>> {
    sqlx::query_as!(
        BlockedUser,
        r#"SELECT blocked_id AS user_id, display_name AS "display_name!",
            blocks.created_at AS "blocked_at: Timestamp"
        FROM blocks JOIN users ON users.id = blocked_id
        WHERE blocker_id = $1 ORDER BY blocks.created_at DESC"#,
        blocker_id,
    )
    .fetch_all(executor)
    .await
}

/// Returns the users whom the viewer blocked and those who blocked the viewer.
pub async fn load_excluded_user_ids(pool: &PgPool, viewer_id: Uuid) -> sqlx::Result<HashSet<Uuid>> {
    let user_ids = sqlx::query_scalar!(
        r#"SELECT user_id AS "user_id!" FROM excluded_users WHERE viewer_id = $1"#,
        viewer_id,
    )
    .fetch_all(pool)
    .await?;
    Ok(user_ids.into_iter().collect())
}
