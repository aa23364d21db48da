use actix_web::{get, web};
use serde::{Deserialize, Serialize};
use sqlx::types::Json;
use utoipa::ToSchema;
use uuid::Uuid;

use super::ReportReason;
use crate::auth::Moderator;
use crate::domain::Timestamp;
use crate::error::ApiResult;
use crate::stars::{Cursor, PageQuery, PostStatus, QUERY_LIMIT, split_page};
use crate::state::AppState;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ModerationPage {
    posts: Vec<ReportedPost>,
    /// Null on the last page.
    #[schema(required)]
    next_cursor: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ReportedPost {
    id: Uuid,
    author_id: Uuid,
    author_display_name: String,
    image_key: Uuid,
    thumbnail_key: Uuid,
    status: PostStatus,
    created_at: Timestamp,
    open_report_count: i32,
    /// The reasons of the open reports, most frequent first.
    #[schema(value_type = Vec<ReasonCount>)]
    reasons: Json<Vec<ReasonCount>>,
    #[serde(skip)]
    sequence_number: i64,
}

#[derive(Serialize, Deserialize, ToSchema)]
struct ReasonCount {
    reason: ReportReason,
    count: i32,
}

/// List the posts that await a decision, oldest first.
#[utoipa::path(tag = "moderation", security(("session" = [])), params(PageQuery), responses(
    (status = 200, description = "Up to 20 posts", body = ModerationPage),
    (status = 403, description = "`forbidden`"),
))]
#[get("/moderation")]
pub async fn list_reported_posts(
    state: web::Data<AppState>,
    _moderator: Moderator,
    page: web::Query<PageQuery>,
) -> ApiResult<web::Json<ModerationPage>> {
    let rows = sqlx::query_as!(
        ReportedPost,
        r#"SELECT posts.id, author_id, display_name AS "author_display_name!",
            image_key AS "image_key!", thumbnail_key AS "thumbnail_key!", status AS "status: PostStatus",
            posts.created_at AS "created_at: Timestamp", open_report_count, sequence_number,
            to_json(ARRAY(
                SELECT json_build_object('reason', reason, 'count', count(*)) FROM reports
                WHERE post_id = posts.id AND state = 'open'
                GROUP BY reason ORDER BY count(*) DESC, reason
            )) AS "reasons!: Json<Vec<ReasonCount>>"
        FROM posts JOIN users ON users.id = author_id
        WHERE is_queued AND sequence_number > $1 ORDER BY sequence_number LIMIT $2"#,
        page.cursor.map_or(0, |cursor| cursor.sequence_number),
        QUERY_LIMIT,
    )
    .fetch_all(&state.pool)
    .await?;
    let (posts, next_cursor) = split_page(rows, |post| {
        Cursor::from_sequence_number(post.sequence_number)
    });
    Ok(web::Json(ModerationPage { posts, next_cursor }))
}
