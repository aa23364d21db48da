//! Calls every route of `openapi.json` as each kind of caller.

use std::collections::BTreeSet;

use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::community::{build_consent, build_embedding, get_text};
use crate::support::fixtures::{CAPTURED_AT, build_mood, build_note, encode_jpeg, replace_field};
use crate::support::{Client, Reply, TestApp, TestUser};

const PUBLIC_ROUTES: &[&str] = &[
    "GET /health",
    "GET /config",
    "POST /ai/analyze",
    "POST /auth/email",
    "GET /auth/link",
    "POST /auth/verify",
    "GET /auth/google/callback",
    "POST /auth/google",
    "GET /account/delete",
    "POST /account/delete",
    "GET /account/delete/confirm",
    "POST /account/delete/confirm",
];

/// A valid request to a protected route. Where it names a resource, it names one of the owner's.
struct Case {
    route: &'static str,
    /// Replaces the route's path parameter.
    parameter: String,
    body: Value,
    other_user_status: u16,
}

struct Owner {
    user: TestUser,
    scan: Value,
    upload_key: String,
    note_id: String,
    visible_post: Value,
    private_post: Value,
}

impl Owner {
    async fn create(app: &TestApp) -> Self {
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

    async fn export_data(&self) -> Value {
        self.user
            .client
            .get("/me/export")
            .await
            .assert_status(200)
            .json()
    }

    fn build_cases(&self) -> Vec<Case> {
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

async fn call_route(client: &Client, route: &str, parameter: &str, body: &Value) -> Reply {
    if route == "POST /media" {
        return client.upload(encode_jpeg(8, 8)).await;
    }
    let (method, pattern) = route.split_once(' ').unwrap();
    let segments: Vec<_> = pattern
        .split('/')
        .map(|segment| {
            if segment.starts_with('{') {
                parameter
            } else {
                segment
            }
        })
        .collect();
    let request = client.build_request(method.parse().unwrap(), &segments.join("/"));
    Reply::receive(if body.is_null() {
        request
    } else {
        request.json(body)
    })
    .await
}

async fn assert_all_refused(owner: &Owner, client: &Client, expected_code: &str) {
    for case in owner.build_cases() {
        let reply = call_route(client, case.route, &case.parameter, &case.body).await;
        assert_eq!(reply.status, 401, "{}", case.route);
        assert_eq!(
            reply.json()["error"]["code"],
            expected_code,
            "{}",
            case.route
        );
    }
}

fn list_documented_routes(is_protected: bool) -> BTreeSet<String> {
    let document: Value = serde_json::from_str(include_str!("../../openapi.json")).unwrap();
    let mut routes = BTreeSet::new();
    for (path, operations) in document["paths"].as_object().unwrap() {
        for (method, operation) in operations.as_object().unwrap() {
            if operation.get("security").is_some() == is_protected {
                routes.insert(format!("{} {path}", method.to_uppercase()));
            }
        }
    }
    routes
}

#[tokio::test]
async fn tables_list_every_documented_route() {
    let app = TestApp::start().await;
    let cases = Owner::create(&app).await.build_cases();

    let protected_routes = cases.iter().map(|case| case.route.to_owned()).collect();
    assert_eq!(list_documented_routes(true), protected_routes);
    assert_eq!(
        list_documented_routes(false),
        PUBLIC_ROUTES
            .iter()
            .map(|&route| route.to_owned())
            .collect()
    );
}

#[tokio::test]
async fn public_routes_answer_every_caller_alike() {
    let app = TestApp::start().await;
    let (user, revoked_user) = (app.create_user().await, app.create_user().await);
    revoked_user
        .client
        .post("/auth/sign-out", &json!({}))
        .await
        .assert_status(204);

    for route in PUBLIC_ROUTES {
        let expected = call_route(&app.guest, route, "", &Value::Null).await.status;
        assert!(matches!(expected, 200 | 400), "{route} answered {expected}");
        for client in [&user.client, &revoked_user.client] {
            assert_eq!(
                call_route(client, route, "", &Value::Null).await.status,
                expected,
                "{route}"
            );
        }
    }
}

#[tokio::test]
async fn protected_routes_refuse_anonymous_callers() {
    let app = TestApp::start().await;

    assert_all_refused(&Owner::create(&app).await, &app.guest, "unauthorized").await;
}

#[tokio::test]
async fn protected_routes_refuse_a_revoked_token() {
    let app = TestApp::start().await;
    let owner = Owner::create(&app).await;

    owner
        .user
        .client
        .post("/auth/sign-out", &json!({}))
        .await
        .assert_status(204);

    assert_all_refused(&owner, &owner.user.client, "unauthorized").await;
}

#[tokio::test]
async fn protected_routes_refuse_a_token_with_another_signature() {
    let app = TestApp::start().await;
    let owner = Owner::create(&app).await;
    let other_token = app.create_user().await.token;
    let (message, _) = owner.user.token.rsplit_once('.').unwrap();
    let (_, signature) = other_token.rsplit_once('.').unwrap();

    assert_all_refused(
        &owner,
        &app.guest.with_token(&format!("{message}.{signature}")),
        "unauthorized",
    )
    .await;
}

#[tokio::test]
async fn protected_routes_refuse_a_deleted_account_whose_address_is_reused() {
    let app = TestApp::start().await;
    let owner = Owner::create(&app).await;

    owner.user.client.delete("/me").await.assert_status(204);
    app.sign_in(&owner.user.email).await;

    assert_all_refused(&owner, &owner.user.client, "account_deleted").await;
}

#[tokio::test]
async fn another_user_neither_reads_nor_changes_the_owners_data() {
    let app = TestApp::start().await;
    let owner = Owner::create(&app).await;
    let expected = owner.export_data().await;
    let scan_id = owner.scan["id"].as_str().unwrap();
    let private_values = [
        &owner.user.email,
        scan_id,
        &owner.upload_key,
        "private note",
        "calm",
    ];

    for case in owner.build_cases() {
        let other_user = app.create_user().await;
        let reply = call_route(&other_user.client, case.route, &case.parameter, &case.body).await;

        assert_eq!(reply.status, case.other_user_status, "{}", case.route);
        assert!(
            !private_values
                .iter()
                .any(|value| reply.text().contains(value)),
            "{}",
            case.route
        );
        assert_eq!(owner.export_data().await, expected, "{}", case.route);
    }
}
