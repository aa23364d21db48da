use std::time::Duration;

use futures_util::future::join_all;
use serde_json::{Value, json};

use crate::support::community::{build_consent, build_embedding};
use crate::support::{TestApp, TestUser};

fn list_user_ids<'a>(users: impl IntoIterator<Item = &'a TestUser>) -> Vec<Value> {
    users.into_iter().map(|user| json!(user.id)).collect()
}

/// Adds dissimilar profiles that count as the latest writes, so that only the in-memory index can
/// find the others.
async fn add_later_profiles(app: &TestApp) {
    app.execute_sql(
        "WITH new_users AS (
            INSERT INTO users (email, display_name, language)
            SELECT index || '@example.com', 'Filler', 'en' FROM generate_series(1, 25) AS index RETURNING id
        ), new_media AS (
            INSERT INTO media (key, expires_at) SELECT id, 'infinity'::timestamptz FROM new_users
            UNION ALL SELECT md5(id::text)::uuid, 'infinity' FROM new_users
        ), new_scans AS (
            INSERT INTO scans SELECT id, id, 1, id, '{}' FROM new_users
        )
        INSERT INTO twin_profiles (user_id, scan_id, embedding, thumbnail_key, updated_at)
        SELECT id, id, array_fill(0::real, ARRAY[128]), md5(id::text)::uuid, 'infinity' FROM new_users",
    )
    .await;
}

/// Polls, because notifications reach the index after the response. The timeout ends a failing test.
async fn wait_for_twins(user: &TestUser, expected: &[&TestUser]) {
    let polling = async {
        while user.list_twin_ids().await != list_user_ids(expected.iter().copied()) {
            tokio::time::sleep(Duration::from_millis(20)).await;
        }
    };
    tokio::time::timeout(Duration::from_secs(60), polling)
        .await
        .unwrap();
}

#[tokio::test]
async fn search_needs_an_own_profile() {
    let app = TestApp::start().await;

    let reply = app.create_user().await.client.get("/twins").await;

    reply.assert_error(409, "twin_opt_in_required");
}

#[tokio::test]
async fn opt_in_needs_consent_even_after_a_share() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let body =
        json!({ "scanId": user.create_post().await["scanId"], "embedding": build_embedding(0.0) });

    let reply = user.client.put("/me/twin-profile", &body).await;

    reply.assert_error(409, "consent_required");
}

#[tokio::test]
async fn refuses_an_embedding_of_the_wrong_length() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let scan = user.create_scan().await;
    let body =
        json!({ "scanId": scan["id"], "embedding": vec![0.1; 127], "consent": build_consent() });

    let reply = user.client.put("/me/twin-profile", &body).await;

    reply.assert_error(400, "invalid_request");
}

#[tokio::test]
async fn lists_the_five_most_similar_other_profiles_in_order() {
    let app = TestApp::start().await;
    let degrees = [0.0, 30.0, 10.0, 35.0, 5.0, 20.0, 15.0];
    let users = join_all(degrees.map(|degrees| app.create_twin(degrees))).await;

    let expected = list_user_ids([4, 2, 6, 5, 1].map(|index| &users[index]));
    assert_eq!(users[0].list_twin_ids().await, expected);
}

#[tokio::test]
async fn lists_whole_percentages_of_the_transformed_embedding_from_sixty() {
    let app = TestApp::start().await;
    let [user, twin, _stranger] = [
        app.create_twin(0.0).await,
        app.create_twin(58.0).await,
        app.create_twin(66.0).await,
    ];

    let twins = user.get_json("/twins").await["twins"].take();

    // The raw cosine is 53%; the transform gives about 25% + 75% of it.
    let thumbnail_key = twin.get_json("/twins").await["ownThumbnailKey"].take();
    let expected = json!([{
        "userId": twin.id, "displayName": "Test User", "thumbnailKey": thumbnail_key, "similarity": 65,
    }]);
    assert_eq!(twins, expected);
}

