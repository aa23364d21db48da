//! Sign-in by e-mail and Google, and the sessions that they create.

mod credentials;
pub mod email;
pub mod email_requests;
mod extractors;
pub mod google;
mod google_verifier;
pub mod session;
pub mod verify;

pub use credentials::{CodeHasher, LinkToken};
pub use extractors::{CurrentUser, Moderator, authenticate_token};
pub use google_verifier::GoogleVerifier;
pub use session::SessionKeys;

/// Deletes the rows that can neither authenticate anyone nor count towards a limit.
pub async fn delete_expired_rows(pool: &sqlx::PgPool) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH
            expired_sessions AS (DELETE FROM sessions WHERE expires_at <= now()),
            expired_nonces AS (DELETE FROM redeemed_google_nonces WHERE expires_at <= now()),
            expired_attempts AS (DELETE FROM code_attempts WHERE created_at <= now() - interval '1 day')
        DELETE FROM email_requests WHERE created_at <= now() - interval '1 day'"
    )
    .execute(pool)
    .await?;
    Ok(())
}
