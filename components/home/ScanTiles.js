import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsCompact } from '../../hooks/useIsCompact';
import { getCaptureRoute } from '../../utils/routes';
import { colors, radii, shadows, spacing, toneColors } from '../../utils/theme';
import { AppText } from '../AppText';
import { FaceMesh } from '../brand/FaceMesh';
import { Card } from '../Card';
import { IconBadge } from '../IconBadge';

function ScanTile({ kind, icon, title, subtitle, isFilled, children }) {
  const router = useRouter();
  const isCompact = useIsCompact();
  const color = isFilled ? colors.onPrimary : undefined;
  return (
    <Card
      onPress={() => router.push(getCaptureRoute(kind))}
      style={[styles.tile, isFilled && styles.filledTile]}
    >
      <View aria-hidden style={styles.art}>
        <IconBadge
          name={icon}
          size={40}
          style={isFilled && styles.whiteBadge}
        />
        {children}
      </View>
      <View style={styles.text}>
        <AppText variant={isCompact ? 'subtitle' : 'title'} color={color}>
          {title}
        </AppText>
        <AppText variant='caption' color={color}>
          {subtitle}
        </AppText>
      </View>
    </Card>
  );
}

/** The Face Scan and Skin Scan tiles. */
export function ScanTiles() {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const swatchOverlap = { marginStart: isCompact ? -15 : -9 };
  return (
    <View style={styles.row}>
      <ScanTile
        isFilled
        kind='face'
        icon='scan-outline'
        title={t('home.tiles.faceScan')}
        subtitle={t('home.faceScanSubtitle')}
      >
        <FaceMesh height={isCompact ? 52 : 60} color={colors.tintStrong} />
      </ScanTile>
      <ScanTile
        kind='skin'
        icon='water-outline'
        title={t('home.tiles.skinScan')}
        subtitle={t('home.skinScanSubtitle')}
      >
        <View style={styles.swatches}>
          {Object.values(toneColors).map(backgroundColor => (
            <View
              key={backgroundColor}
              style={[styles.swatch, swatchOverlap, { backgroundColor }]}
            />
          ))}
        </View>
      </ScanTile>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  tile: { flex: 1, gap: spacing.xl },
  filledTile: {
    backgroundColor: colors.primary,
    borderColor: colors.primary,
    boxShadow: shadows.primary,
  },
  art: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    height: 40,
  },
  // A long word extends into the padding instead of breaking.
  text: { marginEnd: -spacing.sm },
  whiteBadge: { backgroundColor: colors.card },
  swatches: { flexDirection: 'row', alignItems: 'center' },
  swatch: {
    width: 24,
    height: 24,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.card,
  },
});
