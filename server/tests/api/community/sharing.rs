use std::io::Cursor;

use futures_util::future::join_all;
use image::{ImageFormat, Rgb, RgbImage};
use serde_json::{Value, json};

use crate::support::TestApp;
use crate::support::fixtures::{build_face_scan, build_skin_scan};

#[tokio::test]
async fn others_see_the_post_without_its_scan_id() {
    let app = TestApp::start().await;
    let (author, viewer) = (app.create_user().await, app.create_user().await);
    let post = author.create_post().await;

    let feed = viewer.get_json("/stars").await;

    let expected = json!({
        "id": post["id"], "authorId": author.id, "authorDisplayName": "Test User", "scanId": null,
        "imageKey": post["imageKey"], "thumbnailKey": post["thumbnailKey"],
        "beautyScore": 80, "faceShape": "oval", "likeCount": 0, "likedByMe": false, "isMine": false,
        "status": "visible", "isHiddenByModerator": false, "createdAt": post["createdAt"],
    });
    assert_eq!(feed, json!({ "posts": [expected], "nextCursor": null }));
    assert_eq!(post["isMine"], true);
}

#[tokio::test]
async fn first_share_needs_consent_and_adult_age() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let scan = user.create_scan().await;

    for consent in [
        Value::Null,
        json!({ "isGiven": true, "isAdult": false }),
        json!({ "isGiven": false, "isAdult": true }),
    ] {
        let body = json!({ "scanId": scan["id"], "consent": consent });
        let reply = user.client.post("/stars", &body).await;
        reply.assert_error(409, "consent_required");
    }
    assert!(user.get_json("/me").await["communityConsentAt"].is_null());
}

#[tokio::test]
async fn recorded_consent_covers_later_shares() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    user.create_post().await;
    let body = json!({ "scanId": user.create_scan().await["id"] });

    user.client.post("/stars", &body).await.assert_status(201);

    assert!(user.get_json("/me").await["communityConsentAt"].is_string());
}

#[tokio::test]
async fn refuses_an_account_without_a_display_name() {
    let app = TestApp::start().await;
    let user = app.sign_in("ada@example.com").await;

    let reply = user.share(&user.create_scan().await["id"]).await;

    reply.assert_error(409, "display_name_required");
}

#[tokio::test]
async fn refuses_another_users_scan() {
    let app = TestApp::start().await;
    let scan = app.create_user().await.create_scan().await;

    let reply = app.create_user().await.share(&scan["id"]).await;

    reply.assert_error(404, "scan_not_found");
}

#[tokio::test]
async fn refuses_a_skin_scan() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let scan = build_skin_scan(&user.upload_photo().await);
    user.client.post("/scans", &scan).await.assert_status(201);

    user.share(&scan["id"])
        .await
        .assert_error(400, "invalid_request");
}

#[tokio::test]
async fn simultaneous_shares_of_one_scan_give_one_post() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let scan = user.create_scan().await;

    let replies = join_all((0..8).map(|_| user.share(&scan["id"]))).await;

    let post_ids = user.list_post_ids("/stars").await;
    assert_eq!(post_ids.len(), 1);
    assert!(
        replies
            .iter()
            .all(|reply| reply.json()["id"] == post_ids[0])
    );
    assert_eq!(
        replies.iter().filter(|reply| reply.status == 201).count(),
        1
    );
    assert_eq!(app.count_rows("quota_uses").await, 1);
}

#[tokio::test]
async fn forty_simultaneous_shares_give_twenty_posts() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let scans = join_all((0..40).map(|_| user.create_scan())).await;

    let replies = join_all(scans.iter().map(|scan| user.share(&scan["id"]))).await;

    let refusals: Vec<_> = replies
        .into_iter()
        .filter(|reply| reply.status != 201)
        .collect();
    assert_eq!((refusals.len(), app.count_rows("posts").await), (20, 20));
    for refusal in refusals {
        refusal.assert_error(429, "share_limit_reached");
    }
}

