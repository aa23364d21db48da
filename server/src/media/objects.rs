//! JPEG files by key, in a local directory or an S3 bucket.

use std::io::ErrorKind;
use std::path::PathBuf;
use std::time::Duration;

use actix_web::web::Bytes;
use object_store::aws::AmazonS3Builder;
use object_store::local::LocalFileSystem;
use object_store::path::Path;
use object_store::{ObjectStore, ObjectStoreExt, RetryConfig};
use uuid::Uuid;

use crate::config::MediaLocation;

const S3_RETRY_TIMEOUT: Duration = Duration::from_secs(10);
/// `LocalFileSystem` writes an object under this suffix and then renames it. Its API can neither
/// list nor delete such a file, which stays behind when the process is killed during the write.
const STAGING_SUFFIX: &str = "#1";

pub struct Objects {
    store: Box<dyn ObjectStore>,
    local_directory: Option<PathBuf>,
}

impl Objects {
    pub fn open(location: &MediaLocation) -> anyhow::Result<Self> {
        Ok(match location {
            MediaLocation::Directory(directory) => {
                std::fs::create_dir_all(directory)?;
                Self {
                    store: Box::new(LocalFileSystem::new_with_prefix(directory)?.with_fsync(true)),
                    local_directory: Some(directory.clone()),
                }
            }
            MediaLocation::S3Bucket(bucket) => {
                let retry = RetryConfig {
                    max_retries: 3,
                    retry_timeout: S3_RETRY_TIMEOUT,
                    ..Default::default()
                };
                let builder = AmazonS3Builder::from_env()
                    .with_bucket_name(bucket)
                    .with_retry(retry);
                Self {
                    store: Box::new(builder.build()?),
                    local_directory: None,
                }
            }
        })
    }

    pub async fn read(&self, key: Uuid) -> anyhow::Result<Option<Bytes>> {
        match self.store.get(&build_path(key)).await {
            Err(object_store::Error::NotFound { .. }) => Ok(None),
            outcome => Ok(Some(outcome?.bytes().await?)),
        }
    }

    /// Each `key` is written at most once.
    pub async fn write(&self, key: Uuid, jpeg: Vec<u8>) -> anyhow::Result<()> {
        self.store.put(&build_path(key), jpeg.into()).await?;
        Ok(())
    }

    /// Also succeeds if `key` was never written, or only in part.
    pub async fn delete(&self, key: Uuid) -> anyhow::Result<()> {
        let path = build_path(key);
        if let Some(directory) = &self.local_directory {
            let staging_path = directory.join(format!("{path}{STAGING_SUFFIX}"));
            match tokio::fs::remove_file(staging_path).await {
                Err(error) if error.kind() == ErrorKind::NotFound => {}
                outcome => outcome?,
            }
        }
        match self.store.delete(&path).await {
            Err(object_store::Error::NotFound { .. }) => Ok(()),
            outcome => Ok(outcome?),
        }
    }
}

/// The two-character prefix keeps the directories of a local store small.
fn build_path(key: Uuid) -> Path {
    Path::from(format!("{:02x}/{key}.jpg", key.as_bytes()[0]))
}
