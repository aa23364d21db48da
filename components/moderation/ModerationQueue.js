import { useTranslation } from 'react-i18next';

import { usePostPages } from '../../hooks/useCommunityQuery';
import { useLiveEvents } from '../../hooks/useLiveEvents';
import { COMMUNITY_KEYS } from '../../stores/postCache';
import { useServices } from '../../stores/servicesContext';
import { PagedList } from '../community/PagedList';
import { RowSkeletons } from '../community/RowSkeletons';
import { EmptyState } from '../EmptyState';
import { ReportedPostCard } from './ReportedPostCard';

const renderPost = ({ item }) => <ReportedPostCard post={item} />;

/** The reported posts that await a decision, oldest first. */
export function ModerationQueue() {
  const { t } = useTranslation();
  const { moderation } = useServices();
  const { query, posts } = usePostPages(
    COMMUNITY_KEYS.moderation,
    moderation.listQueue
  );
  useLiveEvents(({ type }) => {
    if (type === 'moderation_changed' || type === 'reconnected')
      query.refetch();
  });
  return (
    <PagedList
      query={query}
      data={posts}
      renderItem={renderPost}
      skeleton={<RowSkeletons count={1} height={560} />}
      emptyState={
        <EmptyState
          icon='shield-checkmark-outline'
          title={t('moderation.emptyTitle')}
          message={t('moderation.emptyMessage')}
        />
      }
    />
  );
}
