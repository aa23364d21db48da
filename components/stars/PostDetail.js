import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCommunityQuery } from '../../hooks/useCommunityQuery';
import { useFormatters } from '../../hooks/useFormatters';
import { useGoBack } from '../../hooks/useGoBack';
import { useLiveEvents } from '../../hooks/useLiveEvents';
import { usePostActions } from '../../hooks/usePostActions';
import { isTransientError } from '../../services/apiError';
import { COMMUNITY_KEYS } from '../../stores/postCache';
import { useServices } from '../../stores/servicesContext';
import { useIsScoreHidden } from '../../stores/settingsStore';
import { colors, radii, spacing } from '../../utils/theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Chip } from '../Chip';
import { CommunityOfflineBanner } from '../community/CommunityOfflineBanner';
import { QueryPlaceholder } from '../community/QueryPlaceholder';
import { RemotePhoto } from '../community/RemotePhoto';
import { RowSkeletons } from '../community/RowSkeletons';
import { Disclaimer } from '../Disclaimer';
import { EmptyState } from '../EmptyState';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { ScoreRing } from '../ScoreRing';
import { Screen } from '../Screen';
import { LikeButton } from './LikeButton';
import { PostStatusChip } from './PostStatusChip';
import { ReportSheet } from './ReportSheet';

function PostContent({ post }) {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const showsScore = !useIsScoreHidden();
  const { actions, reportSheetProps } = usePostActions(post, useGoBack());
  return (
    <>
      <Card isFlush>
        <View>
          <RemotePhoto
            mediaKey={post.imageKey}
            label={t('stars.postLabel', { name: post.authorDisplayName })}
            style={styles.photo}
          />
          {post.status === 'visible' && (
            <LikeButton post={post} style={styles.like} />
          )}
        </View>
        <View style={styles.summary}>
          {showsScore && (
            <ScoreRing
              value={post.beautyScore}
              label={t('metrics.beautyScore')}
              size={84}
            />
          )}
          <View style={styles.titles}>
            <AppText variant='caption'>
              {formatRelativeTime(post.createdAt)}
            </AppText>
            <AppText role='heading' variant='title'>
              {post.authorDisplayName}
            </AppText>
            <View style={styles.chips}>
              <Chip icon='scan-outline' label={t(`shapes.${post.faceShape}`)} />
              {post.isMine && <PostStatusChip post={post} />}
            </View>
          </View>
        </View>
      </Card>
      <ListGroup>
        {actions.map(({ label, icon, run }) => (
          <ListRow key={icon} icon={icon} title={label} onPress={run} />
        ))}
      </ListGroup>
      <ReportSheet {...reportSheetProps} />
    </>
  );
}

/** @param {{ id: string, header: import('react').ReactNode }} props */
export function PostDetail({ id, header }) {
  const { t } = useTranslation();
  const { stars } = useServices();
  const goBack = useGoBack();
  const query = useCommunityQuery([...COMMUNITY_KEYS.details, id], () =>
    stars.getPost(id)
  );
  useLiveEvents(({ type, postId }) => {
    if (postId === id || type === 'reconnected') query.refetch();
  });

  const isRefused = query.error && !isTransientError(query.error);
  if (isRefused || query.data?.status === 'removed') {
    return (
      <Screen header={header}>
        <EmptyState
          icon='eye-off-outline'
          title={t('stars.unavailableTitle')}
          message={t('stars.unavailableMessage')}
          action={{ label: t('stars.backToStars'), onPress: goBack }}
        />
      </Screen>
    );
  }
  return (
    <Screen header={header} footer={<Disclaimer />}>
      <CommunityOfflineBanner />
      {query.data ? (
        <PostContent post={query.data} />
      ) : (
        <QueryPlaceholder
          query={query}
          skeleton={<RowSkeletons count={1} height={480} />}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 0.9 },
  like: {
    position: 'absolute',
    end: spacing.md,
    bottom: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
  },
  titles: { flex: 1, gap: spacing.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
