//! Assembles and runs the HTTP server.

use actix_cors::Cors;
use actix_web::http::header;
use actix_web::middleware::{DefaultHeaders, ErrorHandlers, from_fn};
use actix_web::{App, HttpResponse, HttpServer, web};
use anyhow::Context;
use tracing_actix_web::TracingLogger;
use utoipa_actix_web::AppExt;

use crate::config::Config;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::http::body_timeout::limit_body_duration;
use crate::http::extractor_config::{configure_extractors, wrap_extractor_error};
use crate::http::rate_limit::limit_request_rate;
use crate::routes::register_routes;
use crate::state::AppState;
use crate::sweeps;
use crate::telemetry::RequestSpan;

const SHUTDOWN_TIMEOUT_SECONDS: u64 = 15;
const CORS_MAX_AGE_SECONDS: usize = 3600;

/// Serves until a signal arrives. SIGTERM lets the requests in progress finish.
pub async fn serve(config: Config) -> anyhow::Result<()> {
    let state = web::Data::new(AppState::new(config).await?);
    let worker_state = state.clone();
    let server = HttpServer::new(move || {
        App::new()
            .app_data(worker_state.clone())
            .configure(configure_extractors)
            .into_utoipa_app()
            .configure(register_routes)
            .into_app()
            .default_service(web::to(reject_unknown_route))
            // The last middleware is the outermost.
            .wrap(ErrorHandlers::new().default_handler_client(wrap_extractor_error))
            .wrap(from_fn(limit_body_duration))
            .wrap(from_fn(limit_request_rate))
            .wrap(build_default_headers())
            .wrap(build_cors(&worker_state.config.cors_allowed_origins))
            .wrap(TracingLogger::<RequestSpan>::new())
    })
    .tcp_nodelay(true)
    .shutdown_timeout(SHUTDOWN_TIMEOUT_SECONDS)
    .bind(&state.config.bind_address)
    .with_context(|| {
        format!(
            "cannot listen on BIND_ADDRESS {}",
            state.config.bind_address
        )
    })?;

    let mut scheduler = sweeps::start_scheduler(state.clone()).await?;
    for address in server.addrs() {
        tracing::info!("listening on http://{address}");
    }
    server.run().await?;
    scheduler.shutdown().await?;
    Ok(())
}

async fn reject_unknown_route() -> ApiResult<HttpResponse> {
    Err(ApiError::new(
        ErrorCode::NotFound,
        "no route has this method and path",
    ))
}

fn build_default_headers() -> DefaultHeaders {
    DefaultHeaders::new()
        .add((header::CACHE_CONTROL, "no-store"))
        .add((header::REFERRER_POLICY, "no-referrer"))
        .add((header::X_CONTENT_TYPE_OPTIONS, "nosniff"))
}

fn build_cors(allowed_origins: &[String]) -> Cors {
    allowed_origins
        .iter()
        .fold(Cors::default(), |cors, origin| cors.allowed_origin(origin))
        .allow_any_method()
        .allow_any_header()
        .expose_headers([header::RETRY_AFTER])
        .max_age(CORS_MAX_AGE_SECONDS)
}
