use futures_util::future::join_all;
use serde_json::Value;

use crate::support::community::list_field;
use crate::support::{TestApp, TestUser};

/// Creates posts by two authors, and returns them in the order of New.
async fn create_posts(app: &TestApp, count: usize) -> Vec<Value> {
    let authors = app.create_users(2).await;
    let mut posts = Vec::new();
    for index in 0..count {
        posts.insert(0, authors[index % 2].create_post().await);
    }
    posts
}

fn list_ids(posts: &[Value]) -> Vec<Value> {
    posts.iter().map(|post| post["id"].clone()).collect()
}

/// Returns the IDs of `first_page` and of the page after it, which must be the last.
async fn finish_paging(viewer: &TestUser, sort: &str, first_page: &Value) -> Vec<Value> {
    let cursor = first_page["nextCursor"].as_str().unwrap();
    let last_page = viewer
        .get_json(&format!("/stars?sort={sort}&cursor={cursor}"))
        .await;
    assert!(last_page["nextCursor"].is_null());
    [first_page, &last_page]
        .map(|page| list_field(&page["posts"], "id"))
        .concat()
}

#[tokio::test]
async fn paging_while_posts_arrive_repeats_and_skips_none() {
    let app = TestApp::start().await;
    let viewer = app.create_user().await;
    let posts = create_posts(&app, 23).await;
    let new_page = viewer.get_json("/stars?sort=new").await;
    let top_page = viewer.get_json("/stars?sort=top").await;

    join_all((0..3).map(|_| viewer.create_post())).await;

    assert_eq!(
        finish_paging(&viewer, "new", &new_page).await,
        list_ids(&posts)
    );
    assert_eq!(
        finish_paging(&viewer, "top", &top_page).await,
        list_ids(&posts)
    );
}

#[tokio::test]
async fn top_does_not_repeat_a_post_that_loses_its_like_between_pages() {
    let app = TestApp::start().await;
    let viewer = app.create_user().await;
    let mut posts = create_posts(&app, 23).await;
    // The oldest post leads the ranking, and falls to its end.
    posts.rotate_right(1);
    viewer.like(&posts[0]).await.assert_status(200);
    let first_page = viewer.get_json("/stars?sort=top").await;

    viewer.unlike(&posts[0]).await.assert_status(200);

    assert_eq!(
        finish_paging(&viewer, "top", &first_page).await,
        list_ids(&posts)
    );
}

#[tokio::test]
async fn top_ranks_by_likes_and_then_by_recency() {
    let app = TestApp::start().await;
    let users = app.create_users(2).await;
    let posts = create_posts(&app, 4).await;
    for (user, post) in [(0, 2), (1, 2), (0, 1), (0, 3)] {
        users[user].like(&posts[post]).await.assert_status(200);
    }

    let ranking = users[0].list_post_ids("/stars?sort=top").await;

    assert_eq!(
        ranking,
        [2, 1, 3, 0].map(|index| posts[index]["id"].clone())
    );
}

#[tokio::test]
async fn top_covers_seven_days_before_and_after_a_sweep() {
    let app = TestApp::start().await;
    let viewer = app.create_user().await;
    let posts = create_posts(&app, 2).await;
    app.execute_sql(
        "UPDATE posts SET created_at = now() - interval '7 days 1 hour' + (sequence_number - 1) * interval '2 hours'",
    )
    .await;

    let before_sweep = viewer.list_post_ids("/stars?sort=top").await;
    app.run_sweeps();

    assert_eq!(before_sweep, list_ids(&posts[..1]));
    assert_eq!(viewer.list_post_ids("/stars?sort=top").await, before_sweep);
    assert_eq!(viewer.list_post_ids("/stars").await, list_ids(&posts));
    assert_eq!(app.count_rows("posts WHERE is_recent").await, 1);
}

#[tokio::test]
async fn refuses_an_invalid_sort_or_cursor() {
    let app = TestApp::start().await;
    let viewer = app.create_user().await;

    for query in [
        "sort=old",
        "cursor=",
        "cursor=1_2",
        "cursor=1_2_3_4",
        "sort=top&cursor=-8000000000000000000_1_1",
        "sort=top&cursor=1_99999999999_1",
    ] {
        let reply = viewer.client.get(&format!("/stars?{query}")).await;
        reply.assert_error(400, "invalid_request");
    }
}
