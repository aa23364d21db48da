import { useLocalSearchParams } from 'expo-router';

import { MoodDraft } from '../../components/mood/MoodDraft';
import { MissingResult } from '../../components/result/MissingResult';
import { useRecord } from '../../stores/recordStore';

export default function MoodDraftScreen() {
  const mood = useRecord(useLocalSearchParams().id);
  return mood?.kind === 'mood' ? <MoodDraft mood={mood} /> : <MissingResult />;
}
