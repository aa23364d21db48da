mod blocks;
mod deletion;
mod feed;
mod likes;
mod live;
mod moderation;
mod sharing;
mod twins;
