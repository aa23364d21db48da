import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useRecord } from '../../stores/recordStore';
import { useIsScoreHidden } from '../../stores/settingsStore';
import { colors, spacing } from '../../utils/theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ButtonPair } from '../ButtonPair';
import { Icon } from '../Icon';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { Screen } from '../Screen';
import { AnalyzingPortrait } from './AnalyzingPortrait';

const STAGES = ['landmarks', 'metrics', 'analysis'];
const STAGE_ICON_SIZE = 24;

function StageIcon({ isDone, isRunning }) {
  return (
    <View aria-hidden style={styles.stageIcon}>
      {isRunning ? (
        <ActivityIndicator color={colors.primary} />
      ) : (
        <Icon
          name={isDone ? 'checkmark-circle' : 'ellipse-outline'}
          size={STAGE_ICON_SIZE}
          color={isDone ? colors.primary : colors.chevron}
        />
      )}
    </View>
  );
}

function StageList({ kind, doneCount, isTimedOut }) {
  const { t } = useTranslation();
  const isScoreHidden = useIsScoreHidden();
  const analysisName = kind === 'face' && isScoreHidden ? 'unscored' : kind;
  const stages = [
    [t('analyzing.landmarks'), t('analyzing.onPhone')],
    [t(`analyzing.metrics.${kind}`), t('analyzing.onPhone')],
    [t(`analyzing.analysis.${analysisName}`), t('analyzing.onServer')],
  ];
  return (
    <ListGroup>
      {stages.map(([title, location], index) => (
        <ListRow
          key={title}
          title={title}
          value={location}
          leading={
            <StageIcon
              isDone={index < doneCount}
              isRunning={index === doneCount && !isTimedOut}
            />
          }
        />
      ))}
    </ListGroup>
  );
}

/**
 * The progress of a capture session, and its choices after a timeout.
 *
 * @param {object} props
 * @param {'face' | 'skin' | 'mood'} props.kind
 * @param {ReturnType<typeof import('../../services/captureSession').createCaptureSession>} props.session
 * @param {import('../../services/captureSession').CaptureState} props.state
 */
export function AnalyzingScreen({ kind, session, state }) {
  const { t } = useTranslation();
  const draft = useRecord(state.draftId);
  const isCompact = useIsCompact();
  const titleVariant = isCompact ? 'title' : 'display';
  const isTimedOut = state.status === 'timedOut';
  const title = isTimedOut
    ? t('analyzing.timeoutTitle')
    : t(`analyzing.titles.${kind}`);
  useAnnouncement(title);
  const stageIndex = STAGES.indexOf(state.stage);
  const doneCount =
    draft?.analysisStatus === 'complete' ? STAGES.length : stageIndex;

  const footer = (
    <>
      {isTimedOut && (
        <ButtonPair>
          <Button
            variant='outlined'
            label={t('analyzing.finishLater')}
            onPress={session.continueAsPending}
          />
          <Button label={t('common.retry')} onPress={session.retryAnalysis} />
        </ButtonPair>
      )}
      <Button
        variant={isTimedOut ? 'text' : 'outlined'}
        label={t('common.cancel')}
        onPress={session.reset}
      />
    </>
  );

  return (
    <Screen footer={footer} hasFooterDivider={false}>
      <AnalyzingPortrait
        uri={state.uri}
        draft={draft}
        progress={Math.min(1, (doneCount + 0.3) / STAGES.length)}
        isScanning={!isTimedOut}
      />
      <View style={styles.text}>
        <AppText variant='eyebrow' align='center'>
          {t('analyzing.step', { step: stageIndex + 1, total: STAGES.length })}
        </AppText>
        <AppText role='heading' variant={titleVariant} align='center'>
          {title}
        </AppText>
        <AppText align='center' color={colors.secondary}>
          {isTimedOut ? t('analyzing.timeoutMessage') : t('analyzing.message')}
        </AppText>
      </View>
      {!(isCompact && isTimedOut) && (
        <StageList kind={kind} doneCount={doneCount} isTimedOut={isTimedOut} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  text: { gap: spacing.xs, marginBottom: spacing.xs },
  stageIcon: { alignItems: 'center', width: 28 },
});
