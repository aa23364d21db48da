import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmedDeletion } from '../../hooks/useConfirmedDeletion';
import { useSavedMoods } from '../../hooks/useSavedMoods';
import { useToday } from '../../hooks/useToday';
import { formatCalendarDate } from '../../utils/calendarDate';
import {
  getCurrentMoodDate,
  getMoodDay,
  getRecentMoodDays,
} from '../../utils/moodDays';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { PendingNotice } from '../result/PendingNotice';
import { MoodHero } from './MoodHero';
import { MoodScaffold } from './MoodScaffold';
import { MoodStrip } from './MoodStrip';

/** Why a later photo has not replaced the day's mood. */
function ReplacementNotice({ record }) {
  const { t } = useTranslation();
  const deleteReplacement = useConfirmedDeletion({
    ids: [record.id],
    title: t('mood.deleteReplacementTitle'),
  });
  return record.analysisStatus === 'pending' ? (
    <Notice icon='time-outline' message={t('mood.replacementPending')} />
  ) : (
    <Notice
      icon='camera-outline'
      title={t(`rejections.${record.rejectionReason}.title`)}
      message={t('mood.replacementRejected')}
      action={{ label: t('common.delete'), onPress: deleteReplacement }}
    />
  );
}

/** The saved mood of today or of a recent day, and the way to a new one. */
export function MoodDiary() {
  const { t } = useTranslation();
  const router = useRouter();
  const today = useToday();
  const moods = useSavedMoods();
  const [selectedDate, setSelectedDate] = useState(null);
  const currentDate = getCurrentMoodDate(moods, formatCalendarDate(today));
  const day = getMoodDay(moods, selectedDate ?? currentDate);
  const hasMoodToday = moods.some(mood => mood.date === currentDate);

  const deleteDay = useConfirmedDeletion({
    ids: day.ids,
    title: t('mood.deleteTitle'),
    message: t('mood.deleteMessage'),
    onConfirm: () => setSelectedDate(null),
  });

  function openCapture() {
    setSelectedDate(null);
    router.push('/mood/capture');
  }

  return (
    <MoodScaffold
      headerAction={
        day.mood && {
          icon: 'trash-outline',
          label: t('mood.delete'),
          onPress: deleteDay,
        }
      }
      buttons={
        <Button
          icon='camera-outline'
          label={hasMoodToday ? t('mood.checkAgain') : t('mood.checkMood')}
          onPress={openCapture}
        />
      }
    >
      <MoodHero record={day.mood} />
      {day.mood?.analysisStatus === 'pending' && <PendingNotice />}
      {day.replacement && <ReplacementNotice record={day.replacement} />}
      <MoodStrip
        days={getRecentMoodDays(moods, today)}
        today={today}
        selectedDate={day.date}
        onSelect={setSelectedDate}
      />
    </MoodScaffold>
  );
}
