use reqwest::Method;
use serde_json::{Value, json};

use crate::support::{Client, Reply, TestApp};

#[test]
fn committed_openapi_document_is_current() {
    let committed: Value = serde_json::from_str(include_str!("../../openapi.json")).unwrap();

    assert!(
        committed == json!(lumela_server::openapi::build_document()),
        "run: npm run api:generate"
    );
}

#[tokio::test]
async fn startup_names_the_invalid_variable() {
    let app = TestApp::start().await;

    for (name, value) in [
        ("SESSION_SECRET", "short"),
        ("PUBLIC_URL", ""),
        ("SMTP_URL", "smtp://smtp.lumela.test"),
        ("SMTP_URL", "smtp://smtp.lumela.test?tls=opportunistic"),
        ("MEDIA_URL", "ftp://media.lumela.test"),
        ("TRUSTED_PROXIES", "10.0.0.0/8,proxy"),
        ("DATABASE_POOL_SIZE", "0"),
    ] {
        let output = app.run_command(&[], &[(name, value)]);
        assert!(!output.status.success(), "{name}");
        assert!(
            String::from_utf8_lossy(&output.stderr).contains(name),
            "{name}"
        );
    }
}

#[tokio::test]
async fn log_holds_route_patterns_and_no_personal_data() {
    let mut app = TestApp::start_standalone(&[]).await;
    let pending = app.request_sign_in("ada@example.com").await;
    app.guest.get(pending.mail.get_link_path()).await;
    let user = app.sign_in("ada@example.com").await;
    user.client
        .patch("/me", &json!({ "language": "ada@example.com" }))
        .await
        .assert_status(400);
    let key = user.upload_photo().await;
    user.client.get(&format!("/media/{key}")).await;
    user.client.get("/health").await.assert_status(200);

    let log = app.server.kill();

    assert!(
        log.contains("/auth/link") && log.contains("/media/{key}"),
        "{log}"
    );
    for secret in [
        "ada@example.com",
        pending.mail.get_token(),
        &user.token,
        &key,
    ] {
        assert!(!log.contains(secret), "{log}");
    }
}

#[tokio::test]
async fn routing_and_parsing_failures_use_the_envelope() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let malformed_json = app
        .guest
        .build_request(Method::POST, "/auth/email")
        .header("content-type", "application/json")
        .body("{");

    app.guest
        .get("/unknown")
        .await
        .assert_error(404, "not_found");
    app.guest
        .delete("/health")
        .await
        .assert_error(404, "not_found");
    Reply::receive(malformed_json)
        .await
        .assert_error(400, "invalid_request");
    user.client
        .get("/media/1")
        .await
        .assert_error(400, "invalid_request");
    user.client
        .get("/scans?cursor=x")
        .await
        .assert_error(400, "invalid_request");
    user.client
        .post("/media", &json!({}))
        .await
        .assert_error(400, "invalid_request");
}

#[tokio::test]
async fn cors_admits_only_the_configured_origins() {
    let app = TestApp::start_with(&[(
        "CORS_ALLOWED_ORIGINS",
        "https://a.lumela.test, https://b.lumela.test/",
    )])
    .await;
    let get_from_origin = |origin| {
        Reply::receive(
            app.guest
                .build_request(Method::GET, "/me")
                .header("origin", origin),
        )
    };

    let allowed = get_from_origin("https://b.lumela.test").await;
    let other = get_from_origin("https://example.com").await;

    assert_eq!(
        allowed.get_header("access-control-allow-origin"),
        "https://b.lumela.test"
    );
    assert_eq!(
        allowed.get_header("access-control-expose-headers"),
        "retry-after"
    );
    assert!(!other.headers.contains_key("access-control-allow-origin"));
}

#[tokio::test]
async fn pages_forbid_foreign_content_referrers_and_caching() {
    let app = TestApp::start().await;

    for path in [
        "/auth/link?token=x",
        "/auth/google/callback",
        "/account/delete",
    ] {
        let page = app.guest.get(path).await;
        assert!(
            page.get_header("content-security-policy")
                .starts_with("default-src 'none'")
        );
        assert_eq!(page.get_header("referrer-policy"), "no-referrer");
        assert_eq!(page.get_header("cache-control"), "no-store");
    }
}

#[tokio::test]
async fn second_instance_serves_the_same_sessions_and_media() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let key = user.upload_photo().await;

    let instance = app.start_instance().await;

    Client::new(&instance.url)
        .with_token(&user.token)
        .get(&format!("/media/{key}"))
        .await
        .assert_status(200);
}

#[tokio::test]
async fn recovers_from_dropped_database_connections() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    app.execute_sql(
        "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
        WHERE datname = current_database() AND pid <> pg_backend_pid() AND backend_type = 'client backend'",
    )
    .await;

    user.client.get("/me").await.assert_status(200);
}

#[cfg(unix)]
#[tokio::test]
async fn sigterm_lets_a_request_in_progress_finish() {
    use std::process::Command;
    use tokio::io::{AsyncReadExt, AsyncWriteExt};

    let mut app = TestApp::start().await;
    let mut stream = app
        .server
        .begin_post(
            "/ai/analyze",
            "application/json",
            2,
            "expect: 100-continue\r\n",
        )
        .await;
    stream
        .read_exact(&mut [0; "HTTP/1.1 100 Continue\r\n\r\n".len()])
        .await
        .unwrap();

    let kill_command = format!("kill -TERM {}", app.server.child.id());
    assert!(
        Command::new("sh")
            .args(["-c", &kill_command])
            .status()
            .unwrap()
            .success()
    );
    while tokio::net::TcpStream::connect(stream.peer_addr().unwrap())
        .await
        .is_ok()
    {}
    stream.write_all(b"{}").await.unwrap();

    let mut response = String::new();
    stream.read_to_string(&mut response).await.unwrap();
    assert!(response.contains("invalid_request"), "{response}");
    drop(stream);
    assert!(app.server.child.wait().unwrap().success());
}
