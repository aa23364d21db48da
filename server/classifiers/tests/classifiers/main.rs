//! Tests of the public API, on crops of the repository's public-domain portraits.

mod embedding;
mod inputs;
mod mood;
mod portrait;
mod skin_metrics;
mod skin_rejections;
