//! Creating a post from a scan, and making it private.

use actix_web::{HttpResponse, delete, post, web};
use serde::Deserialize;
use sqlx::{PgConnection, PgPool};
use utoipa::ToSchema;
use uuid::Uuid;

use super::post::find_post;
use super::{Post, PostStatus, build_not_found_error};
use crate::account::lock_user;
use crate::auth::CurrentUser;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::moderation::AUTO_HIDE_REPORT_COUNT;
use crate::sharing::quota::Quota;
use crate::sharing::{Consent, IMAGE_HEIGHT, ShareableScan, THUMBNAIL_HEIGHT, require_consent};
use crate::state::AppState;
use crate::sync::FaceShape;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ShareRequest {
    /// A saved face scan of the caller.
    scan_id: Uuid,
    /// Required while the user's `communityConsentAt` is null.
    consent: Option<Consent>,
}

struct PreviousPost {
    id: Uuid,
    status: PostStatus,
    is_hidden_by_moderator: bool,
    open_report_count: i32,
}

enum ShareCheck {
    AlreadyShared(Post),
    Allowed(ShareableScan, Option<PreviousPost>),
}

/// Share a scan to Stars.
///
/// A new post takes over the reports of the scan's private post, so it starts as `hidden` if five
/// of them are open.
#[utoipa::path(tag = "stars", security(("session" = [])), responses(
    (status = 201, description = "Shared", body = Post),
    (status = 200, description = "The scan already has this post", body = Post),
    (status = 404, description = "`scan_not_found`"),
    (status = 409, description = "`consent_required`, `display_name_required`, `post_hidden`"),
    (status = 429, description = "`share_limit_reached`: 20 in 24 hours"),
))]
#[post("/stars")]
pub async fn share_scan(
    state: web::Data<AppState>,
    user: CurrentUser,
    request: web::Json<ShareRequest>,
) -> ApiResult<HttpResponse> {
    // The copies are made without a lock, so the rules are checked both before and after.
    let mut transaction = lock_user(&state.pool, user.id).await?;
    let scan = match check_share(&mut transaction, user.id, &request).await? {
        ShareCheck::AlreadyShared(post) => return Ok(HttpResponse::Ok().json(post)),
        ShareCheck::Allowed(scan, _) => scan,
    };
    transaction.rollback().await?;
    let image_key = scan.create_portrait(&state.media, IMAGE_HEIGHT).await?;
    let thumbnail_key = scan.create_portrait(&state.media, THUMBNAIL_HEIGHT).await?;
    create_post(&state.pool, user.id, &request, image_key, thumbnail_key).await
}

async fn check_share(
    connection: &mut PgConnection,
    author_id: Uuid,
    request: &ShareRequest,
) -> ApiResult<ShareCheck> {
    let scan = ShareableScan::load(connection, author_id, request.scan_id).await?;
    let previous = sqlx::query_as!(
        PreviousPost,
        r#"SELECT id, status AS "status: PostStatus", is_hidden_by_moderator, open_report_count
        FROM posts WHERE author_id = $1 AND scan_id = $2 FOR UPDATE"#,
        author_id,
        request.scan_id,
    )
    .fetch_optional(&mut *connection)
    .await?;
    if let Some(post) = &previous {
        if post.is_hidden_by_moderator {
            return Err(ApiError::new(
                ErrorCode::PostHidden,
                "a moderator hid the post of this scan",
            ));
        }
        if post.status != PostStatus::Removed {
            let post = find_post(connection, author_id, post.id).await?;
            return Ok(ShareCheck::AlreadyShared(post));
        }
    }
    let consented_at = sqlx::query_scalar!(
        "SELECT community_consent_at FROM users WHERE id = $1",
        author_id
    )
    .fetch_one(&mut *connection)
    .await?;
    if consented_at.is_none() {
        require_consent(request.consent.as_ref())?;
    }
    Quota::Share.check(connection, author_id).await?;
    Ok(ShareCheck::Allowed(scan, previous))
}

async fn create_post(
    pool: &PgPool,
    author_id: Uuid,
    request: &ShareRequest,
    image_key: Uuid,
    thumbnail_key: Uuid,
) -> ApiResult<HttpResponse> {
    let mut transaction = lock_user(pool, author_id).await?;
    let (scan, previous) = match check_share(&mut transaction, author_id, request).await? {
        ShareCheck::AlreadyShared(post) => return Ok(HttpResponse::Ok().json(post)),
        ShareCheck::Allowed(scan, previous) => (scan, previous),
    };
    let status = match &previous {
        Some(post) if post.open_report_count >= AUTO_HIDE_REPORT_COUNT => PostStatus::Hidden,
        _ => PostStatus::Visible,
    };
    let post_id = sqlx::query_scalar!(
        "WITH consent AS (
            UPDATE users SET community_consent_at = now() WHERE id = $1 AND community_consent_at IS NULL
        )
        INSERT INTO posts (author_id, scan_id, image_key, thumbnail_key, beauty_score, face_shape, status)
        VALUES ($1, $2, $3, $4, $5, $6, $7) RETURNING id",
        author_id,
        request.scan_id,
        image_key,
        thumbnail_key,
        i16::from(scan.beauty_score),
        scan.face_shape as FaceShape,
        status as PostStatus,
    )
    .fetch_one(&mut *transaction)
    .await?;
    if let Some(previous) = previous {
        replace_post(&mut transaction, previous.id, post_id).await?;
    }
    Quota::Share.record_use(&mut transaction, author_id).await?;
    let post = find_post(&mut *transaction, author_id, post_id).await?;
    transaction.commit().await?;
    Ok(HttpResponse::Created().json(post))
}

/// Moves the reports to the new post, then deletes the previous post with its likes.
async fn replace_post(
    connection: &mut PgConnection,
    previous_id: Uuid,
    new_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE reports SET post_id = $2 WHERE post_id = $1",
        previous_id,
        new_id,
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query!("DELETE FROM posts WHERE id = $1", previous_id)
        .execute(connection)
        .await?;
    Ok(())
}

/// Make one of the caller's posts private.
///
/// Its status becomes `removed` and its images are deleted. The scan keeps its own photo.
#[utoipa::path(tag = "stars", security(("session" = [])), responses(
    (status = 204, description = "Private, also if it already was"),
    (status = 404, description = "`not_found`, also for another user's post"),
))]
#[delete("/stars/{id}")]
pub async fn make_post_private(
    state: web::Data<AppState>,
    user: CurrentUser,
    id: web::Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let mut transaction = lock_user(&state.pool, user.id).await?;
    sqlx::query!(
        "UPDATE posts SET status = 'removed', image_key = NULL, thumbnail_key = NULL
        WHERE id = $1 AND author_id = $2 RETURNING id",
        *id,
        user.id,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(build_not_found_error)?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}
