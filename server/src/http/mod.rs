//! Request handling that applies to every route.

pub mod body_timeout;
pub mod client_address;
pub mod extractor_config;
pub mod rate_limit;
