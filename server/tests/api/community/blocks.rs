use serde_json::json;
use uuid::Uuid;

use crate::support::TestApp;
use crate::support::community::list_field;

#[tokio::test]
async fn a_block_hides_posts_and_images_in_both_directions() {
    let app = TestApp::start().await;
    let (blocker, blocked) = (app.create_user().await, app.create_user().await);
    let (blocker_post, blocked_post) = (blocker.create_post().await, blocked.create_post().await);

    blocker.block(&blocked).await;

    for (viewer, own_post, other_post) in [
        (&blocker, &blocker_post, &blocked_post),
        (&blocked, &blocked_post, &blocker_post),
    ] {
        for path in ["/stars?sort=new", "/stars?sort=top"] {
            assert_eq!(viewer.list_post_ids(path).await, [own_post["id"].clone()]);
        }
        viewer.get_post(other_post).await.assert_status(404);
        viewer.like(other_post).await.assert_status(404);
        viewer.assert_image_status(other_post, 404).await;
    }
}

#[tokio::test]
async fn only_the_blocker_lists_and_withdraws_a_block() {
    let app = TestApp::start().await;
    let (blocker, blocked) = (app.create_user().await, app.create_user().await);
    let post = blocked.create_post().await;
    blocker.block(&blocked).await;
    blocker.block(&blocked).await;

    blocked.unblock(&blocker).await;

    assert_eq!(
        blocked.get_json("/me/blocks").await,
        json!({ "blocks": [] })
    );
    let blocks = blocker.get_json("/me/blocks").await;
    assert_eq!(list_field(&blocks["blocks"], "userId"), [json!(blocked.id)]);
    blocker.unblock(&blocked).await;
    blocker.get_post(&post).await.assert_status(200);
}

#[tokio::test]
async fn an_author_cannot_evade_reports_or_review_by_blocking() {
    let app = TestApp::start().await;
    let (author, moderator) = (app.create_user().await, app.create_moderator().await);
    let post = author.create_post().await;
    author.block(&moderator).await;
    app.add_reports(&post, 2).await;

    moderator.report(&post, "other").await.assert_status(204);

    assert_eq!(
        moderator.list_post_ids("/moderation").await,
        [post["id"].clone()]
    );
    moderator.assert_image_status(&post, 200).await;
}

#[tokio::test]
async fn refuses_oneself_and_an_unknown_user() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    for (id, status, code) in [
        (user.id, 400, "invalid_request"),
        (Uuid::new_v4(), 404, "not_found"),
    ] {
        let reply = user
            .client
            .put(&format!("/me/blocks/{id}"), &json!({}))
            .await;
        reply.assert_error(status, code);
    }
}

#[tokio::test]
async fn refuses_a_block_beyond_the_limit() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    app.execute_sql(
        "WITH others AS (
            INSERT INTO users (email, language)
            SELECT index || '@example.com', 'en' FROM generate_series(1, 1000) AS index RETURNING id
        )
        INSERT INTO blocks (blocker_id, blocked_id) SELECT users.id, others.id FROM users, others",
    )
    .await;
    let path = format!("/me/blocks/{}", app.create_user().await.id);

    let reply = user.client.put(&path, &json!({})).await;

    reply.assert_error(409, "block_limit_reached");
}
