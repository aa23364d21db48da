//! One mood per calendar date. The later capture wins, also against a deletion.

use actix_web::{HttpResponse, get, post, put, web};
use lumela_classifiers::MoodLabel;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::feed::{ChangePage, ChangeRow, FeedQuery};
use super::{StoredRecord, reserve_revision, reserve_revisions};
use crate::account::lock_user;
use crate::auth::CurrentUser;
use crate::domain::{AnalysisVersion, CalendarDate, Confidence, Timestamp};
use crate::error::ApiResult;
use crate::state::AppState;

const PAGE_SIZE: i64 = 500;

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct MoodInput {
    mood: MoodLabel,
    confidence: Confidence,
    captured_at: Timestamp,
    analysis_version: AnalysisVersion,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Mood {
    /// The phone's calendar date at capture.
    date: CalendarDate,
    #[serde(flatten)]
    input: MoodInput,
}

#[derive(Deserialize, ToSchema)]
struct MoodDeletionList {
    #[schema(max_items = 5000)]
    moods: Vec<MoodDeletion>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct MoodDeletion {
    date: CalendarDate,
    captured_at: Timestamp,
}

/// List the moods changed since a cursor.
#[utoipa::path(tag = "sync", security(("session" = [])), params(FeedQuery), responses(
    (status = 200, description = "Up to 500 changes", body = ChangePage<Mood>),
))]
#[get("/moods")]
pub async fn list_mood_changes(
    state: web::Data<AppState>,
    user: CurrentUser,
    query: web::Query<FeedQuery>,
) -> ApiResult<HttpResponse> {
    let rows = sqlx::query_as!(
        ChangeRow,
        r#"SELECT to_char(date, 'YYYY-MM-DD') AS "id!", revision, record FROM moods
        WHERE user_id = $1 AND revision > $2 ORDER BY revision LIMIT $3"#,
        user.id,
        query.cursor,
        PAGE_SIZE + 1,
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(HttpResponse::Ok().json(ChangePage::from_rows(rows, &query, PAGE_SIZE)))
}

/// Save the mood of a date.
#[utoipa::path(tag = "sync", security(("session" = [])), params(("date" = CalendarDate, Path)), responses(
    (status = 204, description = "Saved, or ignored because it is not the latest capture of its date"),
))]
#[put("/moods/{date}")]
pub async fn put_mood(
    state: web::Data<AppState>,
    user: CurrentUser,
    date: web::Path<CalendarDate>,
    body: web::Json<MoodInput>,
) -> ApiResult<HttpResponse> {
    let mood = Mood {
        date: *date,
        input: body.into_inner(),
    };
    let mut transaction = lock_user(&state.pool, user.id).await?;
    let revision = reserve_revision(&mut transaction, user.id).await?;
    sqlx::query!(
        "INSERT INTO moods (user_id, date, revision, captured_at, record) VALUES ($1, $2, $3, $4, $5)
        ON CONFLICT (user_id, date) DO UPDATE SET revision = $3, captured_at = $4, record = $5
        WHERE moods.captured_at < $4",
        user.id,
        mood.date.0,
        revision,
        mood.input.captured_at.0,
        StoredRecord::encode(&mood)?,
    )
    .execute(&mut *transaction)
    .await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Delete a list of moods.
#[utoipa::path(tag = "sync", security(("session" = [])), responses(
    (status = 204, description = "Deleted, except for the moods captured after the listed time"),
))]
#[post("/moods/delete")]
pub async fn delete_moods(
    state: web::Data<AppState>,
    user: CurrentUser,
    body: web::Json<MoodDeletionList>,
) -> ApiResult<HttpResponse> {
    let (dates, capture_times): (Vec<_>, Vec<_>) = body
        .moods
        .iter()
        .map(|mood| (mood.date.0, mood.captured_at.0))
        .unzip();
    let mut transaction = lock_user(&state.pool, user.id).await?;
    let base_revision = reserve_revisions(&mut transaction, user.id, dates.len()).await?;
    sqlx::query!(
        "INSERT INTO moods (user_id, date, revision, captured_at)
        SELECT $1, date, $4 + min(index), max(captured_at)
        FROM unnest($2::date[], $3::timestamptz[]) WITH ORDINALITY AS list (date, captured_at, index)
        GROUP BY date
        ON CONFLICT (user_id, date) DO UPDATE
        SET revision = excluded.revision, captured_at = excluded.captured_at, record = NULL
        WHERE moods.captured_at <= excluded.captured_at",
        user.id,
        &dates,
        &capture_times,
        base_revision,
    )
    .execute(&mut *transaction)
    .await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}
