//! Reports, and the queue in which moderators decide on them.
//!
//! Triggers maintain `posts.open_report_count`, from which `posts.is_queued` is generated.

pub mod decisions;
pub mod queue;
pub mod reports;

use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::error::ApiResult;
use crate::stars::build_not_found_error;

pub const AUTO_HIDE_REPORT_COUNT: i32 = 5;

#[derive(Clone, Copy, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "report_reason", rename_all = "snake_case")]
pub enum ReportReason {
    NotAFace,
    NotMe,
    Offensive,
    Other,
}

#[derive(Clone, Copy, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "report_state", rename_all = "lowercase")]
pub enum ReportState {
    Open,
    Actioned,
    Dismissed,
}

struct LockedPost {
    author_id: Uuid,
    is_hidden_by_moderator: bool,
}

/// Serialises the reports and decisions on one post.
async fn lock_post(connection: &mut PgConnection, post_id: Uuid) -> ApiResult<LockedPost> {
    sqlx::query_as!(
        LockedPost,
        "SELECT author_id, is_hidden_by_moderator FROM posts WHERE id = $1 FOR NO KEY UPDATE",
        post_id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(build_not_found_error)
}
