//! Resources that all handlers of one server instance share.

use sqlx::PgPool;

use crate::analysis::Analyzer;
use crate::auth::{CodeHasher, GoogleVerifier, SessionKeys};
use crate::config::Config;
use crate::database;
use crate::http::rate_limit::ClientRateLimits;
use crate::live::{ChangeBus, SocketLimits};
use crate::mail::Mailer;
use crate::media::MediaStore;
use crate::twins::TwinIndex;

pub struct AppState {
    pub config: Config,
    pub pool: PgPool,
    pub media: MediaStore,
    pub mailer: Mailer,
    pub analyzer: Analyzer,
    pub session_keys: SessionKeys,
    pub code_hasher: CodeHasher,
    pub google: Option<GoogleVerifier>,
    pub rate_limits: ClientRateLimits,
    pub changes: ChangeBus,
    pub socket_limits: SocketLimits,
    pub twin_index: TwinIndex,
}

impl AppState {
    pub async fn new(config: Config) -> anyhow::Result<Self> {
        let pool = database::connect(&config.database).await?;
        let changes = ChangeBus::start(&config.database).await?;
        Ok(Self {
            media: MediaStore::new(pool.clone(), &config.media_location)?,
            mailer: Mailer::new(&config)?,
            analyzer: Analyzer::new()?,
            session_keys: SessionKeys::new(&config.session_secret)?,
            code_hasher: CodeHasher::default(),
            google: config
                .google
                .as_ref()
                .map(GoogleVerifier::new)
                .transpose()?,
            rate_limits: ClientRateLimits::new(config.client_rate_limit_multiplier),
            socket_limits: SocketLimits::default(),
            twin_index: TwinIndex::start(pool.clone(), changes.subscribe()).await?,
            changes,
            pool,
            config,
        })
    }
}
