use std::collections::HashSet;

use reqwest::Method;
use serde_json::json;

use crate::support::{Reply, TestApp, compute_challenge};

const LANGUAGES: [&str; 11] = [
    "en", "ar", "de", "es", "fr", "hi", "it", "ja", "pt", "ru", "zh",
];

#[tokio::test]
async fn email_and_link_page_use_the_requested_language() {
    let app = TestApp::start().await;
    let mut subjects = HashSet::new();

    for language in LANGUAGES {
        let email = format!("{language}@example.com");
        let body =
            json!({ "email": email, "language": language, "codeChallenge": compute_challenge("") });
        app.guest
            .post("/auth/email", &body)
            .await
            .assert_status(202);

        let mail = app.mail.get_latest(&email);
        let direction = if language == "ar" { "rtl" } else { "ltr" };
        let expected = format!("<html lang=\"{language}\" dir=\"{direction}\">");
        assert!(mail.html.contains(&expected), "{language}");
        assert!(mail.html.contains(mail.get_link()) && mail.html.contains(mail.get_code()));
        assert!(
            app.guest
                .get(mail.get_link_path())
                .await
                .text()
                .contains(&expected),
            "{language}"
        );
        subjects.insert(mail.subject);
    }
    assert_eq!(subjects.len(), LANGUAGES.len());
}

#[tokio::test]
async fn pages_follow_the_accept_language_header() {
    let app = TestApp::start().await;

    for (header, expected) in [
        ("nl, de;q=0.5, PT-BR;q=0.8", "pt"),
        ("zh-Hans-CN", "zh"),
        ("nl, *", "en"),
        (";;", "en"),
    ] {
        let request = app
            .guest
            .build_request(Method::GET, "/account/delete")
            .header("accept-language", header);
        let page = Reply::receive(request).await.assert_status(200).text();
        assert!(
            page.contains(&format!("<html lang=\"{expected}\"")),
            "{header}"
        );
    }
}
