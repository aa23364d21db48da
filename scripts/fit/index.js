// Derives the three fitted files from the London Set, through the app's pipeline.
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { roundTo } from '../../utils/numbers';
import { getDemographicGroup, groupItems } from '../evaluate/dataset';
import { createEvaluation } from '../evaluate/evaluation';
import { getMeanVector } from '../evaluate/statistics';
import { resolveArgumentPath, runCommand } from '../runCommand';
import { collectSamples, fitAttractivenessHead } from './attractivenessHead';
import { fitYawPattern } from './yawPattern';

const COMMAND = { usage: 'npm run fit -- DATASET_DIRECTORY' };
/** The similarity of two unrelated faces; chosen, not fitted. */
const TWIN_OFFSET = 0.25;

/** Groups count equally, so the largest one does not define the average face. */
function fitTwinTransform(samples) {
  const groups = groupItems(samples, ({ subject }) =>
    getDemographicGroup(subject)
  );
  const groupMeans = [...groups.values()].map(group =>
    getMeanVector(group.flatMap(sample => sample.embeddings))
  );
  return { mean: getMeanVector(groupMeans), offset: TWIN_OFFSET };
}

async function writeModel(relativePath, model) {
  const json = JSON.stringify(model, (_, value) =>
    typeof value === 'number' ? roundTo(value, 6) : value
  );
  await writeFile(path.resolve(__dirname, '../..', relativePath), `${json}\n`);
  console.log(`Wrote ${relativePath}`);
}

runCommand(COMMAND, async ([datasetDirectory]) => {
  const evaluation = await createEvaluation(
    resolveArgumentPath(datasetDirectory)
  );
  const samples = await collectSamples(evaluation);
  const models = {
    'assets/models/yaw_pattern.json': await fitYawPattern(evaluation.subjects),
    'server/classifiers/models/attractiveness_head.json':
      fitAttractivenessHead(samples),
    'server/classifiers/models/twin_transform.json': fitTwinTransform(samples),
  };
  for (const [relativePath, model] of Object.entries(models)) {
    await writeModel(relativePath, model);
  }
});
