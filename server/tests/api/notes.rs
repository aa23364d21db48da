use futures_util::future::join_all;
use serde_json::json;
use uuid::Uuid;

use crate::support::fixtures::build_note;
use crate::support::{Reply, TestApp, TestUser};

const EARLIER: &str = "2026-03-01T08:00:00.000Z";
const LATER: &str = "2026-03-02T08:00:00.000Z";

async fn put_note(user: &TestUser, id: Uuid, text: &str, updated_at: &str) -> Reply {
    user.client
        .put(&format!("/notes/{id}"), &build_note(text, updated_at))
        .await
}

#[tokio::test]
async fn later_edit_wins() {
    let app = TestApp::start().await;
    let (user, id) = (app.create_user().await, Uuid::new_v4());

    for (text, updated_at) in [("first", EARLIER), ("edited", LATER), ("delayed", EARLIER)] {
        put_note(&user, id, text, updated_at)
            .await
            .assert_status(204);
    }

    let expected = json!({ "id": id, "date": "2026-03-01", "text": "edited", "updatedAt": LATER });
    assert_eq!(
        user.client.get("/notes").await.json()["changes"],
        json!([{ "id": id, "record": expected }])
    );
}

#[tokio::test]
async fn deletion_is_final() {
    let app = TestApp::start().await;
    let (user, id) = (app.create_user().await, Uuid::new_v4());
    put_note(&user, id, "first", EARLIER)
        .await
        .assert_status(204);

    user.client
        .post("/notes/delete", &json!({ "ids": [id, id] }))
        .await
        .assert_status(204);

    put_note(&user, id, "edited", LATER)
        .await
        .assert_error(410, "note_deleted");
    assert_eq!(
        user.client.get("/notes").await.json()["changes"],
        json!([{ "id": id, "record": null }])
    );
}

#[tokio::test]
async fn limit_of_500_holds_under_concurrent_creates_and_allows_edits() {
    let app = TestApp::start().await;
    let (user, id) = (app.create_user().await, Uuid::new_v4());
    put_note(&user, id, "first", EARLIER)
        .await
        .assert_status(204);
    app.execute_sql("INSERT INTO notes SELECT id, gen_random_uuid(), -n, now(), '{}' FROM users, generate_series(1, 496) AS n").await;

    join_all((0..10).map(|_| put_note(&user, Uuid::new_v4(), "new", EARLIER))).await;

    assert_eq!(app.count_rows("notes").await, 500);
    put_note(&user, Uuid::new_v4(), "new", EARLIER)
        .await
        .assert_error(409, "note_limit_reached");
    put_note(&user, id, "edited", LATER)
        .await
        .assert_status(204);
}

#[tokio::test]
async fn text_has_1_to_200_perceived_characters_and_no_nul() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    put_note(&user, Uuid::new_v4(), &"👍🏽".repeat(200), EARLIER)
        .await
        .assert_status(204);
    for text in ["", " \n", "a\0b", &"a".repeat(201)] {
        put_note(&user, Uuid::new_v4(), text, EARLIER)
            .await
            .assert_error(400, "invalid_request");
    }
}

#[tokio::test]
async fn deletion_refuses_more_than_5000_ids() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    let reply = user
        .client
        .post("/notes/delete", &json!({ "ids": vec![Uuid::nil(); 5001] }))
        .await;

    reply.assert_error(400, "invalid_request");
}
