import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { useLikePost } from '../../hooks/useLikePost';
import { colors, sizes, spacing } from '../../utils/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

/** @param {{ post: import('../../services/community/stars').Post, style?: object }} props */
export function LikeButton({ post: { id, likeCount, likedByMe }, style }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const setLiked = useLikePost(id);
  const color = likedByMe ? colors.accent : colors.secondary;
  return (
    <Touchable
      aria-label={
        likedByMe
          ? t('stars.unlikeLabel', { count: likeCount })
          : t('stars.likeLabel', { count: likeCount })
      }
      onPress={() => setLiked(!likedByMe)}
      style={[styles.button, style]}
    >
      <Icon name={likedByMe ? 'heart' : 'heart-outline'} color={color} />
      <AppText variant={likedByMe ? 'captionStrong' : 'caption'} color={color}>
        {formatNumber(likeCount)}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
});
