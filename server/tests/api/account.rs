use serde_json::json;
use uuid::Uuid;

use crate::support::TestApp;
use crate::support::fixtures::{CAPTURED_AT, build_mood, build_note};

#[tokio::test]
async fn update_keeps_the_fields_that_it_omits() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    user.client
        .patch(
            "/me",
            &json!({ "language": "ar", "disclaimerAcceptedAt": CAPTURED_AT }),
        )
        .await;

    let account = user
        .client
        .patch("/me", &json!({ "displayName": " Ada " }))
        .await
        .json();

    assert_eq!(account["displayName"], "Ada");
    assert_eq!(account["language"], "ar");
    assert_eq!(account["disclaimerAcceptedAt"], CAPTURED_AT);
}

#[tokio::test]
async fn update_cannot_change_the_role() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    assert_eq!(
        user.client
            .patch("/me", &json!({ "role": "moderator" }))
            .await
            .json()["role"],
        "user"
    );
}

#[tokio::test]
async fn accepts_display_names_by_perceived_length() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    for name in ["ليلى", "山田花", "प्रियंका", "<b>'); --", &"👩‍👩‍👧‍👦".repeat(24)]
    {
        assert_eq!(
            user.client
                .patch("/me", &json!({ "displayName": name }))
                .await
                .json()["displayName"],
            name
        );
    }
}

#[tokio::test]
async fn refuses_invalid_display_names() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let stacked_marks = format!("Ada{}", "\u{301}".repeat(100));

    for name in [
        "ab",
        "     ",
        "👩‍👩‍👧‍👦",
        &"a".repeat(25),
        "Ada\0",
        "Ada\nLovelace",
        "Ada\u{202e}",
        &stacked_marks,
    ] {
        user.client
            .patch("/me", &json!({ "displayName": name }))
            .await
            .assert_error(400, "invalid_request");
    }
}

#[tokio::test]
async fn export_holds_every_record_and_media_key() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let scan = user.create_scan().await;
    user.client
        .put("/moods/2026-03-01", &build_mood("calm", CAPTURED_AT))
        .await;
    user.client
        .put(
            &format!("/notes/{}", Uuid::new_v4()),
            &build_note("New serum", CAPTURED_AT),
        )
        .await;
    user.client
        .post("/notes/delete", &json!({ "ids": [Uuid::new_v4()] }))
        .await;

    let export = user
        .client
        .get("/me/export")
        .await
        .assert_status(200)
        .json();

    assert_eq!(export["user"]["email"], user.email);
    assert_eq!(export["scans"], json!([scan]));
    assert_eq!(export["mediaKeys"], json!([scan["photoKey"]]));
    for resource in ["moods", "notes"] {
        let feed = user.client.get(&format!("/{resource}")).await.json();
        assert_eq!(export[resource], json!([feed["changes"][0]["record"]]));
    }
}

#[tokio::test]
async fn grant_moderator_applies_to_an_open_session() {
    let app = TestApp::start().await;

    assert_eq!(
        app.create_moderator().await.client.get("/me").await.json()["role"],
        "moderator"
    );
}

#[tokio::test]
async fn grant_moderator_fails_for_an_unknown_address() {
    let app = TestApp::start().await;

    let output = app.run_command(&["grant-moderator", "ada@example.com"], &[]);

    assert!(!output.status.success());
    assert!(String::from_utf8_lossy(&output.stderr).contains("no account has the address"));
}
