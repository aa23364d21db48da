use std::fs;

use image::codecs::jpeg::JpegEncoder;
use image::{GenericImageView, ImageEncoder, ImageFormat, RgbImage};

use crate::support::fixtures::{build_pixel_bomb, encode_image, encode_jpeg};
use crate::support::{Reply, TestApp, TestUser};

async fn upload_and_download(user: &TestUser, file: Vec<u8>) -> Reply {
    let created = user.client.upload(file).await.assert_status(201).json();
    user.client
        .get(&format!("/media/{}", created["key"].as_str().unwrap()))
        .await
        .assert_status(200)
}

fn get_jpeg_dimensions(reply: &Reply) -> (u32, u32) {
    image::load_from_memory_with_format(&reply.body, ImageFormat::Jpeg)
        .unwrap()
        .dimensions()
}

#[tokio::test]
async fn stores_every_accepted_format_as_jpeg() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    for format in [ImageFormat::Jpeg, ImageFormat::Png, ImageFormat::WebP] {
        let reply = upload_and_download(&user, encode_image(40, 30, format)).await;
        assert_eq!(reply.get_header("content-type"), "image/jpeg");
        assert_eq!(get_jpeg_dimensions(&reply), (40, 30));
    }
}

#[tokio::test]
async fn applies_the_orientation_and_drops_the_metadata() {
    let app = TestApp::start().await;
    // A big-endian TIFF block whose only entry is orientation 6, followed by text.
    let exif = b"MM\0*\0\0\0\x08\0\x01\x01\x12\0\x03\0\0\0\x01\0\x06\0\0\0\0\0\0GPS 51.5N";
    let mut jpeg = Vec::new();
    let mut encoder = JpegEncoder::new(&mut jpeg);
    encoder.set_exif_metadata(exif.to_vec()).unwrap();
    RgbImage::new(40, 30).write_with_encoder(encoder).unwrap();

    let reply = upload_and_download(&app.create_user().await, jpeg).await;

    assert_eq!(get_jpeg_dimensions(&reply), (30, 40));
    assert!(!reply.text().contains("Exif") && !reply.text().contains("GPS"));
}

#[tokio::test]
async fn accepts_files_up_to_5_mib() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let mut file = encode_jpeg(8, 8);
    file.resize(5 * 1024 * 1024, 0);

    user.client.upload(file.clone()).await.assert_status(201);
    file.push(0);
    user.client
        .upload(file)
        .await
        .assert_error(413, "payload_too_large");
}

#[tokio::test]
async fn refuses_a_small_file_that_declares_too_many_pixels() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    for file in [
        build_pixel_bomb(),
        encode_image(4097, 1, ImageFormat::Png),
        encode_image(1, 4097, ImageFormat::WebP),
    ] {
        user.client
            .upload(file)
            .await
            .assert_error(413, "payload_too_large");
    }
}

#[tokio::test]
async fn refuses_files_that_are_not_images() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    for file in [
        Vec::new(),
        b"<svg/>".to_vec(),
        encode_jpeg(8, 8)[..40].to_vec(),
    ] {
        user.client
            .upload(file)
            .await
            .assert_error(422, "unreadable_image");
    }
    assert_eq!(app.count_rows("media").await, 0);
}

#[tokio::test]
async fn limits_unattached_uploads_to_200() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    app.execute_sql("INSERT INTO media (owner_id, expires_at) SELECT id, now() + interval '1 hour' FROM users, generate_series(1, 199)").await;

    user.upload_photo().await;

    user.client
        .upload(encode_jpeg(8, 8))
        .await
        .assert_error(429, "rate_limited");
}

#[tokio::test]
async fn deleted_upload_is_unreadable_at_once() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let path = format!("/media/{}", user.upload_photo().await);

    user.client.delete(&path).await.assert_status(204);

    user.client.get(&path).await.assert_error(404, "not_found");
}

#[tokio::test]
async fn referenced_photo_cannot_be_deleted() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let path = format!(
        "/media/{}",
        user.create_scan().await["photoKey"].as_str().unwrap()
    );

    user.client
        .delete(&path)
        .await
        .assert_error(409, "media_in_use");

    user.client.get(&path).await.assert_status(200);
}

#[tokio::test]
async fn sweep_deletes_only_uploads_unattached_for_an_hour() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    user.create_scan().await;
    let abandoned_key = user.upload_photo().await;
    app.execute_sql("UPDATE media SET expires_at = expires_at - interval '1 hour'")
        .await;
    user.upload_photo().await;

    app.run_sweeps();

    let objects = app.list_stored_objects();
    assert_eq!((objects.len(), app.count_rows("media").await), (2, 2));
    assert!(
        !objects
            .iter()
            .any(|path| path.ends_with(format!("{abandoned_key}.jpg")))
    );
}

#[tokio::test]
async fn concurrent_sweeps_delete_rows_whose_objects_were_never_written() {
    let app = TestApp::start().await;
    app.execute_sql("INSERT INTO media (expires_at) SELECT now() FROM generate_series(1, 1000)")
        .await;

    std::thread::scope(|scope| {
        scope.spawn(|| app.run_sweeps());
        scope.spawn(|| app.run_sweeps());
    });

    assert_eq!(app.count_rows("media").await, 0);
}

#[tokio::test]
async fn undeletable_object_keeps_its_row_and_blocks_no_other() {
    let app = TestApp::start_standalone(&[]).await;
    let user = app.create_user().await;
    user.upload_photo().await;
    let object = app.list_stored_objects().remove(0);
    fs::remove_file(&object).unwrap();
    fs::create_dir(&object).unwrap();
    user.upload_photo().await;

    user.client.delete("/me").await.assert_status(204);

    assert_eq!(app.count_rows("media").await, 1);
    fs::remove_dir(&object).unwrap();
    app.run_sweeps();
    assert_eq!(app.count_rows("media").await, 0);
}
