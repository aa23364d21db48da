//! Exact nearest-neighbour search over unit vectors, free of HTTP and SQL.

use std::collections::{HashMap, HashSet};

use anyhow::Context;
use lumela_classifiers::EMBEDDING_DIMENSIONS;
use uuid::Uuid;

/// Independent sums, which the compiler turns into SIMD instructions.
const LANE_COUNT: usize = 16;

pub type Vector = [f32; EMBEDDING_DIMENSIONS];

pub fn parse_vector(values: &[f32]) -> anyhow::Result<Vector> {
    values
        .try_into()
        .context("stored embedding has the wrong length")
}

/// Returns the cosine similarity of two unit vectors.
pub fn compute_similarity(left: &Vector, right: &Vector) -> f32 {
    let mut sums = [0.0; LANE_COUNT];
    let (left_chunks, _) = left.as_chunks::<LANE_COUNT>();
    let (right_chunks, _) = right.as_chunks::<LANE_COUNT>();
    for (left, right) in left_chunks.iter().zip(right_chunks) {
        for lane in 0..LANE_COUNT {
            sums[lane] += left[lane] * right[lane];
        }
    }
    sums.iter().sum()
}

/// One vector per user, in contiguous memory.
#[derive(Default)]
pub struct VectorTable {
    vectors: Vec<Vector>,
    user_ids: Vec<Uuid>,
    index_by_user_id: HashMap<Uuid, usize>,
}

impl VectorTable {
    pub fn upsert(&mut self, user_id: Uuid, vector: Vector) {
        if let Some(&index) = self.index_by_user_id.get(&user_id) {
            self.vectors[index] = vector;
        } else {
            self.index_by_user_id.insert(user_id, self.vectors.len());
            self.vectors.push(vector);
            self.user_ids.push(user_id);
        }
    }

    pub fn remove(&mut self, user_id: Uuid) {
        let Some(index) = self.index_by_user_id.remove(&user_id) else {
            return;
        };
        self.vectors.swap_remove(index);
        self.user_ids.swap_remove(index);
        if let Some(&moved_user_id) = self.user_ids.get(index) {
            self.index_by_user_id.insert(moved_user_id, index);
        }
    }

    /// Returns the `count` users whose vectors are most similar to `query`, the closest first.
    pub fn find_nearest(
        &self,
        query: &Vector,
        count: usize,
        excluded: &HashSet<Uuid>,
    ) -> Vec<Uuid> {
        let mut nearest: Vec<(f32, Uuid)> = Vec::with_capacity(count + 1);
        let mut threshold = f32::NEG_INFINITY;
        for (vector, user_id) in self.vectors.iter().zip(&self.user_ids) {
            let similarity = compute_similarity(query, vector);
            if similarity > threshold && !excluded.contains(user_id) {
                let index = nearest.partition_point(|&(other, _)| other >= similarity);
                nearest.insert(index, (similarity, *user_id));
                if nearest.len() > count {
                    threshold = nearest.remove(count).0;
                }
            }
        }
        nearest.into_iter().map(|(_, user_id)| user_id).collect()
    }
}

#[cfg(test)]
mod tests {
    use rand::rngs::StdRng;
    use rand::{Rng, SeedableRng};

    use super::*;

    fn generate_vector(random: &mut StdRng) -> Vector {
        std::array::from_fn(|_| random.random_range(-0.15..0.15))
    }

    fn compute_reference_similarity(left: &Vector, right: &Vector) -> f64 {
        let products = left.iter().zip(right).map(|(a, b)| f64::from(a * b));
        products.sum()
    }

    #[test]
    fn agrees_with_a_full_sort_after_random_upserts_and_removals() {
        let mut random = StdRng::seed_from_u64(1);
        let mut table = VectorTable::default();
        let mut reference = HashMap::new();
        let excluded: HashSet<Uuid> = (0..5).map(Uuid::from_u128).collect();
        for _ in 0..300 {
            let user_id = Uuid::from_u128(random.random_range(0..40));
            if random.random_bool(0.7) {
                let vector = generate_vector(&mut random);
                table.upsert(user_id, vector);
                reference.insert(user_id, vector);
            } else {
                table.remove(user_id);
                reference.remove(&user_id);
            }

            let query = generate_vector(&mut random);
            let mut ranking: Vec<(f64, Uuid)> = reference
                .iter()
                .filter(|(id, _)| !excluded.contains(id))
                .map(|(id, vector)| (compute_reference_similarity(&query, vector), *id))
                .collect();
            ranking.sort_by(|left, right| right.0.total_cmp(&left.0));
            let expected: Vec<Uuid> = ranking.iter().take(5).map(|&(_, id)| id).collect();
            assert_eq!(table.find_nearest(&query, 5, &excluded), expected);
        }
    }
}
