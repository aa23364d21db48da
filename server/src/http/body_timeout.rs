//! Ends request bodies that arrive too slowly. Actix's own timeout covers the headers only.

use std::io;
use std::time::Duration;

use actix_web::body::MessageBody;
use actix_web::dev::{Payload, ServiceRequest, ServiceResponse};
use actix_web::error::PayloadError;
use actix_web::http::Method;
use actix_web::middleware::Next;
use actix_web::{Error, HttpMessage, web};
use futures_util::{StreamExt, stream};
use tokio::time::{Instant, timeout_at};

use crate::state::AppState;

/// The whole body must arrive within this multiple of the idle timeout.
const TOTAL_TIMEOUT_FACTOR: u32 = 6;

pub async fn limit_body_duration(
    state: web::Data<AppState>,
    mut request: ServiceRequest,
    next: Next<impl MessageBody>,
) -> Result<ServiceResponse<impl MessageBody>, Error> {
    // The payload of a GET is read only as a WebSocket, which may stay open indefinitely.
    if request.method() != Method::GET {
        let payload = add_timeouts(request.take_payload(), state.config.body_idle_timeout);
        request.set_payload(payload);
    }
    next.call(request).await
}

fn add_timeouts(payload: Payload, idle_timeout: Duration) -> Payload {
    let deadline = Instant::now() + idle_timeout * TOTAL_TIMEOUT_FACTOR;
    let chunks = stream::try_unfold(payload, move |mut payload| async move {
        let chunk = timeout_at(deadline.min(Instant::now() + idle_timeout), payload.next())
            .await
            .map_err(|_| PayloadError::Io(io::ErrorKind::TimedOut.into()))?;
        Ok(chunk.transpose()?.map(|bytes| (bytes, payload)))
    });
    Payload::Stream {
        payload: chunks.boxed_local(),
    }
}

#[cfg(test)]
mod tests {
    use futures_util::TryStreamExt;

    use super::*;

    #[tokio::test]
    async fn ends_an_endless_body_that_is_never_idle() {
        let chunks = stream::repeat(()).then(|()| async {
            tokio::time::sleep(Duration::from_millis(5)).await;
            Ok(web::Bytes::from_static(b" "))
        });
        let payload = Payload::Stream {
            payload: chunks.boxed_local(),
        };

        let outcome: Result<Vec<_>, _> = add_timeouts(payload, Duration::from_millis(50))
            .try_collect()
            .await;

        assert!(
            matches!(outcome, Err(PayloadError::Io(error)) if error.kind() == io::ErrorKind::TimedOut)
        );
    }
}
