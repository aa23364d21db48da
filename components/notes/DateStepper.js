import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { formatCalendarDate } from '../../utils/calendarDate';
import { colors, radii, spacing, surface } from '../../utils/theme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';

/**
 * Moves a calendar date by days and weeks, up to today.
 *
 * @param {{ date: string, onChange: (date: string) => void }} props Dates are `YYYY-MM-DD`.
 */
export function DateStepper({ date, onChange }) {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const today = formatCalendarDate(new Date());

  function selectDate(newDate) {
    AccessibilityInfo.announceForAccessibility(formatDay(newDate));
    onChange(newDate);
  }

  function renderStep(name, icon, dayCount) {
    const nextDate = formatCalendarDate(addDays(parseISO(date), dayCount));
    return (
      <IconButton
        icon={icon}
        iconSize={18}
        color={colors.accent}
        label={t(`notes.dateSteps.${name}`)}
        disabled={dayCount > 0 && date >= today}
        onPress={() => selectDate(nextDate > today ? today : nextDate)}
      />
    );
  }

  return (
    <View style={styles.stepper}>
      {renderStep('previousWeek', 'arrow-back', -7)}
      {renderStep('previousDay', 'chevron-back', -1)}
      <AppText variant='bodyStrong' align='center' style={styles.date}>
        {formatDay(date)}
      </AppText>
      {renderStep('nextDay', 'chevron-forward', 1)}
      {renderStep('nextWeek', 'arrow-forward', 7)}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    ...surface,
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    borderRadius: radii.button,
  },
  date: { flex: 1 },
});
