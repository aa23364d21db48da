use base64::prelude::{BASE64_STANDARD, Engine};
use futures_util::future::join_all;
use lumela_classifiers::{
    ANALYSIS_VERSION, FaceCrop, MoodClassifier, analyze_skin, estimate_attractiveness,
};
use serde_json::{Value, json};
use tokio::io::{AsyncReadExt, AsyncWriteExt};

use crate::support::TestApp;
use crate::support::fixtures::{build_landmarks, build_pixel_bomb, encode_jpeg, replace_field};

const PORTRAIT_JPEG: &[u8] = include_bytes!("../../classifiers/tests/fixtures/astronaut.jpg");
const PORTRAIT_LANDMARKS: &str = include_str!("../../classifiers/tests/fixtures/astronaut.json");

fn build_embedding() -> Vec<f32> {
    (0..128u8)
        .map(|index| f32::from(index).sin() / 8.0)
        .collect()
}

fn build_photo_request(kind: &str, jpeg: &[u8]) -> Value {
    json!({ "kind": kind, "image": BASE64_STANDARD.encode(jpeg), "landmarks": build_landmarks() })
}

#[tokio::test]
async fn estimates_attractiveness_for_a_guest() {
    let app = TestApp::start().await;
    let expected = estimate_attractiveness(&build_embedding().try_into().unwrap());

    let reply = app
        .guest
        .post(
            "/ai/analyze",
            &json!({ "kind": "attractiveness", "embedding": build_embedding() }),
        )
        .await;

    assert_eq!(
        reply.json(),
        json!({ "analysisVersion": ANALYSIS_VERSION, "attractiveness": expected })
    );
}

#[tokio::test]
async fn returns_the_classifiers_skin_and_mood_results_for_a_guest() {
    let app = TestApp::start().await;
    let landmarks: Value = serde_json::from_str(PORTRAIT_LANDMARKS).unwrap();
    let crop = FaceCrop::decode(
        PORTRAIT_JPEG,
        &serde_json::from_value(landmarks.clone()).unwrap(),
    )
    .unwrap();
    let skin = serde_json::to_string(&analyze_skin(&crop).unwrap()).unwrap();
    let mood =
        serde_json::to_string(&MoodClassifier::load(1).unwrap().classify(&crop).unwrap()).unwrap();

    for (kind, expected) in [("skin", skin), ("mood", mood)] {
        let body = replace_field(
            &build_photo_request(kind, PORTRAIT_JPEG),
            "/landmarks",
            landmarks.clone(),
        );
        let reply = app
            .guest
            .post("/ai/analyze", &body)
            .await
            .assert_status(200);
        assert_eq!(reply.json()[kind], expected.parse::<Value>().unwrap());
    }
}

#[tokio::test]
async fn refuses_malformed_requests() {
    let app = TestApp::start().await;
    let attractiveness = json!({ "kind": "attractiveness", "embedding": build_embedding() });
    let skin = build_photo_request("skin", &encode_jpeg(64, 64));

    for (body, pointer, value) in [
        (&attractiveness, "/kind", json!("age")),
        (&attractiveness, "/embedding", json!(vec![0.1; 127])),
        (&attractiveness, "/embedding", json!(vec![0.1; 129])),
        (&attractiveness, "/embedding/0", json!(1e300)),
        (&attractiveness, "/embedding/0", Value::Null),
        (&skin, "/image", json!("not base64")),
        (&skin, "/landmarks", json!([])),
        (&skin, "/landmarks/0", json!([0.5, 0.5, 0.5])),
        (&skin, "/landmarks/0/0", json!(-3)),
        (&skin, "/landmarks/0/0", json!(1e300)),
    ] {
        let reply = app
            .guest
            .post("/ai/analyze", &replace_field(body, pointer, value))
            .await;
        assert_eq!(
            reply.json()["error"]["code"],
            "invalid_request",
            "{pointer}"
        );
    }
}

#[tokio::test]
async fn refuses_unreadable_and_oversized_images_finally() {
    let app = TestApp::start().await;

    for kind in ["skin", "mood"] {
        for jpeg in [
            b"not a JPEG".to_vec(),
            encode_jpeg(10_000, 1),
            build_pixel_bomb(),
        ] {
            app.guest
                .post("/ai/analyze", &build_photo_request(kind, &jpeg))
                .await
                .assert_error(422, "unreadable_image");
        }
    }
}

#[tokio::test]
async fn refuses_landmarks_that_form_no_face() {
    let app = TestApp::start().await;

    for kind in ["skin", "mood"] {
        let body = build_photo_request(kind, &encode_jpeg(768, 768));
        let body = replace_field(&body, "/landmarks", json!(vec![[0.5, 0.5]; 468]));
        app.guest
            .post("/ai/analyze", &body)
            .await
            .assert_status(422);
    }
}

#[tokio::test]
async fn answers_503_only_while_the_queue_is_full() {
    const REQUEST_COUNT: usize = 200;
    let app = TestApp::start().await;
    let mut request = build_photo_request("skin", PORTRAIT_JPEG);
    request["landmarks"] = serde_json::from_str(PORTRAIT_LANDMARKS).unwrap();
    let body = request.to_string().into_bytes();
    // Withholding the last byte makes all requests reach the queue together.
    let (head, last_byte) = body.split_at(body.len() - 1);
    let mut streams = Vec::new();
    for _ in 0..REQUEST_COUNT {
        let server = &app.server;
        let mut stream = server
            .begin_post("/ai/analyze", "application/json", body.len(), "")
            .await;
        stream.write_all(head).await.unwrap();
        streams.push(stream);
    }

    let responses = join_all(streams.iter_mut().map(async |stream| {
        let mut response = String::new();
        stream.write_all(last_byte).await.unwrap();
        stream.read_to_string(&mut response).await.unwrap();
        response
    }))
    .await;

    let (served, refused): (Vec<_>, Vec<_>) = responses
        .iter()
        .partition(|response| response.starts_with("HTTP/1.1 200"));
    assert!(served.len() > 32 && !refused.is_empty(), "{}", served.len());
    for response in refused {
        for expected in ["HTTP/1.1 503", "retry-after: 2", r#""code":"overloaded""#] {
            assert!(response.contains(expected), "{response}");
        }
    }
    let reply = app.guest.post("/ai/analyze", &request).await;
    reply.assert_status(200);
}
