//! Summaries of pixel values. Each returns 0 for no values.

pub(super) fn compute_mean(values: &[f32]) -> f32 {
    values.iter().sum::<f32>() / values.len().max(1) as f32
}

pub(super) fn compute_median(mut values: Vec<f32>) -> f32 {
    if values.is_empty() {
        return 0.0;
    }
    let middle = values.len() / 2;
    *values.select_nth_unstable_by(middle, f32::total_cmp).1
}

/// Returns the mean of the values that rank between two quantiles.
pub(super) fn compute_quantile_mean(mut values: Vec<f32>, quantiles: [f32; 2]) -> f32 {
    values.sort_unstable_by(f32::total_cmp);
    let [start, end] = quantiles.map(|quantile| (quantile * values.len() as f32) as usize);
    compute_mean(&values[start..end])
}
