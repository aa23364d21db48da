//! Live updates: database triggers notify every instance, which forwards to its own sockets.

mod changes;
mod connection;
pub mod handshake;
mod socket_limits;
mod viewer;

pub use changes::{Change, ChangeBus};
pub use socket_limits::SocketLimits;
pub use viewer::LiveEvent;
