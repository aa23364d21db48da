import { useLocalSearchParams } from 'expo-router';

import { DuelCapture } from '../../components/duel/DuelCapture';
import { MissingResult } from '../../components/result/MissingResult';
import { useDuel } from '../../hooks/useDuel';
import { useGoBack } from '../../hooks/useGoBack';
import { useServices } from '../../stores/servicesContext';
import { DUEL_SIDES } from '../../utils/duel';

export default function RetakeDuelFaceScreen() {
  const { id, side } = useLocalSearchParams();
  const { duels } = useServices();
  const goBack = useGoBack();
  const view = useDuel(id);
  if (!view || view.duel.saved || !DUEL_SIDES.includes(side)) {
    return <MissingResult />;
  }

  async function replaceScan(scan) {
    await duels.replaceScan(id, side, scan.id);
    goBack();
  }

  return <DuelCapture side={side} onComplete={replaceScan} />;
}
