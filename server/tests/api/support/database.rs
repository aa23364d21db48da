use sqlx::postgres::PgPoolOptions;
use sqlx::{AssertSqlSafe, Connection, PgConnection, PgPool};
use url::Url;
use uuid::Uuid;

/// An empty database on the server that `DATABASE_URL` names. Dropping the value drops it.
pub struct TestDatabase {
    pub url: Url,
    name: String,
}

impl TestDatabase {
    pub async fn create() -> Self {
        let name = format!("lumela_test_{}", Uuid::new_v4().simple());
        execute_on_server(format!("CREATE DATABASE {name}")).await;
        let mut url = get_server_url();
        url.set_path(&name);
        Self { url, name }
    }

    pub fn connect(&self) -> PgPool {
        PgPoolOptions::new()
            .max_connections(2)
            .connect_lazy(self.url.as_str())
            .unwrap()
    }
}

impl Drop for TestDatabase {
    fn drop(&mut self) {
        let statement = format!("DROP DATABASE {} WITH (FORCE)", self.name);
        // `drop` cannot await, and the test's own runtime cannot be blocked on.
        let thread = std::thread::spawn(|| {
            let runtime = tokio::runtime::Builder::new_current_thread()
                .enable_all()
                .build()
                .unwrap();
            runtime.block_on(execute_on_server(statement));
        });
        thread.join().unwrap();
    }
}

fn get_server_url() -> Url {
    let url = std::env::var("DATABASE_URL")
        .expect("set DATABASE_URL, for example to postgres:///postgres");
    url.parse().expect("DATABASE_URL is not a URL")
}

async fn execute_on_server(statement: String) {
    let mut connection = PgConnection::connect(get_server_url().as_str())
        .await
        .expect("cannot connect to DATABASE_URL");
    sqlx::raw_sql(AssertSqlSafe(statement))
        .execute(&mut connection)
        .await
        .unwrap();
    connection.close().await.unwrap();
}
