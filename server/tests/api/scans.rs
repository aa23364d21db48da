use futures_util::future::join_all;
use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::fixtures::{build_face_scan, build_skin_scan, replace_field};
use crate::support::{TestApp, TestUser};

async fn get_page(user: &TestUser, cursor: &Value) -> Value {
    user.client
        .get(&format!("/scans?cursor={cursor}"))
        .await
        .assert_status(200)
        .json()
}

fn build_scan_path(scan: &Value) -> String {
    format!("/scans/{}", scan["id"].as_str().unwrap())
}

#[tokio::test]
async fn restores_scans_unchanged_on_another_session() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let scans = [
        build_face_scan(&user.upload_photo().await),
        build_skin_scan(&user.upload_photo().await),
    ];
    for scan in &scans {
        user.client.post("/scans", scan).await.assert_status(201);
    }

    let page = app
        .sign_in(&user.email)
        .await
        .client
        .get("/scans")
        .await
        .json();

    let expected = scans.map(|scan| json!({ "id": scan["id"], "record": scan }));
    assert_eq!(
        page,
        json!({ "changes": expected, "cursor": 2, "hasMore": false })
    );
}

#[tokio::test]
async fn repeated_create_keeps_the_first_scan() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let scan = user.create_scan().await;

    let repeat = replace_field(&scan, "/face/beautyScore", json!(1));
    let reply = user.client.post("/scans", &repeat).await.assert_status(200);

    assert_eq!(reply.json(), scan);
    assert_eq!(app.count_rows("scans").await, 1);
}

#[tokio::test]
async fn does_not_store_undeclared_fields() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let mut scan = build_face_scan(&user.upload_photo().await);
    scan["embedding"] = json!([0.5]);

    user.client.post("/scans", &scan).await.assert_status(201);

    assert!(!user.client.get("/scans").await.text().contains("embedding"));
}

#[tokio::test]
async fn deletion_appears_after_the_cursor() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let scan = user.create_scan().await;
    let cursor = get_page(&user, &json!(0)).await["cursor"].clone();

    user.client
        .delete(&build_scan_path(&scan))
        .await
        .assert_status(204);

    assert_eq!(
        get_page(&user, &cursor).await["changes"],
        json!([{ "id": scan["id"], "record": null }])
    );
}

#[tokio::test]
async fn deletion_removes_the_photo() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let scan = user.create_scan().await;

    user.client
        .delete(&build_scan_path(&scan))
        .await
        .assert_status(204);

    let photo_path = format!("/media/{}", scan["photoKey"].as_str().unwrap());
    user.client
        .get(&photo_path)
        .await
        .assert_error(404, "not_found");
    app.run_sweeps();
    assert!(app.list_stored_objects().is_empty());
}

#[tokio::test]
async fn refuses_a_create_that_arrives_after_its_deletion() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let scan = build_face_scan(&user.upload_photo().await);

    user.client
        .delete(&build_scan_path(&scan))
        .await
        .assert_status(204);

    user.client
        .post("/scans", &scan)
        .await
        .assert_error(410, "scan_deleted");
}

#[tokio::test]
async fn list_deletion_spares_unlisted_scans() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let (listed, unlisted) = (user.create_scan().await, user.create_scan().await);

    user.client
        .post(
            "/scans/delete",
            &json!({ "ids": [listed["id"], listed["id"]] }),
        )
        .await
        .assert_status(204);

    let expected = json!([{ "id": unlisted["id"], "record": unlisted }, { "id": listed["id"], "record": null }]);
    assert_eq!(get_page(&user, &json!(0)).await["changes"], expected);
}

#[tokio::test]
async fn paging_returns_each_change_once() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let ids: Vec<_> = (0..75).map(|_| json!(Uuid::new_v4())).collect();
    user.client
        .post("/scans/delete", &json!({ "ids": ids }))
        .await
        .assert_status(204);

    let mut page = json!({ "cursor": 0, "hasMore": true });
    let mut received_ids = Vec::new();
    while page["hasMore"] == true {
        page = get_page(&user, &page["cursor"]).await;
        received_ids.extend(
            page["changes"]
                .as_array()
                .unwrap()
                .iter()
                .map(|change| change["id"].clone()),
        );
    }

    assert_eq!(received_ids, ids);
}

#[tokio::test]
async fn limit_of_500_holds_under_concurrent_creates() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    app.execute_sql(
        "WITH photos AS (
            INSERT INTO media (owner_id, expires_at)
            SELECT id, now() + interval '1 hour' FROM users, generate_series(1, 495) RETURNING key, owner_id
        )
        INSERT INTO scans SELECT owner_id, key, -row_number() OVER (), key, '{}' FROM photos",
    )
    .await;
    let keys = join_all((0..20).map(|_| user.upload_photo())).await;
    let scans: Vec<_> = keys.iter().map(|key| build_face_scan(key)).collect();

    let replies = join_all(scans.iter().map(|scan| user.client.post("/scans", scan))).await;

    let (created, refused): (Vec<_>, Vec<_>) =
        replies.into_iter().partition(|reply| reply.status == 201);
    assert_eq!(created.len(), 5);
    for reply in refused {
        reply.assert_error(409, "scan_limit_reached");
    }
    assert_eq!(app.count_rows("scans").await, 500);
}

#[tokio::test]
async fn refuses_a_photo_key_that_is_not_an_own_unattached_upload() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let expired_key = user.upload_photo().await;
    app.execute_sql("UPDATE media SET expires_at = now()").await;
    let attached_key = user.create_scan().await["photoKey"]
        .as_str()
        .unwrap()
        .to_owned();
    let foreign_key = app.create_user().await.upload_photo().await;

    for key in [
        expired_key,
        attached_key,
        foreign_key,
        Uuid::new_v4().to_string(),
    ] {
        user.client
            .post("/scans", &build_face_scan(&key))
            .await
            .assert_error(400, "media_not_found");
    }
}

#[tokio::test]
async fn refuses_invalid_fields() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let scan = build_face_scan(&user.upload_photo().await);

    for (pointer, value) in [
        ("/id", json!("1")),
        ("/kind", json!("skin")),
        ("/subject", json!("duelA")),
        ("/photoWidth", json!(0)),
        ("/landmarks", json!([[0.5, 0.5]])),
        ("/landmarks/7/0", json!(1.6)),
        ("/landmarks/7/1", Value::Null),
        ("/captureConditions/brightness", json!(21)),
        ("/capturedAt", json!("0000-01-01T00:00:00Z")),
        ("/createdAt", json!("+200000-01-01T00:00:00Z")),
        ("/face", Value::Null),
        ("/face/symmetry", json!(1e300)),
        ("/face/beautyScore", json!(101)),
        ("/face/features/eyes", json!("\0")),
    ] {
        let reply = user
            .client
            .post("/scans", &replace_field(&scan, pointer, value))
            .await;
        assert_eq!(
            reply.json()["error"]["code"],
            "invalid_request",
            "{pointer}"
        );
    }
}
