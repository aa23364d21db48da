import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { PENDING_VALUE } from '../../i18n/formatters';
import { useUser } from '../../stores/sessionStore';
import { useIsScoreHidden } from '../../stores/settingsStore';
import { getDisplayedShape } from '../../utils/displayedShape';
import { METRICS } from '../../utils/metrics';
import { getCaptureRoute } from '../../utils/routes';
import { isComparable } from '../../utils/scanHistory';
import { colors, radii, sizes, spacing, toneColors } from '../../utils/theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Checkbox } from '../Checkbox';
import { Icon } from '../Icon';
import { ScanPhoto } from '../ScanPhoto';
import { Touchable } from '../Touchable';
import { SwipeToDelete } from './SwipeToDelete';

const PHONE_ONLY_STATUSES = ['local', 'over_limit', 'refused'];

function useScanSummary(scan) {
  const { t } = useTranslation();
  const { formatMetric } = useFormatters();
  const formatValue = metric => formatMetric(metric, metric.readValue(scan));
  if (scan.analysisStatus === 'pending') {
    return t('common.pendingAnalysis');
  }
  if (scan.analysisStatus === 'rejected') {
    return t(`rejections.${scan.rejectionReason}.title`);
  }
  return scan.kind === 'face'
    ? t('tracker.faceSummary', {
        shape: t(`shapes.${getDisplayedShape(scan.face)}`),
        symmetry: formatValue(METRICS.symmetry),
      })
    : t('tracker.skinSummary', {
        texture: formatValue(METRICS.texture),
        evenness: formatValue(METRICS.evenness),
      });
}

/** A face scan's score, or a skin scan's tone swatch. */
function ScanHighlight({ scan }) {
  const { formatNumber } = useFormatters();
  const isScoreHidden = useIsScoreHidden();
  if (scan.kind === 'skin' && scan.skin) {
    const backgroundColor = toneColors[scan.skin.tone];
    return <View style={[styles.toneSwatch, { backgroundColor }]} />;
  }
  if (scan.analysisStatus === 'rejected' || isScoreHidden) {
    return <Icon name='chevron-forward' size={16} color={colors.chevron} />;
  }
  return (
    <AppText variant='scoreSmall'>
      {scan.face ? formatNumber(scan.face.beautyScore) : PENDING_VALUE}
    </AppText>
  );
}

/**
 * One saved scan of the Tracker.
 *
 * @param {object} props
 * @param {import('../../utils/scanHistory').Scan} props.scan
 * @param {boolean} props.isSelected
 * @param {(scan: object) => void} props.onToggle
 * @param {(ids: string[]) => void} props.onDelete
 */
export const ScanRow = memo(function ScanRow({
  scan,
  isSelected,
  onToggle,
  onDelete,
}) {
  const { t } = useTranslation();
  const { formatDateTime, formatDay } = useFormatters();
  const summary = useScanSummary(scan);
  const isPhoneOnly =
    useUser() !== null && PHONE_ONLY_STATUSES.includes(scan.syncStatus);
  const isRejected = scan.analysisStatus === 'rejected';
  const label = t('tracker.rowLabel', {
    kind: t(`tracker.kinds.${scan.kind}`),
    date: formatDateTime(scan.capturedAt),
  });
  const deleteScan = () => onDelete([scan.id]);

  return (
    <SwipeToDelete onDelete={deleteScan}>
      <View
        role='listitem'
        style={[styles.row, isSelected && styles.selectedRow]}
      >
        <View style={styles.line}>
          {isComparable(scan) ? (
            <Checkbox
              isLabelHidden
              label={t('tracker.selectScan', { scan: label })}
              isChecked={isSelected}
              onChange={() => onToggle(scan)}
            />
          ) : (
            <View style={styles.status}>
              <Icon
                name={isRejected ? 'refresh-outline' : 'time-outline'}
                size={22}
              />
            </View>
          )}
          <Touchable
            testID='scan-row'
            accessibilityHint={label}
            accessibilityActions={[
              { name: 'delete', label: t('common.delete') },
            ]}
            onAccessibilityAction={deleteScan}
            onPress={() => router.push(`/scan/${scan.id}`)}
            style={styles.content}
          >
            <ScanPhoto scan={scan} style={styles.photo} />
            <View style={styles.titles}>
              <AppText variant='bodyStrong'>
                {formatDay(scan.capturedAt, 'long')}
              </AppText>
              <AppText variant='footnote'>{summary}</AppText>
              {isPhoneOnly && (
                <AppText variant='footnote' color={colors.accent}>
                  {t('tracker.onThisPhoneOnly')}
                </AppText>
              )}
            </View>
            <ScanHighlight scan={scan} />
          </Touchable>
        </View>
        {isRejected && (
          <View style={styles.actions}>
            <Button
              isSmall
              variant='tinted'
              icon='camera-outline'
              label={t('common.retake')}
              onPress={() => router.push(getCaptureRoute(scan.kind))}
            />
            <Button
              isSmall
              variant='text'
              label={t('common.delete')}
              onPress={deleteScan}
            />
          </View>
        )}
      </View>
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  row: { paddingStart: spacing.xs, backgroundColor: colors.card },
  selectedRow: { backgroundColor: colors.tint },
  line: { flexDirection: 'row', alignItems: 'center' },
  status: { alignItems: 'center', width: sizes.touchTarget },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingEnd: spacing.lg,
  },
  photo: { width: 48, height: 48, borderRadius: radii.notice },
  titles: { flex: 1, gap: spacing.xxs },
  toneSwatch: { width: 24, height: 24, borderRadius: radii.pill },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    paddingStart: sizes.touchTarget,
    paddingBottom: spacing.sm,
  },
});
