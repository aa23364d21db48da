import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useCommunityAction } from '../../hooks/useCommunityAction';
import { useCommunityQuery } from '../../hooks/useCommunityQuery';
import { COMMUNITY_KEYS } from '../../stores/postCache';
import { useServices } from '../../stores/servicesContext';
import { Avatar } from '../Avatar';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { QueryPlaceholder } from './QueryPlaceholder';
import { RowSkeletons } from './RowSkeletons';

function BlockRow({ block: { userId, displayName } }) {
  const { t } = useTranslation();
  const { stars } = useServices();
  const queryClient = useQueryClient();
  const unblock = useCommunityAction(stars.unblockUser, () =>
    queryClient.invalidateQueries({ queryKey: COMMUNITY_KEYS.all })
  );
  return (
    <ListRow
      leading={<Avatar name={displayName} size={36} />}
      title={displayName}
      trailing={
        <Button
          isSmall
          variant='tinted'
          label={t('blocks.unblock')}
          accessibilityHint={displayName}
          isLoading={unblock.isPending}
          onPress={() => unblock.mutate(userId)}
        />
      }
    />
  );
}

/** The users whom this account blocked. */
export function BlockList() {
  const { t } = useTranslation();
  const { stars } = useServices();
  const query = useCommunityQuery(COMMUNITY_KEYS.blocks, stars.listBlocks);
  if (!query.data) {
    return (
      <QueryPlaceholder query={query} skeleton={<RowSkeletons height={60} />} />
    );
  }
  const { blocks } = query.data;
  return blocks.length === 0 ? (
    <EmptyState
      icon='ban-outline'
      title={t('blocks.emptyTitle')}
      message={t('blocks.emptyMessage')}
    />
  ) : (
    <ListGroup dividerInset={64}>
      {blocks.map(block => (
        <BlockRow key={block.userId} block={block} />
      ))}
    </ListGroup>
  );
}