#[tokio::test]
async fn a_block_excludes_profile_and_thumbnail_in_both_directions() {
    let app = TestApp::start().await;
    let (blocker, blocked) = (app.create_twin(0.0).await, app.create_twin(5.0).await);

    blocker.block(&blocked).await;

    for (viewer, other) in [(&blocker, &blocked), (&blocked, &blocker)] {
        assert!(viewer.list_twin_ids().await.is_empty());
        let key = other.get_json("/twins").await["ownThumbnailKey"].take();
        viewer.get_media(&key).await.assert_status(404);
    }
}

#[tokio::test]
async fn only_opted_in_users_read_a_thumbnail() {
    let app = TestApp::start().await;
    let key = app.create_twin(0.0).await.get_json("/twins").await["ownThumbnailKey"].take();

    app.create_twin(5.0)
        .await
        .get_media(&key)
        .await
        .assert_status(200);
    app.create_user()
        .await
        .get_media(&key)
        .await
        .assert_status(404);
}

#[tokio::test]
async fn opting_out_deletes_entry_and_thumbnail_at_once() {
    let app = TestApp::start().await;
    let (user, other) = (app.create_twin(0.0).await, app.create_twin(5.0).await);
    let key = user.get_json("/twins").await["ownThumbnailKey"].take();

    let account = user
        .client
        .delete("/me/twin-profile")
        .await
        .assert_status(200)
        .json();

    assert_eq!(
        (&account["twinOptIn"], &account["twinScanId"]),
        (&json!(false), &Value::Null)
    );
    assert!(other.list_twin_ids().await.is_empty());
    other.get_media(&key).await.assert_status(404);
}

#[tokio::test]
async fn deleting_the_scan_deletes_the_profile() {
    let app = TestApp::start().await;
    let (user, other) = (app.create_twin(0.0).await, app.create_twin(5.0).await);

    user.delete_scan(&user.get_json("/me").await["twinScanId"])
        .await;

    assert_eq!(user.get_json("/me").await["twinOptIn"], false);
    assert!(other.list_twin_ids().await.is_empty());
}

#[tokio::test]
async fn opting_out_does_not_reset_the_limit_of_three_writes() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let scan = user.create_scan().await;
    for _ in 0..3 {
        user.put_twin_profile(&scan, 0.0).await.assert_status(200);
        user.client
            .delete("/me/twin-profile")
            .await
            .assert_status(200);
    }

    user.put_twin_profile(&scan, 0.0)
        .await
        .assert_error(429, "twin_limit_reached");
}

#[tokio::test]
async fn simultaneous_writes_stop_at_three() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let scan = user.create_scan().await;

    let replies = join_all((0..8).map(|index| user.put_twin_profile(&scan, index as f32))).await;

    assert_eq!(
        replies.iter().filter(|reply| reply.status == 200).count(),
        3
    );
}

#[tokio::test]
async fn repeating_the_current_profile_is_not_a_write() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let scan = user.create_scan().await;

    for _ in 0..4 {
        let account = user
            .put_twin_profile(&scan, 0.0)
            .await
            .assert_status(200)
            .json();
        assert_eq!(account["twinScanId"], scan["id"]);
    }
}

#[tokio::test]
async fn index_of_another_instance_loads_old_profiles_and_follows_new_ones() {
    let app = TestApp::start().await;
    add_later_profiles(&app).await;
    let (user, old_twin) = (app.create_twin(0.0).await, app.create_twin(20.0).await);
    let instance = app.start_instance().await;
    let user = user.switch_to_instance(&instance);
    assert_eq!(user.list_twin_ids().await, list_user_ids([&old_twin]));

    let new_twin = app.create_twin(5.0).await;

    wait_for_twins(&user, &[&new_twin, &old_twin]).await;
}

#[tokio::test]
async fn index_reloads_after_its_listener_reconnects() {
    let app = TestApp::start().await;
    add_later_profiles(&app).await;
    let user = app.create_twin(0.0).await;
    app.execute_sql("ALTER TABLE twin_profiles DISABLE TRIGGER notify_change")
        .await;
    let twin = app.create_twin(5.0).await;
    assert!(user.list_twin_ids().await.is_empty());

    app.disconnect_listeners().await;

    wait_for_twins(&user, &[&twin]).await;
}
