use std::sync::Arc;
use std::sync::atomic::{AtomicUsize, Ordering};
use std::time::Duration;

use actix_web::web::Bytes;
use reqwest::header::HeaderMap;
use reqwest::multipart::{Form, Part};
use reqwest::{Method, RequestBuilder};
use serde_json::Value;

/// Shorter than the server's keep-alive, so no request is sent on a connection that is closing.
const IDLE_CONNECTION_TIMEOUT: Duration = Duration::from_secs(2);

#[derive(Clone)]
pub struct Client {
    http: reqwest::Client,
    base_urls: Vec<String>,
    request_count: Arc<AtomicUsize>,
    token: Option<String>,
}

impl Client {
    pub fn new(base_url: &str) -> Self {
        Self::alternate_between(vec![base_url.into()])
    }

    /// Sends each request to the next of `base_urls`, as a load balancer does.
    pub fn alternate_between(base_urls: Vec<String>) -> Self {
        let http = reqwest::Client::builder()
            .no_proxy()
            .pool_idle_timeout(IDLE_CONNECTION_TIMEOUT)
            .tls_certs_only([])
            .build()
            .unwrap();
        Self {
            http,
            base_urls,
            request_count: Arc::default(),
            token: None,
        }
    }

    pub fn with_token(&self, token: &str) -> Self {
        Self {
            token: Some(token.into()),
            ..self.clone()
        }
    }

    pub fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        let index = self.request_count.fetch_add(1, Ordering::Relaxed) % self.base_urls.len();
        let url = format!("{}{path}", self.base_urls[index]);
        let request = self.http.request(method, url);
        match &self.token {
            Some(token) if path == "/live" => request.header(
                "sec-websocket-protocol",
                format!("lumela.v1, bearer.{token}"),
            ),
            Some(token) => request.bearer_auth(token),
            None => request,
        }
    }

    pub async fn get(&self, path: &str) -> Reply {
        Reply::receive(self.build_request(Method::GET, path)).await
    }

    pub async fn delete(&self, path: &str) -> Reply {
        Reply::receive(self.build_request(Method::DELETE, path)).await
    }

    pub async fn post(&self, path: &str, body: &Value) -> Reply {
        Reply::receive(self.build_request(Method::POST, path).json(body)).await
    }

    pub async fn put(&self, path: &str, body: &Value) -> Reply {
        Reply::receive(self.build_request(Method::PUT, path).json(body)).await
    }

    pub async fn patch(&self, path: &str, body: &Value) -> Reply {
        Reply::receive(self.build_request(Method::PATCH, path).json(body)).await
    }

    /// Submits an HTML form that has one field.
    pub async fn submit_form(&self, path: &str, name: &str, value: &str) -> Reply {
        let body = url::form_urlencoded::Serializer::new(String::new())
            .append_pair(name, value)
            .finish();
        let request = self
            .build_request(Method::POST, path)
            .header("content-type", "application/x-www-form-urlencoded");
        Reply::receive(request.body(body)).await
    }

    pub fn build_upload_request(&self, file: Vec<u8>) -> RequestBuilder {
        let form = Form::new().part("file", Part::bytes(file).file_name("photo.jpg"));
        self.build_request(Method::POST, "/media").multipart(form)
    }

    pub async fn upload(&self, file: Vec<u8>) -> Reply {
        Reply::receive(self.build_upload_request(file)).await
    }
}

pub struct Reply {
    pub status: u16,
    pub headers: HeaderMap,
    pub body: Bytes,
}

impl Reply {
    pub async fn receive(request: RequestBuilder) -> Self {
        let response = request.send().await.unwrap();
        Self {
            status: response.status().as_u16(),
            headers: response.headers().clone(),
            body: response.bytes().await.unwrap(),
        }
    }

    pub fn json(&self) -> Value {
        serde_json::from_slice(&self.body)
            .unwrap_or_else(|_| panic!("body is not JSON: {}", self.text()))
    }

    pub fn text(&self) -> String {
        String::from_utf8_lossy(&self.body).into()
    }

    #[track_caller]
    pub fn get_header(&self, name: &str) -> &str {
        self.headers[name].to_str().unwrap()
    }

    #[track_caller]
    pub fn assert_status(self, expected: u16) -> Self {
        assert_eq!(self.status, expected, "{}", self.text());
        self
    }

    /// Also asserts that a 429 or 503 carries `Retry-After`.
    #[track_caller]
    pub fn assert_error(self, expected_status: u16, expected_code: &str) -> Self {
        let reply = self.assert_status(expected_status);
        assert_eq!(
            reply.json()["error"]["code"],
            expected_code,
            "{}",
            reply.text()
        );
        if matches!(expected_status, 429 | 503) {
            assert!(reply.get_header("retry-after").parse::<u32>().unwrap() >= 1);
        }
        reply
    }
}
