use std::io;
use std::sync::{Arc, Mutex};

use mail_parser::MessageParser;
use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::{TcpListener, TcpStream};

#[derive(Clone)]
pub struct Mail {
    pub recipient: String,
    pub subject: String,
    pub text: String,
    pub html: String,
}

impl Mail {
    pub fn get_link(&self) -> &str {
        self.text
            .lines()
            .find(|line| line.starts_with("https://"))
            .unwrap()
    }

    /// The link's path and query.
    pub fn get_link_path(&self) -> &str {
        self.get_link()
            .strip_prefix("https://api.lumela.test")
            .unwrap()
    }

    pub fn get_token(&self) -> &str {
        self.get_link().split_once("token=").unwrap().1
    }

    pub fn get_code(&self) -> &str {
        self.text
            .lines()
            .find(|line| line.len() == 6 && line.parse::<u32>().is_ok())
            .unwrap()
    }
}

#[derive(Default)]
struct SinkState {
    messages: Vec<Mail>,
    is_down: bool,
}

/// An SMTP server on loopback that keeps its messages in memory.
pub struct MailSink {
    pub url: String,
    state: Arc<Mutex<SinkState>>,
}

impl MailSink {
    pub async fn start() -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let url = format!("smtp://{}", listener.local_addr().unwrap());
        let state = Arc::<Mutex<SinkState>>::default();
        let shared_state = state.clone();
        tokio::spawn(async move {
            while let Ok((stream, _)) = listener.accept().await {
                tokio::spawn(serve_connection(stream, shared_state.clone()));
            }
        });
        Self { url, state }
    }

    /// While the sink is down, it closes every connection at its next command.
    pub fn set_down(&self, is_down: bool) {
        self.state.lock().unwrap().is_down = is_down;
    }

    pub fn count_messages(&self) -> usize {
        self.state.lock().unwrap().messages.len()
    }

    pub fn get_latest(&self, recipient: &str) -> Mail {
        let state = self.state.lock().unwrap();
        let recipient = recipient.trim().to_lowercase();
        state
            .messages
            .iter()
            .rfind(|mail| mail.recipient == recipient)
            .expect("no e-mail was sent")
            .clone()
    }
}

async fn serve_connection(stream: TcpStream, state: Arc<Mutex<SinkState>>) -> io::Result<()> {
    let (reader, mut writer) = stream.into_split();
    let mut lines = BufReader::new(reader).lines();
    writer.write_all(b"220 ready\r\n").await?;
    while let Some(command) = lines.next_line().await? {
        if state.lock().unwrap().is_down {
            break;
        }
        if command == "DATA" {
            writer.write_all(b"354 continue\r\n").await?;
            let mut source = String::new();
            while let Some(line) = lines.next_line().await?.filter(|line| line != ".") {
                source += line.strip_prefix('.').unwrap_or(&line);
                source += "\r\n";
            }
            state.lock().unwrap().messages.push(parse_mail(&source));
        }
        writer.write_all(b"250 ok\r\n").await?;
    }
    Ok(())
}

fn parse_mail(source: &str) -> Mail {
    let message = MessageParser::default().parse(source).unwrap();
    Mail {
        recipient: message
            .to()
            .unwrap()
            .first()
            .unwrap()
            .address()
            .unwrap()
            .into(),
        subject: message.subject().unwrap().into(),
        text: message.body_text(0).unwrap().into(),
        html: message.body_html(0).unwrap().into(),
    }
}
