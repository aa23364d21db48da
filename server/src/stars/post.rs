//! A post as one viewer sees it, and the queries that return it.

use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::{PgExecutor, PgPool};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{Cursor, QUERY_LIMIT};
use crate::domain::Timestamp;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::sync::FaceShape;

/// `hidden` follows reports or a moderator's Hide; `removed` follows Make private.
#[derive(Clone, Copy, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "post_status", rename_all = "lowercase")]
pub enum PostStatus {
    Visible,
    Hidden,
    Removed,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Post {
    id: Uuid,
    author_id: Uuid,
    author_display_name: String,
    /// Null unless `isMine`.
    #[schema(required)]
    scan_id: Option<Uuid>,
    /// A 4:5 portrait of at most 960 x 1200 pixels. Null when the status is `removed`.
    #[schema(required)]
    image_key: Option<Uuid>,
    /// The same portrait at no more than 480 x 600 pixels. Null when the status is `removed`.
    #[schema(required)]
    thumbnail_key: Option<Uuid>,
    beauty_score: i16,
    face_shape: FaceShape,
    pub(super) like_count: i32,
    liked_by_me: bool,
    is_mine: bool,
    status: PostStatus,
    /// False for a hidden post that awaits a moderator's decision.
    is_hidden_by_moderator: bool,
    created_at: Timestamp,
    #[serde(skip)]
    pub(super) sequence_number: i64,
    /// The database's clock, which also sets `last_unliked_at`.
    #[serde(skip)]
    pub(super) read_at: DateTime<Utc>,
}

/// Selects the posts that `$clauses` name, for the viewer in parameter `$1`.
///
/// `liked_by_me` avoids `EXISTS`, for which the planner would hash all of the viewer's likes.
macro_rules! query_posts {
    ($clauses:literal, $($argument:expr),+ $(,)?) => {
        sqlx::query_as!(
            Post,
            r#"SELECT id, author_id,
                (SELECT display_name FROM users WHERE id = author_id) AS "author_display_name!",
                CASE WHEN author_id = $1 THEN scan_id END AS scan_id,
                image_key, thumbnail_key, beauty_score, face_shape AS "face_shape: FaceShape", like_count,
                (SELECT true FROM likes WHERE post_id = posts.id AND user_id = $1) IS NOT NULL AS "liked_by_me!",
                author_id = $1 AS "is_mine!", status AS "status: PostStatus", is_hidden_by_moderator,
                created_at AS "created_at: Timestamp", sequence_number, now() AS "read_at!"
            FROM posts "# + $clauses,
            $($argument),+
        )
    };
}

// The feeds state their limit as a literal, because PostgreSQL replans a query whose limit is a
// parameter on every execution.
const _: () = assert!(QUERY_LIMIT == 21);

pub fn build_not_found_error() -> ApiError {
    ApiError::new(ErrorCode::NotFound, "no available post has this id")
}

pub(super) async fn find_post(
    executor: impl PgExecutor<'_>,
    viewer_id: Uuid,
    post_id: Uuid,
) -> ApiResult<Post> {
    query_posts!(
        "WHERE id = $2 AND (author_id = $1 OR status = 'visible')
            AND author_id NOT IN (SELECT user_id FROM excluded_users WHERE viewer_id = $1)",
        viewer_id,
        post_id,
    )
    .fetch_optional(executor)
    .await?
    .ok_or_else(build_not_found_error)
}

pub(super) async fn list_new_posts(
    pool: &PgPool,
    viewer_id: Uuid,
    before_sequence_number: i64,
) -> sqlx::Result<Vec<Post>> {
    query_posts!(
        "WHERE status = 'visible' AND sequence_number < $2
            AND author_id NOT IN (SELECT user_id FROM excluded_users WHERE viewer_id = $1)
        ORDER BY sequence_number DESC LIMIT 21",
        viewer_id,
        before_sequence_number,
    )
    .fetch_all(pool)
    .await
}

/// A post that lost a like since the first page is omitted, because it can have moved from an
/// earlier page to this one. The age condition is deliberately not indexable: the planner would
/// otherwise count it twice with `is_recent`, expect almost no rows and sort them.
pub(super) async fn list_top_posts(
    pool: &PgPool,
    viewer_id: Uuid,
    cursor: Option<Cursor>,
) -> sqlx::Result<Vec<Post>> {
    query_posts!(
        "WHERE status = 'visible' AND is_recent AND now() - created_at < interval '7 days'
            AND (like_count, sequence_number) < ($2, $3)
            AND last_unliked_at < coalesce($4::timestamptz, 'infinity')
            AND author_id NOT IN (SELECT user_id FROM excluded_users WHERE viewer_id = $1)
        ORDER BY like_count DESC, sequence_number DESC LIMIT 21",
        viewer_id,
        cursor.map_or(i32::MAX, |cursor| cursor.like_count),
        cursor.map_or(i64::MAX, |cursor| cursor.sequence_number),
        cursor.map(|cursor| cursor.started_at),
    )
    .fetch_all(pool)
    .await
}

pub async fn list_own_posts(
    executor: impl PgExecutor<'_>,
    author_id: Uuid,
    before_sequence_number: i64,
    limit: Option<i64>,
) -> sqlx::Result<Vec<Post>> {
    query_posts!(
        "WHERE author_id = $1 AND sequence_number < $2 ORDER BY sequence_number DESC LIMIT $3",
        author_id,
        before_sequence_number,
        limit,
    )
    .fetch_all(executor)
    .await
}

/// Takes the posts that are older than 7 days out of the ranking index.
pub async fn expire_recent_posts(pool: &PgPool) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE posts SET is_recent = false WHERE id = ANY (ARRAY(
            SELECT id FROM posts WHERE is_recent AND created_at <= now() - interval '7 days'
            FOR NO KEY UPDATE SKIP LOCKED
        ))"
    )
    .execute(pool)
    .await?;
    Ok(())
}
