use anyhow::ensure;
use serde::Serialize;
use sqlx::{PgExecutor, PgPool, PgTransaction};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::domain::{EmailAddress, Language, Timestamp};
use crate::error::{ApiError, ApiResult};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "user_role", rename_all = "lowercase")]
pub enum Role {
    User,
    Moderator,
}

/// An account, as only its owner sees it.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct User {
    pub id: Uuid,
    /// Null for a Google account whose address Google does not host.
    #[schema(required)]
    pub email: Option<String>,
    /// Null until the user chooses one.
    #[schema(required)]
    pub display_name: Option<String>,
    pub language: Language,
    pub role: Role,
    pub twin_opt_in: bool,
    /// The scan behind the user's Twin Finder profile.
    #[schema(required)]
    pub twin_scan_id: Option<Uuid>,
    #[schema(required)]
    pub community_consent_at: Option<Timestamp>,
    #[schema(required)]
    pub disclaimer_accepted_at: Option<Timestamp>,
    pub created_at: Timestamp,
}

pub async fn get_user(executor: impl PgExecutor<'_>, user_id: Uuid) -> ApiResult<User> {
    sqlx::query_as!(
        User,
        r#"SELECT id, email, display_name, language AS "language: Language", role AS "role: Role",
            scan_id IS NOT NULL AS "twin_opt_in!", scan_id AS "twin_scan_id?",
            community_consent_at AS "community_consent_at: Timestamp",
            disclaimer_accepted_at AS "disclaimer_accepted_at: Timestamp",
            created_at AS "created_at: Timestamp"
        FROM users LEFT JOIN twin_profiles ON user_id = id WHERE id = $1"#,
        user_id,
    )
    .fetch_optional(executor)
    .await?
    .ok_or_else(ApiError::account_deleted)
}

/// Begins a transaction that holds the user's row lock.
///
/// The lock serialises the user's quota checks and revisions, and excludes account deletion.
pub async fn lock_user(pool: &PgPool, user_id: Uuid) -> ApiResult<PgTransaction<'static>> {
    let mut transaction = pool.begin().await?;
    sqlx::query!(
        "SELECT id FROM users WHERE id = $1 FOR NO KEY UPDATE",
        user_id
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(ApiError::account_deleted)?;
    Ok(transaction)
}

pub async fn grant_moderator(pool: &PgPool, email: &EmailAddress) -> anyhow::Result<()> {
    let update = sqlx::query!(
        "UPDATE users SET role = 'moderator' WHERE email = $1",
        email.as_str()
    )
    .execute(pool)
    .await?;
    ensure!(
        update.rows_affected() == 1,
        "no account has the address {}; sign in with it first",
        email.as_str()
    );
    Ok(())
}
