//! Typed settings, read once from environment variables. `.env.example` lists them.

use std::env::{self, VarError};
use std::fmt::Display;
use std::net::IpAddr;
use std::num::{NonZeroU16, NonZeroU32};
use std::path::PathBuf;
use std::str::FromStr;
use std::time::Duration;

use anyhow::{Context, Result, anyhow, bail, ensure};
use ipnet::IpNet;
use lettre::message::Mailbox;
use secrecy::SecretString;
use sqlx::postgres::PgConnectOptions;
use url::Url;

use crate::domain::EmailAddress;

const MIN_SESSION_SECRET_LENGTH: usize = 32;

/// Settings of the HTTP server. It has no `Debug` implementation, so it cannot be logged.
pub struct Config {
    pub database: DatabaseConfig,
    pub bind_address: String,
    /// Base of the links to this server, without a trailing slash.
    pub public_url: String,
    /// Base of the links into the app, with a trailing slash.
    pub app_url: String,
    pub session_secret: SecretString,
    pub smtp_url: SecretString,
    pub mail_from: Mailbox,
    pub contact_email: EmailAddress,
    pub media_location: MediaLocation,
    pub cors_allowed_origins: Vec<String>,
    pub google: Option<GoogleConfig>,
    pub trusted_proxies: Vec<IpNet>,
    pub client_rate_limit_multiplier: NonZeroU32,
    pub body_idle_timeout: Duration,
}

impl Config {
    /// Fails with a message that names the missing or invalid variable.
    pub fn from_environment() -> Result<Self> {
        let body_idle_seconds: NonZeroU16 = read_or("BODY_IDLE_TIMEOUT_SECONDS", "10")?;
        Ok(Self {
            database: DatabaseConfig::from_environment()?,
            bind_address: read_or("BIND_ADDRESS", "127.0.0.1:8080")?,
            public_url: read_public_url()?,
            app_url: read_app_url()?,
            session_secret: read_session_secret()?,
            smtp_url: read_smtp_url()?,
            mail_from: read_required("MAIL_FROM")?,
            contact_email: read_required("CONTACT_EMAIL")?,
            media_location: MediaLocation::from_environment()?,
            cors_allowed_origins: read_list("CORS_ALLOWED_ORIGINS", parse_origin)?,
            google: GoogleConfig::from_environment()?,
            trusted_proxies: read_list("TRUSTED_PROXIES", parse_network)?,
            client_rate_limit_multiplier: read_or("CLIENT_RATE_LIMIT_MULTIPLIER", "1")?,
            body_idle_timeout: Duration::from_secs(body_idle_seconds.get().into()),
        })
    }
}

pub struct DatabaseConfig {
    pub connect_options: PgConnectOptions,
    pub pool_size: NonZeroU32,
}

impl DatabaseConfig {
    pub fn from_environment() -> Result<Self> {
        Ok(Self {
            connect_options: read_required("DATABASE_URL")?,
            pool_size: read_or("DATABASE_POOL_SIZE", "10")?,
        })
    }
}

pub enum MediaLocation {
    Directory(PathBuf),
    S3Bucket(String),
}

impl MediaLocation {
    pub fn from_environment() -> Result<Self> {
        Ok(read_optional("MEDIA_URL")?.unwrap_or_else(|| Self::Directory("media".into())))
    }
}

impl FromStr for MediaLocation {
    type Err = anyhow::Error;

    fn from_str(text: &str) -> Result<Self> {
        let url = Url::parse(text)?;
        match (url.scheme(), url.host_str(), url.to_file_path()) {
            ("file", None, Ok(directory)) => Ok(Self::Directory(directory)),
            ("s3", Some(bucket), _) if url.path().len() <= 1 => Ok(Self::S3Bucket(bucket.into())),
            _ => bail!("expected file:///DIRECTORY or s3://BUCKET"),
        }
    }
}

#[derive(Clone)]
pub struct GoogleConfig {
    pub client_id: String,
    pub issuer: String,
    pub jwks_url: Url,
    pub authorization_url: Url,
}

