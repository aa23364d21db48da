import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../utils/theme';
import { Chip } from '../Chip';

const FEATURE_NAMES = ['eyes', 'lips', 'brows'];

/** The eye shape, lip fullness and brow shape. */
export function FeatureChips({ features }) {
  const { t } = useTranslation();
  return (
    <View style={styles.chips}>
      {FEATURE_NAMES.map(name => (
        <Chip key={name} label={t(`features.${name}.${features[name]}`)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
