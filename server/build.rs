fn main() {
    // `sqlx::migrate!` embeds the directory but cannot detect a file added to it.
    println!("cargo:rerun-if-changed=migrations");
}
