//! The HTML pages that e-mailed links and Google open in a browser.

use actix_web::HttpResponse;
use actix_web::http::StatusCode;
use actix_web::http::header::{self, ContentType};
use anyhow::Context;
use askama::Template;
use uuid::Uuid;

use crate::domain::EmailAddress;
use crate::error::ApiResult;
use crate::i18n::{Catalog, PageText};

/// The control under a page's text.
pub enum Action<'a> {
    None,
    OpenApp {
        url: String,
    },
    /// Opens `url` with the parameters of the page's URL fragment as its query.
    ForwardFragment {
        url: String,
    },
    RequestDeletion {
        email: &'a str,
        error: Option<&'a str>,
    },
    ConfirmDeletion {
        email: &'a str,
        token: &'a str,
    },
}

#[derive(Template)]
#[template(path = "page.html")]
pub struct Page<'a> {
    catalog: &'a Catalog,
    text: &'a PageText,
    action: Action<'a>,
    contact_email: Option<&'a str>,
    /// Admits the page's own inline style and script under its content security policy.
    nonce: Uuid,
}

impl<'a> Page<'a> {
    pub fn new(catalog: &'a Catalog, text: &'a PageText, action: Action<'a>) -> Self {
        Self {
            catalog,
            text,
            action,
            contact_email: None,
            nonce: Uuid::new_v4(),
        }
    }

    pub fn with_contact(self, contact_email: &'a EmailAddress) -> Self {
        Self {
            contact_email: Some(contact_email.as_str()),
            ..self
        }
    }

    pub fn respond(self, status: StatusCode) -> ApiResult<HttpResponse> {
        let nonce = self.nonce;
        let policy = format!(
            "default-src 'none'; style-src 'nonce-{nonce}'; script-src 'nonce-{nonce}'; \
            form-action 'self'; base-uri 'none'; frame-ancestors 'none'"
        );
        Ok(HttpResponse::build(status)
            .content_type(ContentType::html())
            .insert_header((header::CONTENT_SECURITY_POLICY, policy))
            .body(self.render().context("cannot render page.html")?))
    }
}
