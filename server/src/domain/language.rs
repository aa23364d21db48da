use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

/// ISO 639-1 code of a supported language.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "language_code", rename_all = "lowercase")]
pub enum Language {
    En,
    Ar,
    De,
    Es,
    Fr,
    Hi,
    It,
    Ja,
    Pt,
    Ru,
    Zh,
}
