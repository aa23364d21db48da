//! The secrets of a sign-in. Only their hashes are stored.

use anyhow::Context;
use argon2::Argon2;
use argon2::password_hash::phc::PasswordHash;
use argon2::password_hash::{self, PasswordHasher, PasswordVerifier};
use rand::Rng;
use serde::Deserialize;
use sha2::{Digest, Sha256};
use utoipa::ToSchema;

use crate::blocking_pool::BlockingPool;
use crate::error::ApiResult;

const HASHING_QUEUE_LENGTH: usize = 64;

fn hash_to_hex(text: &str) -> String {
    hex::encode(Sha256::digest(text))
}

/// The random token in an e-mailed link.
#[derive(Deserialize, ToSchema)]
pub struct LinkToken(String);

impl LinkToken {
    pub fn generate() -> Self {
        Self(hex::encode(rand::rng().random::<[u8; 32]>()))
    }

    pub fn as_str(&self) -> &str {
        &self.0
    }

    pub fn to_hash(&self) -> String {
        hash_to_hex(&self.0)
    }
}

/// A random string of 32 to 256 bytes that the phone keeps. It binds a sign-in to that phone.
#[derive(Deserialize, ToSchema)]
#[serde(try_from = "String")]
pub struct CodeVerifier(String);

impl CodeVerifier {
    pub fn to_challenge(&self) -> String {
        hash_to_hex(&self.0)
    }
}

impl TryFrom<String> for CodeVerifier {
    type Error = &'static str;

    fn try_from(text: String) -> Result<Self, Self::Error> {
        match text.len() {
            32..=256 => Ok(Self(text)),
            _ => Err("codeVerifier must have 32 to 256 bytes"),
        }
    }
}

/// SHA-256 of the `codeVerifier`, as lowercase hexadecimal.
#[derive(Deserialize, ToSchema)]
#[serde(try_from = "String")]
#[schema(pattern = "^[0-9a-f]{64}$")]
pub struct CodeChallenge(String);

impl CodeChallenge {
    pub fn as_str(&self) -> &str {
        &self.0
    }
}

impl TryFrom<String> for CodeChallenge {
    type Error = &'static str;

    fn try_from(text: String) -> Result<Self, Self::Error> {
        if text.len() == 64
            && text
                .bytes()
                .all(|byte| matches!(byte, b'0'..=b'9' | b'a'..=b'f'))
        {
            Ok(Self(text))
        } else {
            Err("codeChallenge must have 64 lowercase hexadecimal digits")
        }
    }
}

/// The six ASCII digits in a sign-in e-mail.
#[derive(Clone, Deserialize, ToSchema)]
#[serde(try_from = "String")]
#[schema(pattern = "^[0-9]{6}$")]
pub struct SignInCode(String);

impl SignInCode {
    pub fn generate() -> Self {
        Self(format!("{:06}", rand::rng().random_range(0..1_000_000)))
    }

    pub fn as_str(&self) -> &str {
        &self.0
    }
}

impl TryFrom<String> for SignInCode {
    type Error = &'static str;

    fn try_from(text: String) -> Result<Self, Self::Error> {
        if text.len() == 6 && text.bytes().all(|byte| byte.is_ascii_digit()) {
            Ok(Self(text))
        } else {
            Err("code must have 6 ASCII digits")
        }
    }
}

/// Hashes codes with Argon2, because a fast hash of six digits could be reversed at once.
pub struct CodeHasher(BlockingPool);

impl Default for CodeHasher {
    fn default() -> Self {
        Self(BlockingPool::with_queue_length(HASHING_QUEUE_LENGTH))
    }
}

impl CodeHasher {
    pub(super) async fn hash_code(&self, code: SignInCode) -> ApiResult<String> {
        let hash = self
            .0
            .run(move || Argon2::default().hash_password(code.0.as_bytes()))
            .await?;
        Ok(hash.context("cannot hash the sign-in code")?.to_string())
    }

    pub(super) async fn verify_code(&self, code: SignInCode, hash: &str) -> ApiResult<bool> {
        let hash = PasswordHash::new(hash).context("code_hash is not a PHC string")?;
        match self
            .0
            .run(move || Argon2::default().verify_password(code.0.as_bytes(), &hash))
            .await?
        {
            Ok(()) => Ok(true),
            Err(password_hash::Error::PasswordInvalid) => Ok(false),
            Err(error) => Err(anyhow::Error::new(error)
                .context("cannot verify the sign-in code")
                .into()),
        }
    }
}
