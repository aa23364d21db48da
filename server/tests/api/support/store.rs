//! The media store of one test: a directory, which `npm run test:s3` also serves as a bucket.

use std::path::PathBuf;
use std::{env, fs};

use tempfile::TempDir;
use url::Url;

/// Set by `npm run test:s3` to the directory whose subdirectories the S3 server offers as buckets.
const S3_DIRECTORY_VARIABLE: &str = "LUMELA_TEST_S3_DIRECTORY";

pub struct TestStore {
    pub url: String,
    directory: TempDir,
}

/// A file stands in place of the store's directory until this value is dropped. Permissions would
/// not stop a server that runs as root.
pub struct StoreOutage {
    directory: PathBuf,
    moved_directory: PathBuf,
}

impl TestStore {
    /// Returns `None` outside `npm run test:s3`.
    pub fn create_bucket() -> Option<Self> {
        let root = env::var_os(S3_DIRECTORY_VARIABLE)?;
        let bucket = format!("bucket-{}", uuid::Uuid::new_v4());
        let mut builder = tempfile::Builder::new();
        Some(Self {
            directory: builder
                .prefix(&bucket)
                .rand_bytes(0)
                .tempdir_in(root)
                .unwrap(),
            url: format!("s3://{bucket}"),
        })
    }

    pub fn create_local() -> Self {
        let directory = TempDir::new().unwrap();
        Self {
            url: Url::from_directory_path(directory.path()).unwrap().into(),
            directory,
        }
    }

    pub fn list_objects(&self) -> Vec<PathBuf> {
        let list_directory =
            |path: PathBuf| path.read_dir().unwrap().map(|entry| entry.unwrap().path());
        list_directory(self.directory.path().into())
            .flat_map(list_directory)
            .collect()
    }

    pub fn start_outage(&self) -> StoreOutage {
        let directory = self.directory.path().to_owned();
        let moved_directory = directory.with_extension("moved");
        fs::rename(&directory, &moved_directory).unwrap();
        fs::write(&directory, "").unwrap();
        StoreOutage {
            directory,
            moved_directory,
        }
    }
}

impl Drop for StoreOutage {
    fn drop(&mut self) {
        fs::remove_file(&self.directory).unwrap();
        fs::rename(&self.moved_directory, &self.directory).unwrap();
    }
}
