import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePostPages } from '../../hooks/useCommunityQuery';
import { useFormatters } from '../../hooks/useFormatters';
import { useLiveEvents } from '../../hooks/useLiveEvents';
import { useMakePrivate } from '../../hooks/useMakePrivate';
import { COMMUNITY_KEYS } from '../../stores/postCache';
import { useServices } from '../../stores/servicesContext';
import { getCaptureRoute } from '../../utils/routes';
import { radii, spacing } from '../../utils/theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { PagedList } from '../community/PagedList';
import { RemotePhoto } from '../community/RemotePhoto';
import { RowSkeletons } from '../community/RowSkeletons';
import { EmptyState } from '../EmptyState';
import { IconBadge } from '../IconBadge';
import { Touchable } from '../Touchable';
import { PostStatusChip } from './PostStatusChip';

const PHOTO_SIZE = 88;

function OwnPostCard({ post, onMakePrivate }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const isRemoved = post.status === 'removed';
  const Container = isRemoved ? View : Touchable;
  const openPost = isRemoved
    ? undefined
    : () => router.push(`/post/${post.id}`);
  return (
    <Card testID='own-post' style={styles.card}>
      <Container onPress={openPost} style={styles.summary}>
        {isRemoved ? (
          <IconBadge
            name='lock-closed-outline'
            size={PHOTO_SIZE}
            style={styles.photo}
          />
        ) : (
          <RemotePhoto mediaKey={post.thumbnailKey} style={styles.photo} />
        )}
        <View style={styles.titles}>
          <AppText variant='bodyStrong'>
            {formatDateTime(post.createdAt)}
          </AppText>
          <AppText variant='caption'>
            {t('myPosts.likeCount', { count: post.likeCount })}
          </AppText>
          <PostStatusChip post={post} />
        </View>
      </Container>
      {!isRemoved && (
        <Button
          isSmall
          variant='outlined'
          icon='lock-closed-outline'
          label={t('myPosts.makePrivate')}
          onPress={() => onMakePrivate(post.id)}
        />
      )}
    </Card>
  );
}

/** The user's posts of every status. */
export function OwnPostList() {
  const { t } = useTranslation();
  const { stars } = useServices();
  const { query, posts } = usePostPages(
    COMMUNITY_KEYS.ownPosts,
    stars.listOwnPosts
  );
  const makePrivate = useMakePrivate();
  useLiveEvents(({ type, isMine }) => {
    if (isMine || type === 'reconnected') query.refetch();
  });
  return (
    <PagedList
      query={query}
      data={posts}
      renderItem={({ item }) => (
        <OwnPostCard post={item} onMakePrivate={makePrivate} />
      )}
      skeleton={<RowSkeletons height={168} />}
      emptyState={
        <EmptyState
          icon='albums-outline'
          title={t('myPosts.emptyTitle')}
          message={t('myPosts.emptyMessage')}
          action={{
            label: t('community.scanFace'),
            onPress: () => router.push(getCaptureRoute('face')),
          }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  photo: { width: PHOTO_SIZE, height: PHOTO_SIZE, borderRadius: radii.notice },
  titles: { flex: 1, gap: spacing.xs },
});
