//! Text of the e-mails and pages, from one file per language in `locales/`.

use std::collections::HashMap;
use std::convert::Infallible;
use std::future::{Ready, ready};
use std::sync::LazyLock;

use actix_web::dev::Payload;
use actix_web::http::header::AcceptLanguage;
use actix_web::{FromRequest, HttpMessage, HttpRequest};
use serde::Deserialize;

use crate::domain::Language;

const CATALOG_SOURCES: [(Language, &str); 11] = [
    (Language::En, include_str!("../locales/en.json")),
    (Language::Ar, include_str!("../locales/ar.json")),
    (Language::De, include_str!("../locales/de.json")),
    (Language::Es, include_str!("../locales/es.json")),
    (Language::Fr, include_str!("../locales/fr.json")),
    (Language::Hi, include_str!("../locales/hi.json")),
    (Language::It, include_str!("../locales/it.json")),
    (Language::Ja, include_str!("../locales/ja.json")),
    (Language::Pt, include_str!("../locales/pt.json")),
    (Language::Ru, include_str!("../locales/ru.json")),
    (Language::Zh, include_str!("../locales/zh.json")),
];

static CATALOGS: LazyLock<HashMap<Language, Catalog>> = LazyLock::new(|| {
    CATALOG_SOURCES
        .into_iter()
        .map(|(language, source)| {
            (
                language,
                serde_json::from_str(source).expect("embedded catalogs are valid"),
            )
        })
        .collect()
});

#[derive(Deserialize)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
pub struct Catalog {
    /// Value of the HTML `lang` attribute.
    pub language_tag: String,
    /// Value of the HTML `dir` attribute.
    pub direction: String,
    pub sign_in_email: EmailText,
    pub deletion_email: EmailText,
    pub sign_in_page: PageText,
    pub sign_in_expired_page: PageText,
    pub google_page: PageText,
    pub deletion_form_page: PageText,
    pub deletion_sent_page: PageText,
    pub deletion_confirmation_page: PageText,
    pub deletion_done_page: PageText,
    pub no_account_page: PageText,
    pub code_hint: String,
    pub contact_hint: String,
    pub email_label: String,
    pub open_app_button: String,
    pub send_link_button: String,
    pub delete_button: String,
    pub invalid_email_error: String,
    pub rate_limited_error: String,
    pub unavailable_error: String,
    pub link_expired_error: String,
}

#[derive(Deserialize)]
#[serde(deny_unknown_fields)]
pub struct EmailText {
    pub subject: String,
    pub body: String,
    pub button: String,
    pub footer: String,
}

#[derive(Deserialize)]
#[serde(deny_unknown_fields)]
pub struct PageText {
    pub title: String,
    pub paragraphs: Vec<String>,
}

pub fn get_catalog(language: Language) -> &'static Catalog {
    &CATALOGS[&language]
}

/// The supported language that the `Accept-Language` header ranks highest, or English.
pub struct BrowserLanguage(pub Language);

impl FromRequest for BrowserLanguage {
    type Error = Infallible;
    type Future = Ready<Result<Self, Infallible>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let preferences = request
            .get_header::<AcceptLanguage>()
            .map(|header| header.ranked());
        let language = preferences.iter().flatten().find_map(|preference| {
            let code = preference.item()?.primary_language();
            CATALOGS
                .iter()
                .find(|(_, catalog)| catalog.language_tag == code)
                .map(|(language, _)| *language)
        });
        ready(Ok(Self(language.unwrap_or(Language::En))))
    }
}
