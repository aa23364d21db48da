// Prints one JSON line a photo, with the results that the app would show.
import { computeBeautyScore } from '../utils/face/beautyScore';
import { resolveArgumentPath, runCommand } from './runCommand';
import { createScanner } from './scanner';

const COMMAND = {
  usage: 'npm run measure -- [--api URL] PHOTO...',
  options: { api: { type: 'string' } },
};

async function requestServerResults(scanner, scan) {
  const attractiveness = await scanner.requestAttractiveness(scan);
  const skin = await scanner.requestCropAnalysis('skin', scan);
  const mood = await scanner.requestCropAnalysis('mood', scan);
  return {
    attractiveness,
    beautyScore: computeBeautyScore({ ...scan.face, attractiveness }),
    skin: skin.result,
    skinRejection: skin.rejection,
    mood: mood.result,
    moodRejection: mood.rejection,
  };
}

runCommand(COMMAND, async (files, { api: apiUrl }) => {
  const scanner = await createScanner({ apiUrl });
  for (const file of files) {
    const scan = await scanner.scanPhoto(resolveArgumentPath(file));
    const { rejection, face, advice, captureConditions } = scan;
    const serverResults =
      apiUrl && !rejection ? await requestServerResults(scanner, scan) : {};
    const line = { file, rejection, ...face, advice, captureConditions };
    console.log(JSON.stringify({ ...line, ...serverResults }));
  }
});
