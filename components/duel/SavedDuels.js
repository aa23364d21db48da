import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDuel } from '../../hooks/useDuel';
import { useFormatters } from '../../hooks/useFormatters';
import { compareLastCreatedFirst } from '../../services/records/recordFilters';
import { useVisibleRecords } from '../../stores/recordStore';
import { DUEL_SIDES } from '../../utils/duel';
import { radii, spacing } from '../../utils/theme';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { ScanPhoto } from '../ScanPhoto';
import { Section } from '../Section';
import { formatOutcome } from './outcomeText';

function DuelRow({ id }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const router = useRouter();
  const view = useDuel(id);
  if (!view) return null;
  return (
    <ListRow
      title={formatOutcome(t, view.outcome)}
      subtitle={formatDateTime(view.duel.createdAt)}
      leading={
        <View style={styles.thumbnails}>
          {DUEL_SIDES.map(side => (
            <ScanPhoto
              key={side}
              scan={view.scans[side]}
              style={styles.thumbnail}
            />
          ))}
        </View>
      }
      onPress={() => router.push(`/duel/${id}`)}
    />
  );
}

/** The saved duels, newest first. */
export function SavedDuels() {
  const { t } = useTranslation();
  const duels = useVisibleRecords()
    .filter(record => record.kind === 'duel' && record.saved)
    .sort(compareLastCreatedFirst);
  return (
    <Section title={t('duel.savedDuels')}>
      <ListGroup dividerInset={spacing.lg}>
        {duels.length === 0 && (
          <ListRow
            icon='bookmark-outline'
            title={t('duel.emptyTitle')}
            subtitle={t('duel.emptyMessage')}
          />
        )}
        {duels.map(duel => (
          <DuelRow key={duel.id} id={duel.id} />
        ))}
      </ListGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  thumbnails: { flexDirection: 'row', gap: spacing.xxs },
  thumbnail: { width: 38, height: 48, borderRadius: radii.notice },
});
