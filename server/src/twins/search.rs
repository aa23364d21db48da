use actix_web::{get, web};
use serde::Serialize;
use sqlx::PgPool;
use utoipa::ToSchema;
use uuid::Uuid;

use super::vectors::{Vector, compute_similarity, parse_vector};
use crate::auth::CurrentUser;
use crate::blocks::load_excluded_user_ids;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::state::AppState;

const TWIN_COUNT: usize = 5;
const MIN_SIMILARITY: f32 = 0.6;
/// More than `TWIN_COUNT`, because the index can still hold a profile that was just changed.
const CANDIDATE_COUNT: usize = 20;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct TwinList {
    /// The thumbnail of the caller's own profile.
    own_thumbnail_key: Uuid,
    /// The most similar first.
    twins: Vec<Twin>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Twin {
    user_id: Uuid,
    display_name: String,
    /// A 4:5 portrait of at most 480 x 600 pixels.
    thumbnail_key: Uuid,
    /// Whole percent, from 60 to 100.
    similarity: u8,
}

/// List the five profiles most similar to the caller's own.
#[utoipa::path(tag = "twins", security(("session" = [])), responses(
    (status = 200, description = "Up to 5 profiles at 60% or more", body = TwinList),
    (status = 409, description = "`twin_opt_in_required`"),
    (status = 503, description = "`overloaded`"),
))]
#[get("/twins")]
pub async fn list_twins(
    state: web::Data<AppState>,
    user: CurrentUser,
) -> ApiResult<web::Json<TwinList>> {
    let profile = sqlx::query!(
        "SELECT embedding, thumbnail_key FROM twin_profiles WHERE user_id = $1",
        user.id,
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or_else(|| {
        ApiError::new(
            ErrorCode::TwinOptInRequired,
            "the account has no twin profile",
        )
    })?;
    let query = parse_vector(&profile.embedding)?;
    let mut excluded = load_excluded_user_ids(&state.pool, user.id).await?;
    excluded.insert(user.id);
    let candidate_ids = state
        .twin_index
        .find_nearest(query, CANDIDATE_COUNT, excluded)
        .await?;
    Ok(web::Json(TwinList {
        own_thumbnail_key: profile.thumbnail_key,
        twins: rank_candidates(&state.pool, user.id, &query, &candidate_ids).await?,
    }))
}

/// Ranks by the database's current rows. The latest writes are added to the candidates, because
/// their notifications may not have reached the index yet.
async fn rank_candidates(
    pool: &PgPool,
    viewer_id: Uuid,
    query: &Vector,
    candidate_ids: &[Uuid],
) -> ApiResult<Vec<Twin>> {
    let rows = sqlx::query!(
        r#"SELECT user_id, display_name AS "display_name!", thumbnail_key, embedding
        FROM twin_profiles JOIN users ON users.id = user_id
        WHERE user_id = ANY ($2::uuid[] || ARRAY(
                SELECT user_id FROM twin_profiles ORDER BY updated_at DESC LIMIT 20
            ))
            AND user_id <> $1
            AND user_id NOT IN (SELECT user_id FROM excluded_users WHERE viewer_id = $1)
        ORDER BY user_id"#,
        viewer_id,
        candidate_ids,
    )
    .fetch_all(pool)
    .await?;
    let mut matches = Vec::new();
    for row in rows {
        let similarity = compute_similarity(query, &parse_vector(&row.embedding)?);
        if similarity >= MIN_SIMILARITY {
            matches.push((similarity, row));
        }
    }
    matches.sort_by(|(left, _), (right, _)| right.total_cmp(left));
    matches.truncate(TWIN_COUNT);
    let twins = matches.into_iter().map(|(similarity, row)| Twin {
        user_id: row.user_id,
        display_name: row.display_name,
        thumbnail_key: row.thumbnail_key,
        similarity: (similarity * 100.0).round() as u8,
    });
    Ok(twins.collect())
}
