use serde_json::json;

use crate::support::TestApp;

const EMAIL: &str = "ada@example.com";

async fn submit_wrong_code(app: &TestApp) {
    let body = app.request_sign_in(EMAIL).await.build_wrong_code_body();
    app.guest
        .post("/auth/verify", &body)
        .await
        .assert_error(400, "wrong_code");
}

#[tokio::test]
async fn sign_out_keeps_the_other_sessions() {
    let app = TestApp::start().await;
    let (first, second) = (app.sign_in(EMAIL).await, app.sign_in(EMAIL).await);

    first
        .client
        .post("/auth/sign-out", &json!({}))
        .await
        .assert_status(204);

    second.client.get("/me").await.assert_status(200);
}

#[tokio::test]
async fn sweep_deletes_only_expired_sessions_and_requests() {
    let app = TestApp::start().await;
    app.sign_in(EMAIL).await;
    submit_wrong_code(&app).await;
    app.execute_sql(
        "UPDATE sessions SET expires_at = now();
        UPDATE email_requests SET created_at = now() - interval '1 day';
        UPDATE code_attempts SET created_at = now() - interval '1 day'",
    )
    .await;
    app.sign_in(EMAIL).await;
    submit_wrong_code(&app).await;

    app.run_sweeps();

    for table in ["sessions", "email_requests", "code_attempts"] {
        assert_eq!(app.count_rows(table).await, 1, "{table}");
    }
}
