import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getChecklist } from '../../utils/captureChecklist';
import { spacing } from '../../utils/theme';
import { Chip } from '../Chip';

const STATUS_ICONS = {
  unchecked: 'ellipse-outline',
  passed: 'checkmark-circle',
  failed: 'close-circle',
};

/** @param {{ reason: string | null }} props Null leaves every chip unticked. */
export function CheckChips({ reason }) {
  const { t } = useTranslation();
  return (
    <View style={styles.chips}>
      {getChecklist(reason).map(({ name, status }) => {
        const check = t(`capture.checks.${name}`);
        return (
          <Chip
            key={name}
            accessible
            role='img'
            aria-label={t(`capture.checkStatuses.${status}`, { check })}
            variant={status === 'failed' ? 'floating' : 'dark'}
            icon={STATUS_ICONS[status]}
            label={check}
            style={styles.chip}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  chip: { gap: spacing.xs, paddingHorizontal: spacing.sm },
});
