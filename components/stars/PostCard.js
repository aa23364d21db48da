import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { useIsScoreHidden } from '../../stores/settingsStore';
import { colors, radii, sizes, spacing } from '../../utils/theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import {
  REMOTE_PHOTO_ASPECT_RATIO,
  RemotePhoto,
} from '../community/RemotePhoto';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { LikeButton } from './LikeButton';

/**
 * One cell of the feed's grid.
 *
 * @param {object} props
 * @param {import('../../services/community/stars').Post} props.post
 * @param {(post: object) => void} props.onOpenMenu
 */
export const PostCard = memo(function PostCard({ post, onOpenMenu }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const showsScore = !useIsScoreHidden();
  const name = post.authorDisplayName;
  const score = formatNumber(post.beautyScore);
  return (
    <Card isFlush testID='post-card' style={styles.card}>
      <Touchable
        aria-label={
          showsScore
            ? t('stars.scoredPostLabel', { name, score })
            : t('stars.postLabel', { name })
        }
        onPress={() => router.push(`/post/${post.id}`)}
      >
        <RemotePhoto mediaKey={post.thumbnailKey} style={styles.photo} />
        {showsScore && (
          <View style={styles.score}>
            <AppText variant='scoreSmall' style={styles.scoreText}>
              {score}
            </AppText>
          </View>
        )}
      </Touchable>
      <Touchable
        aria-label={t('stars.optionsLabel', { name })}
        onPress={() => onOpenMenu(post)}
        style={styles.menu}
      >
        <View style={styles.menuCircle}>
          <Icon name='ellipsis-horizontal' size={16} color={colors.heading} />
        </View>
      </Touchable>
      <View style={styles.caption}>
        <View style={styles.titles}>
          <AppText variant='label' numberOfLines={1}>
            {name}
          </AppText>
          <AppText variant='footnote' numberOfLines={1}>
            {t(`shapes.${post.faceShape}`)}
          </AppText>
        </View>
        <LikeButton post={post} />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flex: 1 },
  photo: { aspectRatio: REMOTE_PHOTO_ASPECT_RATIO },
  score: {
    position: 'absolute',
    start: spacing.sm,
    bottom: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  scoreText: { fontSize: 20 },
  menu: {
    position: 'absolute',
    top: 0,
    end: 0,
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
  },
  menuCircle: {
    padding: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.md,
    paddingEnd: spacing.sm,
    paddingVertical: spacing.xs,
  },
  titles: { flex: 1 },
});
