//! One request for each protected route.

use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::community::{build_consent, build_embedding, get_text};
use crate::support::fixtures::{CAPTURED_AT, build_mood, build_note, replace_field};
use crate::support::{TestApp, TestUser};

/// A valid request to a protected route. Where it names a resource, it names one of the owner's.
pub struct Case {
    pub route: &'static str,
    /// Replaces the route's path parameter.
    pub parameter: String,
    pub body: Value,
    pub other_user_status: u16,
}

pub struct Owner {
    pub user: TestUser,
    pub scan: Value,
    pub upload_key: String,
    note_id: String,
    visible_post: Value,
    private_post: Value,
}

impl Owner {
    pub async fn create(app: &TestApp) -> Self {
        let user = app.create_user().await;
        let note_id = Uuid::new_v4().to_string();
        let note = build_note("private note", CAPTURED_AT);
        user.client
            .put(&format!("/notes/{note_id}"), &note)
            .await
            .assert_status(204);
        user.client
            .put("/moods/2026-03-01", &build_mood("calm", CAPTURED_AT))
            .await
            .assert_status(204);
        let private_post = user.create_post().await;
        user.make_private(&private_post).await;
        let scan = user.create_scan().await;
        user.put_twin_profile(&scan, 0.0).await.assert_status(200);
        Self {
            visible_post: user.share(&scan["id"]).await.assert_status(201).json(),
            private_post,
            scan,
            upload_key: user.upload_photo().await,
            note_id,
            user,
        }
    }

    pub async fn export_data(&self) -> Value {
        self.user
            .client
            .get("/me/export")
            .await
            .assert_status(200)
            .json()
    }

    pub fn build_cases(&self) -> Vec<Case> {
        let later = "2026-04-01T00:00:00.000Z";
        let scan_id = self.scan["id"].as_str().unwrap();
        let photo_key = self.scan["photoKey"].as_str().unwrap();
        let scan_with_upload = replace_field(&self.scan, "/photoKey", json!(self.upload_key));
        let user_id = self.user.id.to_string();
        let post_id = get_text(&self.visible_post, "id");
        let private_id = get_text(&self.private_post, "id");
        let share = json!({ "scanId": scan_id, "embedding": build_embedding(0.0), "consent": build_consent() });
        let report = json!({ "reason": "other" });
        let moods = json!({ "moods": [{ "date": "2026-03-01", "capturedAt": later }] });
        [
            ("POST /auth/sign-out", "", Value::Null, 204),
            ("GET /me", "", Value::Null, 200),
            (
                "PATCH /me",
                "",
                json!({ "id": self.user.id, "displayName": "Other" }),
                200,
            ),
            ("DELETE /me", "", Value::Null, 204),
            ("GET /me/export", "", Value::Null, 200),
            ("POST /media", "", Value::Null, 201),
            ("GET /media/{key}", photo_key, Value::Null, 404),
            ("DELETE /media/{key}", &self.upload_key, Value::Null, 404),
            ("GET /scans", "", Value::Null, 200),
            ("POST /scans", "", scan_with_upload, 400),
            ("DELETE /scans/{id}", scan_id, Value::Null, 204),
            ("POST /scans/delete", "", json!({ "ids": [scan_id] }), 204),
            ("GET /moods", "", Value::Null, 200),
            (
                "PUT /moods/{date}",
                "2026-03-01",
                build_mood("happy", later),
                204,
            ),
            ("POST /moods/delete", "", moods, 204),
            ("GET /notes", "", Value::Null, 200),
            (
                "PUT /notes/{id}",
                &self.note_id,
                build_note("replaced", later),
                204,
            ),
            (
                "POST /notes/delete",
                "",
                json!({ "ids": [self.note_id] }),
                204,
            ),
            ("GET /stars", "", Value::Null, 200),
            ("POST /stars", "", share.clone(), 404),
            ("GET /stars/{id}", private_id, Value::Null, 404),
            ("DELETE /stars/{id}", post_id, Value::Null, 404),
            ("POST /stars/{id}/like", private_id, Value::Null, 404),
            ("DELETE /stars/{id}/like", post_id, Value::Null, 200),
            ("POST /stars/{id}/report", post_id, report, 204),
            ("GET /me/posts", "", Value::Null, 200),
            ("GET /moderation", "", Value::Null, 403),
            ("POST /moderation/{id}/hide", post_id, Value::Null, 403),
            ("POST /moderation/{id}/dismiss", post_id, Value::Null, 403),
            ("GET /me/blocks", "", Value::Null, 200),
            ("PUT /me/blocks/{id}", &user_id, Value::Null, 204),
            ("DELETE /me/blocks/{id}", &user_id, Value::Null, 204),
            ("PUT /me/twin-profile", "", share, 404),
            ("DELETE /me/twin-profile", "", Value::Null, 200),
            ("GET /twins", "", Value::Null, 409),
            // The request is authenticated, but is not a WebSocket handshake.
            ("GET /live", "", Value::Null, 400),
        ]
        .into_iter()
        .map(|(route, parameter, body, other_user_status)| Case {
            route,
            parameter: parameter.into(),
            body,
            other_user_status,
        })
        .collect()
    }
}
