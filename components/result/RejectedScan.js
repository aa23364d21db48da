import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useConfirmedScanDeletion } from '../../hooks/useConfirmedDeletion';
import { useDraftGuard } from '../../hooks/useDraftGuard';
import { useFormatters } from '../../hooks/useFormatters';
import { useGoBack } from '../../hooks/useGoBack';
import { getCaptureRoute } from '../../utils/routes';
import { colors, spacing } from '../../utils/theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { getRejectionIcon } from '../capture/rejectionIcons';
import { Card } from '../Card';
import { IconBadge } from '../IconBadge';
import { ScanPhoto } from '../ScanPhoto';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';
import { ResultFooter } from './ResultFooter';

/** A scan that was pending, and whose photo the server then refused. */
export function RejectedScan({ scan }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const router = useRouter();
  const goBack = useGoBack();
  const deleteScan = useConfirmedScanDeletion(scan);
  useDraftGuard(scan);
  const reason = scan.rejectionReason;

  return (
    <Screen
      header={<ScreenHeader title={t(`result.titles.${scan.kind}`)} />}
      footer={
        <ResultFooter>
          <Button
            variant='outlined'
            icon='trash-outline'
            label={t('common.delete')}
            onPress={scan.saved ? deleteScan : goBack}
          />
          <Button
            icon='camera-outline'
            label={t('common.retake')}
            onPress={() => router.replace(getCaptureRoute(scan.kind))}
          />
        </ResultFooter>
      }
    >
      <Card isFlush style={styles.card}>
        <ScanPhoto scan={scan} style={styles.photo} />
        <View role='alert' style={styles.text}>
          <IconBadge name={getRejectionIcon(reason)} size={44} />
          <AppText role='heading' variant='title' align='center'>
            {t(`rejections.${reason}.title`)}
          </AppText>
          <AppText align='center' color={colors.secondary}>
            {t(`rejections.${reason}.fix`)}
          </AppText>
          <AppText variant='footnote'>
            {formatDateTime(scan.capturedAt)}
          </AppText>
        </View>
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  photo: { flexGrow: 1, minHeight: 180 },
  text: { alignItems: 'center', gap: spacing.sm, padding: spacing.lg },
});
