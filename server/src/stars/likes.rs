//! Likes. A trigger maintains `posts.like_count`.

use actix_web::{delete, post, web};
use serde::Serialize;
use sqlx::PgPool;
use utoipa::ToSchema;
use uuid::Uuid;

use super::build_not_found_error;
use crate::account::lock_user;
use crate::auth::CurrentUser;
use crate::error::ApiResult;
use crate::state::AppState;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct LikeState {
    like_count: i32,
    liked_by_me: bool,
}

/// Like a visible post. Repeating it changes nothing.
#[utoipa::path(tag = "stars", security(("session" = [])), responses(
    (status = 200, description = "Liked", body = LikeState),
    (status = 404, description = "`not_found`"),
))]
#[post("/stars/{id}/like")]
pub async fn like_post(
    state: web::Data<AppState>,
    user: CurrentUser,
    id: web::Path<Uuid>,
) -> ApiResult<web::Json<LikeState>> {
    set_like(&state.pool, user.id, *id, true)
        .await
        .map(web::Json)
}

/// Withdraw a like. Repeating it changes nothing.
#[utoipa::path(tag = "stars", security(("session" = [])), responses(
    (status = 200, description = "Not liked", body = LikeState),
    (status = 404, description = "`not_found`"),
))]
#[delete("/stars/{id}/like")]
pub async fn unlike_post(
    state: web::Data<AppState>,
    user: CurrentUser,
    id: web::Path<Uuid>,
) -> ApiResult<web::Json<LikeState>> {
    set_like(&state.pool, user.id, *id, false)
        .await
        .map(web::Json)
}

async fn set_like(
    pool: &PgPool,
    user_id: Uuid,
    post_id: Uuid,
    is_liked: bool,
) -> ApiResult<LikeState> {
    let mut transaction = lock_user(pool, user_id).await?;
    let like_count = sqlx::query_scalar!(
        r#"WITH post AS (
            SELECT id, like_count FROM posts
            WHERE id = $2 AND status = 'visible'
                AND author_id NOT IN (SELECT user_id FROM excluded_users WHERE viewer_id = $1)
            FOR NO KEY UPDATE
        ), inserted AS (
            INSERT INTO likes (post_id, user_id) SELECT id, $1 FROM post WHERE $3
            ON CONFLICT DO NOTHING RETURNING 1
        ), deleted AS (
            DELETE FROM likes WHERE NOT $3 AND post_id = (SELECT id FROM post) AND user_id = $1
            RETURNING 1
        )
        SELECT (like_count + (SELECT count(*) FROM inserted) - (SELECT count(*) FROM deleted))::int
            AS "like_count!"
        FROM post"#,
        user_id,
        post_id,
        is_liked,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(build_not_found_error)?;
    transaction.commit().await?;
    Ok(LikeState {
        like_count,
        liked_by_me: is_liked,
    })
}
