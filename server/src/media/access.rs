//! Who may read a stored photo.

use sqlx::PgPool;
use uuid::Uuid;

use crate::auth::CurrentUser;

/// Evaluated on every read, so a change of visibility applies at once.
pub async fn is_readable(pool: &PgPool, key: Uuid, viewer: &CurrentUser) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT EXISTS (
            SELECT FROM media
            WHERE key = $1 AND (expires_at IS NULL OR expires_at > now()) AND owner_id = $2
        ) AS "is_readable!""#,
        key,
        viewer.id,
    )
    .fetch_one(pool)
    .await
}
