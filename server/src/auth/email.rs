//! The first half of an e-mail sign-in: the message, and the page that its link opens.

use actix_web::http::StatusCode;
use actix_web::{HttpResponse, get, post, web};
use serde::Deserialize;
use utoipa::{IntoParams, ToSchema};

use super::credentials::{CodeChallenge, LinkToken, SignInCode};
use super::email_requests::{NewEmailRequest, Purpose, find_by_token, send_request};
use crate::domain::{EmailAddress, Language};
use crate::error::ApiResult;
use crate::i18n::{BrowserLanguage, get_catalog};
use crate::mail::Email;
use crate::pages::{Action, Page};
use crate::state::AppState;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct EmailSignInRequest {
    email: EmailAddress,
    language: Language,
    code_challenge: CodeChallenge,
}

#[derive(Deserialize, ToSchema, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct LinkParameters {
    #[param(value_type = String)]
    pub token: LinkToken,
}

/// Send a sign-in link and code.
///
/// The response is the same whether or not the address has an account.
#[utoipa::path(tag = "auth", responses(
    (status = 202, description = "The SMTP server accepted the e-mail"),
    (status = 429, description = "`rate_limited`"),
    (status = 503, description = "`mail_unavailable`"),
))]
#[post("/auth/email")]
pub async fn send_sign_in_email(
    state: web::Data<AppState>,
    body: web::Json<EmailSignInRequest>,
) -> ApiResult<HttpResponse> {
    let token = LinkToken::generate();
    let code = SignInCode::generate();
    let code_hash = state.code_hasher.hash_code(code.clone()).await?;
    let request = NewEmailRequest {
        purpose: Purpose::SignIn,
        recipient: &body.email,
        language: body.language,
        token: &token,
        code_hash: Some(&code_hash),
        code_challenge: Some(body.code_challenge.as_str()),
    };
    let catalog = get_catalog(body.language);
    let email = Email {
        catalog,
        text: &catalog.sign_in_email,
        link: format!(
            "{}/auth/link?token={}",
            state.config.public_url,
            token.as_str()
        ),
        code: Some(code.as_str()),
    };
    send_request(&state, request, email).await?;
    Ok(HttpResponse::Accepted().finish())
}

/// Show the page that hands a sign-in link to the app.
///
/// It consumes nothing, because mail scanners open links before the recipient does.
#[utoipa::path(tag = "auth", params(LinkParameters), responses(
    (status = 200, description = "Page with a link into the app", body = String, content_type = "text/html"),
    (status = 410, description = "The link is expired or used", body = String, content_type = "text/html"),
))]
#[get("/auth/link")]
pub async fn show_sign_in_page(
    state: web::Data<AppState>,
    BrowserLanguage(browser_language): BrowserLanguage,
    query: web::Query<LinkParameters>,
) -> ApiResult<HttpResponse> {
    let sign_in_url = format!("{}sign-in", state.config.app_url);
    match find_by_token(&state.pool, Purpose::SignIn, &query.token).await? {
        Some(request) => {
            let catalog = get_catalog(request.language);
            let url = format!("{sign_in_url}?token={}", query.token.as_str());
            Page::new(catalog, &catalog.sign_in_page, Action::OpenApp { url })
                .respond(StatusCode::OK)
        }
        None => {
            let catalog = get_catalog(browser_language);
            Page::new(
                catalog,
                &catalog.sign_in_expired_page,
                Action::OpenApp { url: sign_in_url },
            )
            .respond(StatusCode::GONE)
        }
    }
}
