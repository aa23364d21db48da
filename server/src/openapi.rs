//! The OpenAPI document, generated from the handlers.

use actix_web::App;
use utoipa::openapi::path::Operation;
use utoipa::openapi::security::{Http, HttpAuthScheme, SecurityScheme};
use utoipa::openapi::{Content, OpenApi, Ref, RefOr, Response};
use utoipa_actix_web::AppExt;

use crate::error::ErrorResponse;
use crate::routes::register_routes;

#[derive(utoipa::OpenApi)]
#[openapi(
    info(
        title = "Lumela API",
        description = "Accounts, media, sync, analysis and community."
    ),
    components(schemas(ErrorResponse))
)]
struct BaseDocument;

pub fn build_document() -> OpenApi {
    let (_, mut document) = App::new()
        .into_utoipa_app()
        .openapi(<BaseDocument as utoipa::OpenApi>::openapi())
        .configure(register_routes)
        .split_for_parts();
    document.info.license = None;
    document
        .components
        .get_or_insert_default()
        .add_security_scheme(
            "session",
            SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer)),
        );
    for item in document.paths.paths.values_mut() {
        [
            &mut item.get,
            &mut item.post,
            &mut item.put,
            &mut item.patch,
            &mut item.delete,
        ]
        .into_iter()
        .flatten()
        .for_each(add_error_responses);
    }
    document
}

/// Adds the failures that all routes share, and the envelope to each failure that has no body.
fn add_error_responses(operation: &mut Operation) {
    let responses = &mut operation.responses.responses;
    if operation.security.is_some() {
        responses.insert(
            "401".into(),
            Response::new("`unauthorized`, `account_deleted`").into(),
        );
    }
    responses.insert("default".into(), Response::new("Any other failure").into());
    for (status, response) in responses {
        if let RefOr::T(response) = response
            && (status == "default" || status.starts_with(['4', '5']))
            && response.content.is_empty()
        {
            let envelope = Content::new(Some(Ref::from_schema_name("ErrorResponse")));
            response
                .content
                .insert("application/json".into(), envelope.into());
        }
    }
}
