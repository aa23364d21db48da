//! Validated input types. Deserialising one is its validation, so handlers receive only valid values.

mod email_address;
mod language;
mod numbers;
mod text;
mod time;

pub use email_address::EmailAddress;
pub use language::Language;
pub use numbers::*;
pub use text::{DisplayName, NoteText};
pub use time::{CalendarDate, Timestamp};
