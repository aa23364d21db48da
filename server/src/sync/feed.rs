//! The page format that the three change feeds share.

use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};

use super::StoredRecord;

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct FeedQuery {
    /// The `cursor` of the previous page. Omit it to start from the beginning.
    #[serde(default)]
    #[param(required = false)]
    pub cursor: i64,
}

pub struct ChangeRow {
    pub id: String,
    pub revision: i64,
    pub record: Option<String>,
}

/// Changes in revision order. `T` is the record type in the OpenAPI document.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ChangePage<T> {
    #[schema(inline)]
    changes: Vec<Change<T>>,
    cursor: i64,
    has_more: bool,
}

#[derive(Serialize, ToSchema)]
struct Change<T> {
    /// The record's ID, or the date of a mood.
    id: String,
    #[schema(inline)]
    record: ChangedRecord<T>,
}

/// Null when the record was deleted.
// utoipa omits the null from the schema of a generic `Option<T>`.
#[derive(Serialize, ToSchema)]
#[serde(untagged)]
enum ChangedRecord<T> {
    Saved(T),
    Deleted,
}

impl ChangePage<StoredRecord> {
    /// Builds a page from a query whose limit was `page_size + 1`.
    pub fn from_rows(mut rows: Vec<ChangeRow>, query: &FeedQuery, page_size: i64) -> Self {
        let has_more = rows.len() > page_size as usize;
        rows.truncate(page_size as usize);
        Self {
            cursor: rows.last().map_or(query.cursor, |row| row.revision),
            changes: rows
                .into_iter()
                .map(|row| Change {
                    id: row.id,
                    record: row
                        .record
                        .map(StoredRecord)
                        .map_or(ChangedRecord::Deleted, ChangedRecord::Saved),
                })
                .collect(),
            has_more,
        }
    }
}
