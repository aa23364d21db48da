import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsCompact } from '../../hooks/useIsCompact';
import { colors, radii, spacing } from '../../utils/theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { FeatureIcon } from './FeatureIcon';

/** Each name is a route, a drawing and a message key. */
const FEATURE_NAMES = ['lipstick', 'duel', 'twins', 'mood'];
/** The longest word that fits a tile when all four share one row. */
const MAX_WORD_LENGTH = 11;

const hasLongWord = label =>
  label.split(/[\s-]/).some(word => word.length > MAX_WORD_LENGTH);

/** Four tiles in one row, or two by two when their labels would not fit. */
export function FunTiles() {
  const { t } = useTranslation();
  const router = useRouter();
  const labels = FEATURE_NAMES.map(name => t(`home.tiles.${name}`));
  const isTwoByTwo = useIsCompact() || labels.some(hasLongWord);
  return (
    <View style={styles.grid}>
      {FEATURE_NAMES.map((name, index) => (
        <Card
          key={name}
          onPress={() => router.push(`/${name}`)}
          style={[styles.tile, isTwoByTwo && styles.halfWidthTile]}
        >
          <View aria-hidden style={styles.disc}>
            <FeatureIcon name={name} />
          </View>
          <AppText variant='footnoteStrong' align='center'>
            {labels[index]}
          </AppText>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '20%',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xxs,
    paddingVertical: spacing.md,
  },
  halfWidthTile: { flexBasis: '40%' },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 48,
    height: 48,
    borderRadius: radii.pill,
    backgroundColor: colors.tint,
  },
});
