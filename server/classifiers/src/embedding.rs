//! The two linear models on the face embedding.

use std::array;
use std::sync::LazyLock;

use serde::Deserialize;

use crate::error::{InputError, validate_length, validate_range};

pub const EMBEDDING_DIMENSIONS: usize = 128;

/// The network's outputs are below 1 in magnitude; the bound keeps every sum finite.
const VALUE_RANGE: [f32; 2] = [-10.0, 10.0];
/// A shorter residual is rounding error and has no direction.
const MIN_RESIDUAL_NORM: f32 = 1e-4;

type Vector = [f32; EMBEDDING_DIMENSIONS];

/// The raw output of the app's face embedding network.
#[derive(Debug, Clone, Deserialize)]
#[serde(try_from = "Vec<f32>")]
pub struct Embedding(Box<Vector>);

impl TryFrom<Vec<f32>> for Embedding {
    type Error = InputError;

    fn try_from(values: Vec<f32>) -> Result<Self, InputError> {
        let values = validate_length("embedding", values)?;
        validate_range("embedding", values.as_slice(), VALUE_RANGE)?;
        Ok(Self(values))
    }
}

#[derive(Deserialize)]
struct AttractivenessHead {
    weights: Vec<f32>,
    bias: f32,
}

#[derive(Deserialize)]
struct TwinTransform {
    mean: Vec<f32>,
    /// Cosine similarity of two faces whose residuals are orthogonal.
    offset: f32,
}

static ATTRACTIVENESS_HEAD: LazyLock<AttractivenessHead> = LazyLock::new(|| {
    serde_json::from_str(include_str!("../models/attractiveness_head.json"))
        .expect("attractiveness_head.json must hold weights and bias")
});

static TWIN_TRANSFORM: LazyLock<TwinTransform> = LazyLock::new(|| {
    serde_json::from_str(include_str!("../models/twin_transform.json"))
        .expect("twin_transform.json must hold mean and offset")
});

/// Returns the predicted rating, from 0 to 100.
pub fn estimate_attractiveness(embedding: &Embedding) -> u8 {
    let AttractivenessHead { weights, bias } = &*ATTRACTIVENESS_HEAD;
    let estimate = compute_dot_product(weights, embedding.0.as_slice()) + bias;
    estimate.clamp(0.0, 100.0).round() as u8
}

/// Returns the unit vector that Twin Finder stores: the dot product of two is their similarity.
///
/// Raw embeddings share a large mean, so any two strangers have a cosine near 0.84. The result
/// keeps the part orthogonal to that mean and adds back a fixed share of the mean's direction.
pub fn transform_twin_embedding(embedding: &Embedding) -> [f32; EMBEDDING_DIMENSIONS] {
    let TwinTransform { mean, offset } = &*TWIN_TRANSFORM;
    let mean_norm = compute_dot_product(mean, mean).sqrt();
    let axis: Vector = array::from_fn(|index| mean[index] / mean_norm);
    let projection = compute_dot_product(embedding.0.as_slice(), &axis);
    let residual: Vector = array::from_fn(|index| embedding.0[index] - projection * axis[index]);
    let residual_norm = compute_dot_product(&residual, &residual).sqrt();
    if residual_norm < MIN_RESIDUAL_NORM {
        return axis;
    }
    let residual_scale = (1.0 - offset).sqrt() / residual_norm;
    array::from_fn(|index| residual_scale * residual[index] + offset.sqrt() * axis[index])
}

fn compute_dot_product(left: &[f32], right: &[f32]) -> f32 {
    left.iter().zip(right).map(|(a, b)| a * b).sum()
}
