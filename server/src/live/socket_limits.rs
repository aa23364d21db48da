//! Bounds the number of sockets on this instance, in total and per user.

use std::collections::HashMap;
use std::sync::{Arc, Mutex, MutexGuard, PoisonError};
use std::time::Duration;

use uuid::Uuid;

use crate::error::{ApiError, ApiResult, ErrorCode};

const MAX_SOCKET_COUNT: usize = 10_000;
const MAX_SOCKET_COUNT_PER_USER: usize = 10;
const RETRY_DELAY: Duration = Duration::from_secs(30);

#[derive(Default)]
struct SocketCounts {
    total: usize,
    by_user_id: HashMap<Uuid, usize>,
}

#[derive(Clone, Default)]
pub struct SocketLimits(Arc<Mutex<SocketCounts>>);

/// Counts as one open socket until it is dropped.
pub(super) struct SocketPermit {
    limits: SocketLimits,
    user_id: Uuid,
}

impl SocketLimits {
    pub(super) fn acquire_permit(&self, user_id: Uuid) -> ApiResult<SocketPermit> {
        let mut counts = self.lock_counts();
        if counts.total >= MAX_SOCKET_COUNT {
            let message = format!("an instance holds at most {MAX_SOCKET_COUNT} sockets");
            return Err(ApiError::new(ErrorCode::Overloaded, message).with_retry_after(RETRY_DELAY));
        }
        let user_count = counts.by_user_id.entry(user_id).or_default();
        if *user_count >= MAX_SOCKET_COUNT_PER_USER {
            let message = format!("an account holds at most {MAX_SOCKET_COUNT_PER_USER} sockets");
            return Err(
                ApiError::new(ErrorCode::RateLimited, message).with_retry_after(RETRY_DELAY)
            );
        }
        *user_count += 1;
        counts.total += 1;
        Ok(SocketPermit {
            limits: self.clone(),
            user_id,
        })
    }

    fn lock_counts(&self) -> MutexGuard<'_, SocketCounts> {
        self.0.lock().unwrap_or_else(PoisonError::into_inner)
    }
}

impl Drop for SocketPermit {
    fn drop(&mut self) {
        let mut counts = self.limits.lock_counts();
        counts.total -= 1;
        if let Some(user_count @ 2..) = counts.by_user_id.remove(&self.user_id) {
            counts.by_user_id.insert(self.user_id, user_count - 1);
        }
    }
}
