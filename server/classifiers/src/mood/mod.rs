//! Mood from the expression network and the shape of the eyelids.

mod rules;

use std::array;
use std::error::Error;
use std::sync::Arc;

use rten::{LoadError, Model, RunOptions, ThreadPool};
use rten_tensor::NdTensor;
use rten_tensor::prelude::*;
use serde::{Deserialize, Serialize};
use thiserror::Error;
use utoipa::ToSchema;

use crate::crop::{FaceCrop, Viewport};
use crate::error::Rejection;
use crate::landmarks::{Point, get_bounds, get_distance};
use rules::{EyeApertures, select_mood};

const INPUT_SIDE: usize = 112;
/// Side of the network's input, as a multiple of the longer side of the landmark box.
const INPUT_BOX_SCALE: f32 = 1.15;
const EYE_CORNERS: [[usize; 2]; 2] = [[33, 133], [263, 362]];
const EYELIDS: [[usize; 2]; 2] = [[159, 145], [386, 374]];
/// As a fraction of the distance between the outer eye corners; a real eye is near 0.3.
const MIN_EYE_WIDTH: f32 = 0.1;

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum MoodLabel {
    Happy,
    Calm,
    Tired,
    Surprised,
    Serious,
    Playful,
}

#[derive(Debug, Clone, Copy, PartialEq, Serialize, Deserialize, ToSchema)]
pub struct MoodResult {
    pub label: MoodLabel,
    /// Strength of the evidence for the label. It is not a calibrated probability.
    #[schema(minimum = 0, maximum = 1)]
    pub confidence: f64,
}

#[derive(Debug, Error)]
pub enum MoodError {
    #[error(transparent)]
    Rejected(#[from] Rejection),
    #[error("inference of face_expression.onnx failed")]
    Inference(#[source] Box<dyn Error + Send + Sync>),
}

/// The expression network. Load it once and share it between threads.
pub struct MoodClassifier {
    model: Model,
    thread_pool: Arc<ThreadPool>,
}

impl MoodClassifier {
    /// Loads the embedded model. All inferences together use at most `thread_count` threads.
    pub fn load(thread_count: usize) -> Result<Self, LoadError> {
        Ok(Self {
            model: Model::load_static_slice(include_bytes!("../../models/face_expression.onnx"))?,
            thread_pool: Arc::new(ThreadPool::with_num_threads(thread_count.max(1))),
        })
    }

    /// Returns the mood of the face in `crop`.
    ///
    /// # Errors
    /// `Rejected` when the landmarks do not describe two eyes inside the image.
    pub fn classify(&self, crop: &FaceCrop) -> Result<MoodResult, MoodError> {
        let aligned = crop.align_to_eyes()?;
        let points = crop.project_landmarks(&aligned);
        let eye_apertures = measure_eye_apertures(&points)?;
        let input = build_input(crop, &aligned, &points);
        let expressions = self.run_network(input).map_err(MoodError::Inference)?;
        Ok(select_mood(expressions.into(), eye_apertures))
    }

    fn run_network(
        &self,
        input: NdTensor<f32, 4>,
    ) -> Result<[f32; 7], Box<dyn Error + Send + Sync>> {
        let options = RunOptions::default().with_thread_pool(Some(self.thread_pool.clone()));
        let output = self.model.run_one(input.into(), Some(options))?;
        let probabilities: NdTensor<f32, 2> = output.try_into()?;
        Ok(probabilities.to_vec().as_slice().try_into()?)
    }
}

/// `points` must be aligned to the eyes.
fn measure_eye_apertures(points: &[Point]) -> Result<EyeApertures, Rejection> {
    let measure_span = |[from, to]: [usize; 2]| get_distance(points[from], points[to]);
    let [right_width, left_width] = EYE_CORNERS.map(measure_span);
    if right_width.min(left_width) < MIN_EYE_WIDTH {
        return Err(Rejection::EyesNotVisible);
    }
    Ok(EYELIDS.map(|lids| 2.0 * measure_span(lids) / (right_width + left_width)))
}

/// Returns the levelled square around the landmark box as NHWC sRGB levels, 0 to 255.
fn build_input(crop: &FaceCrop, aligned: &Viewport, points: &[Point]) -> NdTensor<f32, 4> {
    let [low, high] = get_bounds(points);
    let side = INPUT_BOX_SCALE * (high[0] - low[0]).max(high[1] - low[1]);
    let origin = array::from_fn(|axis| (low[axis] + high[axis] - side) / 2.0);
    let viewport = aligned.reframe(origin, side / INPUT_SIDE as f32);
    let pixels = crop.resample(
        &viewport,
        [INPUT_SIDE; 2],
        &array::from_fn(|level| level as f32),
    );
    NdTensor::from_data([1, INPUT_SIDE, INPUT_SIDE, 3], pixels.into_flattened())
}
