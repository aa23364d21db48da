//! The rules that a post and a twin profile have in common, since both show a scan to others.

pub mod export;
pub mod quota;

use anyhow::Context;
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::media::{FaceBox, MediaStore};
use crate::sync::{FaceShape, Scan};

pub const IMAGE_HEIGHT: u32 = 1200;
pub const THUMBNAIL_HEIGHT: u32 = 600;

/// Both answers must be true.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Consent {
    /// The user agrees to show the photo to others, under the community rules.
    is_given: bool,
    /// The user confirms being 18 or over.
    is_adult: bool,
}

pub fn require_consent(consent: Option<&Consent>) -> ApiResult<()> {
    if consent.is_some_and(|consent| consent.is_given && consent.is_adult) {
        return Ok(());
    }
    Err(ApiError::new(
        ErrorCode::ConsentRequired,
        "consent.isGiven and consent.isAdult must be true",
    ))
}

/// A saved face scan whose owner has a display name.
pub struct ShareableScan {
    owner_id: Uuid,
    photo_key: Uuid,
    face_box: FaceBox,
    pub beauty_score: u8,
    pub face_shape: FaceShape,
}

impl ShareableScan {
    pub async fn load(
        connection: &mut PgConnection,
        owner_id: Uuid,
        scan_id: Uuid,
    ) -> ApiResult<Self> {
        let row = sqlx::query!(
            "SELECT record, display_name FROM scans JOIN users ON users.id = user_id
            WHERE user_id = $1 AND scans.id = $2",
            owner_id,
            scan_id,
        )
        .fetch_optional(connection)
        .await?
        .ok_or_else(|| {
            ApiError::new(
                ErrorCode::ScanNotFound,
                "scanId is not a saved scan of this account",
            )
        })?;
        if row.display_name.is_none() {
            return Err(ApiError::new(
                ErrorCode::DisplayNameRequired,
                "the account has no displayName",
            ));
        }
        let scan: Scan = serde_json::from_str(&row.record).context("stored scan is invalid")?;
        let face = scan
            .face
            .ok_or_else(|| ApiError::invalid_request("scanId must name a scan of kind face"))?;
        Ok(Self {
            owner_id,
            photo_key: scan.photo_key,
            face_box: FaceBox::from_points(scan.landmarks.iter_points()),
            beauty_score: face.beauty_score.0,
            face_shape: face.face_shape,
        })
    }

    /// Stores a copy of the photo, framed on the face. The caller must not hold a transaction.
    pub async fn create_portrait(&self, media: &MediaStore, max_height: u32) -> ApiResult<Uuid> {
        media
            .create_portrait(self.owner_id, self.photo_key, self.face_box, max_height)
            .await
    }
}
