use actix_web::{HttpResponse, delete, web};
use sqlx::PgConnection;
use uuid::Uuid;

use super::lock_user;
use crate::auth::CurrentUser;
use crate::error::ApiResult;
use crate::state::AppState;

/// Delete the caller's account and everything stored about it.
#[utoipa::path(tag = "account", security(("session" = [])), responses((status = 204, description = "Deleted")))]
#[delete("/me")]
pub async fn delete_me(state: web::Data<AppState>, user: CurrentUser) -> ApiResult<HttpResponse> {
    delete_account(&state, user.id).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Deletes the user's rows in one transaction, then the user's objects.
pub(super) async fn delete_account(state: &AppState, user_id: Uuid) -> ApiResult<()> {
    let mut transaction = lock_user(&state.pool, user_id).await?;
    let media_keys = sqlx::query_scalar!(
        "UPDATE media SET owner_id = NULL, expires_at = now() WHERE owner_id = $1 RETURNING key",
        user_id,
    )
    .fetch_all(&mut *transaction)
    .await?;
    let email = sqlx::query_scalar!("DELETE FROM users WHERE id = $1 RETURNING email", user_id)
        .fetch_one(&mut *transaction)
        .await?;
    if let Some(email) = email {
        delete_address_rows(&mut transaction, &email).await?;
    }
    transaction.commit().await?;

    // The account is gone and its objects are unreadable, so a store outage must not fail the request.
    if let Err(error) = state.media.delete_expired(Some(&media_keys)).await {
        tracing::warn!("media of a deleted account is left to the sweep: {error:#}");
    }
    Ok(())
}

/// Deletes the rows that are keyed by address, which no foreign key cascades to.
async fn delete_address_rows(connection: &mut PgConnection, email: &str) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH attempts AS (DELETE FROM code_attempts WHERE email = $1)
        DELETE FROM email_requests WHERE email = $1",
        email,
    )
    .execute(connection)
    .await?;
    Ok(())
}
