//! The second half of an e-mail sign-in: exchanging the link or the code for a session.

use actix_web::{post, web};
use serde::Deserialize;
use utoipa::ToSchema;

use super::credentials::{CodeVerifier, LinkToken, SignInCode};
use super::email_requests::{EmailRequest, Purpose, find_by_token, lock_address};
use super::session::{Session, create_session};
use crate::domain::{EmailAddress, Language};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::state::AppState;

const MAX_WRONG_CODES_PER_DAY: i64 = 10;

/// Holds either `token`, or both `email` and `code`.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct VerifyRequest {
    code_verifier: CodeVerifier,
    token: Option<LinkToken>,
    email: Option<EmailAddress>,
    code: Option<SignInCode>,
}

/// Exchange a sign-in link or code for a session.
///
/// It succeeds once per sign-in, and creates the account if the address has none. After a resend,
/// every link works, and only the newest code.
#[utoipa::path(tag = "auth", responses(
    (status = 200, description = "Signed in", body = Session),
    (status = 400, description = "`sign_in_expired`, `wrong_code`, `code_disabled`, `wrong_device`"),
))]
#[post("/auth/verify")]
pub async fn verify_sign_in(
    state: web::Data<AppState>,
    body: web::Json<VerifyRequest>,
) -> ApiResult<web::Json<Session>> {
    let body = body.into_inner();
    let challenge = body.code_verifier.to_challenge();
    let request = match (body.token, body.email, body.code) {
        (Some(token), None, None) => check_link(&state, &token, &challenge).await?,
        (None, Some(email), Some(code)) => check_code(&state, &email, code, &challenge).await?,
        _ => {
            return Err(ApiError::invalid_request(
                "body must have either token, or email and code",
            ));
        }
    };
    redeem_request(&state, request).await.map(web::Json)
}

async fn check_link(
    state: &AppState,
    token: &LinkToken,
    challenge: &str,
) -> ApiResult<EmailRequest> {
    let request = find_by_token(&state.pool, Purpose::SignIn, token)
        .await?
        .ok_or_else(create_expired_error)?;
    if request.code_challenge.as_deref() != Some(challenge) {
        return Err(ApiError::new(
            ErrorCode::WrongDevice,
            "codeVerifier belongs to another sign-in",
        ));
    }
    Ok(request)
}

async fn check_code(
    state: &AppState,
    email: &EmailAddress,
    code: SignInCode,
    challenge: &str,
) -> ApiResult<EmailRequest> {
    let mut transaction = lock_address(&state.pool, email.as_str()).await?;
    let newest = sqlx::query!(
        r#"SELECT token_hash, language AS "language: Language", code_hash AS "code_hash!"
        FROM email_requests WHERE email = $1 AND code_challenge = $2 AND expires_at > now()
        ORDER BY created_at DESC LIMIT 1"#,
        email.as_str(),
        challenge,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(create_expired_error)?;
    // The attempt is committed before the comparison, so parallel guesses cannot exceed the limit.
    let attempt_id = sqlx::query_scalar!(
        "INSERT INTO code_attempts (email) SELECT $1
        WHERE (SELECT count(*) FROM code_attempts WHERE email = $1 AND created_at > now() - interval '1 day') < $2
        RETURNING id",
        email.as_str(),
        MAX_WRONG_CODES_PER_DAY,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(|| {
        let message = format!("address had {MAX_WRONG_CODES_PER_DAY} wrong codes in a day; use the link");
        ApiError::new(ErrorCode::CodeDisabled, message)
    })?;
    transaction.commit().await?;

    let is_correct = state.code_hasher.verify_code(code, &newest.code_hash).await;
    if matches!(is_correct, Ok(false)) {
        return Err(ApiError::new(
            ErrorCode::WrongCode,
            "code does not match the newest e-mail",
        ));
    }
    // Neither a correct code nor an overloaded hasher counts as a wrong code.
    sqlx::query!("DELETE FROM code_attempts WHERE id = $1", attempt_id)
        .execute(&state.pool)
        .await?;
    is_correct?;
    Ok(EmailRequest {
        token_hash: newest.token_hash,
        email: email.as_str().to_owned(),
        language: newest.language,
        code_challenge: Some(challenge.to_owned()),
    })
}

/// Consumes `request` together with its resends, and signs its address in.
async fn redeem_request(state: &AppState, request: EmailRequest) -> ApiResult<Session> {
    let mut transaction = lock_address(&state.pool, &request.email).await?;
    // The no-op update makes RETURNING yield an existing row too. It also locks the user before
    // the requests, which is the order of an account deletion.
    let user_id = sqlx::query_scalar!(
        "INSERT INTO users (email, language) VALUES ($1, $2)
        ON CONFLICT (email) DO UPDATE SET language = users.language RETURNING id",
        request.email,
        request.language as Language,
    )
    .fetch_one(&mut *transaction)
    .await?;
    let consumed_hashes = sqlx::query_scalar!(
        "DELETE FROM email_requests WHERE email = $1 AND code_challenge = $2 RETURNING token_hash",
        request.email,
        request.code_challenge,
    )
    .fetch_all(&mut *transaction)
    .await?;
    if !consumed_hashes.contains(&request.token_hash) {
        return Err(create_expired_error());
    }
    let session = create_session(&mut transaction, &state.session_keys, user_id).await?;
    transaction.commit().await?;
    Ok(session)
}

fn create_expired_error() -> ApiError {
    ApiError::new(
        ErrorCode::SignInExpired,
        "sign-in is expired, already used or unknown",
    )
}
