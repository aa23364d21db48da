import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useDraftGuard } from '../../hooks/useDraftGuard';
import { useSavedMoods } from '../../hooks/useSavedMoods';
import { useSaveRecords } from '../../hooks/useSaveResult';
import { useToday } from '../../hooks/useToday';
import { getMoodDay, getRecentMoodDays } from '../../utils/moodDays';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { PendingNotice } from '../result/PendingNotice';
import { SaveButton } from '../result/SaveButton';
import { MoodHero } from './MoodHero';
import { MoodScaffold } from './MoodScaffold';
import { MoodStrip } from './MoodStrip';

/** A new mood, until it is saved, retaken or discarded. */
export function MoodDraft({ mood }) {
  const { t } = useTranslation();
  const router = useRouter();
  const today = useToday();
  const otherMoods = useSavedMoods().filter(other => other.id !== mood.id);
  const save = useSaveRecords([mood.id], t('mood.saved'));
  const { skipQuestion } = useDraftGuard(mood, { save: save.run });
  const canSave = mood.analysisStatus !== 'rejected';

  function retakeMood() {
    skipQuestion();
    router.replace('/mood/capture');
  }

  async function saveMood() {
    if (await save.run()) router.dismissTo('/mood');
  }

  return (
    <MoodScaffold
      buttons={[
        <Button
          key='retake'
          variant={canSave ? 'outlined' : 'primary'}
          icon='camera-outline'
          label={t('common.retake')}
          onPress={retakeMood}
        />,
        canSave && (
          <SaveButton
            key='save'
            isSaved={mood.saved}
            save={{ ...save, run: saveMood }}
          />
        ),
      ]}
    >
      <MoodHero record={mood} />
      {mood.analysisStatus === 'pending' && <PendingNotice />}
      {canSave && getMoodDay(otherMoods, mood.date).mood?.mood && (
        <Notice icon='swap-horizontal-outline' message={t('mood.replaces')} />
      )}
      <MoodStrip
        days={getRecentMoodDays([...otherMoods, mood], today)}
        today={today}
        selectedDate={mood.date}
      />
    </MoodScaffold>
  );
}
