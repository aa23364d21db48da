//! Reading posts.

use actix_web::{get, web};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::post::{find_post, list_new_posts, list_top_posts};
use super::{Cursor, PageQuery, Post, QUERY_LIMIT, list_own_posts, split_page};
use crate::auth::CurrentUser;
use crate::error::ApiResult;
use crate::state::AppState;

#[derive(Default, Deserialize, ToSchema)]
#[serde(rename_all = "lowercase")]
enum FeedSort {
    #[default]
    New,
    Top,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct SortQuery {
    /// `new`, the default, is newest first. `top` is the last 7 days, most liked first.
    #[serde(default)]
    #[param(inline, required = false)]
    sort: FeedSort,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct PostPage {
    posts: Vec<Post>,
    /// Null on the last page.
    #[schema(required)]
    next_cursor: Option<String>,
}

impl PostPage {
    fn from_rows(rows: Vec<Post>, previous: Option<Cursor>) -> Self {
        let (posts, next_cursor) = split_page(rows, |post| Cursor {
            started_at: previous.map_or(post.read_at, |cursor| cursor.started_at),
            like_count: post.like_count,
            sequence_number: post.sequence_number,
        });
        Self { posts, next_cursor }
    }
}

fn get_sequence_bound(cursor: Option<Cursor>) -> i64 {
    cursor.map_or(i64::MAX, |cursor| cursor.sequence_number)
}

/// List the visible posts, without those of blocked users.
#[utoipa::path(tag = "stars", security(("session" = [])), params(SortQuery, PageQuery), responses(
    (status = 200, description = "Up to 20 posts", body = PostPage),
))]
#[get("/stars")]
pub async fn list_posts(
    state: web::Data<AppState>,
    user: CurrentUser,
    query: web::Query<SortQuery>,
    page: web::Query<PageQuery>,
) -> ApiResult<web::Json<PostPage>> {
    let rows = match query.sort {
        FeedSort::New => {
            list_new_posts(&state.pool, user.id, get_sequence_bound(page.cursor)).await?
        }
        FeedSort::Top => list_top_posts(&state.pool, user.id, page.cursor).await?,
    };
    Ok(web::Json(PostPage::from_rows(rows, page.cursor)))
}

/// List the caller's posts of every status, newest first.
#[utoipa::path(tag = "stars", security(("session" = [])), params(PageQuery), responses(
    (status = 200, description = "Up to 20 posts", body = PostPage),
))]
#[get("/me/posts")]
pub async fn list_my_posts(
    state: web::Data<AppState>,
    user: CurrentUser,
    page: web::Query<PageQuery>,
) -> ApiResult<web::Json<PostPage>> {
    let bound = get_sequence_bound(page.cursor);
    let rows = list_own_posts(&state.pool, user.id, bound, Some(QUERY_LIMIT)).await?;
    Ok(web::Json(PostPage::from_rows(rows, page.cursor)))
}

/// Get a visible post, or one of the caller's own.
#[utoipa::path(tag = "stars", security(("session" = [])), responses(
    (status = 200, description = "The post", body = Post),
    (status = 404, description = "`not_found`, also for a hidden, private or blocked post"),
))]
#[get("/stars/{id}")]
pub async fn get_post(
    state: web::Data<AppState>,
    user: CurrentUser,
    id: web::Path<Uuid>,
) -> ApiResult<web::Json<Post>> {
    find_post(&state.pool, user.id, *id).await.map(web::Json)
}
