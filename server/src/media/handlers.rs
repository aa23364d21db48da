use actix_multipart::form::MultipartForm;
use actix_multipart::form::bytes::Bytes;
use actix_web::http::header::ContentType;
use actix_web::{HttpResponse, delete, get, post, web};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::access::is_readable;
use super::store::build_not_found_error;
use crate::auth::CurrentUser;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::state::AppState;

#[derive(MultipartForm, ToSchema)]
struct MediaUpload {
    /// JPEG, PNG or WebP of at most 5 MiB and 4096 pixels a side.
    #[schema(value_type = String, format = Binary)]
    file: Bytes,
}

#[derive(Serialize, ToSchema)]
struct CreatedMedia {
    key: Uuid,
}

/// Upload a photo.
///
/// It is stored as an upright JPEG without metadata, and deleted unless a scan references it within
/// an hour.
#[utoipa::path(tag = "media", security(("session" = [])),
    request_body(content = MediaUpload, content_type = "multipart/form-data"),
    responses(
        (status = 201, description = "Stored", body = CreatedMedia),
        (status = 413, description = "`payload_too_large`"),
        (status = 422, description = "`unreadable_image`"),
        (status = 429, description = "`rate_limited`"),
    )
)]
#[post("/media")]
pub async fn upload_media(
    state: web::Data<AppState>,
    user: CurrentUser,
    upload: MultipartForm<MediaUpload>,
) -> ApiResult<HttpResponse> {
    let key = state
        .media
        .create(user.id, upload.into_inner().file.data)
        .await?;
    Ok(HttpResponse::Created().json(CreatedMedia { key }))
}

/// Download a photo.
#[utoipa::path(tag = "media", security(("session" = [])), responses(
    (status = 200, description = "The photo", content_type = "image/jpeg"),
    (status = 404, description = "`not_found`, also when the caller may not read it"),
))]
#[get("/media/{key}")]
pub async fn get_media(
    state: web::Data<AppState>,
    user: CurrentUser,
    key: web::Path<Uuid>,
) -> ApiResult<HttpResponse> {
    if !is_readable(&state.pool, *key, &user).await? {
        return Err(build_not_found_error());
    }
    let jpeg = state.media.read(*key).await?;
    Ok(HttpResponse::Ok()
        .content_type(ContentType::jpeg())
        .body(jpeg))
}

/// Delete an upload that nothing references.
#[utoipa::path(tag = "media", security(("session" = [])), responses(
    (status = 204, description = "Deleted"),
    (status = 404, description = "`not_found`"),
    (status = 409, description = "`media_in_use`"),
))]
#[delete("/media/{key}")]
pub async fn delete_media(
    state: web::Data<AppState>,
    user: CurrentUser,
    key: web::Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let is_referenced = sqlx::query_scalar!(
        r#"UPDATE media SET expires_at = CASE WHEN expires_at IS NOT NULL THEN now() END
        WHERE key = $1 AND owner_id = $2
        RETURNING expires_at IS NULL AS "is_referenced!""#,
        *key,
        user.id,
    )
    .fetch_optional(&state.pool)
    .await?;
    match is_referenced {
        None => Err(build_not_found_error()),
        Some(true) => Err(ApiError::new(
            ErrorCode::MediaInUse,
            "media is still referenced",
        )),
        Some(false) => Ok(HttpResponse::NoContent().finish()),
    }
}
