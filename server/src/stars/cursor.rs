//! Keyset pagination of posts.

use chrono::{DateTime, Utc};
use serde::Deserialize;
use utoipa::IntoParams;

use crate::domain::Timestamp;

const PAGE_SIZE: usize = 20;
/// One extra row shows whether another page follows.
pub const QUERY_LIMIT: i64 = PAGE_SIZE as i64 + 1;

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct PageQuery {
    /// The `nextCursor` of the previous page. Omit it for the first page.
    #[param(value_type = Option<String>)]
    pub cursor: Option<Cursor>,
}

/// The sort key of the last post of a page. Only the ranking by likes reads the first two fields.
#[derive(Clone, Copy, Debug, Default, PartialEq, Deserialize)]
#[serde(try_from = "String")]
pub struct Cursor {
    /// When the first page was read.
    pub started_at: DateTime<Utc>,
    pub like_count: i32,
    pub sequence_number: i64,
}

impl Cursor {
    pub fn from_sequence_number(sequence_number: i64) -> Self {
        Self {
            sequence_number,
            ..Self::default()
        }
    }

    fn encode(self) -> String {
        let microseconds = self.started_at.timestamp_micros();
        format!(
            "{microseconds}_{}_{}",
            self.like_count, self.sequence_number
        )
    }

    fn decode(text: &str) -> Option<Self> {
        let mut parts = text.splitn(3, '_');
        let started_at = DateTime::from_timestamp_micros(parts.next()?.parse().ok()?)?;
        Timestamp::try_from(started_at).ok()?;
        Some(Self {
            started_at,
            like_count: parts.next()?.parse().ok()?,
            sequence_number: parts.next()?.parse().ok()?,
        })
    }
}

impl TryFrom<String> for Cursor {
    type Error = &'static str;

    fn try_from(text: String) -> Result<Self, Self::Error> {
        Self::decode(&text).ok_or("cursor is not the nextCursor of a page")
    }
}

/// Splits the rows of a query whose limit was `QUERY_LIMIT` into a page and its `nextCursor`.
pub fn split_page<T>(
    mut rows: Vec<T>,
    build_cursor: impl FnOnce(&T) -> Cursor,
) -> (Vec<T>, Option<String>) {
    let next_cursor = (rows.len() > PAGE_SIZE).then(|| build_cursor(&rows[PAGE_SIZE - 1]).encode());
    rows.truncate(PAGE_SIZE);
    (rows, next_cursor)
}
