//! E-mailed one-time links, for sign-in and for account deletion, and their limits per address.

use std::time::Duration;

use sqlx::{PgExecutor, PgPool, PgTransaction};

use super::LinkToken;
use crate::domain::{EmailAddress, Language};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::mail::Email;
use crate::state::AppState;

/// Unredeemed e-mails per address: the maximum count, and the window in minutes.
const SEND_LIMITS: [(i64, i32); 2] = [(20, 24 * 60), (5, 15)];

#[derive(Clone, Copy, sqlx::Type)]
#[sqlx(type_name = "email_purpose", rename_all = "snake_case")]
pub enum Purpose {
    SignIn,
    AccountDeletion,
}

pub struct NewEmailRequest<'a> {
    pub purpose: Purpose,
    pub recipient: &'a EmailAddress,
    pub language: Language,
    pub token: &'a LinkToken,
    pub code_hash: Option<&'a str>,
    pub code_challenge: Option<&'a str>,
}

pub struct EmailRequest {
    pub token_hash: String,
    pub email: String,
    pub language: Language,
    pub code_challenge: Option<String>,
}

/// Records the request and sends `email`. The link is valid for 15 minutes.
pub async fn send_request(
    state: &AppState,
    request: NewEmailRequest<'_>,
    email: Email<'_>,
) -> ApiResult<()> {
    let token_hash = request.token.to_hash();
    let mut transaction = lock_address(&state.pool, request.recipient.as_str()).await?;
    check_send_limits(&mut transaction, request.recipient).await?;
    sqlx::query!(
        "INSERT INTO email_requests (token_hash, purpose, email, language, code_hash, code_challenge, expires_at)
        VALUES ($1, $2, $3, $4, $5, $6, now() + interval '15 minutes')",
        token_hash,
        request.purpose as Purpose,
        request.recipient.as_str(),
        request.language as Language,
        request.code_hash,
        request.code_challenge,
    )
    .execute(&mut *transaction)
    .await?;
    transaction.commit().await?;

    let outcome = state.mailer.send(request.recipient, email).await;
    if outcome.is_err() {
        // An unsent e-mail must neither count towards the limit nor supersede the previous code.
        delete_request(&state.pool, &token_hash).await?;
    }
    outcome
}

/// Returns the unexpired request that `token` belongs to, without consuming it.
pub async fn find_by_token(
    executor: impl PgExecutor<'_>,
    purpose: Purpose,
    token: &LinkToken,
) -> sqlx::Result<Option<EmailRequest>> {
    sqlx::query_as!(
        EmailRequest,
        r#"SELECT token_hash, email, language AS "language: Language", code_challenge
        FROM email_requests WHERE token_hash = $1 AND purpose = $2 AND expires_at > now()"#,
        token.to_hash(),
        purpose as Purpose,
    )
    .fetch_optional(executor)
    .await
}

/// Invalidates the link of the request that `token_hash` names.
pub async fn delete_request(pool: &PgPool, token_hash: &str) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM email_requests WHERE token_hash = $1",
        token_hash
    )
    .execute(pool)
    .await?;
    Ok(())
}

/// Begins a transaction that excludes all others for `email`, which may have no row to lock yet.
pub async fn lock_address(pool: &PgPool, email: &str) -> sqlx::Result<PgTransaction<'static>> {
    let mut transaction = pool.begin().await?;
    sqlx::query!(
        "SELECT FROM pg_advisory_xact_lock(hashtextextended($1, 0))",
        email
    )
    .execute(&mut *transaction)
    .await?;
    Ok(transaction)
}

async fn check_send_limits(
    transaction: &mut PgTransaction<'_>,
    recipient: &EmailAddress,
) -> ApiResult<()> {
    for (max_count, window_minutes) in SEND_LIMITS {
        let seconds_left = sqlx::query_scalar!(
            r#"SELECT extract(epoch FROM created_at + make_interval(mins => $2) - now())::float8 AS "seconds_left!"
            FROM email_requests WHERE email = $1 AND created_at > now() - make_interval(mins => $2)
            ORDER BY created_at DESC OFFSET $3 LIMIT 1"#,
            recipient.as_str(),
            window_minutes,
            max_count - 1,
        )
        .fetch_optional(&mut **transaction)
        .await?;
        if let Some(seconds_left) = seconds_left {
            let message =
                format!("an address gets at most {max_count} e-mails in {window_minutes} minutes");
            return Err(ApiError::new(ErrorCode::RateLimited, message)
                .with_retry_after(Duration::from_secs_f64(seconds_left)));
        }
    }
    Ok(())
}
