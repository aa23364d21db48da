//! Scans, moods and notes, which phones keep in step through change feeds.
//!
//! Every write takes the user's row lock and the next value of `users.revision`. Revisions therefore
//! commit in order, and a reader that has seen one revision has seen all lower ones.

mod feed;
pub mod moods;
pub mod notes;
mod scan_record;
pub mod scans;

use anyhow::Context;
use serde::{Deserialize, Serialize, Serializer, ser};
use serde_json::value::RawValue;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};

pub use scan_record::{FaceShape, Scan};

const MAX_BATCH_LENGTH: usize = 5000;

/// JSON text that was validated when it was stored, and is embedded in a response unchanged.
pub struct StoredRecord(pub String);

impl StoredRecord {
    fn encode(record: &impl Serialize) -> anyhow::Result<String> {
        serde_json::to_string(record).context("cannot serialise the record")
    }
}

impl Serialize for StoredRecord {
    fn serialize<S: Serializer>(&self, serializer: S) -> Result<S::Ok, S::Error> {
        serde_json::from_str::<&RawValue>(&self.0)
            .map_err(ser::Error::custom)?
            .serialize(serializer)
    }
}

#[derive(Deserialize, ToSchema)]
struct IdList {
    #[schema(max_items = 5000)]
    ids: Vec<Uuid>,
}

/// Reserves `count` revisions for a batch, and returns the one before the first.
async fn reserve_revisions(
    connection: &mut PgConnection,
    user_id: Uuid,
    count: usize,
) -> ApiResult<i64> {
    if count > MAX_BATCH_LENGTH {
        return Err(ApiError::invalid_request(format!(
            "list must have at most {MAX_BATCH_LENGTH} items, got {count}"
        )));
    }
    let revision = sqlx::query_scalar!(
        r#"UPDATE users SET revision = revision + $2 WHERE id = $1 RETURNING revision - $2 AS "revision!""#,
        user_id,
        count as i64,
    )
    .fetch_one(connection)
    .await?;
    Ok(revision)
}

async fn reserve_revision(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<i64> {
    Ok(reserve_revisions(connection, user_id, 1).await? + 1)
}
