//! The PostgreSQL connection pool.

use std::time::Duration;

use anyhow::Context;
use sqlx::PgPool;
use sqlx::postgres::PgPoolOptions;

use crate::config::DatabaseConfig;

/// A request that waits longer for a connection gets 503.
const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(10);

/// Connects and applies pending migrations. SQLx serialises concurrent instances with a lock.
pub async fn connect(config: &DatabaseConfig) -> anyhow::Result<PgPool> {
    let pool = PgPoolOptions::new()
        .max_connections(config.pool_size.get())
        .acquire_timeout(ACQUIRE_TIMEOUT)
        .connect_with(config.connect_options.clone())
        .await
        .context("cannot connect to the database at DATABASE_URL")?;
    sqlx::migrate!()
        .run(&pool)
        .await
        .context("cannot apply the migrations")?;
    Ok(pool)
}
