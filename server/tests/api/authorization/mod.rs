//! Calls every route of `openapi.json` as each kind of caller.

mod cases;

use std::collections::BTreeSet;

use serde_json::{Value, json};

use crate::support::fixtures::encode_jpeg;
use crate::support::{Client, Reply, TestApp};
use cases::Owner;

const PUBLIC_ROUTES: &[&str] = &[
    "GET /health",
    "GET /config",
    "POST /ai/analyze",
    "POST /auth/email",
    "GET /auth/link",
    "POST /auth/verify",
    "GET /auth/google/callback",
    "POST /auth/google",
    "GET /account/delete",
    "POST /account/delete",
    "GET /account/delete/confirm",
    "POST /account/delete/confirm",
];

async fn call_route(client: &Client, route: &str, parameter: &str, body: &Value) -> Reply {
    if route == "POST /media" {
        return client.upload(encode_jpeg(8, 8)).await;
    }
    let (method, pattern) = route.split_once(' ').unwrap();
    let segments: Vec<_> = pattern
        .split('/')
        .map(|segment| {
            if segment.starts_with('{') {
                parameter
            } else {
                segment
            }
        })
        .collect();
    let request = client.build_request(method.parse().unwrap(), &segments.join("/"));
    Reply::receive(if body.is_null() {
        request
    } else {
        request.json(body)
    })
    .await
}

async fn assert_all_refused(owner: &Owner, client: &Client, expected_code: &str) {
    for case in owner.build_cases() {
        let reply = call_route(client, case.route, &case.parameter, &case.body).await;
        assert_eq!(reply.status, 401, "{}", case.route);
        assert_eq!(
            reply.json()["error"]["code"],
            expected_code,
            "{}",
            case.route
        );
    }
}

fn list_documented_routes(is_protected: bool) -> BTreeSet<String> {
    let document: Value = serde_json::from_str(include_str!("../../../openapi.json")).unwrap();
    let mut routes = BTreeSet::new();
    for (path, operations) in document["paths"].as_object().unwrap() {
        for (method, operation) in operations.as_object().unwrap() {
            if operation.get("security").is_some() == is_protected {
                routes.insert(format!("{} {path}", method.to_uppercase()));
            }
        }
    }
    routes
}

#[tokio::test]
async fn tables_list_every_documented_route() {
    let app = TestApp::start().await;
    let cases = Owner::create(&app).await.build_cases();

    let protected_routes = cases.iter().map(|case| case.route.to_owned()).collect();
    assert_eq!(list_documented_routes(true), protected_routes);
    assert_eq!(
        list_documented_routes(false),
        PUBLIC_ROUTES
            .iter()
            .map(|&route| route.to_owned())
            .collect()
    );
}

#[tokio::test]
async fn public_routes_answer_every_caller_alike() {
    let app = TestApp::start().await;
    let (user, revoked_user) = (app.create_user().await, app.create_user().await);
    revoked_user
        .client
        .post("/auth/sign-out", &json!({}))
        .await
        .assert_status(204);

    for route in PUBLIC_ROUTES {
        let expected = call_route(&app.guest, route, "", &Value::Null).await.status;
        assert!(matches!(expected, 200 | 400), "{route} answered {expected}");
        for client in [&user.client, &revoked_user.client] {
            assert_eq!(
                call_route(client, route, "", &Value::Null).await.status,
                expected,
                "{route}"
            );
        }
    }
}

#[tokio::test]
async fn protected_routes_refuse_anonymous_callers() {
    let app = TestApp::start().await;

    assert_all_refused(&Owner::create(&app).await, &app.guest, "unauthorized").await;
}

#[tokio::test]
async fn protected_routes_refuse_a_revoked_token() {
    let app = TestApp::start().await;
    let owner = Owner::create(&app).await;

    owner
        .user
        .client
        .post("/auth/sign-out", &json!({}))
        .await
        .assert_status(204);

    assert_all_refused(&owner, &owner.user.client, "unauthorized").await;
}

#[tokio::test]
async fn protected_routes_refuse_a_token_with_another_signature() {
    let app = TestApp::start().await;
    let owner = Owner::create(&app).await;
    let other_token = app.create_user().await.token;
    let (message, _) = owner.user.token.rsplit_once('.').unwrap();
    let (_, signature) = other_token.rsplit_once('.').unwrap();

    assert_all_refused(
        &owner,
        &app.guest.with_token(&format!("{message}.{signature}")),
        "unauthorized",
    )
    .await;
}

#[tokio::test]
async fn protected_routes_refuse_a_deleted_account_whose_address_is_reused() {
    let app = TestApp::start().await;
    let owner = Owner::create(&app).await;

    owner.user.client.delete("/me").await.assert_status(204);
    app.sign_in(&owner.user.email).await;

    assert_all_refused(&owner, &owner.user.client, "account_deleted").await;
}

#[tokio::test]
async fn another_user_neither_reads_nor_changes_the_owners_data() {
    let app = TestApp::start().await;
    let owner = Owner::create(&app).await;
    let expected = owner.export_data().await;
    let scan_id = owner.scan["id"].as_str().unwrap();
    let private_values = [
        &owner.user.email,
        scan_id,
        &owner.upload_key,
        "private note",
        "calm",
    ];

    for case in owner.build_cases() {
        let other_user = app.create_user().await;
        let reply = call_route(&other_user.client, case.route, &case.parameter, &case.body).await;

        assert_eq!(reply.status, case.other_user_status, "{}", case.route);
        assert!(
            !private_values
                .iter()
                .any(|value| reply.text().contains(value)),
            "{}",
            case.route
        );
        assert_eq!(owner.export_data().await, expected, "{}", case.route);
    }
}
