//! Runs CPU-bound work off the async workers, with bounded concurrency and a bounded queue.

use std::num::NonZeroUsize;
use std::sync::Arc;
use std::time::Duration;

use anyhow::Context;
use tokio::sync::Semaphore;

use crate::error::{ApiError, ApiResult, ErrorCode};

const OVERLOAD_RETRY_DELAY: Duration = Duration::from_secs(2);

/// Half of the cores, which leaves capacity for other requests while a pool is full.
pub fn get_thread_count() -> usize {
    std::thread::available_parallelism()
        .map_or(1, NonZeroUsize::get)
        .div_ceil(2)
}

pub struct BlockingPool {
    /// One permit per running or queued task.
    admissions: Arc<Semaphore>,
    /// One permit per running task.
    threads: Arc<Semaphore>,
}

impl BlockingPool {
    fn new(thread_count: usize, queue_length: usize) -> Self {
        Self {
            admissions: Arc::new(Semaphore::new(thread_count + queue_length)),
            threads: Arc::new(Semaphore::new(thread_count)),
        }
    }

    pub fn with_queue_length(queue_length: usize) -> Self {
        Self::new(get_thread_count(), queue_length)
    }

    /// Runs `task` on a blocking thread, or fails at once with `overloaded` if the queue is full.
    pub async fn run<T: Send + 'static>(
        &self,
        task: impl FnOnce() -> T + Send + 'static,
    ) -> ApiResult<T> {
        let admission = self.admissions.clone().try_acquire_owned().map_err(|_| {
            ApiError::new(ErrorCode::Overloaded, "the work queue is full")
                .with_retry_after(OVERLOAD_RETRY_DELAY)
        })?;
        let thread = self
            .threads
            .clone()
            .acquire_owned()
            .await
            .context("semaphore is closed")?;
        let handle = tokio::task::spawn_blocking(move || {
            // The task owns the permits, because it keeps running when its request is cancelled.
            let _permits = (admission, thread);
            task()
        });
        Ok(handle.await.context("blocking task panicked")?)
    }
}

#[cfg(test)]
mod tests {
    use std::sync::mpsc;

    use futures_util::FutureExt;

    use super::*;

    #[tokio::test]
    async fn refuses_a_task_only_while_the_queue_is_full() {
        let pool = BlockingPool::new(1, 1);
        let (sender, receiver) = mpsc::channel();
        let mut running = Box::pin(pool.run(move || receiver.recv().unwrap()));
        let mut queued = Box::pin(pool.run(|| 2));
        assert!((&mut running).now_or_never().is_none());
        assert!((&mut queued).now_or_never().is_none());

        assert_eq!(
            pool.run(|| 3).await.unwrap_err().code,
            ErrorCode::Overloaded
        );

        sender.send(1).unwrap();
        assert_eq!((running.await.unwrap(), queued.await.unwrap()), (1, 2));
        assert_eq!(pool.run(|| 4).await.unwrap(), 4);
    }

    #[tokio::test]
    async fn counts_a_running_task_after_its_caller_is_cancelled() {
        let pool = BlockingPool::new(1, 0);
        let (sender, receiver) = mpsc::channel();
        assert!(pool.run(move || receiver.recv()).now_or_never().is_none());

        assert_eq!(
            pool.run(|| ()).await.unwrap_err().code,
            ErrorCode::Overloaded
        );
        sender.send(()).unwrap();
    }
}
