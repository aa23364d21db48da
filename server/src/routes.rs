//! The route list, from which both the router and the OpenAPI document are built.

use utoipa_actix_web::service_config::ServiceConfig;

use crate::{
    account, analysis, auth, blocks, live, media, moderation, operations, stars, sync, twins,
};

/// Handlers are added with `service`, because `route` omits them from the OpenAPI document.
pub fn register_routes(config: &mut ServiceConfig) {
    config
        .service(operations::get_health)
        .service(operations::get_config)
        .service(analysis::analyze_face)
        .service(auth::email::send_sign_in_email)
        .service(auth::email::show_sign_in_page)
        .service(auth::verify::verify_sign_in)
        .service(auth::google::show_google_callback_page)
        .service(auth::google::sign_in_with_google)
        .service(auth::session::sign_out)
        .service(account::profile::get_me)
        .service(account::profile::update_me)
        .service(account::deletion::delete_me)
        .service(account::export::export_me)
        .service(account::deletion_pages::show_deletion_form)
        .service(account::deletion_pages::send_deletion_email)
        .service(account::deletion_pages::show_deletion_confirmation)
        .service(account::deletion_pages::confirm_deletion)
        .service(media::handlers::upload_media)
        .service(media::handlers::get_media)
        .service(media::handlers::delete_media)
        .service(sync::scans::list_scan_changes)
        .service(sync::scans::create_scan)
        .service(sync::scans::delete_scan)
        .service(sync::scans::delete_scans)
        .service(sync::moods::list_mood_changes)
        .service(sync::moods::put_mood)
        .service(sync::moods::delete_moods)
        .service(sync::notes::list_note_changes)
        .service(sync::notes::put_note)
        .service(sync::notes::delete_notes)
        .service(stars::feed::list_posts)
        .service(stars::feed::list_my_posts)
        .service(stars::feed::get_post)
        .service(stars::share::share_scan)
        .service(stars::share::make_post_private)
        .service(stars::likes::like_post)
        .service(stars::likes::unlike_post)
        .service(moderation::reports::report_post)
        .service(moderation::queue::list_reported_posts)
        .service(moderation::decisions::hide_post)
        .service(moderation::decisions::dismiss_reports)
        .service(blocks::list_blocks)
        .service(blocks::block_user)
        .service(blocks::unblock_user)
        .service(twins::profile::put_twin_profile)
        .service(twins::profile::delete_twin_profile)
        .service(twins::search::list_twins)
        .service(live::handshake::open_socket);
}
