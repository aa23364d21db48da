//! Lumela's HTTP API: accounts, media, sync, analysis and community.

pub mod account;
pub mod analysis;
pub mod auth;
pub mod blocking_pool;
pub mod config;
pub mod database;
pub mod domain;
pub mod error;
pub mod http;
pub mod i18n;
pub mod mail;
pub mod media;
pub mod openapi;
pub mod operations;
pub mod pages;
pub mod routes;
pub mod startup;
pub mod state;
pub mod sweeps;
pub mod sync;
pub mod telemetry;