impl GoogleConfig {
    fn from_environment() -> Result<Option<Self>> {
        let Some(client_id) = read_optional("GOOGLE_CLIENT_ID")? else {
            return Ok(None);
        };
        Ok(Some(Self {
            client_id,
            issuer: read_or("GOOGLE_ISSUER", "https://accounts.google.com")?,
            jwks_url: read_or(
                "GOOGLE_JWKS_URL",
                "https://www.googleapis.com/oauth2/v3/certs",
            )?,
            authorization_url: read_or(
                "GOOGLE_AUTHORIZATION_URL",
                "https://accounts.google.com/o/oauth2/v2/auth",
            )?,
        }))
    }
}

fn read_public_url() -> Result<String> {
    let url: Url = read_required("PUBLIC_URL")?;
    ensure!(
        matches!(url.scheme(), "http" | "https"),
        "PUBLIC_URL must start with https:// or http://"
    );
    Ok(url.as_str().trim_end_matches('/').to_owned())
}

fn read_app_url() -> Result<String> {
    let mut url = String::from(read_or::<Url>("APP_URL", "lumela://")?);
    if !url.ends_with('/') {
        url.push('/');
    }
    Ok(url)
}

fn read_session_secret() -> Result<SecretString> {
    let secret: String = read_required("SESSION_SECRET")?;
    ensure!(
        secret.len() >= MIN_SESSION_SECRET_LENGTH,
        "SESSION_SECRET must have at least {MIN_SESSION_SECRET_LENGTH} characters"
    );
    Ok(secret.into())
}

fn read_smtp_url() -> Result<SecretString> {
    let url: Url = read_required("SMTP_URL")?;
    let requires_tls = url.scheme() == "smtps" || url.query() == Some("tls=required");
    let host = url.host_str().unwrap_or_default().trim_matches(['[', ']']);
    let is_loopback = host == "localhost" || host.parse().is_ok_and(|ip: IpAddr| ip.is_loopback());
    ensure!(
        requires_tls || is_loopback,
        "SMTP_URL must use smtps:// or ?tls=required unless its host is loopback"
    );
    Ok(String::from(url).into())
}

fn parse_origin(text: &str) -> Result<String> {
    let origin = Url::parse(text)?.origin();
    ensure!(origin.is_tuple(), "expected an http or https origin");
    Ok(origin.ascii_serialization())
}

/// Accepts CIDR notation or a single address.
fn parse_network(text: &str) -> Result<IpNet> {
    if text.contains('/') {
        Ok(text.parse()?)
    } else {
        Ok(text.parse::<IpAddr>()?.into())
    }
}

fn parse_variable<T: FromStr<Err: Display>>(name: &str, value: &str) -> Result<T> {
    value
        .parse()
        .map_err(|error| anyhow!("{name} is invalid: {error}"))
}

/// An empty variable counts as unset.
fn read_optional<T: FromStr<Err: Display>>(name: &str) -> Result<Option<T>> {
    match env::var(name) {
        Ok(value) if !value.is_empty() => parse_variable(name, &value).map(Some),
        Ok(_) | Err(VarError::NotPresent) => Ok(None),
        Err(VarError::NotUnicode(_)) => bail!("{name} is not valid UTF-8"),
    }
}

fn read_required<T: FromStr<Err: Display>>(name: &str) -> Result<T> {
    read_optional(name)?.with_context(|| format!("{name} is not set"))
}

fn read_or<T: FromStr<Err: Display>>(name: &str, default: &str) -> Result<T> {
    read_optional(name)?.map_or_else(|| parse_variable(name, default), Ok)
}

fn read_list<T>(name: &str, parse_item: fn(&str) -> Result<T>) -> Result<Vec<T>> {
    read_or::<String>(name, "")?
        .split(',')
        .map(str::trim)
        .filter(|item| !item.is_empty())
        .map(|item| parse_item(item).with_context(|| format!("{name} has the invalid item {item}")))
        .collect()
}
