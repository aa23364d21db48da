//! This instance's in-memory copy of `twin_profiles`, kept current by notifications.

use std::collections::HashSet;
use std::sync::Arc;
use std::time::Duration;

use futures_util::TryStreamExt;
use sqlx::PgPool;
use tokio::sync::RwLock;
use tokio::sync::broadcast::Receiver;
use tokio::sync::broadcast::error::RecvError;
use uuid::Uuid;

use super::vectors::{Vector, VectorTable, parse_vector};
use crate::blocking_pool::BlockingPool;
use crate::error::ApiResult;
use crate::live::Change;

const SEARCH_QUEUE_LENGTH: usize = 64;
const RELOAD_RETRY_DELAY: Duration = Duration::from_secs(1);

pub struct TwinIndex {
    table: Arc<RwLock<VectorTable>>,
    search_pool: BlockingPool,
}

impl TwinIndex {
    /// Loads every profile, then applies `changes` in the background.
    pub async fn start(pool: PgPool, changes: Receiver<Change>) -> anyhow::Result<Self> {
        let table = Arc::new(RwLock::new(load_table(&pool).await?));
        tokio::spawn(follow_changes(pool, table.clone(), changes));
        Ok(Self {
            table,
            search_pool: BlockingPool::with_queue_length(SEARCH_QUEUE_LENGTH),
        })
    }

    /// Scans every vector on a blocking thread.
    pub(super) async fn find_nearest(
        &self,
        query: Vector,
        count: usize,
        excluded: HashSet<Uuid>,
    ) -> ApiResult<Vec<Uuid>> {
        let table = self.table.clone();
        self.search_pool
            .run(move || table.blocking_read().find_nearest(&query, count, &excluded))
            .await
    }
}

async fn load_table(pool: &PgPool) -> anyhow::Result<VectorTable> {
    let mut table = VectorTable::default();
    let mut rows = sqlx::query!("SELECT user_id, embedding FROM twin_profiles").fetch(pool);
    while let Some(row) = rows.try_next().await? {
        table.upsert(row.user_id, parse_vector(&row.embedding)?);
    }
    Ok(table)
}

async fn follow_changes(
    pool: PgPool,
    table: Arc<RwLock<VectorTable>>,
    mut changes: Receiver<Change>,
) {
    loop {
        let mut outcome = match changes.recv().await {
            Ok(Change::TwinProfileChanged { user_id }) => {
                reload_profile(&pool, &table, user_id).await
            }
            Ok(Change::ListenerReconnected) | Err(RecvError::Lagged(_)) => {
                // The reload includes every change that is still queued.
                changes = changes.resubscribe();
                reload_table(&pool, &table).await
            }
            Ok(_) => continue,
            Err(RecvError::Closed) => return,
        };
        while let Err(error) = outcome {
            tracing::warn!("cannot update the twin index: {error:#}");
            tokio::time::sleep(RELOAD_RETRY_DELAY).await;
            outcome = reload_table(&pool, &table).await;
        }
    }
}

async fn reload_table(pool: &PgPool, table: &RwLock<VectorTable>) -> anyhow::Result<()> {
    let loaded_table = load_table(pool).await?;
    *table.write().await = loaded_table;
    Ok(())
}

async fn reload_profile(
    pool: &PgPool,
    table: &RwLock<VectorTable>,
    user_id: Uuid,
) -> anyhow::Result<()> {
    let embedding = sqlx::query_scalar!(
        "SELECT embedding FROM twin_profiles WHERE user_id = $1",
        user_id
    )
    .fetch_optional(pool)
    .await?;
    let mut table = table.write().await;
    match embedding {
        Some(embedding) => table.upsert(user_id, parse_vector(&embedding)?),
        None => table.remove(user_id),
    }
    Ok(())
}
