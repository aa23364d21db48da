//! Everything that the server holds about a user.

use actix_web::{get, web};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{User, get_user};
use crate::auth::CurrentUser;
use crate::domain::Timestamp;
use crate::error::ApiResult;
use crate::sharing::export::CommunityExport;
use crate::state::AppState;
use crate::sync::moods::Mood;
use crate::sync::notes::Note;
use crate::sync::{Scan, StoredRecord};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct AccountExport {
    user: User,
    /// Google's identifier of the linked account.
    #[schema(required)]
    google_subject: Option<String>,
    sessions: Vec<ExportedSession>,
    #[schema(value_type = Vec<Scan>)]
    scans: Vec<StoredRecord>,
    #[schema(value_type = Vec<Mood>)]
    moods: Vec<StoredRecord>,
    #[schema(value_type = Vec<Note>)]
    notes: Vec<StoredRecord>,
    community: CommunityExport,
    /// Every stored photo, for `GET /media/{key}`.
    media_keys: Vec<Uuid>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ExportedSession {
    created_at: Timestamp,
    expires_at: Timestamp,
}

/// Export everything that the server holds about the caller.
#[utoipa::path(tag = "account", security(("session" = [])), responses(
    (status = 200, description = "One consistent snapshot", body = AccountExport),
))]
#[get("/me/export")]
pub async fn export_me(
    state: web::Data<AppState>,
    user: CurrentUser,
) -> ApiResult<web::Json<AccountExport>> {
    let mut snapshot = state
        .pool
        .begin_with("BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY")
        .await?;
    let account = get_user(&mut *snapshot, user.id).await?;
    let sessions = sqlx::query_as!(
        ExportedSession,
        r#"SELECT created_at AS "created_at: Timestamp", expires_at AS "expires_at: Timestamp"
        FROM sessions WHERE user_id = $1 ORDER BY created_at"#,
        user.id,
    )
    .fetch_all(&mut *snapshot)
    .await?;
    let row = sqlx::query!(
        r#"SELECT google_subject,
            ARRAY(SELECT record FROM scans WHERE user_id = $1 ORDER BY revision) AS "scans!",
            ARRAY(SELECT record FROM moods WHERE user_id = $1 AND record IS NOT NULL ORDER BY date) AS "moods!",
            ARRAY(SELECT record FROM notes WHERE user_id = $1 AND record IS NOT NULL ORDER BY revision) AS "notes!",
            ARRAY(
                SELECT key FROM media WHERE owner_id = $1 AND (expires_at IS NULL OR expires_at > now())
                ORDER BY created_at
            ) AS "media_keys!"
        FROM users WHERE id = $1"#,
        user.id,
    )
    .fetch_one(&mut *snapshot)
    .await?;
    let community = CommunityExport::load(&mut snapshot, user.id).await?;
    snapshot.commit().await?;
    Ok(web::Json(AccountExport {
        user: account,
        google_subject: row.google_subject,
        sessions,
        scans: row.scans.into_iter().map(StoredRecord).collect(),
        moods: row.moods.into_iter().map(StoredRecord).collect(),
        notes: row.notes.into_iter().map(StoredRecord).collect(),
        community,
        media_keys: row.media_keys,
    }))
}
