import { randomUUID } from 'node:crypto';

const CAPTURED_AT = '2027-01-05T09:00:00.000Z';

function buildScanFields() {
  return {
    id: randomUUID(),
    ownerId: null,
    saved: true,
    syncStatus: 'local',
    createdAt: new Date().toISOString(),
    capturedAt: CAPTURED_AT,
    analysisStatus: 'complete',
    analysisVersion: 1,
    rejectionReason: null,
    subject: 'self',
    photo: { width: 960, height: 1280 },
    faceBox: { x: 0.25, y: 0.25, width: 0.5, height: 0.45 },
    photoKey: null,
    captureConditions: {
      faceWidth: 0.5,
      faceWidthPx: 480,
      yaw: 1,
      pitch: 2,
      roll: 0,
      brightness: 0,
      colorCast: 0,
    },
    advice: [],
  };
}

/** Returns a guest's saved, complete face scan. `overrides.face` is merged. */
export function buildFaceScan({ face, ...overrides } = {}) {
  return {
    ...buildScanFields(),
    kind: 'face',
    face: {
      symmetry: 96,
      goldenDeviationPct: 9,
      proportions: {
        lengthWidth: 1.39,
        eyeSpacing: 1.51,
        noseLip: 1.73,
        lipChin: 1.46,
      },
      faceShape: 'oval',
      secondFaceShape: 'heart',
      shapeConfidence: 0.8,
      features: { eyes: 'almond', lips: 'full', brows: 'soft' },
      attractiveness: 70,
      beautyScore: 84,
      ...face,
    },
    ...overrides,
  };
}

/** Returns a guest's saved, complete skin scan. `overrides.skin` is merged. */
export function buildSkinScan({ skin, ...overrides } = {}) {
  const defaultSkin = { texture: 70, evenness: 65, redness: 30, shine: 40 };
  return {
    ...buildScanFields(),
    kind: 'skin',
    skin: skin === null ? null : { ...defaultSkin, tone: 'light', ...skin },
    ...overrides,
  };
}

/** Returns a guest's saved, complete mood without a photo. */
export function buildMood(overrides) {
  return {
    ...buildScanFields(),
    kind: 'mood',
    date: '2027-01-05',
    photo: null,
    faceBox: null,
    mood: { label: 'calm', confidence: 0.8 },
    ...overrides,
  };
}

/** Returns 468 points on a grid inside the face box of the built scans. */
export function buildLandmarks() {
  return Array.from({ length: 468 }, (_, index) => [
    0.25 + (index % 18) / 34,
    0.25 + Math.floor(index / 18) * 0.018,
  ]);
}

/** Stores `scans` with placeholder files, and returns the stored records. */
export async function storeScans({ captureFiles, records }, scans) {
  for (const { id } of scans) {
    await captureFiles.writePhoto(id, Uint8Array.of(0xff, 0xd8, 0xff, 0xd9));
    await captureFiles.writeLandmarks(id, buildLandmarks());
  }
  return records.putMany(scans);
}
