//! A client of the live-update socket.

use std::time::Duration;

use futures_util::StreamExt;
use serde_json::Value;
use tokio::net::TcpStream;
use tokio_tungstenite::tungstenite::client::ClientRequestBuilder;
use tokio_tungstenite::tungstenite::{Error, Message};
use tokio_tungstenite::{MaybeTlsStream, WebSocketStream, connect_async};

use super::ServerProcess;

/// Ends a failing test that would otherwise wait forever.
const RECEIVE_TIMEOUT: Duration = Duration::from_secs(60);

pub struct Socket(pub WebSocketStream<MaybeTlsStream<TcpStream>>);

impl Socket {
    /// Fails with the status of a refused handshake.
    pub async fn connect(server: &ServerProcess, token: &str) -> Result<Self, u16> {
        let url = format!("{}/live", server.url.replacen("http", "ws", 1));
        let request = ClientRequestBuilder::new(url.parse().unwrap())
            .with_sub_protocol("lumela.v1")
            .with_sub_protocol(format!("bearer.{token}"));
        match connect_async(request).await {
            Ok((stream, response)) => {
                assert_eq!(response.headers()["sec-websocket-protocol"], "lumela.v1");
                Ok(Self(stream))
            }
            Err(Error::Http(response)) => Err(response.status().as_u16()),
            Err(error) => panic!("handshake failed: {error}"),
        }
    }

    pub async fn receive_event(&mut self) -> Value {
        serde_json::from_str(self.receive_message().await.to_text().unwrap()).unwrap()
    }

    pub async fn receive_close_code(&mut self) -> u16 {
        match self.receive_message().await {
            Message::Close(Some(frame)) => frame.code.into(),
            message => panic!("expected a close frame, got {message:?}"),
        }
    }

    /// Skips heartbeats.
    async fn receive_message(&mut self) -> Message {
        let receiving = async {
            loop {
                match self.0.next().await.unwrap().unwrap() {
                    Message::Ping(_) => {}
                    Message::Text(text) if text.contains("heartbeat") => {}
                    message => return message,
                }
            }
        };
        tokio::time::timeout(RECEIVE_TIMEOUT, receiving)
            .await
            .unwrap()
    }
}
