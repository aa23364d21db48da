//! A stand-in for Google's token issuer and key endpoint.

use std::sync::Arc;
use std::sync::atomic::{AtomicUsize, Ordering};

use aws_lc_rs::rand::SystemRandom;
use aws_lc_rs::rsa::{KeyPair, KeySize, PublicKeyComponents};
use aws_lc_rs::signature::{KeyPair as _, RSA_PKCS1_SHA256};
use base64::prelude::{BASE64_URL_SAFE_NO_PAD as BASE64, Engine};
use serde_json::{Value, json};
use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::TcpListener;

pub const CLIENT_ID: &str = "lumela.apps.example.com";

pub struct GoogleStandIn {
    pub jwks_url: String,
    key_pair: KeyPair,
    fetch_count: Arc<AtomicUsize>,
}

impl GoogleStandIn {
    pub async fn start() -> Self {
        let key_pair = KeyPair::generate(KeySize::Rsa2048).unwrap();
        let public_key = PublicKeyComponents::<Vec<u8>>::from(key_pair.public_key());
        let key_set = json!({ "keys": [{
            "kty": "RSA", "kid": "key-1", "alg": "RS256", "use": "sig",
            "n": BASE64.encode(public_key.n), "e": BASE64.encode(public_key.e),
        }] });
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let jwks_url = format!("http://{}/certs", listener.local_addr().unwrap());
        let fetch_count = Arc::<AtomicUsize>::default();
        tokio::spawn(serve_key_set(listener, key_set, fetch_count.clone()));
        Self {
            jwks_url,
            key_pair,
            fetch_count,
        }
    }

    pub fn sign_token(&self, claims: &Value) -> String {
        let header = json!({ "alg": "RS256", "kid": "key-1" });
        let message = format!(
            "{}.{}",
            BASE64.encode(header.to_string()),
            BASE64.encode(claims.to_string())
        );
        let mut signature = vec![0; self.key_pair.public_modulus_len()];
        self.key_pair
            .sign(
                &RSA_PKCS1_SHA256,
                &SystemRandom::new(),
                message.as_bytes(),
                &mut signature,
            )
            .unwrap();
        format!("{message}.{}", BASE64.encode(signature))
    }

    pub fn count_fetches(&self) -> usize {
        self.fetch_count.load(Ordering::SeqCst)
    }
}

async fn serve_key_set(listener: TcpListener, key_set: Value, fetch_count: Arc<AtomicUsize>) {
    while let Ok((mut stream, _)) = listener.accept().await {
        let mut lines = BufReader::new(&mut stream).lines();
        while lines
            .next_line()
            .await
            .unwrap()
            .is_some_and(|line| !line.is_empty())
        {}
        fetch_count.fetch_add(1, Ordering::SeqCst);
        let response = format!("HTTP/1.1 200 OK\r\nconnection: close\r\n\r\n{key_set}");
        stream.write_all(response.as_bytes()).await.unwrap();
    }
}
