use clap::{Parser, Subcommand};
use lumela_server::config::{Config, DatabaseConfig, MediaLocation};
use lumela_server::domain::EmailAddress;
use lumela_server::media::MediaStore;
use lumela_server::{account, database, openapi, startup, sweeps, telemetry};

/// Lumela's API server. Without a subcommand, it applies the migrations and serves HTTP.
#[derive(Parser)]
#[command(version)]
struct Arguments {
    #[command(subcommand)]
    command: Option<Command>,
}

#[derive(Subcommand)]
enum Command {
    /// Print the OpenAPI document.
    Openapi,
    /// Give the moderator role to an existing account. Reads DATABASE_URL.
    GrantModerator { email: EmailAddress },
    /// Delete expired media, sessions and e-mail requests once. Reads DATABASE_URL and MEDIA_URL.
    Sweep,
}

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    let arguments = Arguments::parse();
    telemetry::init_logging();
    match arguments.command {
        None => startup::serve(Config::from_environment()?).await?,
        Some(Command::Openapi) => println!("{}", openapi::build_document().to_pretty_json()?),
        Some(Command::GrantModerator { email }) => {
            let pool = database::connect(&DatabaseConfig::from_environment()?).await?;
            account::grant_moderator(&pool, &email).await?;
            println!("{} is a moderator", email.as_str());
        }
        Some(Command::Sweep) => {
            let pool = database::connect(&DatabaseConfig::from_environment()?).await?;
            let media = MediaStore::new(pool.clone(), &MediaLocation::from_environment()?)?;
            sweeps::run_sweeps(&pool, &media).await?;
        }
    }
    Ok(())
}
