//! Outgoing e-mail.

use std::time::Duration;

use anyhow::{Context, anyhow};
use askama::Template;
use lettre::message::{Mailbox, MultiPart};
use lettre::{AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};
use secrecy::ExposeSecret;

use crate::config::Config;
use crate::domain::EmailAddress;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::i18n::{Catalog, EmailText};

const SEND_TIMEOUT: Duration = Duration::from_secs(10);

/// A message with one link and, for a sign-in, a code.
#[derive(Template)]
#[template(path = "email.html")]
pub struct Email<'a> {
    pub catalog: &'a Catalog,
    pub text: &'a EmailText,
    pub link: String,
    pub code: Option<&'a str>,
}

#[derive(Template)]
#[template(path = "email.txt")]
struct PlainEmail<'a> {
    email: &'a Email<'a>,
}

pub struct Mailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    sender: Mailbox,
}

impl Mailer {
    pub fn new(config: &Config) -> anyhow::Result<Self> {
        let transport =
            AsyncSmtpTransport::<Tokio1Executor>::from_url(config.smtp_url.expose_secret())
                .context("SMTP_URL is invalid")?
                .build();
        Ok(Self {
            transport,
            sender: config.mail_from.clone(),
        })
    }

    /// Returns once the SMTP server has accepted the message, or fails with `mail_unavailable`.
    pub async fn send(&self, recipient: &EmailAddress, email: Email<'_>) -> ApiResult<()> {
        let plain_body = PlainEmail { email: &email }
            .render()
            .context("cannot render email.txt")?;
        let html_body = email.render().context("cannot render email.html")?;
        let message = Message::builder()
            .from(self.sender.clone())
            .to(recipient.to_mailbox())
            .subject(&email.text.subject)
            .message_id(None)
            .multipart(MultiPart::alternative_plain_html(plain_body, html_body))
            .map_err(|error| {
                ApiError::invalid_request(format!("email cannot be a recipient: {error}"))
            })?;
        let cause = match tokio::time::timeout(SEND_TIMEOUT, self.transport.send(message)).await {
            Ok(Ok(_)) => return Ok(()),
            Ok(Err(error)) => match error.status() {
                // The text of an SMTP reply quotes the recipient, which must not be logged.
                Some(status) => anyhow!("SMTP reply {status}"),
                None => error.into(),
            },
            Err(elapsed) => elapsed.into(),
        };
        Err(ApiError::unavailable(
            ErrorCode::MailUnavailable,
            "the SMTP server",
            cause,
        ))
    }
}
