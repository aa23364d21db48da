//! Receives PostgreSQL's notifications and broadcasts them within this instance.

use std::time::Duration;

use anyhow::Context;
use serde::Deserialize;
use sqlx::PgPool;
use sqlx::postgres::{PgListener, PgPoolOptions};
use tokio::signal::unix::{SignalKind, signal};
use tokio::sync::broadcast::{self, Receiver, Sender};
use uuid::Uuid;

use crate::config::DatabaseConfig;

const CHANNEL: &str = "changes";
/// All subscribers share one buffer of this length. One that falls further behind gets `Lagged`.
const BUFFER_LENGTH: usize = 4096;
const RECONNECT_DELAY: Duration = Duration::from_secs(1);

#[derive(Clone, Copy, Deserialize)]
#[serde(tag = "type", rename_all = "snake_case")]
pub enum Change {
    PostCreated {
        post_id: Uuid,
        author_id: Uuid,
    },
    PostRestored {
        post_id: Uuid,
        author_id: Uuid,
    },
    PostUnavailable {
        post_id: Uuid,
        author_id: Uuid,
    },
    ModerationChanged,
    /// A session, the role or a block of the user changed.
    AccessChanged {
        user_id: Uuid,
    },
    TwinProfileChanged {
        user_id: Uuid,
    },
    /// Notifications may have been lost.
    #[serde(skip)]
    ListenerReconnected,
    #[serde(skip)]
    ShutdownStarted,
}

pub struct ChangeBus(Sender<Change>);

impl ChangeBus {
    /// Returns once it is listening, on one connection outside the request pool.
    pub async fn start(config: &DatabaseConfig) -> anyhow::Result<Self> {
        let pool = PgPoolOptions::new()
            .max_connections(1)
            .connect_lazy_with(config.connect_options.clone());
        let listener = connect_listener(&pool)
            .await
            .context("cannot listen for database notifications")?;
        let sender = Sender::new(BUFFER_LENGTH);
        tokio::spawn(forward_notifications(pool, listener, sender.clone()));

        // Open sockets would otherwise delay a graceful shutdown until its timeout.
        let mut termination = signal(SignalKind::terminate())?;
        let shutdown_sender = sender.clone();
        tokio::spawn(async move {
            termination.recv().await;
            publish_change(&shutdown_sender, Change::ShutdownStarted);
        });
        Ok(Self(sender))
    }

    pub fn subscribe(&self) -> Receiver<Change> {
        self.0.subscribe()
    }
}

fn publish_change(sender: &Sender<Change>, change: Change) {
    if let Err(broadcast::error::SendError(_)) = sender.send(change) {
        tracing::debug!("a change has no subscriber");
    }
}

async fn connect_listener(pool: &PgPool) -> sqlx::Result<PgListener> {
    let mut listener = PgListener::connect_with(pool).await?;
    listener.eager_reconnect(false);
    listener.listen(CHANNEL).await?;
    Ok(listener)
}

async fn forward_notifications(pool: PgPool, mut listener: PgListener, sender: Sender<Change>) {
    loop {
        match listener.try_recv().await {
            Ok(Some(notification)) => match serde_json::from_str(notification.payload()) {
                Ok(change) => publish_change(&sender, change),
                Err(error) => tracing::warn!("notification has an unknown payload: {error}"),
            },
            disconnection => {
                tracing::warn!(error = ?disconnection.err(), "notification listener is disconnected");
                drop(listener);
                listener = reconnect_listener(&pool).await;
                publish_change(&sender, Change::ListenerReconnected);
            }
        }
    }
}

async fn reconnect_listener(pool: &PgPool) -> PgListener {
    loop {
        match connect_listener(pool).await {
            Ok(listener) => return listener,
            Err(error) => tracing::warn!("cannot reconnect the notification listener: {error}"),
        }
        tokio::time::sleep(RECONNECT_DELAY).await;
    }
}
