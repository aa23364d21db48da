//! Verifies Google ID tokens against Google's published keys.

use std::time::{Duration, Instant};

use anyhow::anyhow;
use jsonwebtoken::jwk::JwkSet;
use jsonwebtoken::{Algorithm, DecodingKey, Validation};
use serde::Deserialize;
use tokio::sync::Mutex;
use url::Url;

use crate::config::GoogleConfig;
use crate::domain::EmailAddress;
use crate::error::{ApiError, ApiResult, ErrorCode};

const FETCH_TIMEOUT: Duration = Duration::from_secs(5);
const KEY_LIFETIME: Duration = Duration::from_secs(3600);
/// Keeps tokens with unknown key IDs from causing one fetch each.
const MIN_FETCH_INTERVAL: Duration = Duration::from_secs(5);
const CLOCK_SKEW_SECONDS: u64 = 10;

#[derive(Deserialize)]
pub(super) struct GoogleClaims {
    pub sub: String,
    pub nonce: String,
    pub exp: i64,
    email: Option<String>,
    #[serde(default)]
    email_verified: bool,
    /// The Google Workspace domain.
    hd: Option<String>,
}

impl GoogleClaims {
    /// Returns the address only if Google hosts it. Any other may have changed owner since Google
    /// verified it.
    pub fn get_authoritative_email(&self) -> Option<EmailAddress> {
        let email: EmailAddress = self.email.as_deref()?.parse().ok()?;
        let is_hosted = email.as_str().ends_with("@gmail.com") || self.hd.is_some();
        (self.email_verified && is_hosted).then_some(email)
    }
}

#[derive(Default)]
struct KeyCache {
    keys: Option<(JwkSet, Instant)>,
    last_fetch_at: Option<Instant>,
}

impl KeyCache {
    fn get_fresh_keys(&self) -> Option<&JwkSet> {
        let (keys, fetched_at) = self.keys.as_ref()?;
        (fetched_at.elapsed() < KEY_LIFETIME).then_some(keys)
    }
}

pub struct GoogleVerifier {
    client: reqwest::Client,
    jwks_url: Url,
    validation: Validation,
    cache: Mutex<KeyCache>,
}

impl GoogleVerifier {
    pub fn new(config: &GoogleConfig) -> anyhow::Result<Self> {
        let mut validation = Validation::new(Algorithm::RS256);
        validation.set_required_spec_claims(&["sub", "iss", "aud", "exp"]);
        validation.set_audience(&[&config.client_id]);
        // Google issues tokens both with and without the scheme.
        validation.set_issuer(&[&config.issuer, config.issuer.trim_start_matches("https://")]);
        validation.leeway = CLOCK_SKEW_SECONDS;
        Ok(Self {
            client: reqwest::Client::builder().timeout(FETCH_TIMEOUT).build()?,
            jwks_url: config.jwks_url.clone(),
            validation,
            cache: Mutex::default(),
        })
    }

    /// Checks the signature, issuer, audience and expiry. The caller checks the nonce.
    pub(super) async fn verify_token(&self, id_token: &str) -> ApiResult<GoogleClaims> {
        let header = jsonwebtoken::decode_header(id_token).map_err(create_invalid_token_error)?;
        let key_id = header
            .kid
            .ok_or_else(|| create_invalid_token_error("no key ID"))?;
        let key = self.get_key(&key_id).await?;
        let token = jsonwebtoken::decode(id_token, &key, &self.validation)
            .map_err(create_invalid_token_error)?;
        Ok(token.claims)
    }

    async fn get_key(&self, key_id: &str) -> ApiResult<DecodingKey> {
        let mut cache = self.cache.lock().await;
        let is_cached = cache
            .get_fresh_keys()
            .is_some_and(|keys| keys.find(key_id).is_some());
        let may_fetch = cache
            .last_fetch_at
            .is_none_or(|time| time.elapsed() >= MIN_FETCH_INTERVAL);
        if !is_cached && may_fetch {
            let outcome = self.fetch_keys().await;
            cache.last_fetch_at = Some(Instant::now());
            cache.keys = Some((outcome.map_err(create_outage_error)?, Instant::now()));
        }
        let keys = cache
            .get_fresh_keys()
            .ok_or_else(|| create_outage_error(anyhow!("the last fetch failed")))?;
        let key = keys
            .find(key_id)
            .ok_or_else(|| create_invalid_token_error("unknown key ID"))?;
        DecodingKey::from_jwk(key).map_err(create_invalid_token_error)
    }

    async fn fetch_keys(&self) -> anyhow::Result<JwkSet> {
        let response = self.client.get(self.jwks_url.clone()).send().await?;
        Ok(response.error_for_status()?.json().await?)
    }
}

pub(super) fn create_invalid_token_error(reason: impl std::fmt::Display) -> ApiError {
    ApiError::new(
        ErrorCode::GoogleTokenInvalid,
        format!("idToken is refused: {reason}"),
    )
}

fn create_outage_error(cause: anyhow::Error) -> ApiError {
    ApiError::unavailable(ErrorCode::ServiceUnavailable, "Google's key set", cause)
}
