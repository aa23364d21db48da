use serde_json::{Value, json};

use crate::support::fixtures::build_mood;
use crate::support::{TestApp, TestUser};

const MORNING: &str = "2026-03-01T08:00:00.000Z";
const EVENING: &str = "2026-03-01T20:00:00.000Z";

async fn put_mood(user: &TestUser, label: &str, captured_at: &str) {
    user.client
        .put("/moods/2026-03-01", &build_mood(label, captured_at))
        .await
        .assert_status(204);
}

async fn delete_mood(user: &TestUser, captured_at: &str) {
    let mood = json!({ "date": "2026-03-01", "capturedAt": captured_at });
    user.client
        .post("/moods/delete", &json!({ "moods": [mood, mood] }))
        .await
        .assert_status(204);
}

async fn get_changes(user: &TestUser) -> Value {
    user.client.get("/moods").await.assert_status(200).json()["changes"].take()
}

#[tokio::test]
async fn later_capture_wins_in_either_order() {
    let app = TestApp::start().await;
    let mut expected = build_mood("happy", EVENING);
    expected["date"] = json!("2026-03-01");

    for writes in [
        [("calm", MORNING), ("happy", EVENING)],
        [("happy", EVENING), ("calm", MORNING)],
    ] {
        let user = app.create_user().await;
        for (label, captured_at) in writes {
            put_mood(&user, label, captured_at).await;
        }
        assert_eq!(
            get_changes(&user).await,
            json!([{ "id": "2026-03-01", "record": expected }])
        );
    }
}

#[tokio::test]
async fn delayed_write_does_not_restore_a_deleted_mood() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    put_mood(&user, "calm", MORNING).await;

    delete_mood(&user, MORNING).await;
    put_mood(&user, "calm", MORNING).await;

    assert_eq!(
        get_changes(&user).await,
        json!([{ "id": "2026-03-01", "record": null }])
    );
}

#[tokio::test]
async fn later_capture_survives_a_deletion_in_either_order() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    delete_mood(&user, MORNING).await;
    put_mood(&user, "happy", EVENING).await;
    delete_mood(&user, MORNING).await;

    assert_eq!(get_changes(&user).await[0]["record"]["mood"], "happy");
}

#[tokio::test]
async fn refuses_invalid_dates() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    for date in [
        "2026-02-30",
        "0000-01-01",
        "-9999-01-01",
        "9999-12-31",
        "%00",
        "today",
    ] {
        user.client
            .put(&format!("/moods/{date}"), &build_mood("calm", MORNING))
            .await
            .assert_error(400, "invalid_request");
    }
}
