use chrono::Utc;
use serde_json::{Value, json};

use crate::support::fixtures::replace_field;
use crate::support::google::{CLIENT_ID, GoogleStandIn};
use crate::support::{Client, Reply, TestApp, compute_challenge, generate_verifier};

struct GoogleApp {
    app: TestApp,
    google: GoogleStandIn,
}

impl GoogleApp {
    async fn start() -> Self {
        let google = GoogleStandIn::start().await;
        let app = TestApp::start_with(&[
            ("GOOGLE_CLIENT_ID", CLIENT_ID),
            ("GOOGLE_JWKS_URL", &google.jwks_url),
        ])
        .await;
        Self { app, google }
    }

    /// Signs in with valid claims and `changes` applied. A null removes its claim.
    async fn sign_in(&self, changes: Value) -> Reply {
        self.app
            .guest
            .post("/auth/google", &build_body(&self.google, changes))
            .await
    }

    async fn get_signed_in_user(&self, changes: Value) -> Value {
        self.sign_in(changes).await.assert_status(200).json()["user"].take()
    }
}

fn build_body(google: &GoogleStandIn, changes: Value) -> Value {
    let verifier = generate_verifier();
    let mut claims = json!({
        "iss": "https://accounts.google.com",
        "aud": CLIENT_ID,
        "sub": "1001",
        "exp": Utc::now().timestamp() + 3600,
        "nonce": compute_challenge(&verifier),
        "email": "ada@gmail.com",
        "email_verified": true,
    });
    let fields = claims.as_object_mut().unwrap();
    fields.extend(changes.as_object().unwrap().clone());
    fields.retain(|_, value| !value.is_null());
    json!({ "idToken": google.sign_token(&claims), "codeVerifier": verifier, "language": "de" })
}

#[tokio::test]
async fn identifies_a_user_by_subject() {
    let test = GoogleApp::start().await;

    let first = test.get_signed_in_user(json!({})).await;
    let second = test
        .get_signed_in_user(json!({ "email": "renamed@gmail.com", "iss": "accounts.google.com" }))
        .await;

    assert_eq!(first["id"], second["id"]);
}

#[tokio::test]
async fn links_an_account_whose_address_google_hosts() {
    let test = GoogleApp::start().await;

    for claims in [
        json!({ "sub": "1", "email": "ada@gmail.com" }),
        json!({ "sub": "2", "email": "ada@example.com", "hd": "example.com" }),
    ] {
        let existing = test.app.sign_in(claims["email"].as_str().unwrap()).await;
        assert_eq!(
            test.get_signed_in_user(claims).await["id"],
            json!(existing.id)
        );
    }
}

#[tokio::test]
async fn neither_links_nor_stores_any_other_address() {
    let test = GoogleApp::start().await;

    for claims in [
        json!({ "sub": "1", "email": "ada@example.com" }),
        json!({ "sub": "2", "email": "ada@gmail.com", "email_verified": false }),
    ] {
        test.app.sign_in(claims["email"].as_str().unwrap()).await;
        assert_eq!(test.get_signed_in_user(claims).await["email"], Value::Null);
    }
}

#[tokio::test]
async fn second_subject_does_not_take_over_a_linked_address() {
    let test = GoogleApp::start().await;

    let first = test.get_signed_in_user(json!({ "sub": "1" })).await;
    let second = test.get_signed_in_user(json!({ "sub": "2" })).await;

    assert_ne!(first["id"], second["id"]);
}

#[tokio::test]
async fn refuses_wrong_or_missing_claims() {
    let test = GoogleApp::start().await;

    for changes in [
        json!({ "aud": "another-client" }),
        json!({ "aud": null }),
        json!({ "iss": "https://example.com" }),
        json!({ "iss": null }),
        json!({ "exp": Utc::now().timestamp() - 30 }),
        json!({ "exp": null }),
        json!({ "nonce": compute_challenge("another verifier") }),
        json!({ "nonce": null }),
        json!({ "sub": null }),
    ] {
        let reply = test.sign_in(changes.clone()).await;
        assert_eq!(
            reply.json()["error"]["code"],
            "google_token_invalid",
            "{changes}"
        );
    }
}

#[tokio::test]
async fn refuses_a_token_that_google_did_not_sign() {
    let test = GoogleApp::start().await;
    let body = build_body(&GoogleStandIn::start().await, json!({}));

    for body in [replace_field(&body, "/idToken", json!("not a JWT")), body] {
        test.app
            .guest
            .post("/auth/google", &body)
            .await
            .assert_error(400, "google_token_invalid");
    }
}

#[tokio::test]
async fn token_works_once() {
    let test = GoogleApp::start().await;
    let body = build_body(&test.google, json!({}));
    test.app
        .guest
        .post("/auth/google", &body)
        .await
        .assert_status(200);
    test.app.run_sweeps();

    test.app
        .guest
        .post("/auth/google", &body)
        .await
        .assert_error(400, "google_token_invalid");
}

#[tokio::test]
async fn caches_the_published_keys() {
    let test = GoogleApp::start().await;
    // Each instance has its own cache.
    let client = Client::new(&test.app.server.url);

    for _ in 0..3 {
        let body = build_body(&test.google, json!({}));
        client.post("/auth/google", &body).await.assert_status(200);
    }

    assert_eq!(test.google.count_fetches(), 1);
}

#[tokio::test]
async fn config_offers_google_only_when_it_is_configured() {
    let configured = GoogleApp::start()
        .await
        .app
        .guest
        .get("/config")
        .await
        .json();
    let unconfigured = TestApp::start().await.guest.get("/config").await.json();

    assert_eq!(
        configured["google"]["redirectUri"],
        "https://api.lumela.test/auth/google/callback"
    );
    assert_eq!(
        unconfigured,
        json!({ "contactEmail": "support@lumela.test", "google": null })
    );
}
