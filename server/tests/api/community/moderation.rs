use futures_util::future::join_all;
use serde_json::{Value, json};

use crate::support::{TestApp, TestUser};

struct Scenario {
    app: TestApp,
    author: TestUser,
    moderator: TestUser,
    post: Value,
    reporters: Vec<TestUser>,
}

impl Scenario {
    /// One post with `report_count` open reports.
    async fn start(report_count: usize) -> Self {
        let app = TestApp::start().await;
        let author = app.create_user().await;
        let post = author.create_post().await;
        Self {
            moderator: app.create_moderator().await,
            reporters: app.add_reports(&post, report_count).await,
            app,
            author,
            post,
        }
    }

    async fn get_queue(&self) -> Value {
        self.moderator.get_json("/moderation").await["posts"].take()
    }

    async fn is_in_feed(&self) -> bool {
        !self.moderator.list_post_ids("/stars").await.is_empty()
    }

    async fn decide(&self, decision: &str) {
        self.moderator
            .moderate(&self.post, decision)
            .await
            .assert_status(204);
    }

    async fn share_again(&self) -> Value {
        self.author.make_private(&self.post).await;
        self.author
            .share(&self.post["scanId"])
            .await
            .assert_status(201)
            .json()
    }
}

#[tokio::test]
async fn third_report_queues_the_post_with_its_reasons() {
    let scenario = Scenario::start(2).await;
    assert_eq!(scenario.get_queue().await, json!([]));

    let reporter = scenario.app.create_user().await;
    reporter
        .report(&scenario.post, "not_me")
        .await
        .assert_status(204);

    let entry = &scenario.get_queue().await[0];
    assert_eq!(
        (&entry["id"], &entry["openReportCount"]),
        (&scenario.post["id"], &json!(3))
    );
    let expected =
        json!([{ "reason": "offensive", "count": 2 }, { "reason": "not_me", "count": 1 }]);
    assert_eq!(entry["reasons"], expected);
}

#[tokio::test]
async fn fifth_report_hides_the_post() {
    let scenario = Scenario::start(4).await;
    assert!(scenario.is_in_feed().await);

    scenario.app.add_reports(&scenario.post, 1).await;

    assert!(!scenario.is_in_feed().await);
    assert_eq!(scenario.get_queue().await[0]["status"], "hidden");
    scenario.reporters[0]
        .get_post(&scenario.post)
        .await
        .assert_status(404);
}

#[tokio::test]
async fn only_author_and_moderator_read_the_images_of_a_hidden_queued_post() {
    let scenario = Scenario::start(5).await;

    scenario
        .author
        .assert_image_status(&scenario.post, 200)
        .await;
    scenario
        .moderator
        .assert_image_status(&scenario.post, 200)
        .await;
    scenario.reporters[0]
        .assert_image_status(&scenario.post, 404)
        .await;
}

#[tokio::test]
async fn simultaneous_reports_count_once_per_reporter() {
    let scenario = Scenario::start(0).await;
    let reporters = scenario.app.create_users(8).await;

    let reports = reporters.iter().chain(&reporters);
    let replies = join_all(reports.map(|user| user.report(&scenario.post, "other"))).await;

    assert!(replies.iter().all(|reply| reply.status == 204));
    assert_eq!(scenario.get_queue().await[0]["openReportCount"], 8);
    assert!(!scenario.is_in_feed().await);
}

#[tokio::test]
async fn author_cannot_report_their_own_post() {
    let scenario = Scenario::start(0).await;

    let reply = scenario.author.report(&scenario.post, "other").await;

    reply.assert_error(403, "forbidden");
}

#[tokio::test]
async fn dismiss_restores_a_hidden_post_and_its_reporters_do_not_count_again() {
    let scenario = Scenario::start(5).await;

    scenario.decide("dismiss").await;
    for reporter in &scenario.reporters {
        reporter
            .report(&scenario.post, "other")
            .await
            .assert_status(204);
    }

    assert!(scenario.is_in_feed().await);
    assert_eq!(scenario.get_queue().await, json!([]));
}

#[tokio::test]
async fn hide_takes_the_post_out_of_feed_and_queue() {
    let scenario = Scenario::start(3).await;

    scenario.decide("hide").await;

    assert!(!scenario.is_in_feed().await);
    assert_eq!(scenario.get_queue().await, json!([]));
    scenario
        .moderator
        .assert_image_status(&scenario.post, 404)
        .await;
    let own_post = scenario.author.get_post(&scenario.post).await.json();
    assert_eq!(own_post["isHiddenByModerator"], true);
}

#[tokio::test]
async fn dismiss_does_not_undo_hide() {
    let scenario = Scenario::start(3).await;
    scenario.decide("hide").await;

    let reply = scenario.moderator.moderate(&scenario.post, "dismiss").await;

    reply.assert_error(409, "post_hidden");
}

#[tokio::test]
async fn sharing_again_does_not_undo_hide() {
    let scenario = Scenario::start(3).await;
    let (author, scan_id) = (&scenario.author, &scenario.post["scanId"]);
    scenario.decide("hide").await;

    author.share(scan_id).await.assert_error(409, "post_hidden");
    author.make_private(&scenario.post).await;
    author.share(scan_id).await.assert_error(409, "post_hidden");
}

#[tokio::test]
async fn sharing_again_keeps_the_open_reports() {
    let scenario = Scenario::start(4).await;

    let new_post = scenario.share_again().await;

    assert_eq!(scenario.get_queue().await[0]["openReportCount"], 4);
    scenario.app.add_reports(&new_post, 1).await;
    assert!(!scenario.is_in_feed().await);
}

#[tokio::test]
async fn sharing_again_keeps_a_post_hidden_until_the_decision() {
    let scenario = Scenario::start(5).await;

    let new_post = scenario.share_again().await;

    assert_eq!(new_post["status"], "hidden");
    assert_eq!(scenario.get_queue().await[0]["id"], new_post["id"]);
}

#[tokio::test]
async fn a_private_post_leaves_the_queue() {
    let scenario = Scenario::start(3).await;

    scenario.author.make_private(&scenario.post).await;

    assert_eq!(scenario.get_queue().await, json!([]));
}

#[tokio::test]
async fn a_hidden_post_stays_queued_when_its_reporters_delete_their_accounts() {
    let scenario = Scenario::start(5).await;

    for reporter in &scenario.reporters {
        reporter.client.delete("/me").await.assert_status(204);
    }

    let entry = &scenario.get_queue().await[0];
    assert_eq!(
        (&entry["openReportCount"], &entry["reasons"]),
        (&json!(0), &json!([]))
    );
}

#[tokio::test]
async fn queue_pages_oldest_first() {
    let scenario = Scenario::start(0).await;
    let other_author = scenario.app.create_user().await;
    join_all((0..19).map(|_| other_author.create_post())).await;
    let newest_post = other_author.create_post().await;
    scenario
        .app
        .execute_sql("UPDATE posts SET open_report_count = 3")
        .await;

    let first_page = scenario.moderator.get_json("/moderation").await;
    let path = format!(
        "/moderation?cursor={}",
        first_page["nextCursor"].as_str().unwrap()
    );

    assert_eq!(first_page["posts"][0]["id"], scenario.post["id"]);
    assert_eq!(
        scenario.moderator.list_post_ids(&path).await,
        [newest_post["id"].clone()]
    );
}
