// Prints the accuracy and stability tables of the docs.
import { resolveArgumentPath, runCommand } from '../runCommand';
import { createAttractivenessTables } from './attractivenessTables';
import { createCaptureTables } from './captureTables';
import { createEvaluation } from './evaluation';
import { createStabilityTables } from './stabilityTables';
import { printTable } from './tables';
import { createTwinTables } from './twinTables';

/** Each `createTables` takes an `Evaluation` and returns a list of `Table`s. */
const SECTIONS = {
  capture: { createTables: createCaptureTables },
  stability: { createTables: createStabilityTables },
  attractiveness: { createTables: createAttractivenessTables },
  twins: { createTables: createTwinTables },
};

const COMMAND = {
  usage: `npm run evaluate -- DATASET_DIRECTORY [--api URL] [--only ${Object.keys(SECTIONS).join('|')}]`,
  options: { api: { type: 'string' }, only: { type: 'string' } },
};

runCommand(COMMAND, async ([datasetDirectory], { api: apiUrl, only }) => {
  if (only && !Object.hasOwn(SECTIONS, only)) {
    throw new Error(`Unknown section ${only}. Usage: ${COMMAND.usage}`);
  }
  const evaluation = await createEvaluation(
    resolveArgumentPath(datasetDirectory),
    { apiUrl }
  );
  for (const name of only ? [only] : Object.keys(SECTIONS)) {
    const { createTables, needsServer } = SECTIONS[name];
    if (needsServer && !apiUrl) {
      console.error(`Section ${name} is left out: it needs --api URL.`);
    } else {
      (await createTables(evaluation)).forEach(printTable);
    }
  }
});
