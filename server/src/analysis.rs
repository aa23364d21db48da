//! The classifiers over HTTP. Nothing of a request is stored or logged.

use std::sync::Arc;

use actix_web::{post, web};
use anyhow::Context;
use base64::prelude::{BASE64_STANDARD, Engine};
use lumela_classifiers::{
    ANALYSIS_VERSION, Embedding, FaceCrop, Landmarks, MoodClassifier, MoodError, MoodResult,
    Rejection, SkinResult, analyze_skin, estimate_attractiveness,
};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::blocking_pool::{BlockingPool, get_thread_count};
use crate::domain;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::state::AppState;

const QUEUE_LENGTH: usize = 32;

#[derive(Deserialize, ToSchema)]
#[serde(tag = "kind", rename_all = "lowercase")]
enum AnalysisRequest {
    Attractiveness {
        /// The output of the app's face embedding model.
        #[schema(value_type = Vec<f32>, min_items = 128, max_items = 128)]
        embedding: Embedding,
    },
    Skin(FacePhoto),
    Mood(FacePhoto),
}

#[derive(Deserialize, ToSchema)]
struct FacePhoto {
    /// Base64 JPEG: a levelled square of 768 pixels, 1.3 times the landmarks' bounding box.
    image: String,
    #[schema(value_type = domain::Landmarks)]
    landmarks: Landmarks,
}

impl FacePhoto {
    fn decode(&self) -> ApiResult<FaceCrop> {
        let jpeg = BASE64_STANDARD
            .decode(&self.image)
            .map_err(|error| ApiError::invalid_request(format!("image is not base64: {error}")))?;
        Ok(FaceCrop::decode(&jpeg, &self.landmarks)?)
    }
}

/// Has the one result that the request's `kind` names.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct AnalysisResponse {
    analysis_version: i32,
    #[serde(flatten)]
    result: AnalysisResult,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "lowercase")]
enum AnalysisResult {
    /// From 0 to 100.
    Attractiveness(u8),
    Skin(SkinResult),
    Mood(MoodResult),
}

pub struct Analyzer {
    mood_classifier: Arc<MoodClassifier>,
    pool: BlockingPool,
}

impl Analyzer {
    pub fn new() -> anyhow::Result<Self> {
        let classifier =
            MoodClassifier::load(get_thread_count()).context("cannot load the mood model")?;
        Ok(Self {
            mood_classifier: Arc::new(classifier),
            pool: BlockingPool::with_queue_length(QUEUE_LENGTH),
        })
    }

    async fn analyze(&self, request: AnalysisRequest) -> ApiResult<AnalysisResult> {
        match request {
            // One dot product, so it does not wait in the queue of images.
            AnalysisRequest::Attractiveness { embedding } => Ok(AnalysisResult::Attractiveness(
                estimate_attractiveness(&embedding),
            )),
            AnalysisRequest::Skin(photo) => {
                self.pool
                    .run(move || Ok(AnalysisResult::Skin(analyze_skin(&photo.decode()?)?)))
                    .await?
            }
            AnalysisRequest::Mood(photo) => {
                let classifier = self.mood_classifier.clone();
                self.pool
                    .run(move || Ok(AnalysisResult::Mood(classifier.classify(&photo.decode()?)?)))
                    .await?
            }
        }
    }
}

impl From<Rejection> for ApiError {
    fn from(rejection: Rejection) -> Self {
        let code = match rejection {
            Rejection::UnreadableImage => ErrorCode::UnreadableImage,
            Rejection::SkinNotVisible => ErrorCode::SkinNotVisible,
            Rejection::PhotoGreyscale => ErrorCode::PhotoGreyscale,
            Rejection::PhotoOverexposed => ErrorCode::PhotoOverexposed,
            Rejection::PhotoTooDark => ErrorCode::PhotoTooDark,
            Rejection::PhotoBlurred => ErrorCode::PhotoBlurred,
            Rejection::LightUneven => ErrorCode::LightUneven,
            Rejection::GlassesDetected => ErrorCode::GlassesDetected,
            Rejection::EyesNotVisible => ErrorCode::EyesNotVisible,
        };
        Self::new(code, rejection.to_string())
    }
}

impl From<MoodError> for ApiError {
    fn from(error: MoodError) -> Self {
        match error {
            MoodError::Rejected(rejection) => rejection.into(),
            error => anyhow::Error::new(error).into(),
        }
    }
}

/// Analyse a face. It needs no session.
#[utoipa::path(tag = "analysis", responses(
    (status = 200, description = "The result", body = AnalysisResponse),
    (status = 422, description = "The photo is refused, with the reason as its code. A retry gives the same result."),
    (status = 429, description = "`rate_limited`"),
    (status = 503, description = "`overloaded`"),
))]
#[post("/ai/analyze")]
pub async fn analyze_face(
    state: web::Data<AppState>,
    body: web::Json<AnalysisRequest>,
) -> ApiResult<web::Json<AnalysisResponse>> {
    let result = state.analyzer.analyze(body.into_inner()).await?;
    Ok(web::Json(AnalysisResponse {
        analysis_version: ANALYSIS_VERSION,
        result,
    }))
}
