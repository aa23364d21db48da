//! Scheduled deletion of expired data.
//!
//! The work is derived from the rows themselves and is idempotent, so any number of instances can
//! sweep at once, and an interrupted sweep is completed by the next.

use actix_web::web;
use anyhow::Context;
use sqlx::PgPool;
use tokio_cron_scheduler::{Job, JobScheduler};

use crate::media::MediaStore;
use crate::sharing::quota;
use crate::state::AppState;
use crate::{auth, stars};

const EVERY_MINUTE: &str = "0 * * * * *";

pub async fn run_sweeps(pool: &PgPool, media: &MediaStore) -> anyhow::Result<()> {
    auth::delete_expired_rows(pool)
        .await
        .context("cannot delete expired sign-in data")?;
    quota::delete_expired_uses(pool)
        .await
        .context("cannot delete expired quota uses")?;
    stars::expire_recent_posts(pool)
        .await
        .context("cannot expire the ranked posts")?;
    media
        .delete_expired(None)
        .await
        .context("cannot delete expired media")
}

pub async fn start_scheduler(state: web::Data<AppState>) -> anyhow::Result<JobScheduler> {
    let job = Job::new_async(EVERY_MINUTE, move |_, _| {
        let state = state.clone();
        Box::pin(async move {
            state.rate_limits.evict_idle_clients();
            if let Err(error) = run_sweeps(&state.pool, &state.media).await {
                tracing::error!("sweep failed: {error:#}");
            }
        })
    })?;
    let scheduler = JobScheduler::new().await?;
    scheduler.add(job).await?;
    scheduler.start().await?;
    Ok(scheduler)
}
