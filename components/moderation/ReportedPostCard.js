import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCommunityAction } from '../../hooks/useCommunityAction';
import { useFormatters } from '../../hooks/useFormatters';
import { showToast } from '../../services/toast';
import { confirmAction } from '../../stores/dialogStore';
import { COMMUNITY_KEYS } from '../../stores/postCache';
import { useServices } from '../../stores/servicesContext';
import { spacing } from '../../utils/theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ButtonPair } from '../ButtonPair';
import { Card } from '../Card';
import { Chip } from '../Chip';
import {
  REMOTE_PHOTO_ASPECT_RATIO,
  RemotePhoto,
} from '../community/RemotePhoto';

/** @param {{ post: import('../../types/api').components['schemas']['ReportedPost'] }} props */
export function ReportedPostCard({ post }) {
  const { t } = useTranslation();
  const { formatNumber, formatRelativeTime } = useFormatters();
  const { moderation } = useServices();
  const queryClient = useQueryClient();

  function announceDecision(message) {
    showToast(message, { tone: 'success' });
    return queryClient.invalidateQueries({
      queryKey: COMMUNITY_KEYS.moderation,
    });
  }

  const hide = useCommunityAction(moderation.hidePost, () =>
    announceDecision(t('moderation.hidden'))
  );
  const dismiss = useCommunityAction(moderation.dismissReports, () =>
    announceDecision(t('moderation.dismissed'))
  );

  async function confirmHide() {
    const isConfirmed = await confirmAction({
      title: t('moderation.confirmTitle'),
      message: t('moderation.confirmMessage'),
      confirmLabel: t('moderation.hide'),
      isDestructive: true,
    });
    if (isConfirmed) hide.mutate(post.id);
  }

  return (
    <Card isFlush testID='reported-post'>
      <RemotePhoto
        mediaKey={post.imageKey}
        label={t('stars.postLabel', { name: post.authorDisplayName })}
        style={styles.photo}
      />
      <View style={styles.chips}>
        <Chip
          variant='floating'
          icon='flag-outline'
          label={t('moderation.reportCount', { count: post.openReportCount })}
        />
        {post.status === 'hidden' && (
          <Chip
            variant='floating'
            icon='eye-off-outline'
            label={t('myPosts.statuses.inReview')}
          />
        )}
      </View>
      <View style={styles.details}>
        <View>
          <AppText role='heading' variant='subtitle'>
            {post.authorDisplayName}
          </AppText>
          <AppText variant='footnote'>
            {formatRelativeTime(post.createdAt)}
          </AppText>
        </View>
        {post.reasons.map(({ reason, count }) => (
          <View key={reason} accessible style={styles.reason}>
            <AppText style={styles.reasonLabel}>
              {t(`report.reasons.${reason}`)}
            </AppText>
            <AppText variant='label'>{formatNumber(count)}</AppText>
          </View>
        ))}
        <ButtonPair>
          <Button
            variant='outlined'
            label={t('moderation.dismiss')}
            isLoading={dismiss.isPending}
            onPress={() => dismiss.mutate(post.id)}
          />
          <Button
            label={t('moderation.hide')}
            isLoading={hide.isPending}
            onPress={confirmHide}
          />
        </ButtonPair>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: REMOTE_PHOTO_ASPECT_RATIO },
  chips: {
    position: 'absolute',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    width: '100%',
    padding: spacing.md,
  },
  details: { gap: spacing.sm, padding: spacing.lg },
  reason: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  reasonLabel: { flex: 1 },
});
