import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsCompact } from '../../hooks/useIsCompact';
import { getCaptureRoute } from '../../utils/routes';
import { colors, spacing } from '../../utils/theme';
import { AppText } from '../AppText';
import { Portrait, PORTRAIT_ASPECT_RATIO } from '../brand/Portrait';
import { Card } from '../Card';
import { Chip } from '../Chip';

/** Takes the place of the `SummaryCard` until a scan is saved. */
export function FirstScanCard() {
  const { t } = useTranslation();
  const router = useRouter();
  const isCompact = useIsCompact();
  const height = isCompact ? 104 : 132;
  return (
    <Card
      isBlush
      onPress={() => router.push(getCaptureRoute('face'))}
      style={styles.card}
    >
      <View style={styles.text}>
        <AppText variant={isCompact ? 'subtitle' : 'title'}>
          {t('home.firstScanTitle')}
        </AppText>
        <AppText variant='caption' color={colors.body}>
          {t('home.firstScanMessage')}
        </AppText>
        <Chip
          variant='white'
          icon='camera-outline'
          label={t('home.firstScanAction')}
          style={styles.action}
        />
      </View>
      <View
        aria-hidden
        style={{ width: height * PORTRAIT_ASPECT_RATIO, height }}
      >
        <Portrait styleName='bun' />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, gap: spacing.xs },
  action: { marginTop: spacing.sm },
});
