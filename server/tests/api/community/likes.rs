use futures_util::future::join_all;
use serde_json::json;

use crate::support::TestApp;

#[tokio::test]
async fn like_and_unlike_are_idempotent() {
    let app = TestApp::start().await;
    let post = app.create_user().await.create_post().await;
    let user = app.create_user().await;

    for _ in 0..2 {
        assert_eq!(
            user.like(&post).await.json(),
            json!({ "likeCount": 1, "likedByMe": true })
        );
    }
    for _ in 0..2 {
        assert_eq!(
            user.unlike(&post).await.json(),
            json!({ "likeCount": 0, "likedByMe": false })
        );
    }
}

#[tokio::test]
async fn liked_by_me_is_true_only_for_the_user_who_liked() {
    let app = TestApp::start().await;
    let (author, user) = (app.create_user().await, app.create_user().await);
    let post = author.create_post().await;

    user.like(&post).await.assert_status(200);

    assert_eq!(user.get_post(&post).await.json()["likedByMe"], true);
    assert_eq!(author.get_post(&post).await.json()["likedByMe"], false);
}

#[tokio::test]
async fn simultaneous_likes_and_unlikes_give_an_exact_count() {
    let app = TestApp::start().await;
    let author = app.create_user().await;
    let post = author.create_post().await;
    let users = app.create_users(12).await;
    let (unlikers, likers) = users.split_at(4);
    join_all(unlikers.iter().map(|user| user.like(&post))).await;

    let (likes, unlikes) = tokio::join!(
        join_all(likers.iter().chain(likers).map(|user| user.like(&post))),
        join_all(
            unlikers
                .iter()
                .chain(unlikers)
                .map(|user| user.unlike(&post))
        ),
    );

    assert!(
        likes
            .iter()
            .chain(&unlikes)
            .all(|reply| reply.status == 200)
    );
    assert_eq!(author.get_post(&post).await.json()["likeCount"], 8);
    assert_eq!(app.count_rows("likes").await, 8);
}

#[tokio::test]
async fn a_private_post_cannot_be_liked() {
    let app = TestApp::start().await;
    let author = app.create_user().await;
    let post = author.create_post().await;
    author.make_private(&post).await;

    app.create_user()
        .await
        .like(&post)
        .await
        .assert_error(404, "not_found");
}
