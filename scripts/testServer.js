import { runCargo } from '../dev/stack/cargo';
import { ensureDatabase, getDatabaseUrl } from '../dev/stack/database';

/** SQLx records the databases that it creates for tests in this one. */
const databaseUrl = getDatabaseUrl('lumela_test');

ensureDatabase(databaseUrl)
  .then(() =>
    runCargo(['test', '--locked', ...process.argv.slice(2)], {
      DATABASE_URL: databaseUrl,
    })
  )
  .catch(error => {
    console.error(error.message);
    process.exit(1);
  });
