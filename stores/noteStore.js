import { useMemo } from 'react';

import { compareLastCreatedFirst } from '../services/records/recordFilters';
import { useVisibleRecords } from './recordStore';

/** @returns {import('../services/records/recordSchema').Note[]} Newest first. */
export function useNotes() {
  const records = useVisibleRecords();
  return useMemo(
    () =>
      records
        .filter(record => record.kind === 'note')
        .sort(
          (first, second) =>
            Date.parse(second.date) - Date.parse(first.date) ||
            compareLastCreatedFirst(first, second)
        ),
    [records]
  );
}
