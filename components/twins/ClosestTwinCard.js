import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { colors, getArchStyle, radii, spacing } from '../../utils/theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { RemotePhoto } from '../community/RemotePhoto';

const PHOTO_WIDTH = 144;
const BADGE_SIZE = 68;

/**
 * The user beside the most similar profile.
 *
 * @param {object} props
 * @param {string} props.ownThumbnailKey
 * @param {import('../../types/api').components['schemas']['Twin']} props.twin
 * @param {import('react').ReactNode} props.action Shown in the top corner.
 */
export function ClosestTwinCard({ ownThumbnailKey, twin, action }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  return (
    <Card isBlush testID='twin' style={styles.card}>
      <View style={styles.photos}>
        <RemotePhoto
          mediaKey={ownThumbnailKey}
          label={t('twins.ownPhoto')}
          style={styles.photo}
        />
        <RemotePhoto
          mediaKey={twin.thumbnailKey}
          label={twin.displayName}
          style={styles.photo}
        />
      </View>
      <View style={styles.badge}>
        <AppText
          variant='scoreSmall'
          color={colors.onPrimary}
          allowFontScaling={false}
          style={styles.percent}
        >
          {formatPercent(twin.similarity)}
        </AppText>
      </View>
      <AppText role='heading' variant='title' align='center'>
        {t('twins.pair', { name: twin.displayName })}
      </AppText>
      <AppText variant='caption' align='center'>
        {t('twins.closest')}
      </AppText>
      <View style={styles.action}>{action}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.xxs, paddingTop: spacing.xl },
  photos: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.sm,
    alignSelf: 'stretch',
  },
  photo: {
    flex: 1,
    maxWidth: PHOTO_WIDTH,
    aspectRatio: 0.76,
    borderWidth: 3,
    borderColor: colors.card,
    ...getArchStyle(PHOTO_WIDTH),
  },
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    marginTop: -BADGE_SIZE * 0.8,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.card,
    backgroundColor: colors.primary,
  },
  percent: { fontSize: 22 },
  action: { position: 'absolute', top: 0, end: 0 },
});
