//! Opting in to Twin Finder and out of it.

use actix_web::{delete, put, web};
use lumela_classifiers::{Embedding, transform_twin_embedding};
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::account::{User, get_user, lock_user};
use crate::auth::CurrentUser;
use crate::error::ApiResult;
use crate::sharing::quota::Quota;
use crate::sharing::{Consent, ShareableScan, THUMBNAIL_HEIGHT, require_consent};
use crate::state::AppState;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct TwinProfileRequest {
    /// A saved face scan of the caller.
    scan_id: Uuid,
    /// The raw output of the embedding network for the scan's photo.
    #[schema(value_type = Vec<f32>, min_items = 128, max_items = 128)]
    embedding: Embedding,
    /// Required while the user's `twinOptIn` is false.
    consent: Option<Consent>,
}

/// Opt in to Twin Finder, or replace the profile's scan.
///
/// Repeating the current profile changes nothing and does not count towards the limit.
#[utoipa::path(tag = "twins", security(("session" = [])), responses(
    (status = 200, description = "The updated account", body = User),
    (status = 404, description = "`scan_not_found`"),
    (status = 409, description = "`consent_required`, `display_name_required`"),
    (status = 429, description = "`twin_limit_reached`: 3 in 24 hours"),
))]
#[put("/me/twin-profile")]
pub async fn put_twin_profile(
    state: web::Data<AppState>,
    user: CurrentUser,
    request: web::Json<TwinProfileRequest>,
) -> ApiResult<web::Json<User>> {
    let vector = transform_twin_embedding(&request.embedding);
    // The thumbnail is made without a lock, so the rules are checked both before and after.
    let mut transaction = lock_user(&state.pool, user.id).await?;
    let scan = check_write(&mut transaction, user.id, &request, &vector).await?;
    transaction.rollback().await?;
    if let Some(scan) = scan {
        let thumbnail_key = scan.create_portrait(&state.media, THUMBNAIL_HEIGHT).await?;
        let mut transaction = lock_user(&state.pool, user.id).await?;
        if check_write(&mut transaction, user.id, &request, &vector)
            .await?
            .is_some()
        {
            upsert_profile(
                &mut transaction,
                user.id,
                request.scan_id,
                &vector,
                thumbnail_key,
            )
            .await?;
        }
        transaction.commit().await?;
    }
    get_user(&state.pool, user.id).await.map(web::Json)
}

/// Returns the scan to copy, or `None` if the profile already equals the request.
async fn check_write(
    connection: &mut PgConnection,
    user_id: Uuid,
    request: &TwinProfileRequest,
    vector: &[f32],
) -> ApiResult<Option<ShareableScan>> {
    let scan = ShareableScan::load(connection, user_id, request.scan_id).await?;
    let is_unchanged = sqlx::query_scalar!(
        r#"SELECT scan_id = $2 AND embedding = $3 AS "is_unchanged!" FROM twin_profiles WHERE user_id = $1"#,
        user_id,
        request.scan_id,
        vector,
    )
    .fetch_optional(&mut *connection)
    .await?;
    match is_unchanged {
        Some(true) => return Ok(None),
        Some(false) => {}
        None => require_consent(request.consent.as_ref())?,
    }
    Quota::TwinProfileWrite.check(connection, user_id).await?;
    Ok(Some(scan))
}

async fn upsert_profile(
    connection: &mut PgConnection,
    user_id: Uuid,
    scan_id: Uuid,
    vector: &[f32],
    thumbnail_key: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO twin_profiles (user_id, scan_id, embedding, thumbnail_key) VALUES ($1, $2, $3, $4)
        ON CONFLICT (user_id) DO UPDATE
        SET scan_id = $2, embedding = $3, thumbnail_key = $4, updated_at = now()",
        user_id,
        scan_id,
        vector,
        thumbnail_key,
    )
    .execute(&mut *connection)
    .await?;
    Quota::TwinProfileWrite
        .record_use(connection, user_id)
        .await
}

/// Opt out of Twin Finder, which deletes the profile and its thumbnail.
#[utoipa::path(tag = "twins", security(("session" = [])), responses(
    (status = 200, description = "The updated account", body = User),
))]
#[delete("/me/twin-profile")]
pub async fn delete_twin_profile(
    state: web::Data<AppState>,
    user: CurrentUser,
) -> ApiResult<web::Json<User>> {
    let mut transaction = lock_user(&state.pool, user.id).await?;
    let thumbnail_keys = sqlx::query_scalar!(
        "DELETE FROM twin_profiles WHERE user_id = $1 RETURNING thumbnail_key",
        user.id,
    )
    .fetch_all(&mut *transaction)
    .await?;
    transaction.commit().await?;
    // The thumbnail is already unreadable, so a store outage must not fail the request.
    if let Err(error) = state.media.delete_expired(Some(&thumbnail_keys)).await {
        tracing::warn!("thumbnail of a twin profile is left to the sweep: {error:#}");
    }
    get_user(&state.pool, user.id).await.map(web::Json)
}
