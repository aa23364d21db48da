//! Runs the real server binary against its own database, media directory and SMTP sink.

pub mod breakpoint;
mod client;
pub mod community;
mod database;
pub mod fixtures;
pub mod google;
mod mail;
mod process;
pub mod socket;
mod store;

use std::collections::HashMap;
use std::path::PathBuf;
use std::process::Output;
use std::time::Duration;

use serde_json::{Value, json};
use sha2::{Digest, Sha256};
use sqlx::PgPool;
use uuid::Uuid;

pub use client::{Client, Reply};
use database::TestDatabase;
pub use mail::{Mail, MailSink};
pub use process::ServerProcess;
use store::TestStore;

pub struct TestApp {
    /// Declared first, so that the process ends before its database is dropped.
    pub server: ServerProcess,
    _second_server: Option<ServerProcess>,
    /// A client without a session. With two servers, its requests alternate between them.
    pub guest: Client,
    pub mail: MailSink,
    pub pool: PgPool,
    pub store: TestStore,
    environment: HashMap<String, String>,
    _database: TestDatabase,
}

pub struct TestUser {
    pub id: Uuid,
    pub email: String,
    pub token: String,
    pub client: Client,
}

/// An e-mail sign-in that was requested and not yet redeemed.
pub struct PendingSignIn {
    pub email: String,
    pub verifier: String,
    pub mail: Mail,
}

impl PendingSignIn {
    pub fn build_wrong_code_body(&self) -> Value {
        let code = if self.mail.get_code() == "000000" {
            "000001"
        } else {
            "000000"
        };
        fixtures::replace_field(&self.build_code_body(), "/code", json!(code))
    }

    pub fn build_link_body(&self) -> Value {
        json!({ "codeVerifier": self.verifier, "token": self.mail.get_token() })
    }

    pub fn build_code_body(&self) -> Value {
        json!({ "codeVerifier": self.verifier, "email": self.email, "code": self.mail.get_code() })
    }
}

pub fn generate_verifier() -> String {
    Uuid::new_v4().to_string()
}

pub fn compute_challenge(verifier: &str) -> String {
    hex::encode(Sha256::digest(verifier))
}

impl TestApp {
    pub async fn start() -> Self {
        Self::start_with(&[]).await
    }

    /// `overrides` are environment variables of the server.
    pub async fn start_with(overrides: &[(&str, &str)]) -> Self {
        let bucket = TestStore::create_bucket();
        let has_second_server = bucket.is_some();
        let store = bucket.unwrap_or_else(TestStore::create_local);
        Self::start_servers(overrides, store, has_second_server).await
    }

    /// Starts one server on a local store, also under `npm run test:s3`.
    pub async fn start_standalone(overrides: &[(&str, &str)]) -> Self {
        Self::start_servers(overrides, TestStore::create_local(), false).await
    }

    async fn start_servers(
        overrides: &[(&str, &str)],
        store: TestStore,
        has_second_server: bool,
    ) -> Self {
        let database = TestDatabase::create().await;
        let mail = MailSink::start().await;
        let defaults = [
            ("DATABASE_URL", database.url.as_str()),
            ("DATABASE_POOL_SIZE", "4"),
            ("BIND_ADDRESS", "127.0.0.1:0"),
            ("PUBLIC_URL", "https://api.lumela.test"),
            ("APP_URL", ""),
            ("SESSION_SECRET", "0123456789abcdef0123456789abcdef"),
            ("SMTP_URL", &mail.url),
            ("MAIL_FROM", "Lumela <hello@lumela.test>"),
            ("CONTACT_EMAIL", "support@lumela.test"),
            ("MEDIA_URL", &store.url),
            ("GOOGLE_CLIENT_ID", ""),
            ("TRUSTED_PROXIES", ""),
            ("CLIENT_RATE_LIMIT_MULTIPLIER", "1000"),
            ("RUST_LOG", "info"),
        ];
        let environment = defaults
            .iter()
            .chain(overrides)
            .map(|&(name, value)| (name.into(), value.into()))
            .collect();
        let server = ServerProcess::start(&environment).await;
        let mut urls = vec![server.url.clone()];
        let mut second_server = None;
        if has_second_server {
            let instance = second_server.insert(ServerProcess::start(&environment).await);
            urls.push(instance.url.clone());
        }
        Self {
            guest: Client::alternate_between(urls),
            pool: database.connect(),
            server,
            mail,
            _second_server: second_server,
            store,
            environment,
            _database: database,
        }
    }

