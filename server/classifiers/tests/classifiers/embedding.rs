use lumela_classifiers::{
    EMBEDDING_DIMENSIONS, Embedding, InputError, estimate_attractiveness, transform_twin_embedding,
};
use rand::rngs::StdRng;
use rand::{Rng, SeedableRng};
use serde_json::Value;

const ATTRACTIVENESS_HEAD: &str = include_str!("../../models/attractiveness_head.json");
const TWIN_TRANSFORM: &str = include_str!("../../models/twin_transform.json");

fn read_vector(json: &str, key: &str) -> Vec<f32> {
    serde_json::from_value(serde_json::from_str::<Value>(json).unwrap()[key].take()).unwrap()
}

/// Returns the mean face plus `scale` times `direction`.
fn offset_mean(direction: &[f32], scale: f32) -> Embedding {
    let mean = read_vector(TWIN_TRANSFORM, "mean");
    let values = mean
        .iter()
        .zip(direction)
        .map(|(mean, step)| mean + scale * step);
    values.collect::<Vec<_>>().try_into().unwrap()
}

fn draw_direction(rng: &mut StdRng) -> Vec<f32> {
    (0..EMBEDDING_DIMENSIONS)
        .map(|_| rng.random_range(-1.0..1.0))
        .collect()
}

fn compute_similarity(left: &Embedding, right: &Embedding) -> f32 {
    let [left, right] = [left, right].map(transform_twin_embedding);
    left.iter().zip(right).map(|(a, b)| a * b).sum()
}

#[test]
fn the_model_files_match_the_embedding_length() {
    assert_eq!(
        read_vector(ATTRACTIVENESS_HEAD, "weights").len(),
        EMBEDDING_DIMENSIONS
    );
    assert_eq!(
        read_vector(TWIN_TRANSFORM, "mean").len(),
        EMBEDDING_DIMENSIONS
    );
}

#[test]
fn attractiveness_rises_along_the_weights_and_is_clamped() {
    let weights = read_vector(ATTRACTIVENESS_HEAD, "weights");
    let squared_norm: f32 = weights.iter().map(|weight| weight * weight).sum();
    let estimates = [-200.0, 0.0, 10.0, 200.0]
        .map(|points| estimate_attractiveness(&offset_mean(&weights, points / squared_norm)));
    assert!((55..=75).contains(&estimates[1]), "{estimates:?}");
    assert_eq!(estimates, [0, estimates[1], estimates[1] + 10, 100]);
}

#[test]
fn every_twin_embedding_has_unit_length() {
    let mut rng = StdRng::seed_from_u64(1);
    let zero = Embedding::try_from(vec![0.0; EMBEDDING_DIMENSIONS]).unwrap();
    let scales = [0.0, 1e-7, 1e-5, 1e-3, 0.05, 9.0].repeat(20);
    let embeddings = scales
        .iter()
        .map(|&scale| offset_mean(&draw_direction(&mut rng), scale));
    for embedding in embeddings.chain([zero]) {
        let similarity = compute_similarity(&embedding, &embedding);
        assert!((similarity - 1.0).abs() < 1e-2, "{similarity}");
    }
}

#[test]
fn unrelated_faces_are_not_twins() {
    let mut rng = StdRng::seed_from_u64(2);
    for _ in 0..100 {
        let [left, right] = [(); 2].map(|()| offset_mean(&draw_direction(&mut rng), 0.08));
        assert!(compute_similarity(&left, &right) < 0.6);
    }
}

#[test]
fn an_embedding_of_another_length_is_invalid() {
    let error = Embedding::try_from(vec![0.1; 127]).unwrap_err();
    assert_eq!(
        error.to_string(),
        "embedding must have 128 elements, got 127"
    );
}

#[test]
fn an_embedding_with_an_unbounded_value_is_invalid() {
    for value in [f32::NAN, f32::INFINITY, -1e30] {
        let result = Embedding::try_from(vec![value; EMBEDDING_DIMENSIONS]);
        assert!(matches!(result, Err(InputError::Range { .. })), "{value}");
    }
}
