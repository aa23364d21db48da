//! The event loop of one socket.

use std::time::Duration;

use actix_web::web;
use actix_ws::{CloseCode, Closed, Message, MessageStream, ProtocolError, Session};
use tokio::sync::broadcast::Receiver;
use tokio::sync::broadcast::error::RecvError;
use tokio::time::{Instant, interval_at, timeout};

use super::viewer::Viewer;
use super::{Change, LiveEvent};
use crate::error::ErrorCode;
use crate::state::AppState;

const HEARTBEAT_INTERVAL: Duration = Duration::from_secs(25);
const IDLE_TIMEOUT: Duration = Duration::from_secs(60);
const SEND_TIMEOUT: Duration = Duration::from_secs(10);
const SESSION_REVOKED: CloseCode = CloseCode::Other(4401);

/// An error is the code with which the socket closes.
type StepResult = Result<(), CloseCode>;

pub(super) struct Connection {
    pub state: web::Data<AppState>,
    pub viewer: Viewer,
    pub session: Session,
    pub messages: MessageStream,
    pub changes: Receiver<Change>,
}

impl Connection {
    pub async fn run(mut self) {
        let mut last_message_at = Instant::now();
        let mut heartbeats = interval_at(last_message_at + HEARTBEAT_INTERVAL, HEARTBEAT_INTERVAL);
        let close_code = loop {
            let step = tokio::select! {
                change = self.changes.recv() => self.handle_change(change).await,
                message = self.messages.recv() => {
                    last_message_at = Instant::now();
                    self.handle_message(message).await
                }
                _ = heartbeats.tick() => self.send_heartbeat(last_message_at).await,
            };
            if let Err(close_code) = step {
                break close_code;
            }
        };
        if send_frame(self.session.close(Some(close_code.into())))
            .await
            .is_err()
        {
            tracing::debug!("socket ended without a close frame");
        }
    }

    /// After a gap in the changes the socket closes, so the client reconnects and reloads.
    async fn handle_change(&mut self, change: Result<Change, RecvError>) -> StepResult {
        match change {
            Ok(Change::ShutdownStarted) => Err(CloseCode::Restart),
            Ok(Change::ListenerReconnected) | Err(_) => Err(CloseCode::Again),
            Ok(Change::AccessChanged { user_id }) if user_id == self.viewer.user.id => {
                self.reload_viewer().await
            }
            Ok(change) => match self.viewer.select_event(change) {
                Some(event) => self.send_event(&event).await,
                None => Ok(()),
            },
        }
    }

    async fn reload_viewer(&mut self) -> StepResult {
        self.viewer = Viewer::authenticate(&self.state, &self.viewer.token)
            .await
            .map_err(|error| match error.code {
                ErrorCode::Unauthorized | ErrorCode::AccountDeleted => SESSION_REVOKED,
                _ => {
                    tracing::warn!(cause = ?error.cause, "cannot reload the user of a socket");
                    CloseCode::Again
                }
            })?;
        Ok(())
    }

    async fn handle_message(
        &mut self,
        message: Option<Result<Message, ProtocolError>>,
    ) -> StepResult {
        match message {
            Some(Ok(Message::Ping(bytes))) => send_frame(self.session.pong(&bytes)).await,
            Some(Ok(Message::Pong(_))) => Ok(()),
            Some(Ok(Message::Close(_))) | None => Err(CloseCode::Normal),
            Some(Ok(_)) => Err(CloseCode::Unsupported),
            Some(Err(_)) => Err(CloseCode::Protocol),
        }
    }

    async fn send_heartbeat(&mut self, last_message_at: Instant) -> StepResult {
        if last_message_at.elapsed() > IDLE_TIMEOUT {
            return Err(CloseCode::Away);
        }
        send_frame(self.session.ping(b"")).await?;
        self.send_event(&LiveEvent::Heartbeat).await
    }

    async fn send_event(&mut self, event: &LiveEvent) -> StepResult {
        let text = serde_json::to_string(event).map_err(|_| CloseCode::Error)?;
        send_frame(self.session.text(text)).await
    }
}

/// The outgoing queue is bounded, so a client that does not read makes `sending` time out.
async fn send_frame(sending: impl Future<Output = Result<(), Closed>>) -> StepResult {
    match timeout(SEND_TIMEOUT, sending).await {
        Ok(Ok(())) => Ok(()),
        Ok(Err(Closed)) | Err(_) => Err(CloseCode::Away),
    }
}
