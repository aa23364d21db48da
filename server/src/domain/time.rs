//! Dates and times, limited to a range that PostgreSQL and JavaScript both represent.

use std::ops::RangeInclusive;

use chrono::{DateTime, Datelike, NaiveDate, SecondsFormat, SubsecRound, Utc};
use serde::{Deserialize, Serialize, Serializer};
use utoipa::ToSchema;

const YEARS: RangeInclusive<i32> = 1900..=2200;

/// RFC 3339 time in the years 1900 to 2200. Responses use UTC with milliseconds.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Deserialize, ToSchema, sqlx::Type)]
#[serde(try_from = "DateTime<Utc>")]
#[sqlx(transparent)]
pub struct Timestamp(pub DateTime<Utc>);

impl TryFrom<DateTime<Utc>> for Timestamp {
    type Error = String;

    fn try_from(time: DateTime<Utc>) -> Result<Self, String> {
        check_year(time.year())?;
        Ok(Self(time.trunc_subsecs(3)))
    }
}

/// Matches JavaScript's `toISOString`, so clients can compare times as strings.
impl Serialize for Timestamp {
    fn serialize<S: Serializer>(&self, serializer: S) -> Result<S::Ok, S::Error> {
        serializer.serialize_str(&self.0.to_rfc3339_opts(SecondsFormat::Millis, true))
    }
}

/// `YYYY-MM-DD` in the years 1900 to 2200, without a time zone.
#[derive(Clone, Copy, Serialize, Deserialize, ToSchema)]
#[serde(try_from = "NaiveDate")]
pub struct CalendarDate(pub NaiveDate);

impl TryFrom<NaiveDate> for CalendarDate {
    type Error = String;

    fn try_from(date: NaiveDate) -> Result<Self, String> {
        check_year(date.year())?;
        Ok(Self(date))
    }
}

fn check_year(year: i32) -> Result<(), String> {
    if YEARS.contains(&year) {
        Ok(())
    } else {
        Err(format!(
            "year must be from {} to {}, got {year}",
            YEARS.start(),
            YEARS.end()
        ))
    }
}
