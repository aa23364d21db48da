//! Sign-in with Google.

use actix_web::http::StatusCode;
use actix_web::{HttpResponse, get, post, web};
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::credentials::CodeVerifier;
use super::google_verifier::{GoogleClaims, create_invalid_token_error};
use super::session::{Session, create_session};
use crate::domain::{EmailAddress, Language};
use crate::error::ApiResult;
use crate::i18n::{BrowserLanguage, get_catalog};
use crate::pages::{Action, Page};
use crate::state::AppState;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct GoogleSignInRequest {
    /// Its `nonce` is the SHA-256 of `codeVerifier`, as lowercase hexadecimal.
    id_token: String,
    code_verifier: CodeVerifier,
    language: Language,
}

/// Show the page that hands Google's response to the app.
///
/// Google cannot redirect to a custom scheme on Android. The response is in the URL fragment, so it
/// does not reach the server here.
#[utoipa::path(tag = "auth", responses(
    (status = 200, description = "Page that opens the app", body = String, content_type = "text/html"),
))]
#[get("/auth/google/callback")]
pub async fn show_google_callback_page(
    state: web::Data<AppState>,
    BrowserLanguage(language): BrowserLanguage,
) -> ApiResult<HttpResponse> {
    let catalog = get_catalog(language);
    let url = format!("{}google-callback", state.config.app_url);
    Page::new(
        catalog,
        &catalog.google_page,
        Action::ForwardFragment { url },
    )
    .respond(StatusCode::OK)
}

/// Exchange a Google ID token for a session.
///
/// It succeeds once per nonce, and creates the account if there is none.
#[utoipa::path(tag = "auth", responses(
    (status = 200, description = "Signed in", body = Session),
    (status = 400, description = "`google_token_invalid`"),
    (status = 503, description = "`service_unavailable`"),
))]
#[post("/auth/google")]
pub async fn sign_in_with_google(
    state: web::Data<AppState>,
    body: web::Json<GoogleSignInRequest>,
) -> ApiResult<web::Json<Session>> {
    let verifier = state
        .google
        .as_ref()
        .ok_or_else(|| create_invalid_token_error("Google is not configured"))?;
    let claims = verifier.verify_token(&body.id_token).await?;
    if claims.nonce != body.code_verifier.to_challenge() {
        return Err(create_invalid_token_error(
            "nonce does not match codeVerifier",
        ));
    }
    let mut transaction = state.pool.begin().await?;
    // The row outlives the token by more than the accepted clock skew.
    let redemption = sqlx::query!(
        "INSERT INTO redeemed_google_nonces (nonce, expires_at)
        VALUES ($1, to_timestamp($2::bigint) + interval '5 minutes') ON CONFLICT DO NOTHING",
        claims.nonce,
        claims.exp,
    )
    .execute(&mut *transaction)
    .await?;
    if redemption.rows_affected() == 0 {
        return Err(create_invalid_token_error("nonce was already used"));
    }
    let user_id = find_or_create_user(&mut transaction, &claims, body.language).await?;
    let session = create_session(&mut transaction, &state.session_keys, user_id).await?;
    transaction.commit().await?;
    Ok(web::Json(session))
}

async fn find_or_create_user(
    connection: &mut PgConnection,
    claims: &GoogleClaims,
    language: Language,
) -> sqlx::Result<Uuid> {
    // Serialises the first sign-ins of one subject, which has no row to lock yet.
    sqlx::query!(
        "SELECT FROM pg_advisory_xact_lock(hashtextextended($1, 1))",
        claims.sub
    )
    .execute(&mut *connection)
    .await?;
    let existing_id = sqlx::query_scalar!(
        "SELECT id FROM users WHERE google_subject = $1 FOR KEY SHARE",
        claims.sub
    )
    .fetch_optional(&mut *connection)
    .await?;
    if let Some(user_id) = existing_id {
        return Ok(user_id);
    }
    let email = claims.get_authoritative_email();
    match upsert_user(connection, &claims.sub, email.as_ref(), language).await {
        // The address belongs to another Google account, so the new account gets none.
        Err(sqlx::Error::RowNotFound) => upsert_user(connection, &claims.sub, None, language).await,
        outcome => outcome,
    }
}

/// Creates a user, or links `subject` to the user who has `email` and no Google account.
async fn upsert_user(
    connection: &mut PgConnection,
    subject: &str,
    email: Option<&EmailAddress>,
    language: Language,
) -> sqlx::Result<Uuid> {
    sqlx::query_scalar!(
        "INSERT INTO users (google_subject, email, language) VALUES ($1, $2, $3)
        ON CONFLICT (email) DO UPDATE SET google_subject = $1 WHERE users.google_subject IS NULL
        RETURNING id",
        subject,
        email.map(EmailAddress::as_str),
        language as Language,
    )
    .fetch_one(connection)
    .await
}
