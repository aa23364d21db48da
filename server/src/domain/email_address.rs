use std::str::FromStr;

use serde::Deserialize;
use utoipa::ToSchema;

const MAX_BYTES: usize = 254;

/// An e-mail address. Surrounding whitespace and letter case are ignored.
#[derive(Clone, Deserialize, ToSchema)]
#[serde(try_from = "String")]
#[schema(value_type = String)]
pub struct EmailAddress(lettre::Address);

#[derive(Debug, thiserror::Error)]
#[error("email must be a valid address of at most {MAX_BYTES} bytes")]
pub struct InvalidEmailAddress;

impl EmailAddress {
    pub fn as_str(&self) -> &str {
        self.0.as_ref()
    }

    pub fn to_mailbox(&self) -> lettre::message::Mailbox {
        self.0.clone().into()
    }
}

impl FromStr for EmailAddress {
    type Err = InvalidEmailAddress;

    fn from_str(text: &str) -> Result<Self, Self::Err> {
        let normalized = text.trim().to_lowercase();
        // Quoted local parts and address literals would give one mailbox several spellings.
        let has_forbidden_character = normalized.chars().any(|character| {
            character.is_control() || character.is_whitespace() || "\"[:".contains(character)
        });
        if normalized.len() > MAX_BYTES || has_forbidden_character {
            return Err(InvalidEmailAddress);
        }
        normalized
            .parse()
            .map(Self)
            .map_err(|_| InvalidEmailAddress)
    }
}

impl TryFrom<String> for EmailAddress {
    type Error = InvalidEmailAddress;

    fn try_from(text: String) -> Result<Self, Self::Error> {
        text.parse()
    }
}