    /// Starts another server on the same database and media store.
    pub async fn start_instance(&self) -> ServerProcess {
        ServerProcess::start(&self.environment).await
    }

    /// Runs the binary to completion, with the server's environment and `overrides`.
    pub fn run_command(&self, arguments: &[&str], overrides: &[(&str, &str)]) -> Output {
        process::build_command(&self.environment)
            .envs(overrides.iter().copied())
            .args(arguments)
            .output()
            .unwrap()
    }

    pub fn run_sweeps(&self) {
        let output = self.run_command(&["sweep"], &[]);
        assert!(
            output.status.success(),
            "{}",
            String::from_utf8_lossy(&output.stderr)
        );
    }

    pub async fn execute_sql(&self, statement: &'static str) {
        sqlx::raw_sql(statement).execute(&self.pool).await.unwrap();
    }

    pub async fn count_rows(&self, table: &str) -> i64 {
        let statement = sqlx::AssertSqlSafe(format!("SELECT count(*) FROM {table}"));
        sqlx::query_scalar(statement)
            .fetch_one(&self.pool)
            .await
            .unwrap()
    }

    /// Returns once `count` queries wait for a lock.
    pub async fn wait_for_blocked_queries(&self, count: i64) {
        let blocked_queries =
            "pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'";
        let polling = async {
            while self.count_rows(blocked_queries).await < count {
                tokio::time::sleep(Duration::from_millis(10)).await;
            }
        };
        tokio::time::timeout(Duration::from_secs(30), polling)
            .await
            .expect("fewer than `count` queries wait for a lock");
    }

    pub fn list_stored_objects(&self) -> Vec<PathBuf> {
        self.store.list_objects()
    }

    pub async fn post_email_request(&self, email: &str, verifier: &str) -> Reply {
        let body = json!({ "email": email, "language": "en", "codeChallenge": compute_challenge(verifier) });
        self.guest.post("/auth/email", &body).await
    }

    pub async fn request_sign_in(&self, email: &str) -> PendingSignIn {
        let verifier = generate_verifier();
        self.post_email_request(email, &verifier)
            .await
            .assert_status(202);
        PendingSignIn {
            email: email.into(),
            verifier,
            mail: self.mail.get_latest(email),
        }
    }

    /// Signs in through the e-mail that the server sends.
    pub async fn sign_in(&self, email: &str) -> TestUser {
        let pending = self.request_sign_in(email).await;
        let session = self
            .guest
            .post("/auth/verify", &pending.build_link_body())
            .await
            .assert_status(200)
            .json();
        let token = session["token"].as_str().unwrap().to_owned();
        TestUser {
            id: session["user"]["id"].as_str().unwrap().parse().unwrap(),
            email: email.into(),
            client: self.guest.with_token(&token),
            token,
        }
    }

    /// Creates a user with a unique address and a display name.
    pub async fn create_user(&self) -> TestUser {
        let user = self
            .sign_in(&format!("{}@example.com", Uuid::new_v4()))
            .await;
        user.client
            .patch("/me", &json!({ "displayName": "Test User" }))
            .await
            .assert_status(200);
        user
    }

    pub async fn create_moderator(&self) -> TestUser {
        let user = self.create_user().await;
        assert!(
            self.run_command(&["grant-moderator", &user.email], &[])
                .status
                .success()
        );
        user
    }
}

impl TestUser {
    /// Uploads a small JPEG and returns its key.
    pub async fn upload_photo(&self) -> String {
        let reply = self
            .client
            .upload(fixtures::encode_jpeg(64, 48))
            .await
            .assert_status(201);
        reply.json()["key"].as_str().unwrap().to_owned()
    }

    /// Saves a face scan with its own photo and returns the scan.
    pub async fn create_scan(&self) -> Value {
        let scan = fixtures::build_face_scan(&self.upload_photo().await);
        self.client
            .post("/scans", &scan)
            .await
            .assert_status(201)
            .json()
    }
}
