use flate2::{Compression, write::GzEncoder};
use reqwest::Method;
use serde_json::json;
use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::TcpStream;

use crate::support::{Reply, TestApp};

const DEFAULT_LIMITS: (&str, &str) = ("CLIENT_RATE_LIMIT_MULTIPLIER", "1");

async fn post_forwarded(app: &TestApp, path: &str, forwarded_for: &str) -> Reply {
    let request = app
        .guest
        .build_request(Method::POST, path)
        .header("x-forwarded-for", forwarded_for);
    Reply::receive(request.header("forwarded", format!("for={forwarded_for}"))).await
}

/// Sends sign-in requests until one is refused, and returns it.
async fn exhaust_limit(
    app: &TestApp,
    path: &str,
    build_forwarded_for: impl Fn(u8) -> String,
) -> Reply {
    for index in 0..100 {
        let reply = post_forwarded(app, path, &build_forwarded_for(index)).await;
        if reply.status == 429 {
            assert!(index >= 20, "request {index} was refused");
            return reply;
        }
    }
    panic!("100 requests were not limited");
}

async fn read_status_line(stream: TcpStream) -> String {
    BufReader::new(stream)
        .lines()
        .next_line()
        .await
        .unwrap()
        .unwrap()
}

#[tokio::test]
async fn forged_forwarding_headers_do_not_lift_the_limit() {
    let app = TestApp::start_with(&[DEFAULT_LIMITS]).await;

    exhaust_limit(&app, "/auth/email", |index| format!("192.0.2.{index}"))
        .await
        .assert_error(429, "rate_limited");
}

#[tokio::test]
async fn percent_encoding_the_path_does_not_lift_the_limit() {
    let app = TestApp::start_with(&[DEFAULT_LIMITS]).await;

    exhaust_limit(&app, "/auth/%65mail", |_| "192.0.2.1".into())
        .await
        .assert_error(429, "rate_limited");
}

#[tokio::test]
async fn clients_behind_a_trusted_proxy_are_limited_separately() {
    let app = TestApp::start_with(&[DEFAULT_LIMITS, ("TRUSTED_PROXIES", "127.0.0.1")]).await;

    exhaust_limit(&app, "/auth/email", |index| {
        format!("198.51.100.{index}, 192.0.2.1")
    })
    .await;

    post_forwarded(&app, "/auth/email", "192.0.2.2")
        .await
        .assert_status(400);
}

#[tokio::test]
async fn oversized_json_is_refused_before_its_body_arrives() {
    let app = TestApp::start().await;

    let stream = app
        .server
        .begin_post("/ai/analyze", "application/json", 2 * 1024 * 1024 + 1, "")
        .await;

    assert_eq!(
        read_status_line(stream).await,
        "HTTP/1.1 413 Payload Too Large"
    );
}

#[tokio::test]
async fn stalled_bodies_time_out() {
    let app = TestApp::start_with(&[("BODY_IDLE_TIMEOUT_SECONDS", "1")]).await;
    let authorization = format!(
        "authorization: Bearer {}\r\n",
        app.create_user().await.token
    );

    for (path, content_type, partial_body) in [
        ("/ai/analyze", "application/json", "{"),
        (
            "/media",
            "multipart/form-data; boundary=b",
            "--b\r\ncontent-disposition: form-data; name=\"file\"\r\n\r\nabc",
        ),
    ] {
        let mut stream = app
            .server
            .begin_post(path, content_type, 1000, &authorization)
            .await;
        stream.write_all(partial_body.as_bytes()).await.unwrap();
        assert_eq!(
            read_status_line(stream).await,
            "HTTP/1.1 408 Request Timeout",
            "{path}"
        );
    }
}

#[tokio::test]
async fn compressed_bodies_are_not_inflated() {
    let app = TestApp::start().await;
    let body = json!({ "kind": "attractiveness", "embedding": vec![0.1; 128] });
    let mut encoder = GzEncoder::new(Vec::new(), Compression::default());
    serde_json::to_writer(&mut encoder, &body).unwrap();
    let request = app
        .guest
        .build_request(Method::POST, "/ai/analyze")
        .header("content-type", "application/json")
        .header("content-encoding", "gzip");

    Reply::receive(request.body(encoder.finish().unwrap()))
        .await
        .assert_error(400, "invalid_request");
}

#[cfg(target_os = "linux")]
#[tokio::test]
async fn refused_bodies_stay_within_a_memory_cap() {
    use base64::prelude::{BASE64_STANDARD, Engine};

    use crate::support::fixtures::{build_landmarks, build_pixel_bomb};

    const MIB: usize = 1024 * 1024;
    const MAX_GROWTH_BYTES: usize = 64 * MIB;
    let app = TestApp::start_standalone(&[]).await;
    let user = app.create_user().await;
    let build_analysis = |body: Vec<u8>| {
        let request = app.guest.build_request(Method::POST, "/ai/analyze");
        request
            .header("content-type", "application/json")
            .body(body)
    };
    let bomb = BASE64_STANDARD.encode(build_pixel_bomb());
    let bomb_analysis = json!({ "kind": "skin", "image": bomb, "landmarks": build_landmarks() });
    let long_embedding = format!(
        r#"{{"kind":"attractiveness","embedding":[{}0]}}"#,
        "0,".repeat(MIB - 100)
    );
    let initial_bytes = app.server.read_peak_memory_bytes();

    for (request, expected_status) in [
        (user.client.build_upload_request(build_pixel_bomb()), 413),
        (user.client.build_upload_request(vec![0; 5 * MIB + 1]), 413),
        (build_analysis(bomb_analysis.to_string().into()), 422),
        (build_analysis(long_embedding.into()), 400),
    ] {
        Reply::receive(request).await.assert_status(expected_status);
    }

    let growth_bytes = app.server.read_peak_memory_bytes() - initial_bytes;
    assert!(growth_bytes < MAX_GROWTH_BYTES, "{growth_bytes}");
}
