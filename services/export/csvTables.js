import Papa from 'papaparse';

import { METRICS } from '../../utils/metrics';

/** Makes spreadsheets read the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';
/** First characters that make a spreadsheet evaluate a cell. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

const SCAN_COLUMNS = {
  id: scan => scan.id,
  capturedAt: scan => scan.capturedAt,
  kind: scan => scan.kind,
  subject: scan => scan.subject,
  analysisStatus: scan => scan.analysisStatus,
  analysisVersion: scan => scan.analysisVersion,
  ...Object.fromEntries(
    Object.values(METRICS).map(metric => [metric.name, metric.readValue])
  ),
  attractiveness: scan => scan.face?.attractiveness,
  faceShape: scan => scan.face?.faceShape,
  tone: scan => scan.skin?.tone,
};

const MOOD_COLUMNS = {
  date: mood => mood.date,
  capturedAt: mood => mood.capturedAt,
  mood: mood => mood.mood?.label,
  confidence: mood => mood.mood?.confidence,
};

const NOTE_COLUMNS = { date: note => note.date, text: note => note.text };

const getSortKey = record => Date.parse(record.capturedAt ?? record.date);

function formatTable(columns, records) {
  const rows = [...records]
    .sort((first, second) => getSortKey(first) - getSortKey(second))
    .map(record => Object.values(columns).map(getValue => getValue(record)));
  const text = Papa.unparse([Object.keys(columns), ...rows], {
    escapeFormulae: FORMULA_PATTERN,
  });
  return BYTE_ORDER_MARK + text;
}

/**
 * @param {import('../records/recordSchema').StoredRecord[]} records
 * @returns {Record<string, string>} CSV text by file name, oldest row first.
 */
export function createCsvTables(records) {
  const listKinds = (...kinds) =>
    records.filter(record => kinds.includes(record.kind));
  return {
    'scans.csv': formatTable(SCAN_COLUMNS, listKinds('face', 'skin')),
    'moods.csv': formatTable(MOOD_COLUMNS, listKinds('mood')),
    'notes.csv': formatTable(NOTE_COLUMNS, listKinds('note')),
  };
}
