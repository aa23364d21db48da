import { isToday } from 'date-fns/isToday';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { useIsCompact } from '../../hooks/useIsCompact';
import { getMoodLineName } from '../../utils/moodDays';
import { colors, radii, shadows, spacing } from '../../utils/theme';
import { AppText } from '../AppText';
import { Chip } from '../Chip';
import { Icon } from '../Icon';
import { ScanPhoto } from '../ScanPhoto';
import { getMoodIcon } from './moodIcons';

const DISC_SIZE = 200;
const COMPACT_DISC_SIZE = 104;

/** The photo in two rings. A restored mood has no photo, and shows its icon. */
function MoodDisc({ record }) {
  const { t } = useTranslation();
  const size = useIsCompact() ? COMPACT_DISC_SIZE : DISC_SIZE;
  const discStyle = [styles.disc, { width: size, height: size }];
  const icon = record ? getMoodIcon(record) : 'happy-outline';
  return (
    <View style={[styles.ring, styles.outerRing]}>
      <View style={styles.ring}>
        {record?.photo ? (
          <>
            <ScanPhoto
              scan={record}
              label={t('mood.photoLabel')}
              style={discStyle}
            />
            <View style={[styles.badge, { padding: size * 0.07 }]}>
              <Icon name={icon} size={24} />
            </View>
          </>
        ) : (
          <View style={discStyle}>
            <Icon name={icon} size={size * 0.42} />
          </View>
        )}
      </View>
    </View>
  );
}

function MoodReading({ record }) {
  const { t } = useTranslation();
  const { formatDate, formatPercent } = useFormatters();
  const { label, confidence } = record.mood;
  return (
    <>
      <View>
        <AppText variant='eyebrow' align='center'>
          {isToday(parseISO(record.date))
            ? t('mood.todayYouLook')
            : formatDate(record.date, 'full')}
        </AppText>
        <AppText
          role='heading'
          variant='hero'
          align='center'
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.label}
        >
          {t(`mood.labels.${label}`)}
        </AppText>
        <Chip
          variant='floating'
          label={t('mood.confidence', {
            confidence: formatPercent(100 * confidence),
          })}
          style={styles.confidence}
        />
      </View>
      <AppText variant='subtitle' align='center' color={colors.body}>
        {t(`mood.lines.${label}.${getMoodLineName(record)}`)}
      </AppText>
    </>
  );
}

function getExplanation(t, record) {
  if (!record) return [t('mood.introTitle'), t('mood.introMessage')];
  if (record.analysisStatus === 'pending') return [t('mood.pendingTitle')];
  const reason = record.rejectionReason;
  return [t(`rejections.${reason}.title`), t(`rejections.${reason}.fix`)];
}

function MoodExplanation({ record }) {
  const { t } = useTranslation();
  const headingVariant = useIsCompact() ? 'title' : 'display';
  const [title, message] = getExplanation(t, record);
  return (
    <>
      <AppText role='heading' variant={headingVariant} align='center'>
        {title}
      </AppText>
      {message && (
        <AppText align='center' color={colors.secondary}>
          {message}
        </AppText>
      )}
    </>
  );
}

/**
 * A mood with its photo and fun line, or the reason why there is none.
 *
 * @param {{ record: import('../../utils/moodDays').Mood | null }} props
 */
export function MoodHero({ record }) {
  return (
    <View aria-live='polite' style={styles.hero}>
      <MoodDisc record={record} />
      {record?.mood ? (
        <MoodReading record={record} />
      ) : (
        <MoodExplanation record={record} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  ring: {
    alignSelf: 'center',
    padding: spacing.sm + spacing.xxs,
    borderWidth: 1,
    borderColor: colors.decorationSoft,
    borderRadius: radii.pill,
  },
  outerRing: { borderColor: colors.card },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  badge: {
    position: 'absolute',
    end: 0,
    bottom: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  label: { paddingBottom: spacing.sm },
  confidence: { alignSelf: 'center' },
});
