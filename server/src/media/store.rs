//! Keeps the `media` table and the object store consistent: every object has a row.

use std::time::Duration;

use actix_web::web::Bytes;
use anyhow::Context;
use futures_util::{StreamExt, stream};
use sqlx::PgPool;
use uuid::Uuid;

use super::FaceBox;
use super::encoding::{encode_portrait, reencode_image};
use super::objects::Objects;
use crate::account::lock_user;
use crate::blocking_pool::BlockingPool;
use crate::config::MediaLocation;
use crate::error::{ApiError, ApiResult, ErrorCode};

/// With the limits on scans and posts, this bounds the storage of an account.
const MAX_UNATTACHED_COUNT: i64 = 200;
const ENCODING_QUEUE_LENGTH: usize = 64;
const SWEEP_BATCH_SIZE: i64 = 100;
const DELETE_CONCURRENCY: usize = 8;

pub struct MediaStore {
    pool: PgPool,
    objects: Objects,
    encoding_pool: BlockingPool,
}

impl MediaStore {
    pub fn new(pool: PgPool, location: &MediaLocation) -> anyhow::Result<Self> {
        Ok(Self {
            pool,
            objects: Objects::open(location).context("cannot open the store at MEDIA_URL")?,
            encoding_pool: BlockingPool::with_queue_length(ENCODING_QUEUE_LENGTH),
        })
    }

    /// Stores an uploaded image. The key expires unless a row references it within an hour.
    pub async fn create(&self, owner_id: Uuid, image: Bytes) -> ApiResult<Uuid> {
        let jpeg = self
            .encoding_pool
            .run(move || reencode_image(&image))
            .await??;
        self.store_jpeg(owner_id, jpeg).await
    }

    /// Stores an independent copy that is framed on the face, which expires like an upload.
    ///
    /// The caller authorises access to `source_key`, and must not hold a transaction, because this
    /// function takes its own connection and locks the owner's row.
    pub async fn create_portrait(
        &self,
        owner_id: Uuid,
        source_key: Uuid,
        face_box: FaceBox,
        max_height: u32,
    ) -> ApiResult<Uuid> {
        let source = self.read(source_key).await?;
        let jpeg = self
            .encoding_pool
            .run(move || encode_portrait(&source, face_box, max_height))
            .await??;
        self.store_jpeg(owner_id, jpeg).await
    }

    /// Returns the JPEG. The caller authorises access to `key`.
    pub async fn read(&self, key: Uuid) -> ApiResult<Bytes> {
        let jpeg = self.objects.read(key).await.map_err(build_outage_error)?;
        jpeg.ok_or_else(build_not_found_error)
    }

    /// Deletes expired media: all of it, or only those among `keys`.
    ///
    /// An object that cannot be deleted keeps its row for the next sweep and blocks no other.
    pub async fn delete_expired(&self, keys: Option<&[Uuid]>) -> anyhow::Result<()> {
        let mut failed_keys = Vec::new();
        let mut last_error = None;
        loop {
            let mut transaction = self.pool.begin().await?;
            let batch = sqlx::query_scalar!(
                "SELECT key FROM media
                WHERE expires_at <= now() AND key <> ALL($1) AND ($2::uuid[] IS NULL OR key = ANY($2))
                ORDER BY expires_at LIMIT $3 FOR UPDATE SKIP LOCKED",
                &failed_keys,
                keys,
                SWEEP_BATCH_SIZE,
            )
            .fetch_all(&mut *transaction)
            .await?;
            let mut deleted_keys = Vec::new();
            let mut deletions = stream::iter(batch)
                .map(|key| async move { (key, self.objects.delete(key).await) })
                .buffer_unordered(DELETE_CONCURRENCY);
            while let Some((key, outcome)) = deletions.next().await {
                match outcome {
                    Ok(()) => deleted_keys.push(key),
                    Err(error) => {
                        failed_keys.push(key);
                        last_error = Some(error);
                    }
                }
            }
            sqlx::query!("DELETE FROM media WHERE key = ANY($1)", &deleted_keys)
                .execute(&mut *transaction)
                .await?;
            transaction.commit().await?;
            // Either nothing is left, or a whole batch failed and the store is down.
            if deleted_keys.is_empty() {
                break;
            }
        }
        last_error.map_or(Ok(()), |error| {
            Err(error).with_context(|| format!("{} objects were not deleted", failed_keys.len()))
        })
    }

    async fn store_jpeg(&self, owner_id: Uuid, jpeg: Vec<u8>) -> ApiResult<Uuid> {
        let key = self.insert_row(owner_id).await?;
        if let Err(error) = self.objects.write(key, jpeg).await {
            // Failed attempts during an outage must not use up the owner's quota.
            sqlx::query!("UPDATE media SET expires_at = now() WHERE key = $1", key)
                .execute(&self.pool)
                .await?;
            return Err(build_outage_error(error));
        }
        // If the account was deleted during the write, its sweep ran before the object existed.
        // Restoring the row as expired lets the next sweep find the object.
        let owner_id = sqlx::query_scalar!(
            "INSERT INTO media (key, expires_at) VALUES ($1, now())
            ON CONFLICT (key) DO UPDATE SET expires_at = media.expires_at
            RETURNING owner_id",
            key,
        )
        .fetch_one(&self.pool)
        .await?;
        owner_id.map(|_| key).ok_or_else(ApiError::account_deleted)
    }

    async fn insert_row(&self, owner_id: Uuid) -> ApiResult<Uuid> {
        let mut transaction = lock_user(&self.pool, owner_id).await?;
        let unattached = sqlx::query!(
            r#"SELECT count(*) AS "count!", extract(epoch FROM min(expires_at) - now())::float8 AS seconds_left
            FROM media WHERE owner_id = $1 AND expires_at > now()"#,
            owner_id,
        )
        .fetch_one(&mut *transaction)
        .await?;
        if let Some(seconds_left) = unattached.seconds_left
            && unattached.count >= MAX_UNATTACHED_COUNT
        {
            let message =
                format!("an account holds at most {MAX_UNATTACHED_COUNT} unattached uploads");
            return Err(ApiError::new(ErrorCode::RateLimited, message)
                .with_retry_after(Duration::from_secs_f64(seconds_left)));
        }
        let key = sqlx::query_scalar!(
            "INSERT INTO media (owner_id, expires_at) VALUES ($1, now() + interval '1 hour') RETURNING key",
            owner_id,
        )
        .fetch_one(&mut *transaction)
        .await?;
        transaction.commit().await?;
        Ok(key)
    }
}

pub(super) fn build_not_found_error() -> ApiError {
    ApiError::new(ErrorCode::NotFound, "no media has this key")
}

fn build_outage_error(cause: anyhow::Error) -> ApiError {
    ApiError::unavailable(ErrorCode::ServiceUnavailable, "the media store", cause)
}
