//! Events arrive in commit order, so a later event proves that an earlier one was withheld.

use std::process::Command;

use futures_util::SinkExt;
use serde_json::{Value, json};
use tokio::io::AsyncWriteExt;
use tokio_tungstenite::tungstenite::Message;

use crate::support::socket::Socket;
use crate::support::{TestApp, TestUser};

async fn open_socket(app: &TestApp, user: &TestUser) -> Socket {
    Socket::connect(&app.server, &user.token).await.unwrap()
}

fn build_event(event_type: &str, post: &Value) -> Value {
    json!({ "type": event_type, "postId": post["id"], "isMine": false })
}

#[tokio::test]
async fn a_post_reaches_a_socket_on_another_instance() {
    let app = TestApp::start().await;
    let instance = app.start_instance().await;
    let viewer = app.create_user().await;
    let mut socket = Socket::connect(&instance, &viewer.token).await.unwrap();

    let post = app.create_user().await.create_post().await;

    assert_eq!(
        socket.receive_event().await,
        build_event("post_created", &post)
    );
}

#[tokio::test]
async fn private_and_deleted_posts_become_unavailable() {
    let app = TestApp::start().await;
    let author = app.create_user().await;
    let posts = [author.create_post().await, author.create_post().await];
    let mut socket = open_socket(&app, &app.create_user().await).await;

    author.make_private(&posts[0]).await;
    author.client.delete("/me").await.assert_status(204);

    for post in &posts {
        assert_eq!(
            socket.receive_event().await,
            build_event("post_unavailable", post)
        );
    }
}

#[tokio::test]
async fn a_user_hears_of_hiding_and_restoring_but_not_of_the_queue() {
    let app = TestApp::start().await;
    let post = app.create_user().await.create_post().await;
    let mut socket = open_socket(&app, &app.create_user().await).await;

    app.add_reports(&post, 5).await;
    app.create_moderator()
        .await
        .moderate(&post, "dismiss")
        .await
        .assert_status(204);

    assert_eq!(
        socket.receive_event().await,
        build_event("post_unavailable", &post)
    );
    assert_eq!(
        socket.receive_event().await,
        build_event("post_restored", &post)
    );
}

#[tokio::test]
async fn a_moderator_hears_of_a_queue_change() {
    let app = TestApp::start().await;
    let post = app.create_user().await.create_post().await;
    let mut socket = open_socket(&app, &app.create_moderator().await).await;

    app.add_reports(&post, 3).await;

    assert_eq!(
        socket.receive_event().await,
        json!({ "type": "moderation_changed" })
    );
}

#[tokio::test]
async fn blocks_made_before_and_after_connecting_withhold_events() {
    let app = TestApp::start().await;
    let users = app.create_users(3).await;
    let (viewer, blocked, blocker) = (&users[0], &users[1], &users[2]);
    viewer.block(blocked).await;
    let mut socket = open_socket(&app, viewer).await;

    blocked.create_post().await;
    blocker.block(viewer).await;
    blocker.create_post().await;
    let own_post = viewer.create_post().await;

    let expected = json!({ "type": "post_created", "postId": own_post["id"], "isMine": true });
    assert_eq!(socket.receive_event().await, expected);
}

#[tokio::test]
async fn sign_out_closes_only_the_sockets_of_its_session() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let other_session = app.sign_in(&user.email).await;
    let mut socket = open_socket(&app, &user).await;
    let mut other_socket = open_socket(&app, &other_session).await;

    user.client
        .post("/auth/sign-out", &json!({}))
        .await
        .assert_status(204);

    assert_eq!(socket.receive_close_code().await, 4401);
    other_session.create_post().await;
    assert_eq!(other_socket.receive_event().await["type"], "post_created");
}

#[tokio::test]
async fn account_deletion_closes_the_socket() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let mut socket = open_socket(&app, &user).await;

    user.client.delete("/me").await.assert_status(204);

    assert_eq!(socket.receive_close_code().await, 4401);
}

#[tokio::test]
async fn a_lost_listener_closes_sockets_and_new_ones_get_events() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let mut socket = open_socket(&app, &user).await;

    app.disconnect_listeners().await;

    assert_eq!(socket.receive_close_code().await, 1013);
    let mut new_socket = open_socket(&app, &user).await;
    user.create_post().await;
    assert_eq!(new_socket.receive_event().await["type"], "post_created");
}

#[tokio::test]
async fn a_graceful_shutdown_closes_the_socket() {
    let app = TestApp::start().await;
    let mut socket = open_socket(&app, &app.create_user().await).await;

    let process_id = app.server.child.id().to_string();
    assert!(
        Command::new("kill")
            .args(["-TERM", &process_id])
            .status()
            .unwrap()
            .success()
    );

    assert_eq!(socket.receive_close_code().await, 1012);
}

#[tokio::test]
async fn an_account_holds_ten_sockets_at_a_time() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let mut sockets = Vec::new();
    for _ in 0..10 {
        sockets.push(open_socket(&app, &user).await);
    }

    assert_eq!(
        Socket::connect(&app.server, &user.token).await.err(),
        Some(429)
    );

    sockets[0].0.close(None).await.unwrap();
    assert_eq!(sockets[0].receive_close_code().await, 1000);
    open_socket(&app, &user).await;
}

#[tokio::test]
async fn a_data_frame_closes_the_socket() {
    let app = TestApp::start().await;
    let mut socket = open_socket(&app, &app.create_user().await).await;

    socket.0.send(Message::text("hello")).await.unwrap();

    assert_eq!(socket.receive_close_code().await, 1003);
}

#[tokio::test]
async fn an_oversized_frame_is_refused_before_it_is_complete() {
    let app = TestApp::start().await;
    let mut socket = open_socket(&app, &app.create_user().await).await;
    // A masked binary frame that declares 1 MiB, and one byte more than a socket may receive.
    let mut bytes = [&[0x82, 0xff][..], &(1_u64 << 20).to_be_bytes()].concat();
    bytes.resize(64 * 1024 + 1, 0);

    socket.0.get_mut().write_all(&bytes).await.unwrap();

    assert_eq!(socket.receive_close_code().await, 1002);
}
