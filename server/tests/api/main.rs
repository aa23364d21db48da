//! Integration tests over real HTTP, PostgreSQL and SMTP. They need only `DATABASE_URL`.

mod scans;
mod support;
