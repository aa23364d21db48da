import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useBlockUser } from '../../hooks/useBlockUser';
import { useCommunityQuery } from '../../hooks/useCommunityQuery';
import { useFormatters } from '../../hooks/useFormatters';
import { COMMUNITY_KEYS } from '../../stores/postCache';
import { useServices } from '../../stores/servicesContext';
import { colors, radii, spacing } from '../../utils/theme';
import { AppText } from '../AppText';
import { QueryPlaceholder } from '../community/QueryPlaceholder';
import { RemotePhoto } from '../community/RemotePhoto';
import { RowSkeletons } from '../community/RowSkeletons';
import { EmptyState } from '../EmptyState';
import { IconButton } from '../IconButton';
import { ListGroup } from '../ListGroup';
import { MeterBar } from '../MeterBar';
import { Section } from '../Section';
import { ClosestTwinCard } from './ClosestTwinCard';

function BlockButton({ twin: { userId: id, displayName: name } }) {
  const { t } = useTranslation();
  const blockUser = useBlockUser();
  return (
    <IconButton
      icon='ban-outline'
      iconSize={18}
      color={colors.secondary}
      label={t('blocks.blockUser', { name })}
      onPress={() => blockUser({ id, name })}
    />
  );
}

function TwinRow({ twin }) {
  const { formatPercent } = useFormatters();
  return (
    <View testID='twin' style={styles.row}>
      <RemotePhoto mediaKey={twin.thumbnailKey} style={styles.photo} />
      <View accessible style={styles.details}>
        <View style={styles.titles}>
          <AppText variant='bodyStrong' numberOfLines={1} style={styles.name}>
            {twin.displayName}
          </AppText>
          <AppText variant='label'>{formatPercent(twin.similarity)}</AppText>
        </View>
        <MeterBar value={twin.similarity} />
      </View>
      <BlockButton twin={twin} />
    </View>
  );
}

/** @param {{ profileScanId: string }} props The scan behind the user's profile. */
export function TwinResults({ profileScanId }) {
  const { t } = useTranslation();
  const query = useCommunityQuery(
    [...COMMUNITY_KEYS.twins, profileScanId],
    useServices().twins.listTwins
  );
  if (!query.data) {
    return (
      <QueryPlaceholder
        query={query}
        skeleton={<RowSkeletons count={2} height={240} />}
      />
    );
  }

  const [closestTwin, ...otherTwins] = query.data.twins;
  if (!closestTwin) {
    return (
      <EmptyState
        icon='people-outline'
        title={t('twins.emptyTitle')}
        message={t('twins.emptyMessage')}
      />
    );
  }
  return (
    <>
      <ClosestTwinCard
        ownThumbnailKey={query.data.ownThumbnailKey}
        twin={closestTwin}
        action={<BlockButton twin={closestTwin} />}
      />
      {otherTwins.length > 0 && (
        <Section title={t('twins.more')}>
          <ListGroup dividerInset={68}>
            {otherTwins.map(twin => (
              <TwinRow key={twin.userId} twin={twin} />
            ))}
          </ListGroup>
        </Section>
      )}
      <AppText variant='footnote' align='center'>
        {t('twins.meaning')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.lg,
    paddingEnd: spacing.xs,
    paddingVertical: spacing.sm,
  },
  photo: { width: 40, height: 40, borderRadius: radii.pill },
  details: {
    flex: 1,
    gap: spacing.xs,
    paddingStart: spacing.md,
    paddingEnd: spacing.xs,
  },
  titles: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
});
