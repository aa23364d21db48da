import { useLocalSearchParams } from 'expo-router';

import { DuelResult } from '../../components/duel/DuelResult';
import { MissingResult } from '../../components/result/MissingResult';
import { useDuel } from '../../hooks/useDuel';

export default function DuelScreen() {
  const view = useDuel(useLocalSearchParams().id);
  return view ? <DuelResult {...view} /> : <MissingResult />;
}
