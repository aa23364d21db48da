import { z } from 'zod';

/** Version of the stored record format. A change needs a migration on load. */
export const FORMAT_VERSION = 1;

const timestamp = z.iso.datetime({ offset: true });

const commonFields = {
  formatVersion: z.literal(FORMAT_VERSION),
  id: z.string(),
  /** Null for a guest's record. */
  ownerId: z.string().nullable(),
  /** False for a draft: a result that is on screen and not saved. */
  saved: z.boolean(),
  /**
   * `local`: never uploaded. `pending`: waits for upload. `over_limit`: waits
   * for room in the account. `refused`: the server will not take it.
   * `deleting`: deleted here, and waits to be deleted on the server.
   */
  syncStatus: z.enum([
    'local',
    'pending',
    'synced',
    'over_limit',
    'refused',
    'deleting',
  ]),
  createdAt: timestamp,
};

const analysisFields = {
  capturedAt: timestamp,
  analysisStatus: z.enum(['pending', 'complete', 'rejected']),
  analysisVersion: z.number().nullable(),
  rejectionReason: z.string().nullable(),
};

const photoSize = z.object({ width: z.number(), height: z.number() });
/** Bounds of the landmarks, in 0-1 image coordinates. */
const faceBox = photoSize.extend({ x: z.number(), y: z.number() });

const scanFields = {
  ...commonFields,
  ...analysisFields,
  subject: z.enum(['self', 'duelA', 'duelB']),
  photo: photoSize,
  faceBox,
  /** Key of the uploaded photo. */
  photoKey: z.string().nullable(),
  captureConditions: z.record(z.string(), z.number()),
  advice: z.array(z.string()),
};

const faceScanSchema = z.object({
  ...scanFields,
  kind: z.literal('face'),
  face: z.object({
    symmetry: z.number(),
    goldenDeviationPct: z.number(),
    proportions: z.record(z.string(), z.number()),
    faceShape: z.string(),
    secondFaceShape: z.string(),
    shapeConfidence: z.number(),
    features: z.record(z.string(), z.string()),
    attractiveness: z.number().nullable(),
    beautyScore: z.number().nullable(),
  }),
});

const skinScanSchema = z.object({
  ...scanFields,
  kind: z.literal('skin'),
  skin: z
    .object({
      texture: z.number(),
      evenness: z.number(),
      redness: z.number(),
      shine: z.number(),
      tone: z.string(),
    })
    .nullable(),
});

const moodSchema = z.object({
  ...commonFields,
  ...analysisFields,
  kind: z.literal('mood'),
  /** The phone's calendar date at capture. */
  date: z.iso.date(),
  /** Null for a mood restored from the server, which holds no mood photos. */
  photo: photoSize.nullable(),
  faceBox: faceBox.nullable(),
  mood: z.object({ label: z.string(), confidence: z.number() }).nullable(),
});

const duelSchema = z.object({
  ...commonFields,
  kind: z.literal('duel'),
  scanAId: z.string(),
  scanBId: z.string(),
});

const noteSchema = z.object({
  ...commonFields,
  kind: z.literal('note'),
  date: z.iso.date(),
  text: z.string(),
  updatedAt: timestamp,
});

export const recordSchema = z.discriminatedUnion('kind', [
  faceScanSchema,
  skinScanSchema,
  moodSchema,
  duelSchema,
  noteSchema,
]);

/**
 * @typedef {z.infer<typeof recordSchema>} StoredRecord
 * @typedef {z.infer<typeof faceScanSchema | typeof skinScanSchema>} Scan
 * @typedef {z.infer<typeof moodSchema>} Mood
 * @typedef {z.infer<typeof duelSchema>} Duel
 * @typedef {z.infer<typeof noteSchema>} Note
 */
