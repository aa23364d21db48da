import { runServerTests } from '../dev/stack/cargo';

runServerTests(process.argv.slice(2)).catch(error => {
  console.error(error.message);
  process.exit(1);
});
