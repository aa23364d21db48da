import { useRouter } from 'expo-router';
import { useEffect, useRef, useState } from 'react';

import { playHaptic } from '../services/haptics';
import { useServices } from '../stores/servicesContext';

/**
 * Collects Face A and then Face B, and opens their duel. Leaving before that
 * erases Face A.
 *
 * @returns {{ side: import('../utils/duel').DuelSide, addScan: (scan: object) => Promise<void> }}
 */
export function useNewDuel() {
  const { duels, records } = useServices();
  const router = useRouter();
  const [scanAId, setScanAId] = useState(null);
  const hasDuel = useRef(false);

  useEffect(
    () => () => {
      if (scanAId && !hasDuel.current) records.eraseMany([scanAId]);
    },
    [records, scanAId]
  );

  async function addScan(scan) {
    if (!scanAId) {
      playHaptic('success');
      setScanAId(scan.id);
      return;
    }
    const duel = await duels.createDraft({ scanAId, scanBId: scan.id });
    hasDuel.current = true;
    router.replace(`/duel/${duel.id}`);
  }

  return { side: scanAId ? 'B' : 'A', addScan };
}
