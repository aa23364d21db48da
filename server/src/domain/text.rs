//! Text that users write. Lengths count user-perceived characters (grapheme clusters).

use std::ops::RangeInclusive;

use serde::{Deserialize, Serialize};
use unicode_segmentation::UnicodeSegmentation;
use utoipa::ToSchema;

/// Fits the longest emoji sequence, and bounds a stack of combining marks.
const MAX_GRAPHEME_BYTES: usize = 64;

/// 3 to 24 user-perceived characters on one line. Surrounding whitespace is removed.
#[derive(Deserialize, ToSchema)]
#[serde(try_from = "String")]
pub struct DisplayName(String);

impl DisplayName {
    pub fn as_str(&self) -> &str {
        &self.0
    }
}

impl TryFrom<String> for DisplayName {
    type Error = String;

    fn try_from(text: String) -> Result<Self, String> {
        let name = text.trim();
        check_length("displayName", name, 3..=24)?;
        if name
            .chars()
            .any(|character| character.is_control() || is_layout_control(character))
        {
            return Err("displayName must not contain control characters".into());
        }
        Ok(Self(name.to_owned()))
    }
}

/// 1 to 200 user-perceived characters. Surrounding whitespace is removed.
#[derive(Serialize, Deserialize, ToSchema)]
#[serde(try_from = "String")]
pub struct NoteText(String);

impl TryFrom<String> for NoteText {
    type Error = String;

    fn try_from(text: String) -> Result<Self, String> {
        let note = text.trim();
        check_length("text", note, 1..=200)?;
        if note.contains('\0') {
            return Err("text must not contain NUL characters".into());
        }
        Ok(Self(note.to_owned()))
    }
}

/// Line separators and bidirectional overrides, which would rearrange the text around a name.
fn is_layout_control(character: char) -> bool {
    matches!(character, '\u{2028}'..='\u{202e}' | '\u{2066}'..='\u{2069}')
}

fn check_length(field: &str, text: &str, range: RangeInclusive<usize>) -> Result<(), String> {
    let (min, max) = (*range.start(), *range.end());
    let graphemes: Vec<_> = text.graphemes(true).take(max + 1).collect();
    if !range.contains(&graphemes.len()) {
        return Err(format!("{field} must have {min} to {max} characters"));
    }
    if graphemes
        .iter()
        .any(|grapheme| grapheme.len() > MAX_GRAPHEME_BYTES)
    {
        return Err(format!(
            "{field} has a character of more than {MAX_GRAPHEME_BYTES} bytes"
        ));
    }
    Ok(())
}
