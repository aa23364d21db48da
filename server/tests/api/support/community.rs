//! Requests to the community routes that many tests share.

use futures_util::future::join_all;
use serde_json::{Value, json};

use super::{Client, Reply, ServerProcess, TestApp, TestUser};

#[track_caller]
pub fn get_text<'a>(object: &'a Value, field: &str) -> &'a str {
    object[field]
        .as_str()
        .unwrap_or_else(|| panic!("{field} is not a string in {object}"))
}

/// Returns the path of `post`, followed by `suffix`.
pub fn build_post_path(post: &Value, suffix: &str) -> String {
    format!("/stars/{}{suffix}", get_text(post, "id"))
}

pub fn list_field(items: &Value, field: &str) -> Vec<Value> {
    let items = items.as_array().unwrap();
    items.iter().map(|item| item[field].clone()).collect()
}

pub fn build_consent() -> Value {
    json!({ "isGiven": true, "isAdult": true })
}

/// Returns an embedding that moves away from the one at 0 as `degrees` grows, up to 180.
pub fn build_embedding(degrees: f32) -> Vec<f32> {
    let mut embedding = vec![0.0; 128];
    (embedding[10], embedding[11]) = degrees.to_radians().sin_cos();
    embedding
}

impl TestApp {
    pub async fn create_users(&self, count: usize) -> Vec<TestUser> {
        join_all((0..count).map(|_| self.create_user())).await
    }

    /// Reports `post` from `count` new users, and returns them.
    pub async fn add_reports(&self, post: &Value, count: usize) -> Vec<TestUser> {
        let reporters = self.create_users(count).await;
        for reporter in &reporters {
            reporter.report(post, "offensive").await.assert_status(204);
        }
        reporters
    }

    /// Ends the database connections on which the servers receive notifications.
    pub async fn disconnect_listeners(&self) {
        self.execute_sql(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity
            WHERE datname = current_database() AND query LIKE 'LISTEN%'",
        )
        .await;
    }

    /// Creates an opted-in user with the embedding at `degrees`.
    pub async fn create_twin(&self, degrees: f32) -> TestUser {
        let user = self.create_user().await;
        let scan = user.create_scan().await;
        user.put_twin_profile(&scan, degrees)
            .await
            .assert_status(200);
        user
    }
}

impl TestUser {
    pub fn switch_to_instance(self, instance: &ServerProcess) -> Self {
        let client = Client::new(&instance.url).with_token(&self.token);
        Self { client, ..self }
    }

    pub async fn get_json(&self, path: &str) -> Value {
        self.client.get(path).await.assert_status(200).json()
    }

    pub async fn share(&self, scan_id: &Value) -> Reply {
        let body = json!({ "scanId": scan_id, "consent": build_consent() });
        self.client.post("/stars", &body).await
    }

    /// Saves a scan, shares it and returns the post.
    pub async fn create_post(&self) -> Value {
        let scan = self.create_scan().await;
        self.share(&scan["id"]).await.assert_status(201).json()
    }

    pub async fn get_post(&self, post: &Value) -> Reply {
        self.client.get(&build_post_path(post, "")).await
    }

    /// Returns the IDs on the first page of a route that lists posts.
    pub async fn list_post_ids(&self, path: &str) -> Vec<Value> {
        list_field(&self.get_json(path).await["posts"], "id")
    }

    pub async fn make_private(&self, post: &Value) {
        let reply = self.client.delete(&build_post_path(post, "")).await;
        reply.assert_status(204);
    }

    pub async fn delete_scan(&self, scan_id: &Value) {
        let path = format!("/scans/{}", scan_id.as_str().unwrap());
        self.client.delete(&path).await.assert_status(204);
    }

    pub async fn like(&self, post: &Value) -> Reply {
        self.client
            .post(&build_post_path(post, "/like"), &json!({}))
            .await
    }

    pub async fn unlike(&self, post: &Value) -> Reply {
        self.client.delete(&build_post_path(post, "/like")).await
    }

    pub async fn report(&self, post: &Value, reason: &str) -> Reply {
        let path = build_post_path(post, "/report");
        self.client.post(&path, &json!({ "reason": reason })).await
    }

    /// `decision` is `hide` or `dismiss`.
    pub async fn moderate(&self, post: &Value, decision: &str) -> Reply {
        let path = format!("/moderation/{}/{decision}", get_text(post, "id"));
        self.client.post(&path, &json!({})).await
    }

    pub async fn block(&self, other: &TestUser) {
        let path = format!("/me/blocks/{}", other.id);
        self.client.put(&path, &json!({})).await.assert_status(204);
    }

    pub async fn unblock(&self, other: &TestUser) {
        let path = format!("/me/blocks/{}", other.id);
        self.client.delete(&path).await.assert_status(204);
    }

    pub async fn put_twin_profile(&self, scan: &Value, degrees: f32) -> Reply {
        let body = json!({
            "scanId": scan["id"], "embedding": build_embedding(degrees), "consent": build_consent(),
        });
        self.client.put("/me/twin-profile", &body).await
    }

    pub async fn list_twin_ids(&self) -> Vec<Value> {
        list_field(&self.get_json("/twins").await["twins"], "userId")
    }

    pub async fn get_media(&self, key: &Value) -> Reply {
        let path = format!("/media/{}", key.as_str().unwrap());
        self.client.get(&path).await
    }

    /// Asserts the status that both images of `post` answer with.
    pub async fn assert_image_status(&self, post: &Value, expected: u16) {
        for field in ["imageKey", "thumbnailKey"] {
            self.get_media(&post[field]).await.assert_status(expected);
        }
    }
}
