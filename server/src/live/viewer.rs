//! Decides which changes the user of a socket is told about.

use std::collections::HashSet;

use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::Change;
use crate::account::Role;
use crate::auth::{CurrentUser, authenticate_token};
use crate::blocks::load_excluded_user_ids;
use crate::error::ApiResult;
use crate::state::AppState;

/// A text frame of the socket at `/live`.
#[derive(Serialize, ToSchema)]
#[serde(tag = "type", rename_all = "snake_case")]
pub enum LiveEvent {
    PostCreated(PostEvent),
    /// A moderator dismissed the reports that hid the post.
    PostRestored(PostEvent),
    /// The post was hidden, made private or deleted.
    PostUnavailable(PostEvent),
    /// The queue changed. Sent to moderators only.
    ModerationChanged,
    /// Sent every 25 seconds, because JavaScript clients cannot observe ping frames.
    Heartbeat,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PostEvent {
    post_id: Uuid,
    is_mine: bool,
}

pub(super) struct Viewer {
    pub user: CurrentUser,
    pub token: String,
    excluded_user_ids: HashSet<Uuid>,
}

impl Viewer {
    pub async fn authenticate(state: &AppState, token: &str) -> ApiResult<Self> {
        let user = authenticate_token(state, token).await?;
        Ok(Self {
            user,
            token: token.into(),
            excluded_user_ids: load_excluded_user_ids(&state.pool, user.id).await?,
        })
    }

    pub fn select_event(&self, change: Change) -> Option<LiveEvent> {
        let select_post = |post_id, author_id| {
            (!self.excluded_user_ids.contains(&author_id)).then_some(PostEvent {
                post_id,
                is_mine: author_id == self.user.id,
            })
        };
        match change {
            Change::PostCreated { post_id, author_id } => {
                select_post(post_id, author_id).map(LiveEvent::PostCreated)
            }
            Change::PostRestored { post_id, author_id } => {
                select_post(post_id, author_id).map(LiveEvent::PostRestored)
            }
            Change::PostUnavailable { post_id, author_id } => {
                select_post(post_id, author_id).map(LiveEvent::PostUnavailable)
            }
            Change::ModerationChanged if self.user.role == Role::Moderator => {
                Some(LiveEvent::ModerationChanged)
            }
            _ => None,
        }
    }
}
