import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { formatCalendarDate } from '../../utils/calendarDate';
import { colors, radii, spacing } from '../../utils/theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { getMoodIcon } from './moodIcons';

const ONE_LINE = { numberOfLines: 1, adjustsFontSizeToFit: true };

function describeMood(t, record) {
  if (!record) return t('mood.noMood');
  if (record.mood) return t(`mood.labels.${record.mood.label}`);
  return record.analysisStatus === 'pending'
    ? t('common.pendingAnalysis')
    : t(`rejections.${record.rejectionReason}.title`);
}

function DayCell({
  day: { date, mood: record },
  isToday,
  isSelected,
  onPress,
}) {
  const { t } = useTranslation();
  const { formatDate, formatDay } = useFormatters();
  const description = describeMood(t, record);
  const Container = onPress ? Touchable : View;
  return (
    <Container
      accessible
      role={onPress ? 'button' : 'img'}
      aria-label={t('mood.dayLabel', {
        day: formatDay(date, 'full'),
        mood: description,
      })}
      aria-selected={onPress ? isSelected : undefined}
      onPress={onPress}
      style={styles.day}
    >
      <AppText variant='footnote' {...ONE_LINE}>
        {isToday ? t('common.today') : formatDate(date, 'weekday')}
      </AppText>
      <View
        style={[
          styles.circle,
          !record && styles.emptyCircle,
          record && isSelected && styles.selectedCircle,
        ]}
      >
        {record && (
          <Icon
            name={getMoodIcon(record)}
            color={isSelected ? colors.onPrimary : colors.accent}
          />
        )}
      </View>
      {record?.mood && (
        <AppText variant='micro' color={colors.heading} {...ONE_LINE}>
          {description}
        </AppText>
      )}
    </Container>
  );
}

/**
 * @param {object} props
 * @param {import('../../utils/moodDays').MoodDay[]} props.days
 * @param {Date} props.today
 * @param {string} props.selectedDate
 * @param {(date: string) => void} [props.onSelect] Makes today and the days
 *   with a mood tappable.
 */
export function MoodStrip({ days, today, selectedDate, onSelect }) {
  const { t } = useTranslation();
  const todayDate = formatCalendarDate(today);
  return (
    <Card role='group' aria-label={t('mood.recentDays')} style={styles.strip}>
      {days.map(day => {
        const isToday = day.date === todayDate;
        const canSelect = onSelect && (day.mood || isToday);
        return (
          <DayCell
            key={day.date}
            day={day}
            isToday={isToday}
            isSelected={day.date === selectedDate}
            onPress={canSelect ? () => onSelect(day.date) : undefined}
          />
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    gap: 0,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
  day: { flex: 1, alignItems: 'center', gap: spacing.xs },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 40,
    height: 40,
    borderRadius: radii.pill,
    backgroundColor: colors.tint,
  },
  emptyCircle: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  selectedCircle: { backgroundColor: colors.primary },
});
