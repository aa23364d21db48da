// Prints the accuracy and stability tables of the docs.
import { runCargo } from '../../dev/stack/cargo';
import { startTemporaryStack } from '../../dev/stack/temporaryStack';
import { resolveArgumentPath, runCommand } from '../runCommand';
import { createAttractivenessTables } from './attractivenessTables';
import { createCaptureTables } from './captureTables';
import { createEvaluation } from './evaluation';
import { createMoodTables } from './moodTables';
import { createSkinTables } from './skinTables';
import { createStabilityTables } from './stabilityTables';
import { printTable } from './tables';
import { createToleranceTables } from './toleranceTables';
import { createTwinTables } from './twinTables';

/** Each `createTables` takes an `Evaluation` and returns a list of `Table`s. */
const SECTIONS = {
  capture: { createTables: createCaptureTables },
  stability: { createTables: createStabilityTables },
  attractiveness: { createTables: createAttractivenessTables },
  twins: { createTables: createTwinTables },
  skin: { createTables: createSkinTables, needsServer: true },
  mood: { createTables: createMoodTables, needsServer: true },
  tolerances: { createTables: createToleranceTables, needsServer: true },
};

const COMMAND = {
  usage: `npm run evaluate -- DATASET_DIRECTORY [--api URL] [--only ${Object.keys(SECTIONS).join('|')}]`,
  options: { api: { type: 'string' }, only: { type: 'string' } },
};

function startServer() {
  runCargo(['build', '--locked']);
  return startTemporaryStack();
}

runCommand(COMMAND, async ([datasetDirectory], { api: apiUrl, only }) => {
  if (only && !Object.hasOwn(SECTIONS, only)) {
    throw new Error(`Unknown section ${only}. Usage: ${COMMAND.usage}`);
  }
  const sections = only ? [SECTIONS[only]] : Object.values(SECTIONS);
  const needsServer = sections.some(section => section.needsServer);
  const stack = needsServer && !apiUrl ? await startServer() : null;
  try {
    const evaluation = await createEvaluation(
      resolveArgumentPath(datasetDirectory),
      { apiUrl: apiUrl ?? stack?.apiUrl }
    );
    for (const { createTables } of sections) {
      (await createTables(evaluation)).forEach(printTable);
    }
  } finally {
    await stack?.stop();
  }
});
