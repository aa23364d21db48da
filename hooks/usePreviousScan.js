import { useHistoryScans } from '../stores/recordStore';
import { findPreviousScan, isComparable } from '../utils/scanHistory';

/** Returns the saved scan that `scan` can be compared with, or null. */
export function usePreviousScan(scan) {
  const scans = useHistoryScans();
  return isComparable(scan) ? findPreviousScan(scans, scan) : null;
}
