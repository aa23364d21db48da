//! In-memory load limits per client address. Limits that protect an account are in PostgreSQL.

use std::net::IpAddr;
use std::num::NonZeroU32;

use actix_web::body::MessageBody;
use actix_web::dev::{ServiceRequest, ServiceResponse};
use actix_web::http::Method;
use actix_web::middleware::Next;
use actix_web::{Error, web};
use anyhow::Context;
use governor::clock::Clock;
use governor::{DefaultKeyedRateLimiter, Quota, RateLimiter};

use super::client_address::resolve_client_address;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::state::AppState;

const SIGN_IN_REQUESTS_PER_MINUTE: NonZeroU32 = NonZeroU32::new(20).unwrap();
const IMAGE_REQUESTS_PER_MINUTE: NonZeroU32 = NonZeroU32::new(120).unwrap();
const OTHER_REQUESTS_PER_MINUTE: NonZeroU32 = NonZeroU32::new(3000).unwrap();

type ClientLimiter = DefaultKeyedRateLimiter<IpAddr>;

pub struct ClientRateLimits {
    sign_in: ClientLimiter,
    analysis: ClientLimiter,
    upload: ClientLimiter,
    other: ClientLimiter,
}

impl ClientRateLimits {
    pub fn new(multiplier: NonZeroU32) -> Self {
        let create_limiter = |per_minute: NonZeroU32| {
            RateLimiter::keyed(Quota::per_minute(per_minute.saturating_mul(multiplier)))
        };
        Self {
            sign_in: create_limiter(SIGN_IN_REQUESTS_PER_MINUTE),
            analysis: create_limiter(IMAGE_REQUESTS_PER_MINUTE),
            upload: create_limiter(IMAGE_REQUESTS_PER_MINUTE),
            other: create_limiter(OTHER_REQUESTS_PER_MINUTE),
        }
    }

    /// Bounds memory by dropping the clients whose allowance is full again.
    pub fn evict_idle_clients(&self) {
        for limiter in [&self.sign_in, &self.analysis, &self.upload, &self.other] {
            limiter.retain_recent();
            limiter.shrink_to_fit();
        }
    }

    fn select_limiter(&self, method: &Method, path: &str) -> &ClientLimiter {
        match (method, path) {
            (
                &Method::POST,
                "/auth/email" | "/auth/verify" | "/auth/google" | "/account/delete",
            ) => &self.sign_in,
            (&Method::POST, "/ai/analyze") => &self.analysis,
            (&Method::POST, "/media") => &self.upload,
            _ => &self.other,
        }
    }
}

/// Answers 429 before the body is read.
pub async fn limit_request_rate(
    state: web::Data<AppState>,
    request: ServiceRequest,
    next: Next<impl MessageBody + 'static>,
) -> Result<ServiceResponse<impl MessageBody>, Error> {
    match check_rate(&state, &request) {
        Ok(()) => Ok(next.call(request).await?.map_into_left_body()),
        Err(error) => Ok(request.error_response(error).map_into_right_body()),
    }
}

fn check_rate(state: &AppState, request: &ServiceRequest) -> ApiResult<()> {
    let peer = request
        .peer_addr()
        .context("connection has no peer address")?;
    let client =
        resolve_client_address(peer.ip(), request.headers(), &state.config.trusted_proxies);
    // `match_info` holds the percent-decoded path, which is the one that the router matches.
    let limiter = state
        .rate_limits
        .select_limiter(request.method(), request.match_info().as_str());
    limiter.check_key(&client).map_err(|refusal| {
        ApiError::new(
            ErrorCode::RateLimited,
            "too many requests from this client address",
        )
        .with_retry_after(refusal.wait_time_from(limiter.clock().now()))
    })
}
