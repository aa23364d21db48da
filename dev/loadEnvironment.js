import { existsSync } from 'node:fs';
import path from 'node:path';

const ENV_FILE_PATH = path.resolve(__dirname, '../.env');

// Variables that are already set take precedence over the file.
if (existsSync(ENV_FILE_PATH)) {
  process.loadEnvFile(ENV_FILE_PATH);
}
