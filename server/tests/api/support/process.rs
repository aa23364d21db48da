use std::collections::HashMap;
use std::io::{BufRead, BufReader};
use std::process::{Child, Command, Stdio};
use std::thread::{self, JoinHandle};

use tokio::io::AsyncWriteExt;
use tokio::net::TcpStream;
use tokio::sync::oneshot;

/// A running server. Dropping the value kills it.
pub struct ServerProcess {
    pub url: String,
    pub child: Child,
    log_reader: Option<JoinHandle<String>>,
}

pub fn build_command(environment: &HashMap<String, String>) -> Command {
    let mut command = Command::new(env!("CARGO_BIN_EXE_lumela-server"));
    command.envs(environment);
    command
}

impl ServerProcess {
    /// Returns once the server has logged the address that it listens on.
    pub async fn start(environment: &HashMap<String, String>) -> Self {
        let mut child = build_command(environment)
            .stderr(Stdio::piped())
            .spawn()
            .unwrap();
        let lines = BufReader::new(child.stderr.take().unwrap()).lines();
        let (url_sender, url_receiver) = oneshot::channel();
        let log_reader = thread::spawn(move || {
            let mut url_sender = Some(url_sender);
            let mut log = String::new();
            for line in lines.map(Result::unwrap) {
                if let Some((_, url)) = line.split_once("listening on ")
                    && let Some(sender) = url_sender.take()
                {
                    sender.send(url.to_owned()).unwrap();
                }
                log += &line;
                log.push('\n');
            }
            log
        });
        let mut process = Self {
            url: String::new(),
            child,
            log_reader: Some(log_reader),
        };
        process.url = url_receiver
            .await
            .expect("the server exited during startup");
        process
    }

    /// Sends the head of a POST and leaves the body to the caller. `extra_headers` end in CRLF.
    pub async fn begin_post(
        &self,
        path: &str,
        content_type: &str,
        length: usize,
        extra_headers: &str,
    ) -> TcpStream {
        let mut stream = TcpStream::connect(self.url.trim_start_matches("http://"))
            .await
            .unwrap();
        let head = format!(
            "POST {path} HTTP/1.1\r\nhost: localhost\r\nconnection: close\r\n\
            content-type: {content_type}\r\ncontent-length: {length}\r\n{extra_headers}\r\n"
        );
        stream.write_all(head.as_bytes()).await.unwrap();
        stream
    }

    #[cfg(target_os = "linux")]
    pub fn read_peak_memory_bytes(&self) -> usize {
        let status = std::fs::read_to_string(format!("/proc/{}/status", self.child.id())).unwrap();
        let (_, rest) = status.split_once("VmHWM:").unwrap();
        let kibibytes: usize = rest.split_whitespace().next().unwrap().parse().unwrap();
        1024 * kibibytes
    }

    /// Kills the server and returns its log.
    pub fn kill(&mut self) -> String {
        self.child.kill().unwrap();
        self.child.wait().unwrap();
        self.log_reader
            .take()
            .map(|reader| reader.join().unwrap())
            .unwrap_or_default()
    }
}

impl Drop for ServerProcess {
    fn drop(&mut self) {
        let log = self.kill();
        if thread::panicking() {
            eprintln!("server log:\n{log}");
        }
    }
}
