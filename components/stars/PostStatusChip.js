import { useTranslation } from 'react-i18next';

import { Chip } from '../Chip';

const STATUS_ICONS = {
  visible: 'eye-outline',
  inReview: 'hourglass-outline',
  hidden: 'eye-off-outline',
  removed: 'lock-closed-outline',
};

/** @param {{ post: import('../../services/community/stars').Post }} props */
export function PostStatusChip({ post }) {
  const { t } = useTranslation();
  const isInReview = post.status === 'hidden' && !post.isHiddenByModerator;
  const status = isInReview ? 'inReview' : post.status;
  return (
    <Chip
      icon={STATUS_ICONS[status]}
      label={t(`myPosts.statuses.${status}`)}
      style={{ alignSelf: 'flex-start' }}
    />
  );
}
