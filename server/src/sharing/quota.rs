//! Limits on writes in a rolling 24 hours. Deleting what was written does not reset them.

use std::time::Duration;

use serde::Serialize;
use sqlx::{PgConnection, PgPool};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult, ErrorCode};

#[derive(Clone, Copy, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "quota_kind", rename_all = "snake_case")]
pub enum Quota {
    Share,
    TwinProfileWrite,
}

impl Quota {
    /// Fails if the quota is used up. The caller holds the user's row lock.
    pub async fn check(self, connection: &mut PgConnection, user_id: Uuid) -> ApiResult<()> {
        let (limit, code, description) = match self {
            Self::Share => (20, ErrorCode::ShareLimitReached, "shares"),
            Self::TwinProfileWrite => (3, ErrorCode::TwinLimitReached, "twin profile writes"),
        };
        let seconds_left = sqlx::query_scalar!(
            r#"SELECT extract(epoch FROM created_at + interval '24 hours' - now())::float8 AS "seconds_left!"
            FROM quota_uses
            WHERE user_id = $1 AND kind = $2 AND created_at > now() - interval '24 hours'
            ORDER BY created_at DESC OFFSET $3 LIMIT 1"#,
            user_id,
            self as Quota,
            limit - 1,
        )
        .fetch_optional(connection)
        .await?;
        seconds_left.map_or(Ok(()), |seconds| {
            let message = format!("an account gets at most {limit} {description} in 24 hours");
            Err(ApiError::new(code, message).with_retry_after(Duration::from_secs_f64(seconds)))
        })
    }

    pub async fn record_use(
        self,
        connection: &mut PgConnection,
        user_id: Uuid,
    ) -> sqlx::Result<()> {
        sqlx::query!(
            "INSERT INTO quota_uses (user_id, kind) VALUES ($1, $2)",
            user_id,
            self as Quota,
        )
        .execute(connection)
        .await?;
        Ok(())
    }
}

pub async fn delete_expired_uses(pool: &PgPool) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM quota_uses WHERE created_at <= now() - interval '24 hours'")
        .execute(pool)
        .await?;
    Ok(())
}
