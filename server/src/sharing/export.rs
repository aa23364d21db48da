//! The community's part of the account export.

use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::quota::Quota;
use crate::blocks::{BlockedUser, list_blocked_users};
use crate::domain::Timestamp;
use crate::moderation::{ReportReason, ReportState};
use crate::stars::{Post, list_own_posts};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CommunityExport {
    posts: Vec<Post>,
    likes: Vec<ExportedLike>,
    /// The reports that the user made.
    reports: Vec<ExportedReport>,
    blocks: Vec<BlockedUser>,
    #[schema(required)]
    twin_profile: Option<ExportedTwinProfile>,
    /// The writes that count towards the 24-hour limits.
    quota_uses: Vec<ExportedQuotaUse>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ExportedLike {
    post_id: Uuid,
    created_at: Timestamp,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ExportedReport {
    post_id: Uuid,
    reason: ReportReason,
    state: ReportState,
    created_at: Timestamp,
}

/// The profile also holds an embedding of the scan's photo, which no response contains.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ExportedTwinProfile {
    scan_id: Uuid,
    thumbnail_key: Uuid,
    consented_at: Timestamp,
    updated_at: Timestamp,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ExportedQuotaUse {
    kind: Quota,
    created_at: Timestamp,
}

impl CommunityExport {
    pub async fn load(connection: &mut PgConnection, user_id: Uuid) -> sqlx::Result<Self> {
        let likes = sqlx::query_as!(
            ExportedLike,
            r#"SELECT post_id, created_at AS "created_at: Timestamp"
            FROM likes WHERE user_id = $1 ORDER BY created_at"#,
            user_id,
        );
        let reports = sqlx::query_as!(
            ExportedReport,
            r#"SELECT post_id, reason AS "reason: ReportReason", state AS "state: ReportState",
                created_at AS "created_at: Timestamp"
            FROM reports WHERE reporter_id = $1 ORDER BY created_at"#,
            user_id,
        );
        let twin_profile = sqlx::query_as!(
            ExportedTwinProfile,
            r#"SELECT scan_id, thumbnail_key, consented_at AS "consented_at: Timestamp",
                updated_at AS "updated_at: Timestamp"
            FROM twin_profiles WHERE user_id = $1"#,
            user_id,
        );
        let quota_uses = sqlx::query_as!(
            ExportedQuotaUse,
            r#"SELECT kind AS "kind: Quota", created_at AS "created_at: Timestamp"
            FROM quota_uses WHERE user_id = $1 ORDER BY created_at"#,
            user_id,
        );
        Ok(Self {
            posts: list_own_posts(&mut *connection, user_id, i64::MAX, None).await?,
            likes: likes.fetch_all(&mut *connection).await?,
            reports: reports.fetch_all(&mut *connection).await?,
            blocks: list_blocked_users(&mut *connection, user_id).await?,
            twin_profile: twin_profile.fetch_optional(&mut *connection).await?,
            quota_uses: quota_uses.fetch_all(connection).await?,
        })
    }
}
