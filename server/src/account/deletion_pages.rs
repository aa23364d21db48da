//! Account deletion without the app: a form, an e-mailed link and a confirmation.

use actix_web::http::StatusCode;
use actix_web::{HttpResponse, ResponseError, get, post, web};
use serde::Deserialize;
use utoipa::ToSchema;

use super::deletion::delete_account;
use crate::auth::LinkToken;
use crate::auth::email::LinkParameters;
use crate::auth::email_requests::{
    NewEmailRequest, Purpose, delete_request, find_by_token, send_request,
};
use crate::domain::{EmailAddress, Language};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::i18n::{BrowserLanguage, get_catalog};
use crate::mail::Email;
use crate::pages::{Action, Page};
use crate::state::AppState;
use crate::telemetry::log_cause;

#[derive(Deserialize, ToSchema)]
struct DeletionForm {
    email: String,
}

/// Show the form that requests account deletion.
#[utoipa::path(tag = "account", responses(
    (status = 200, description = "The form", body = String, content_type = "text/html"),
))]
#[get("/account/delete")]
pub async fn show_deletion_form(
    state: web::Data<AppState>,
    BrowserLanguage(language): BrowserLanguage,
) -> ApiResult<HttpResponse> {
    build_form_page(&state, language, "", None).respond(StatusCode::OK)
}

/// Send the link that confirms account deletion.
///
/// The response is the same whether or not the address has an account.
#[utoipa::path(tag = "account",
    request_body(content = DeletionForm, content_type = "application/x-www-form-urlencoded"),
    responses(
        (status = 200, description = "The e-mail was sent", body = String, content_type = "text/html"),
        (status = 400, description = "The form, with its error", body = String, content_type = "text/html"),
        (status = 429, description = "The form, with its error", body = String, content_type = "text/html"),
        (status = 503, description = "The form, with its error", body = String, content_type = "text/html"),
    )
)]
#[post("/account/delete")]
pub async fn send_deletion_email(
    state: web::Data<AppState>,
    BrowserLanguage(language): BrowserLanguage,
    form: web::Form<DeletionForm>,
) -> ApiResult<HttpResponse> {
    let catalog = get_catalog(language);
    let Err(error) = send_confirmation_link(&state, &form.email, language).await else {
        return Page::new(catalog, &catalog.deletion_sent_page, Action::None)
            .respond(StatusCode::OK);
    };
    log_cause(&error);
    let message = match error.code {
        ErrorCode::InvalidRequest => &catalog.invalid_email_error,
        ErrorCode::RateLimited => &catalog.rate_limited_error,
        _ => &catalog.unavailable_error,
    };
    let mut response = build_form_page(&state, language, &form.email, Some(message))
        .respond(error.status_code())?;
    error.insert_retry_after(response.headers_mut());
    Ok(response)
}

/// Show the page that confirms account deletion.
///
/// It deletes nothing, because mail scanners open links before the recipient does.
#[utoipa::path(tag = "account", params(LinkParameters), responses(
    (status = 200, description = "The confirmation form", body = String, content_type = "text/html"),
    (status = 410, description = "The link is expired or used", body = String, content_type = "text/html"),
))]
#[get("/account/delete/confirm")]
pub async fn show_deletion_confirmation(
    state: web::Data<AppState>,
    BrowserLanguage(browser_language): BrowserLanguage,
    query: web::Query<LinkParameters>,
) -> ApiResult<HttpResponse> {
    let Some(request) = find_by_token(&state.pool, Purpose::AccountDeletion, &query.token).await?
    else {
        return respond_with_expired_page(&state, browser_language);
    };
    let catalog = get_catalog(request.language);
    let action = Action::ConfirmDeletion {
        email: &request.email,
        token: query.token.as_str(),
    };
    Page::new(catalog, &catalog.deletion_confirmation_page, action).respond(StatusCode::OK)
}

/// Delete the account of the address that received the link.
#[utoipa::path(tag = "account",
    request_body(content = LinkParameters, content_type = "application/x-www-form-urlencoded"),
    responses(
        (status = 200, description = "Deleted, or the address has no account", body = String, content_type = "text/html"),
        (status = 410, description = "The link is expired or used", body = String, content_type = "text/html"),
    )
)]
#[post("/account/delete/confirm")]
pub async fn confirm_deletion(
    state: web::Data<AppState>,
    BrowserLanguage(browser_language): BrowserLanguage,
    form: web::Form<LinkParameters>,
) -> ApiResult<HttpResponse> {
    let Some(request) = find_by_token(&state.pool, Purpose::AccountDeletion, &form.token).await?
    else {
        return respond_with_expired_page(&state, browser_language);
    };
    let catalog = get_catalog(request.language);
    let user_id = sqlx::query_scalar!("SELECT id FROM users WHERE email = $1", request.email)
        .fetch_optional(&state.pool)
        .await?;
    let Some(user_id) = user_id else {
        // Consumed, so that the link cannot delete an account that is created later.
        delete_request(&state.pool, &request.token_hash).await?;
        return Page::new(catalog, &catalog.no_account_page, Action::None)
            .with_contact(&state.config.contact_email)
            .respond(StatusCode::OK);
    };
    match delete_account(&state, user_id).await {
        // A double click submits the form twice.
        Ok(())
        | Err(ApiError {
            code: ErrorCode::AccountDeleted,
            ..
        }) => Page::new(catalog, &catalog.deletion_done_page, Action::None).respond(StatusCode::OK),
        Err(error) => Err(error),
    }
}

async fn send_confirmation_link(
    state: &AppState,
    address: &str,
    language: Language,
) -> ApiResult<()> {
    let recipient = address
        .parse::<EmailAddress>()
        .map_err(|error| ApiError::invalid_request(error.to_string()))?;
    let token = LinkToken::generate();
    let request = NewEmailRequest {
        purpose: Purpose::AccountDeletion,
        recipient: &recipient,
        language,
        token: &token,
        code_hash: None,
        code_challenge: None,
    };
    let catalog = get_catalog(language);
    let email = Email {
        catalog,
        text: &catalog.deletion_email,
        link: format!(
            "{}/account/delete/confirm?token={}",
            state.config.public_url,
            token.as_str()
        ),
        code: None,
    };
    send_request(state, request, email).await
}

fn build_form_page<'a>(
    state: &'a AppState,
    language: Language,
    email: &'a str,
    error: Option<&'a str>,
) -> Page<'a> {
    let catalog = get_catalog(language);
    Page::new(
        catalog,
        &catalog.deletion_form_page,
        Action::RequestDeletion { email, error },
    )
    .with_contact(&state.config.contact_email)
}

fn respond_with_expired_page(state: &AppState, language: Language) -> ApiResult<HttpResponse> {
    let catalog = get_catalog(language);
    build_form_page(state, language, "", Some(&catalog.link_expired_error))
        .respond(StatusCode::GONE)
}
