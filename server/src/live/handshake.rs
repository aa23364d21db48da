//! Authenticates and opens a socket.

use actix_web::error::PayloadError;
use actix_web::http::header;
use actix_web::{FromRequest, HttpRequest, HttpResponse, dev, get, rt, web};
use actix_ws::{MessageStream, Session};
use futures_util::StreamExt;

use super::LiveEvent;
use super::connection::Connection;
use super::viewer::Viewer;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::state::AppState;

const PROTOCOL: &str = "lumela.v1";
const TOKEN_PROTOCOL_PREFIX: &str = "bearer.";
/// For the lifetime of a socket. A client sends only control frames, about 20 kB a day.
const MAX_RECEIVED_BYTES: usize = 64 * 1024;

/// Open the WebSocket for live updates.
///
/// The client offers the subprotocols `lumela.v1` and `bearer.TOKEN`, which keeps the session token
/// out of the URL. Close code 4401 means that the session was revoked.
#[utoipa::path(tag = "stars", security(("session" = [])), responses(
    (status = 101, description = "Each text frame is one event", body = LiveEvent),
    (status = 429, description = "`rate_limited`: 10 sockets an account"),
    (status = 503, description = "`overloaded`"),
))]
#[get("/live")]
pub async fn open_socket(
    state: web::Data<AppState>,
    request: HttpRequest,
    payload: web::Payload,
) -> ApiResult<HttpResponse> {
    let token = get_protocol_token(&request).ok_or_else(|| {
        ApiError::new(
            ErrorCode::Unauthorized,
            "Sec-WebSocket-Protocol header has no bearer.TOKEN entry",
        )
    })?;
    // Subscribing first ensures that no revocation falls between the check and the subscription.
    let changes = state.changes.subscribe();
    let viewer = Viewer::authenticate(&state, token).await?;
    let permit = state.socket_limits.acquire_permit(viewer.user.id)?;
    let (response, session, messages) = upgrade_request(&request, payload)
        .await
        .map_err(|error| ApiError::invalid_request(error.to_string()))?;
    let connection = Connection {
        state,
        viewer,
        session,
        messages,
        changes,
    };
    rt::spawn(async move {
        connection.run().await;
        drop(permit);
    });
    Ok(response)
}

fn get_protocol_token(request: &HttpRequest) -> Option<&str> {
    request
        .headers()
        .get_all(header::SEC_WEBSOCKET_PROTOCOL)
        .filter_map(|value| value.to_str().ok())
        .flat_map(|value| value.split(','))
        .find_map(|protocol| protocol.trim().strip_prefix(TOKEN_PROTOCOL_PREFIX))
}

/// Limits the bytes below the frame decoder, which buffers a frame before it checks its size.
async fn upgrade_request(
    request: &HttpRequest,
    payload: web::Payload,
) -> actix_web::Result<(HttpResponse, Session, MessageStream)> {
    let mut received_bytes = 0;
    let chunks = payload.map(move |chunk| {
        let chunk = chunk?;
        received_bytes += chunk.len();
        if received_bytes > MAX_RECEIVED_BYTES {
            return Err(PayloadError::Overflow);
        }
        Ok(chunk)
    });
    let mut limited_payload = dev::Payload::Stream {
        payload: chunks.boxed_local(),
    };
    let payload = web::Payload::from_request(request, &mut limited_payload).await?;
    actix_ws::handle_with_protocols(request, payload, &[PROTOCOL])
}
