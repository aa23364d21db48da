use futures_util::future::join_all;
use serde_json::json;

use crate::support::TestApp;
use crate::support::community::list_field;

#[tokio::test]
async fn deleting_a_scan_deletes_its_post_likes_reports_and_images() {
    let app = TestApp::start().await;
    let (author, viewer) = (app.create_user().await, app.create_user().await);
    let post = author.create_post().await;
    viewer.like(&post).await.assert_status(200);
    viewer.report(&post, "other").await.assert_status(204);

    author.delete_scan(&post["scanId"]).await;

    viewer.assert_image_status(&post, 404).await;
    app.run_sweeps();
    for table in ["posts", "likes", "reports", "media"] {
        assert_eq!(app.count_rows(table).await, 0, "{table}");
    }
    assert!(app.list_stored_objects().is_empty());
}

#[tokio::test]
async fn deleting_an_account_leaves_nothing_of_it_in_the_community() {
    let app = TestApp::start().await;
    let (user, other) = (app.create_twin(0.0).await, app.create_twin(10.0).await);
    let (own_post, other_post) = (user.create_post().await, other.create_post().await);
    for (actor, post) in [(&user, &other_post), (&other, &own_post)] {
        actor.like(post).await.assert_status(200);
        actor.report(post, "other").await.assert_status(204);
    }
    user.block(&other).await;
    other.block(&user).await;

    user.client.delete("/me").await.assert_status(204);

    assert_eq!(other.get_json("/stars").await["posts"], json!([other_post]));
    assert!(other.list_twin_ids().await.is_empty());
    for table in [
        "likes",
        "reports",
        "blocks",
        "posts WHERE open_report_count > 0",
    ] {
        assert_eq!(app.count_rows(table).await, 0, "{table}");
    }
    let remaining_keys = other.get_json("/me/export").await["mediaKeys"].take();
    assert_eq!(
        app.list_stored_objects().len(),
        remaining_keys.as_array().unwrap().len()
    );
}

#[tokio::test]
async fn simultaneous_deletions_of_users_who_liked_each_other_keep_counts_exact() {
    let app = TestApp::start().await;
    let users = app.create_users(7).await;
    let posts = join_all(users.iter().map(|user| user.create_post())).await;
    for user in &users {
        join_all(posts.iter().map(|post| user.like(post))).await;
    }

    let replies = join_all(users[1..].iter().map(|user| user.client.delete("/me"))).await;

    assert!(replies.iter().all(|reply| reply.status == 204));
    assert_eq!(users[0].get_post(&posts[0]).await.json()["likeCount"], 1);
}

#[tokio::test]
async fn deleting_scans_locks_their_posts_in_id_order() {
    let app = TestApp::start().await;
    let author = app.create_user().await;
    let posts = join_all((0..8).map(|_| author.create_post())).await;
    let scan_ids = list_field(&json!(posts), "scanId");
    let mut blocker = app.pool.begin().await.unwrap();
    sqlx::query("SELECT FROM posts ORDER BY id LIMIT 1 FOR UPDATE")
        .execute(&mut *blocker)
        .await
        .unwrap();

    let body = json!({ "ids": scan_ids });
    let (reply, lockable_count) = tokio::join!(author.client.post("/scans/delete", &body), async {
        app.wait_for_blocked_queries(1).await;
        let rows = sqlx::query("SELECT FROM posts FOR UPDATE SKIP LOCKED")
            .fetch_all(&mut *blocker)
            .await
            .unwrap();
        blocker.rollback().await.unwrap();
        rows.len()
    });

    reply.assert_status(204);
    assert_eq!(lockable_count, posts.len());
}

#[tokio::test]
async fn export_lists_the_community_data_without_the_embedding() {
    let app = TestApp::start().await;
    let (user, other) = (app.create_twin(0.0).await, app.create_user().await);
    let (own_post, other_post) = (user.create_post().await, other.create_post().await);
    user.like(&other_post).await.assert_status(200);
    user.report(&other_post, "not_me").await.assert_status(204);
    user.block(&other).await;

    let export = user.get_json("/me/export").await;

    let community = &export["community"];
    assert_eq!(community["posts"], json!([own_post]));
    assert_eq!(
        list_field(&community["likes"], "postId"),
        [other_post["id"].clone()]
    );
    assert_eq!(list_field(&community["reports"], "reason"), ["not_me"]);
    assert_eq!(
        list_field(&community["blocks"], "userId"),
        [json!(other.id)]
    );
    assert_eq!(
        community["twinProfile"]["scanId"],
        export["user"]["twinScanId"]
    );
    assert!(!export.to_string().contains("embedding"));
}
