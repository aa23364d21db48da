use futures_util::future::join_all;
use serde_json::{Value, json};

use crate::support::fixtures::replace_field;
use crate::support::{Reply, TestApp, generate_verifier};

const EMAIL: &str = "ada@example.com";

async fn verify(app: &TestApp, body: &Value) -> Reply {
    app.guest.post("/auth/verify", body).await
}

#[tokio::test]
async fn code_creates_an_account_without_a_display_name() {
    let app = TestApp::start().await;
    let pending = app.request_sign_in(EMAIL).await;

    let session = verify(&app, &pending.build_code_body())
        .await
        .assert_status(200)
        .json();

    let user = app
        .guest
        .with_token(session["token"].as_str().unwrap())
        .get("/me")
        .await
        .json();
    assert_eq!(user, session["user"]);
    assert_eq!(
        (&user["email"], &user["displayName"]),
        (&json!(EMAIL), &Value::Null)
    );
}

#[tokio::test]
async fn capitals_and_spaces_reach_the_same_account() {
    let app = TestApp::start().await;

    assert_eq!(
        app.sign_in(" Ada@Example.COM ").await.id,
        app.sign_in(EMAIL).await.id
    );
}

#[tokio::test]
async fn opening_the_link_consumes_nothing() {
    let app = TestApp::start().await;
    let pending = app.request_sign_in(EMAIL).await;

    let page = app
        .guest
        .get(pending.mail.get_link_path())
        .await
        .assert_status(200);

    assert!(page.text().contains(&format!(
        "href=\"lumela://sign-in?token={}\"",
        pending.mail.get_token()
    )));
    verify(&app, &pending.build_link_body())
        .await
        .assert_status(200);
}

#[tokio::test]
async fn another_device_can_neither_redeem_nor_consume_a_sign_in() {
    let app = TestApp::start().await;
    let pending = app.request_sign_in(EMAIL).await;
    let replace_verifier = |body| replace_field(&body, "/codeVerifier", json!(generate_verifier()));

    verify(&app, &replace_verifier(pending.build_link_body()))
        .await
        .assert_error(400, "wrong_device");
    verify(&app, &replace_verifier(pending.build_code_body()))
        .await
        .assert_error(400, "sign_in_expired");

    verify(&app, &pending.build_link_body())
        .await
        .assert_status(200);
}

#[tokio::test]
async fn used_link_and_its_code_are_refused() {
    let app = TestApp::start().await;
    let pending = app.request_sign_in(EMAIL).await;
    verify(&app, &pending.build_link_body())
        .await
        .assert_status(200);

    for body in [pending.build_link_body(), pending.build_code_body()] {
        verify(&app, &body)
            .await
            .assert_error(400, "sign_in_expired");
    }
}

#[tokio::test]
async fn link_and_code_expire_after_15_minutes() {
    let app = TestApp::start().await;
    let pending = app.request_sign_in(EMAIL).await;

    app.execute_sql("UPDATE email_requests SET expires_at = expires_at - interval '15 minutes'")
        .await;

    for body in [pending.build_link_body(), pending.build_code_body()] {
        verify(&app, &body)
            .await
            .assert_error(400, "sign_in_expired");
    }
    app.guest
        .get(pending.mail.get_link_path())
        .await
        .assert_status(410);
}

#[tokio::test]
async fn concurrent_redemptions_create_one_session() {
    let app = TestApp::start().await;
    let pending = app.request_sign_in(EMAIL).await;
    let bodies = [pending.build_code_body(), pending.build_link_body()];

    let replies = join_all(
        bodies
            .iter()
            .cycle()
            .take(16)
            .map(|body| verify(&app, body)),
    )
    .await;

    assert_eq!(
        replies.iter().filter(|reply| reply.status == 200).count(),
        1
    );
    assert_eq!(app.count_rows("sessions").await, 1);
}

#[tokio::test]
async fn redeeming_an_earlier_link_consumes_the_resent_one() {
    let app = TestApp::start().await;
    let pending = app.request_sign_in(EMAIL).await;
    app.post_email_request(EMAIL, &pending.verifier)
        .await
        .assert_status(202);
    let resent = replace_field(
        &pending.build_link_body(),
        "/token",
        json!(app.mail.get_latest(EMAIL).get_token()),
    );

    verify(&app, &pending.build_link_body())
        .await
        .assert_status(200);

    verify(&app, &resent)
        .await
        .assert_error(400, "sign_in_expired");
}

#[tokio::test]
async fn ten_wrong_codes_disable_the_code_across_resends_but_not_the_link() {
    let app = TestApp::start().await;
    let wrong_body = app.request_sign_in(EMAIL).await.build_wrong_code_body();

    let replies = join_all((0..15).map(|_| verify(&app, &wrong_body))).await;

    assert_eq!(
        replies
            .iter()
            .filter(|reply| reply.json()["error"]["code"] == "wrong_code")
            .count(),
        10
    );
    let resent = app.request_sign_in(EMAIL).await;
    verify(&app, &resent.build_code_body())
        .await
        .assert_error(400, "code_disabled");
    verify(&app, &resent.build_link_body())
        .await
        .assert_status(200);
}

#[tokio::test]
async fn an_address_gets_five_emails_in_15_minutes() {
    let app = TestApp::start().await;
    let verifier = generate_verifier();

    let replies = join_all((0..8).map(|_| app.post_email_request(EMAIL, &verifier))).await;

    assert_eq!(app.mail.count_messages(), 5);
    for reply in replies.into_iter().filter(|reply| reply.status != 202) {
        reply.assert_error(429, "rate_limited");
    }
}

#[tokio::test]
async fn an_address_gets_20_emails_in_a_day() {
    let app = TestApp::start().await;
    for _ in 0..20 {
        app.request_sign_in(EMAIL).await;
        app.execute_sql("UPDATE email_requests SET created_at = created_at - interval '1 hour'")
            .await;
    }

    let reply = app
        .post_email_request(EMAIL, &generate_verifier())
        .await
        .assert_error(429, "rate_limited");

    assert!(reply.get_header("retry-after").parse::<u32>().unwrap() > 3 * 3600);
}

#[tokio::test]
async fn smtp_outage_is_reported_and_uses_no_send_allowance() {
    let app = TestApp::start().await;
    app.mail.set_down(true);

    for _ in 0..6 {
        app.post_email_request(EMAIL, &generate_verifier())
            .await
            .assert_error(503, "mail_unavailable");
    }

    app.mail.set_down(false);
    app.sign_in(EMAIL)
        .await
        .client
        .get("/me")
        .await
        .assert_status(200);
}

#[tokio::test]
async fn refuses_invalid_addresses() {
    let app = TestApp::start().await;
    let too_long = format!("{}@example.com", "a".repeat(250));

    for email in [
        "",
        "ada",
        "a\0@example.com",
        "a@example.com\r\nBcc: b@example.com",
        "a@example.com,b@example.com",
        "\"a\"@example.com",
        &too_long,
    ] {
        app.post_email_request(email, &generate_verifier())
            .await
            .assert_error(400, "invalid_request");
    }
}

#[tokio::test]
async fn stores_no_link_token_or_code_in_plain_text() {
    let app = TestApp::start().await;
    let mail = app.request_sign_in(EMAIL).await.mail;

    let (token_hash, code_hash): (String, String) =
        sqlx::query_as("SELECT token_hash, code_hash FROM email_requests")
            .fetch_one(&app.pool)
            .await
            .unwrap();

    assert_ne!(token_hash, mail.get_token());
    assert!(code_hash.starts_with("$argon2id$"));
}
