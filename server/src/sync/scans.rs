//! Saved scans. A scan never changes, and a deleted ID is never accepted again.

use actix_web::{HttpResponse, delete, get, post, web};
use sqlx::PgPool;
use uuid::Uuid;

use super::feed::{ChangePage, ChangeRow, FeedQuery};
use super::{IdList, Scan, StoredRecord, reserve_revision, reserve_revisions};
use crate::account::lock_user;
use crate::auth::CurrentUser;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::state::AppState;

const MAX_SCAN_COUNT: i64 = 500;
/// Small, because the landmarks make a scan up to 20 kB.
const PAGE_SIZE: i64 = 25;

/// List the scans created and deleted since a cursor.
#[utoipa::path(tag = "sync", security(("session" = [])), params(FeedQuery), responses(
    (status = 200, description = "Up to 25 changes", body = ChangePage<Scan>),
))]
#[get("/scans")]
pub async fn list_scan_changes(
    state: web::Data<AppState>,
    user: CurrentUser,
    query: web::Query<FeedQuery>,
) -> ApiResult<HttpResponse> {
    let rows = sqlx::query_as!(
        ChangeRow,
        r#"SELECT id::text AS "id!", revision AS "revision!", record FROM (
            SELECT user_id, id, revision, record FROM scans
            UNION ALL
            SELECT user_id, id, revision, NULL FROM scan_tombstones
        ) AS changes
        WHERE user_id = $1 AND revision > $2 ORDER BY revision LIMIT $3"#,
        user.id,
        query.cursor,
        PAGE_SIZE + 1,
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(HttpResponse::Ok().json(ChangePage::from_rows(rows, &query, PAGE_SIZE)))
}

/// Save a scan.
///
/// Repeating an ID changes nothing and returns the stored scan, whose `photoKey` is the valid one.
#[utoipa::path(tag = "sync", security(("session" = [])), responses(
    (status = 201, description = "Saved", body = Scan),
    (status = 200, description = "Saved earlier", body = Scan),
    (status = 400, description = "`media_not_found`: upload the photo again"),
    (status = 409, description = "`scan_limit_reached`"),
    (status = 410, description = "`scan_deleted`"),
))]
#[post("/scans")]
pub async fn create_scan(
    state: web::Data<AppState>,
    user: CurrentUser,
    scan: web::Json<Scan>,
) -> ApiResult<HttpResponse> {
    scan.check_result_matches_kind()?;
    let record = StoredRecord::encode(&*scan)?;
    let mut transaction = lock_user(&state.pool, user.id).await?;
    let current = sqlx::query!(
        r#"SELECT
            (SELECT record FROM scans WHERE user_id = $1 AND id = $2) AS record,
            EXISTS (SELECT FROM scan_tombstones WHERE user_id = $1 AND id = $2) AS "is_deleted!",
            (SELECT count(*) FROM scans WHERE user_id = $1) AS "scan_count!",
            EXISTS (SELECT FROM media WHERE key = $3 AND owner_id = $1 AND expires_at > now()) AS "has_photo!""#,
        user.id,
        scan.id,
        scan.photo_key,
    )
    .fetch_one(&mut *transaction)
    .await?;
    if let Some(stored_record) = current.record {
        return Ok(HttpResponse::Ok().json(StoredRecord(stored_record)));
    }
    if current.is_deleted {
        return Err(ApiError::new(
            ErrorCode::ScanDeleted,
            "a scan with this id was deleted",
        ));
    }
    if current.scan_count >= MAX_SCAN_COUNT {
        let message = format!("an account holds at most {MAX_SCAN_COUNT} scans");
        return Err(ApiError::new(ErrorCode::ScanLimitReached, message));
    }
    if !current.has_photo {
        return Err(ApiError::new(
            ErrorCode::MediaNotFound,
            "photoKey is not an unattached upload of this account",
        ));
    }
    let revision = reserve_revision(&mut transaction, user.id).await?;
    sqlx::query!(
        "INSERT INTO scans (user_id, id, revision, photo_key, record) VALUES ($1, $2, $3, $4, $5)",
        user.id,
        scan.id,
        revision,
        scan.photo_key,
        record,
    )
    .execute(&mut *transaction)
    .await?;
    transaction.commit().await?;
    Ok(HttpResponse::Created().json(StoredRecord(record)))
}

/// Delete a scan, its photo and everything made from it.
#[utoipa::path(tag = "sync", security(("session" = [])), responses(
    (status = 204, description = "Deleted, also if the ID is unknown"),
))]
#[delete("/scans/{id}")]
pub async fn delete_scan(
    state: web::Data<AppState>,
    user: CurrentUser,
    id: web::Path<Uuid>,
) -> ApiResult<HttpResponse> {
    replace_with_tombstones(&state.pool, user.id, &[*id]).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Delete a list of scans.
#[utoipa::path(tag = "sync", security(("session" = [])), responses(
    (status = 204, description = "Deleted, also if an ID is unknown"),
))]
#[post("/scans/delete")]
pub async fn delete_scans(
    state: web::Data<AppState>,
    user: CurrentUser,
    body: web::Json<IdList>,
) -> ApiResult<HttpResponse> {
    replace_with_tombstones(&state.pool, user.id, &body.ids).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// An unknown ID gets a tombstone too, because its create request may still be in transit.
async fn replace_with_tombstones(pool: &PgPool, user_id: Uuid, ids: &[Uuid]) -> ApiResult<()> {
    let mut transaction = lock_user(pool, user_id).await?;
    let base_revision = reserve_revisions(&mut transaction, user_id, ids.len()).await?;
    // In ID order, as an account deletion locks the posts that its user liked or reported. The
    // cascade's own order would deadlock with it.
    sqlx::query!(
        "SELECT FROM posts WHERE author_id = $1 AND scan_id = ANY($2) ORDER BY id FOR UPDATE",
        user_id,
        ids,
    )
    .execute(&mut *transaction)
    .await?;
    sqlx::query!(
        "WITH deleted AS (DELETE FROM scans WHERE user_id = $1 AND id = ANY($2))
        INSERT INTO scan_tombstones (user_id, id, revision)
        SELECT $1, id, $3 + index FROM unnest($2::uuid[]) WITH ORDINALITY AS list (id, index)
        ON CONFLICT (user_id, id) DO NOTHING",
        user_id,
        ids,
        base_revision,
    )
    .execute(&mut *transaction)
    .await?;
    Ok(transaction.commit().await?)
}
