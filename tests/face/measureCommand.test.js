import { spawnSync } from 'node:child_process';

import { writePhoto } from '../support/photos';

function runMeasure(...commandArguments) {
  return spawnSync(
    'npm',
    ['run', '--silent', 'measure', '--', ...commandArguments],
    {
      encoding: 'utf8',
    }
  );
}

test('prints one JSON line a photo', async () => {
  const files = [await writePhoto('astronaut'), await writePhoto('twoFaces')];

  const { stdout, status } = runMeasure(...files);

  expect(status).toBe(0);
  expect(stdout.trim().split('\n').map(JSON.parse)).toEqual([
    expect.objectContaining({
      file: files[0],
      rejection: null,
      symmetry: expect.any(Number),
      faceShape: 'round',
    }),
    { file: files[1], rejection: 'face_count' },
  ]);
});

test('fails with its usage when it has no photo', () => {
  expect(runMeasure()).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('Usage: npm run measure'),
  });
});
