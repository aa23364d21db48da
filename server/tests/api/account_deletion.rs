use futures_util::future::join_all;
use serde_json::json;
use uuid::Uuid;

use crate::support::fixtures::{CAPTURED_AT, build_mood, build_note, encode_jpeg};
use crate::support::{Mail, Reply, TestApp, TestUser};

/// Creates a user with a row in every table that can refer to one.
async fn create_user_with_data(app: &TestApp) -> TestUser {
    let user = app.create_user().await;
    let scan = user.create_scan().await;
    user.put_twin_profile(&scan, 0.0).await.assert_status(200);
    user.like(&user.create_post().await)
        .await
        .assert_status(200);
    user.upload_photo().await;
    user.client
        .delete(&format!("/scans/{}", Uuid::new_v4()))
        .await
        .assert_status(204);
    user.client
        .put("/moods/2026-03-01", &build_mood("calm", CAPTURED_AT))
        .await
        .assert_status(204);
    user.client
        .put(
            &format!("/notes/{}", Uuid::new_v4()),
            &build_note("note", CAPTURED_AT),
        )
        .await
        .assert_status(204);
    let pending = app.request_sign_in(&user.email).await;
    app.guest
        .post("/auth/verify", &pending.build_wrong_code_body())
        .await
        .assert_error(400, "wrong_code");
    user
}

async fn assert_nothing_is_stored(app: &TestApp) {
    let tables: Vec<String> = sqlx::query_scalar(
        "SELECT tablename::text FROM pg_tables WHERE schemaname = 'public' AND tablename <> '_sqlx_migrations'",
    )
    .fetch_all(&app.pool)
    .await
    .unwrap();
    assert!(tables.contains(&"users".to_owned()));
    for table in tables {
        assert_eq!(app.count_rows(&table).await, 0, "{table}");
    }
    assert!(app.list_stored_objects().is_empty());
}

async fn request_deletion(app: &TestApp, email: &str) -> Mail {
    app.guest
        .submit_form("/account/delete", "email", email)
        .await
        .assert_status(200);
    app.mail.get_latest(email)
}

async fn confirm_deletion(app: &TestApp, mail: &Mail) -> Reply {
    app.guest
        .submit_form("/account/delete/confirm", "token", mail.get_token())
        .await
}

#[tokio::test]
async fn leaves_no_row_and_no_object() {
    let app = TestApp::start().await;
    let user = create_user_with_data(&app).await;

    user.client.delete("/me").await.assert_status(204);

    assert_nothing_is_stored(&app).await;
}

#[tokio::test]
async fn uploads_during_the_deletion_leave_nothing_after_a_sweep() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let photo = encode_jpeg(64, 48);
    let uploads = join_all((0..30).map(|_| user.client.upload(photo.clone())));
    let deletion = async {
        user.upload_photo().await;
        user.client.delete("/me").await.assert_status(204);
    };

    let ((), replies) = tokio::join!(biased; deletion, uploads);

    assert!(
        replies
            .iter()
            .all(|reply| matches!(reply.status, 201 | 401))
    );
    app.run_sweeps();
    assert_nothing_is_stored(&app).await;
}

#[tokio::test]
async fn the_same_address_gets_an_empty_account_afterwards() {
    let app = TestApp::start().await;
    let user = create_user_with_data(&app).await;
    user.client.delete("/me").await.assert_status(204);

    let new_user = app.sign_in(&user.email).await;

    assert_ne!(new_user.id, user.id);
    assert_eq!(
        new_user.client.get("/scans").await.json()["changes"],
        json!([])
    );
}

#[tokio::test]
async fn web_form_deletes_the_account_after_confirmation() {
    let app = TestApp::start().await;
    let user = create_user_with_data(&app).await;
    let mail = request_deletion(&app, &user.email).await;

    let page = confirm_deletion(&app, &mail).await.assert_status(200);

    assert!(page.text().contains("Your account is deleted"));
    assert_nothing_is_stored(&app).await;
}

#[tokio::test]
async fn opening_the_link_deletes_nothing() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let mail = request_deletion(&app, &user.email).await;

    let page = app.guest.get(mail.get_link_path()).await.assert_status(200);

    assert!(page.text().contains(&user.email) && page.text().contains(mail.get_token()));
    user.client.get("/me").await.assert_status(200);
}

#[tokio::test]
async fn link_works_once_even_if_the_address_had_no_account() {
    let app = TestApp::start().await;
    let mail = request_deletion(&app, "ada@example.com").await;
    assert!(
        confirm_deletion(&app, &mail)
            .await
            .text()
            .contains("No account found")
    );
    let user = app.sign_in("ada@example.com").await;

    confirm_deletion(&app, &mail).await.assert_status(410);

    user.client.get("/me").await.assert_status(200);
}

#[tokio::test]
async fn expired_link_deletes_nothing() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let mail = request_deletion(&app, &user.email).await;
    app.execute_sql("UPDATE email_requests SET expires_at = now()")
        .await;

    confirm_deletion(&app, &mail).await.assert_status(410);

    user.client.get("/me").await.assert_status(200);
}

#[tokio::test]
async fn sign_in_link_cannot_confirm_a_deletion() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let pending = app.request_sign_in(&user.email).await;

    confirm_deletion(&app, &pending.mail)
        .await
        .assert_status(410);
}

#[tokio::test]
async fn form_shows_an_invalid_address_as_text() {
    let app = TestApp::start().await;

    let page = app
        .guest
        .submit_form("/account/delete", "email", "\"><b>ada")
        .await
        .assert_status(400)
        .text();

    assert!(page.contains("Enter a valid e-mail address."));
    assert!(page.contains("&#34;&#62;&#60;b&#62;ada"));
}

#[tokio::test]
async fn form_reports_an_smtp_outage_and_keeps_the_address() {
    let app = TestApp::start().await;
    app.mail.set_down(true);

    let page = app
        .guest
        .submit_form("/account/delete", "email", "ada@example.com")
        .await
        .assert_status(503)
        .text();

    assert!(page.contains("We could not send the e-mail.") && page.contains("ada@example.com"));
}

#[tokio::test]
async fn a_sign_in_during_the_deletion_does_not_deadlock() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    user.upload_photo().await;
    let link_body = app.request_sign_in(&user.email).await.build_link_body();
    // Pauses the deletion after it has locked the user.
    let mut blocker = app.pool.begin().await.unwrap();
    sqlx::query("SELECT FROM media FOR UPDATE")
        .execute(&mut *blocker)
        .await
        .unwrap();

    let (deletion, sign_in, ()) = tokio::join!(
        user.client.delete("/me"),
        async {
            app.wait_for_blocked_queries(1).await;
            app.guest.post("/auth/verify", &link_body).await
        },
        async {
            app.wait_for_blocked_queries(2).await;
            blocker.rollback().await.unwrap();
        },
    );

    deletion.assert_status(204);
    sign_in.assert_error(400, "sign_in_expired");
    assert_eq!(app.count_rows("users").await, 0);
}
