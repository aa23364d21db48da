//! Holds the server's transaction at a known write, with a trigger that waits for an advisory lock.

use std::time::Duration;

use sqlx::{AssertSqlSafe, Connection, PgConnection};

use super::TestApp;

const POLL_INTERVAL: Duration = Duration::from_millis(10);

#[derive(Clone, Copy, Debug)]
pub enum Stage {
    /// The transaction rolls back if the server dies here.
    BeforeCommit,
    /// The transaction commits if the server dies here, and no response reports it.
    DuringCommit,
}

pub struct Breakpoint {
    connection: PgConnection,
}

impl Breakpoint {
    /// `event` is a trigger event, such as `INSERT ON scans`.
    pub async fn set(app: &TestApp, event: &str, stage: Stage) -> Self {
        let timing = match stage {
            Stage::BeforeCommit => "IMMEDIATE",
            Stage::DuringCommit => "DEFERRED",
        };
        let mut breakpoint = Self {
            connection: app.pool.acquire().await.unwrap().detach(),
        };
        breakpoint
            .execute(&format!(
                "CREATE FUNCTION wait_for_release() RETURNS trigger LANGUAGE plpgsql
                    AS 'BEGIN PERFORM pg_advisory_xact_lock_shared(1); RETURN NULL; END';
                CREATE CONSTRAINT TRIGGER breakpoint AFTER {event} DEFERRABLE INITIALLY {timing}
                    FOR EACH ROW EXECUTE FUNCTION wait_for_release();
                SELECT pg_advisory_lock(1)"
            ))
            .await;
        breakpoint
    }

    pub async fn wait_until_reached(&mut self) {
        let query = "SELECT EXISTS (
            SELECT FROM pg_locks WHERE NOT granted AND locktype = 'advisory'
                AND pg_backend_pid() = ANY(pg_blocking_pids(pid))
        )";
        while !sqlx::query_scalar::<_, bool>(query)
            .fetch_one(&mut self.connection)
            .await
            .unwrap()
        {
            tokio::time::sleep(POLL_INTERVAL).await;
        }
    }

    /// Terminates every other connection to the test's database.
    pub async fn terminate_other_connections(&mut self) {
        self.execute(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity
            WHERE datname = current_database() AND pid <> pg_backend_pid()
                AND backend_type = 'client backend'",
        )
        .await;
    }

    /// Returns once the held transaction has ended, because the second lock queues behind it.
    pub async fn release(mut self) {
        self.execute("SELECT pg_advisory_unlock(1); SELECT pg_advisory_lock(1)")
            .await;
        self.connection.close().await.unwrap();
    }

    async fn execute(&mut self, statement: &str) {
        sqlx::raw_sql(AssertSqlSafe(statement))
            .execute(&mut self.connection)
            .await
            .unwrap();
    }
}
