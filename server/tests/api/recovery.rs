//! Interrupts a request at a known write, repeats it as the app does, and checks what is stored.

use std::fs;

use reqwest::{Method, RequestBuilder};
use serde_json::{Value, json};

use crate::support::breakpoint::{Breakpoint, Stage};
use crate::support::community::{build_consent, get_text, list_field};
use crate::support::fixtures::{build_face_scan, encode_jpeg};
use crate::support::{Client, Reply, TestApp, TestUser};

#[derive(Clone, Copy, Debug)]
enum Fault {
    Kill(Stage),
    DropConnections,
}

const FAULTS: [Fault; 3] = [
    Fault::Kill(Stage::BeforeCommit),
    Fault::Kill(Stage::DuringCommit),
    Fault::DropConnections,
];

/// Sends a request to an instance of its own, and applies `fault` once the request causes `event`.
async fn interrupt_request(
    app: &TestApp,
    user: &TestUser,
    (event, fault): (&str, Fault),
    build_request: impl Fn(&Client) -> RequestBuilder,
) {
    println!("{fault:?} at {event}");
    let mut instance = app.start_instance().await;
    let client = Client::new(&instance.url).with_token(&user.token);
    let stage = match fault {
        Fault::Kill(stage) => stage,
        Fault::DropConnections => Stage::BeforeCommit,
    };
    let mut breakpoint = Breakpoint::set(app, event, stage).await;
    let mut response = Box::pin(build_request(&client).send());
    tokio::select! {
        () = breakpoint.wait_until_reached() => {}
        outcome = &mut response => panic!("the request ended before {event}: {outcome:?}"),
    }
    match fault {
        Fault::Kill(_) => {
            instance.kill();
            assert!(response.await.is_err());
        }
        Fault::DropConnections => {
            breakpoint.terminate_other_connections().await;
            assert_eq!(response.await.unwrap().status(), 503);
        }
    }
    breakpoint.release().await;
}

/// Expires the unattached uploads, sweeps, and compares rows and objects with `expected_keys`.
async fn assert_media_after_sweep(app: &TestApp, expected_keys: &[&str]) {
    app.execute_sql("UPDATE media SET expires_at = now() WHERE expires_at IS NOT NULL")
        .await;
    app.run_sweeps();
    let mut expected: Vec<_> = expected_keys
        .iter()
        .map(|key| format!("{key}.jpg"))
        .collect();
    let mut file_names: Vec<_> = app
        .list_stored_objects()
        .iter()
        .map(|path| path.file_name().unwrap().to_str().unwrap().to_owned())
        .collect();
    expected.sort();
    file_names.sort();
    assert_eq!(file_names, expected);
    assert_eq!(app.count_rows("media").await, expected.len() as i64);
}

async fn list_synced_records(user: &TestUser) -> Vec<Value> {
    list_field(&user.get_json("/scans").await["changes"], "record")
}

#[tokio::test]
async fn interrupted_upload_leaves_no_object() {
    // The object is written between these two events.
    for event in ["INSERT ON media", "UPDATE ON media"] {
        for fault in FAULTS {
            let app = TestApp::start().await;
            let user = app.create_user().await;

            interrupt_request(&app, &user, (event, fault), |client| {
                client.build_upload_request(encode_jpeg(64, 48))
            })
            .await;

            let scan = user.create_scan().await;
            assert_media_after_sweep(&app, &[get_text(&scan, "photoKey")]).await;
        }
    }
}

#[tokio::test]
async fn sweep_deletes_the_staging_file_of_a_killed_write() {
    let app = TestApp::start_standalone(&[]).await;
    app.create_user().await.upload_photo().await;
    let object = app.list_stored_objects().remove(0);
    fs::rename(&object, object.with_extension("jpg#1")).unwrap();

    assert_media_after_sweep(&app, &[]).await;
}

#[tokio::test]
async fn interrupted_scan_is_stored_once_after_its_retry() {
    for fault in FAULTS {
        let app = TestApp::start().await;
        let user = app.create_user().await;
        let earlier_scan = user.create_scan().await;
        let body = build_face_scan(&user.upload_photo().await);
        let build_request =
            |client: &Client| client.build_request(Method::POST, "/scans").json(&body);

        interrupt_request(&app, &user, ("INSERT ON scans", fault), build_request).await;

        let is_committed = matches!(fault, Fault::Kill(Stage::DuringCommit));
        let scan = Reply::receive(build_request(&user.client))
            .await
            .assert_status(if is_committed { 200 } else { 201 })
            .json();
        let scans = [earlier_scan, scan];
        assert_eq!(list_synced_records(&user).await, scans);
        assert_media_after_sweep(
            &app,
            &scans.each_ref().map(|scan| get_text(scan, "photoKey")),
        )
        .await;
    }
}

