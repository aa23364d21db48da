import { useCallback, useState } from 'react';

/**
 * The scans ticked for Compare: at most two, of one kind. Ticking a third
 * replaces the first, and ticking another kind starts a new selection.
 *
 * @param {import('../utils/scanHistory').Scan[]} listedScans
 */
export function useScanSelection(listedScans) {
  const [selection, setSelection] = useState({ kind: null, ids: [] });

  const toggleScan = useCallback(
    ({ id, kind }) =>
      setSelection(current => {
        const ids = current.kind === kind ? current.ids : [];
        return {
          kind,
          ids: ids.includes(id)
            ? ids.filter(selectedId => selectedId !== id)
            : [...ids.slice(-1), id],
        };
      }),
    []
  );

  return {
    selectedIds: selection.ids.filter(id =>
      listedScans.some(scan => scan.id === id)
    ),
    toggleScan,
  };
}
