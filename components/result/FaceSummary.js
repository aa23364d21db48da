import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLandmarks } from '../../hooks/useCaptureFiles';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsCompact } from '../../hooks/useIsCompact';
import { isMixedShape } from '../../utils/displayedShape';
import { METRICS } from '../../utils/metrics';
import { clamp } from '../../utils/numbers';
import { colors, spacing } from '../../utils/theme';
import { AppText } from '../AppText';
import { FaceMesh } from '../brand/FaceMesh';
import { Card } from '../Card';
import { Chip } from '../Chip';
import { ScanPhoto } from '../ScanPhoto';
import { ScoreRing } from '../ScoreRing';
import { ChangeChip } from './ChangeChip';
import { MeasurementOverlay } from './MeasurementOverlay';
import { formatShape } from './shapeText';

const MIN_PHOTO_ASPECT_RATIO = 0.8;
const MAX_PHOTO_ASPECT_RATIO = 1.2;
/** With a taller face, the centred head would lose its chin. */
const MAX_FACE_HEIGHT_FRACTION = 0.74;

/** The photo always spans the card's width, so a close-up needs more height. */
function getPhotoAspectRatio({ photo, faceBox }) {
  const faceHeightToWidth = (faceBox.height * photo.height) / photo.width;
  const aspectRatio = MAX_FACE_HEIGHT_FRACTION / faceHeightToWidth;
  return clamp(aspectRatio, MIN_PHOTO_ASPECT_RATIO, MAX_PHOTO_ASPECT_RATIO);
}

function ShapeChip({ face }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const shape = formatShape(t, face);
  const confidence = formatPercent(100 * face.shapeConfidence);
  return (
    <Chip
      label={
        isMixedShape(face)
          ? shape
          : t('result.shapeConfidence', { shape, confidence })
      }
    />
  );
}

/** The measured photo, above the score or, without it, the face shape. */
export function FaceSummary({ scan, showsScore }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const landmarks = useLandmarks(scan);
  const isCompact = useIsCompact();
  const emblemSize = isCompact ? 72 : 96;
  return (
    <Card isFlush>
      <ScanPhoto
        scan={scan}
        zoom={0.66}
        label={t('result.facePhotoLabel')}
        style={[styles.photo, { aspectRatio: getPhotoAspectRatio(scan) }]}
      >
        {mapping =>
          landmarks && (
            <MeasurementOverlay
              landmarks={landmarks}
              proportions={scan.face.proportions}
              mapping={mapping}
            />
          )
        }
      </ScanPhoto>
      <View style={[styles.summary, isCompact && styles.compactSummary]}>
        {showsScore ? (
          <ScoreRing
            value={scan.face.beautyScore}
            label={t('metrics.beautyScore')}
            size={emblemSize}
          />
        ) : (
          <FaceMesh height={emblemSize} color={colors.decoration} />
        )}
        <View style={styles.text}>
          <AppText variant='caption'>{formatDateTime(scan.capturedAt)}</AppText>
          <AppText role='heading' variant={isCompact ? 'subtitle' : 'title'}>
            {showsScore ? t('result.scoreTitle') : t('result.shapeTitle')}
          </AppText>
          <ShapeChip face={scan.face} />
          {showsScore && (
            <ChangeChip scan={scan} metric={METRICS.beautyScore} />
          )}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%' },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
  },
  compactSummary: { gap: spacing.md, padding: spacing.md },
  text: { flex: 1, gap: spacing.xs },
});
