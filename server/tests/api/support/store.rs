//! The media store of one test: a directory, which holds a bucket under `npm run test:s3`.

use std::path::PathBuf;
use std::process::Command;
use std::{env, fs};

use tempfile::TempDir;
use url::Url;

/// Set by `npm run test:s3` to the directory whose subdirectories the S3 server offers as buckets.
const S3_DIRECTORY_VARIABLE: &str = "LUMELA_TEST_S3_DIRECTORY";

pub struct TestStore {
    pub url: String,
    directory: PathBuf,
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
        let output = Command::new("rclone")
            .args(["mkdir", &format!(":s3:{bucket}")])
            .output()
            .unwrap();
        assert!(output.status.success(), "{output:?}");
        Some(Self {
            directory: PathBuf::from(root).join(&bucket),
            url: format!("s3://{bucket}"),
        })
    }

    pub fn create_local() -> Self {
        let directory = TempDir::new().unwrap().keep();
        Self {
            url: Url::from_directory_path(&directory).unwrap().into(),
            directory,
        }
    }

    pub fn list_objects(&self) -> Vec<PathBuf> {
        let list_directory =
            |path: PathBuf| path.read_dir().unwrap().map(|entry| entry.unwrap().path());
        list_directory(self.directory.clone())
            .flat_map(list_directory)
            .collect()
    }

    pub fn start_outage(&self) -> StoreOutage {
        let directory = self.directory.clone();
        let moved_directory = directory.with_extension("moved");
        fs::rename(&directory, &moved_directory).unwrap();
        fs::write(&directory, "").unwrap();
        StoreOutage {
            directory,
            moved_directory,
        }
    }
}

impl Drop for TestStore {
    fn drop(&mut self) {
        // A request that the test abandoned can still be writing, so a failure is only reported.
        if let Err(error) = fs::remove_dir_all(&self.directory) {
            eprintln!("cannot remove {}: {error}", self.directory.display());
        }
    }
}

impl Drop for StoreOutage {
    fn drop(&mut self) {
        fs::remove_file(&self.directory).unwrap();
        fs::rename(&self.moved_directory, &self.directory).unwrap();
    }
}
