import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing, surface } from '../../utils/theme';
import { Button } from '../Button';
import { IconButton } from '../IconButton';

/**
 * Compare and Delete for the ticked scans.
 *
 * @param {{ selectedIds: string[], onDelete: (ids: string[]) => void }} props
 */
export function SelectionBar({ selectedIds, onDelete }) {
  const { t } = useTranslation();
  const [first, second] = selectedIds;
  return (
    <View style={styles.bar}>
      <Button
        icon='git-compare-outline'
        label={
          second ? t('tracker.compareSelected') : t('tracker.selectAnother')
        }
        disabled={!second}
        onPress={() =>
          router.push({ pathname: '/compare', params: { first, second } })
        }
        style={styles.compare}
      />
      <IconButton
        icon='trash-outline'
        color={colors.accent}
        label={t('tracker.deleteSelected')}
        onPress={() => onDelete(selectedIds)}
        style={styles.delete}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  compare: { flex: 1 },
  delete: {
    ...surface,
    width: sizes.control,
    height: sizes.control,
    borderRadius: radii.button,
  },
});
