//! Integration tests over real HTTP, PostgreSQL and SMTP. They need only `DATABASE_URL`.

mod account;
mod account_deletion;
mod analysis;
mod authorization;
mod community;
mod email_sign_in;
mod google_sign_in;
mod localization;
mod media;
mod moods;
mod notes;
mod operations;
mod recovery;
mod request_limits;
mod scans;
mod sessions;
mod support;
