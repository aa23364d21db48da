//! Who may read a stored photo.

use sqlx::PgPool;
use uuid::Uuid;

use crate::account::Role;
use crate::auth::CurrentUser;

/// Evaluated on every read, so a change of visibility applies at once.
///
/// The owner reads every photo, and a moderator those of queued posts. Unless a block applies,
/// anyone reads those of visible posts, and an opted-in user the thumbnails of twin profiles.
pub async fn is_readable(pool: &PgPool, key: Uuid, viewer: &CurrentUser) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT EXISTS (
            SELECT FROM media LEFT JOIN posts ON image_key = $1 OR posts.thumbnail_key = $1
            WHERE key = $1 AND (expires_at IS NULL OR expires_at > now()) AND (
                owner_id = $2
                OR ($3 AND is_queued)
                OR (
                    owner_id NOT IN (SELECT user_id FROM excluded_users WHERE viewer_id = $2)
                    AND (
                        status = 'visible'
                        OR (
                            EXISTS (SELECT FROM twin_profiles WHERE thumbnail_key = $1)
                            AND EXISTS (SELECT FROM twin_profiles WHERE user_id = $2)
                        )
                    )
                )
            )
        ) AS "is_readable!""#,
        key,
        viewer.id,
        viewer.role == Role::Moderator,
    )
    .fetch_one(pool)
    .await
}