#[tokio::test]
async fn daily_limit_counts_deleted_posts_until_they_are_24_hours_old() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    for post in join_all((0..20).map(|_| user.create_post())).await {
        user.delete_scan(&post["scanId"]).await;
    }
    let scan = user.create_scan().await;
    app.execute_sql("UPDATE quota_uses SET created_at = now() - interval '23 hours'")
        .await;
    app.run_sweeps();

    let refusal = user
        .share(&scan["id"])
        .await
        .assert_error(429, "share_limit_reached");

    let seconds_left: u32 = refusal.get_header("retry-after").parse().unwrap();
    assert!((3000..=3600).contains(&seconds_left), "{seconds_left}");
    app.execute_sql("UPDATE quota_uses SET created_at = now() - interval '24 hours'")
        .await;
    user.share(&scan["id"]).await.assert_status(201);
}

#[tokio::test]
async fn copies_are_portraits_framed_on_the_landmarks() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    // A white face of 300 x 400 pixels, right of the centre of a black photo.
    let photo = RgbImage::from_fn(1200, 800, |x, y| {
        let is_face = (700..1000).contains(&x) && (200..600).contains(&y);
        Rgb([if is_face { 255 } else { 0 }; 3])
    });
    let mut bytes = Cursor::new(Vec::new());
    photo.write_to(&mut bytes, ImageFormat::Jpeg).unwrap();
    let upload = user.client.upload(bytes.into_inner()).await.json();
    let mut scan = build_face_scan(upload["key"].as_str().unwrap());
    let corners = [[700.0 / 1200.0, 0.25], [1000.0 / 1200.0, 0.75]];
    scan["landmarks"] = json!(corners.repeat(234));
    user.client.post("/scans", &scan).await.assert_status(201);

    let post = user.share(&scan["id"]).await.assert_status(201).json();

    let reply = user.get_media(&post["thumbnailKey"]).await;
    let thumbnail = image::load_from_memory(&reply.body).unwrap().into_luma8();
    assert_eq!(thumbnail.dimensions(), (480, 600));
    let is_face = [90, 130, 350, 390].map(|x| thumbnail[(x, 330)][0] > 128);
    assert_eq!(is_face, [false, true, true, false]);
}

#[tokio::test]
async fn others_read_the_copies_uncached_but_not_the_scans_photo() {
    let app = TestApp::start().await;
    let (author, viewer) = (app.create_user().await, app.create_user().await);
    let scan = author.create_scan().await;
    let post = author.share(&scan["id"]).await.json();

    let image = viewer.get_media(&post["imageKey"]).await.assert_status(200);

    assert_eq!(image.get_header("cache-control"), "no-store");
    viewer.get_media(&scan["photoKey"]).await.assert_status(404);
}

#[tokio::test]
async fn make_private_withdraws_the_post_and_its_images_at_once() {
    let app = TestApp::start().await;
    let (author, viewer) = (app.create_user().await, app.create_user().await);
    let post = author.create_post().await;

    author.make_private(&post).await;

    assert!(viewer.list_post_ids("/stars").await.is_empty());
    assert!(viewer.list_post_ids("/stars?sort=top").await.is_empty());
    viewer.get_post(&post).await.assert_error(404, "not_found");
    viewer.assert_image_status(&post, 404).await;
    let own_post = &author.get_json("/me/posts").await["posts"][0];
    assert_eq!(own_post["status"], "removed");
    assert!(own_post["imageKey"].is_null());
}

#[tokio::test]
async fn sweep_deletes_a_private_posts_images_and_keeps_the_scans_photo() {
    let app = TestApp::start().await;
    let author = app.create_user().await;
    let scan = author.create_scan().await;
    author
        .make_private(&author.share(&scan["id"]).await.json())
        .await;

    app.run_sweeps();

    assert_eq!(app.list_stored_objects().len(), 1);
    author.get_media(&scan["photoKey"]).await.assert_status(200);
}

#[tokio::test]
async fn sharing_again_replaces_the_private_post_with_one_without_likes() {
    let app = TestApp::start().await;
    let author = app.create_user().await;
    let first = author.create_post().await;
    app.create_user()
        .await
        .like(&first)
        .await
        .assert_status(200);
    author.make_private(&first).await;

    let second = author
        .share(&first["scanId"])
        .await
        .assert_status(201)
        .json();

    assert_ne!(second["id"], first["id"]);
    assert_eq!(second["likeCount"], 0);
    assert_eq!(
        author.list_post_ids("/me/posts").await,
        [second["id"].clone()]
    );
}
