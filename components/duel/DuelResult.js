import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useConfirmedDeletion } from '../../hooks/useConfirmedDeletion';
import { useDraftGuard } from '../../hooks/useDraftGuard';
import { useGoBack } from '../../hooks/useGoBack';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useSaveRecords } from '../../hooks/useSaveResult';
import { DUEL_SIDES, getDuelRecordIds } from '../../utils/duel';
import { isWithinTolerance } from '../../utils/tolerances';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { Notice } from '../Notice';
import { DeleteRow } from '../result/DeleteRow';
import { PendingNotice } from '../result/PendingNotice';
import { ResultFooter } from '../result/ResultFooter';
import { SaveButton } from '../result/SaveButton';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';
import { DuelPortraits } from './DuelPortraits';
import { DuelTable } from './DuelTable';
import { formatOutcome } from './outcomeText';

function getEyebrowName(metric, { winner, margin }) {
  if (margin === null || margin === 0) return winner;
  return isWithinTolerance(metric.name, margin) ? 'close' : 'clear';
}

function DuelActions({ duel }) {
  const { t } = useTranslation();
  const router = useRouter();
  const deleteDuel = useConfirmedDeletion({
    ids: getDuelRecordIds(duel),
    title: t('duel.deleteTitle'),
    message: t('duel.deleteMessage'),
    onConfirm: useGoBack(),
  });
  return (
    <ListGroup>
      {duel.saved ? (
        <DeleteRow title={t('duel.delete')} onPress={deleteDuel} />
      ) : (
        DUEL_SIDES.map(side => (
          <ListRow
            key={side}
            icon='camera-outline'
            title={t(`duel.retake.${side}`)}
            onPress={() =>
              router.push(`/duel/retake?id=${duel.id}&side=${side}`)
            }
          />
        ))
      )}
    </ListGroup>
  );
}

/** @param {import('../../hooks/useDuel').DuelView} props */
export function DuelResult({ duel, scans, metrics, outcome }) {
  const { t } = useTranslation();
  const router = useRouter();
  const headingVariant = useIsCompact() ? 'title' : 'display';
  const recordIds = getDuelRecordIds(duel);
  const save = useSaveRecords(recordIds, t('duel.saved'));
  useDraftGuard(duel, { save: save.run, draftIds: recordIds });

  return (
    <Screen
      header={<ScreenHeader title={t('duel.title')} />}
      footer={
        <ResultFooter>
          <Button
            variant='outlined'
            icon='refresh-outline'
            label={t('duel.newDuel')}
            onPress={() => router.replace('/duel/new')}
          />
          <SaveButton isSaved={duel.saved} save={save} />
        </ResultFooter>
      }
    >
      <View aria-live='polite'>
        <AppText variant='eyebrow' align='center'>
          {t(`duel.eyebrows.${getEyebrowName(metrics[0], outcome)}`)}
        </AppText>
        <AppText role='heading' variant={headingVariant} align='center'>
          {formatOutcome(t, outcome)}
        </AppText>
      </View>
      <DuelPortraits scans={scans} winner={outcome.winner} />
      <DuelTable scans={scans} metrics={metrics} />
      {outcome.winner === 'pending' && <PendingNotice />}
      <Notice icon='lock-closed-outline' message={t('duel.privacy')} />
      <DuelActions duel={duel} />
    </Screen>
  );
}