#[tokio::test]
async fn interrupted_scan_deletion_leaves_one_tombstone_after_its_retry() {
    for fault in FAULTS {
        let app = TestApp::start().await;
        let user = app.create_user().await;
        let path = format!("/scans/{}", get_text(&user.create_scan().await, "id"));

        interrupt_request(&app, &user, ("DELETE ON scans", fault), |client| {
            client.build_request(Method::DELETE, &path)
        })
        .await;

        user.client.delete(&path).await.assert_status(204);
        assert_eq!(list_synced_records(&user).await, [Value::Null]);
        assert_media_after_sweep(&app, &[]).await;
    }
}

#[tokio::test]
async fn interrupted_share_gives_one_post_and_one_quota_use_after_its_retry() {
    for fault in FAULTS {
        let app = TestApp::start().await;
        let user = app.create_user().await;
        let scan = user.create_scan().await;
        let body = json!({ "scanId": scan["id"], "consent": build_consent() });

        interrupt_request(&app, &user, ("INSERT ON posts", fault), |client| {
            client.build_request(Method::POST, "/stars").json(&body)
        })
        .await;

        let post = user.share(&scan["id"]).await.json();
        assert_eq!(user.list_post_ids("/me/posts").await, [post["id"].clone()]);
        assert_eq!(app.count_rows("quota_uses").await, 1);
        let keys = [
            get_text(&scan, "photoKey"),
            get_text(&post, "imageKey"),
            get_text(&post, "thumbnailKey"),
        ];
        assert_media_after_sweep(&app, &keys).await;
    }
}

#[tokio::test]
async fn uncommitted_account_deletion_keeps_the_whole_account() {
    for fault in [Fault::Kill(Stage::BeforeCommit), Fault::DropConnections] {
        let app = TestApp::start().await;
        let user = app.create_user().await;
        let scan = user.create_scan().await;

        interrupt_request(&app, &user, ("DELETE ON users", fault), |client| {
            client.build_request(Method::DELETE, "/me")
        })
        .await;

        assert_media_after_sweep(&app, &[get_text(&scan, "photoKey")]).await;
        assert_eq!(list_synced_records(&user).await, [scan]);
    }
}

#[tokio::test]
async fn sweep_completes_a_committed_account_deletion() {
    // The objects are deleted between these two events.
    for interruption in [
        ("DELETE ON users", Fault::Kill(Stage::DuringCommit)),
        ("DELETE ON media", Fault::Kill(Stage::BeforeCommit)),
    ] {
        let app = TestApp::start().await;
        let user = app.create_user().await;
        user.create_post().await;

        interrupt_request(&app, &user, interruption, |client| {
            client.build_request(Method::DELETE, "/me")
        })
        .await;

        let retry = user.client.delete("/me").await;
        retry.assert_error(401, "account_deleted");
        assert_media_after_sweep(&app, &[]).await;
    }
}

#[tokio::test]
async fn upload_succeeds_after_a_store_outage() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    let outage = app.store.start_outage();
    let reply = user.client.upload(encode_jpeg(8, 8)).await;
    reply.assert_error(503, "service_unavailable");
    drop(outage);

    let scan = user.create_scan().await;
    assert_media_after_sweep(&app, &[get_text(&scan, "photoKey")]).await;
}

#[tokio::test]
async fn share_during_a_store_outage_uses_no_quota() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let scan = user.create_scan().await;

    let outage = app.store.start_outage();
    let reply = user.share(&scan["id"]).await;
    reply.assert_error(503, "service_unavailable");
    drop(outage);

    user.share(&scan["id"]).await.assert_status(201);
    assert_eq!(app.count_rows("quota_uses").await, 1);
}

#[tokio::test]
async fn sweep_deletes_the_objects_of_an_account_deleted_during_a_store_outage() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    user.create_post().await;

    let outage = app.store.start_outage();
    user.client.delete("/me").await.assert_status(204);
    drop(outage);

    assert_media_after_sweep(&app, &[]).await;
}
