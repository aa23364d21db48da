import { randomUUID } from 'node:crypto';

import { createErrorResponse } from '../../dev/fakeApi/cannedResponses';

const PAGE_SIZE = 2;
const NO_CONTENT = { status: 204 };

/** The latest change of each ID, in revision order. */
function createFeed() {
  const changesById = new Map();
  let revision = 0;

  function setRecord(id, record) {
    changesById.delete(id);
    changesById.set(id, { id, record, revision: (revision += 1) });
  }

  return {
    setRecord,
    getRecord: id => changesById.get(id)?.record,
    listRecords: () =>
      [...changesById.values()].map(change => change.record).filter(Boolean),

    deleteRecords({ body }) {
      body.ids.forEach(id => setRecord(id, null));
      return NO_CONTENT;
    },

    getPage({ query }) {
      const rest = [...changesById.values()].filter(
        change => change.revision > Number(query.cursor)
      );
      const page = rest.slice(0, PAGE_SIZE);
      const body = {
        changes: page.map(({ id, record }) => ({ id, record })),
        cursor: page.at(-1)?.revision ?? Number(query.cursor),
        hasMore: rest.length > PAGE_SIZE,
      };
      return { body };
    },
  };
}

/** Keeps one account's scans, moods and notes behind the fake API's routes. */
export function createFakeAccountServer() {
  const [scans, moods, notes] = [createFeed(), createFeed(), createFeed()];
  const mediaKeys = new Set();
  const isLater = (first, second) => Date.parse(first) > Date.parse(second);

  const handlers = {
    'GET /scans': scans.getPage,
    'GET /moods': moods.getPage,
    'GET /notes': notes.getPage,
    'POST /scans/delete': scans.deleteRecords,
    'POST /notes/delete': notes.deleteRecords,

    'POST /media'() {
      const key = randomUUID();
      mediaKeys.add(key);
      return { status: 201, body: { key } };
    },

    'POST /scans'({ body }) {
      if (scans.getRecord(body.id) === null) {
        return createErrorResponse(410, 'scan_deleted');
      }
      if (!mediaKeys.has(body.photoKey)) {
        return createErrorResponse(400, 'media_not_found');
      }
      scans.setRecord(body.id, body);
      return { status: 201, body };
    },

    'PUT /moods/{date}'({ params: { date }, body }) {
      if (!isLater(moods.getRecord(date)?.capturedAt, body.capturedAt)) {
        moods.setRecord(date, { date, ...body });
      }
      return NO_CONTENT;
    },

    'POST /moods/delete'({ body }) {
      for (const { date, capturedAt } of body.moods) {
        if (!isLater(moods.getRecord(date)?.capturedAt, capturedAt)) {
          moods.setRecord(date, null);
        }
      }
      return NO_CONTENT;
    },

    'PUT /notes/{id}'({ params: { id }, body }) {
      if (!isLater(notes.getRecord(id)?.updatedAt, body.updatedAt)) {
        notes.setRecord(id, { id, ...body });
      }
      return NO_CONTENT;
    },
  };

  return { scans, moods, notes, mediaKeys, handlers };
}
