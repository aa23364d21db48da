import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAction } from '../../hooks/useAction';
import { showToast } from '../../services/toast';
import { COMMUNITY_KEYS } from '../../stores/postCache';
import { useServices } from '../../stores/servicesContext';
import { useUser } from '../../stores/sessionStore';
import { radii, spacing } from '../../utils/theme';
import { AppText } from '../AppText';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { CommunityRules } from '../community/CommunityRules';
import { ConsentForm } from '../community/ConsentForm';
import { ScanPhoto } from '../ScanPhoto';

function ShareForm({ scan, onShared }) {
  const { t } = useTranslation();
  const { stars } = useServices();
  const queryClient = useQueryClient();
  const needsConsent = !useUser()?.communityConsentAt;

  function announcePost(post) {
    queryClient.invalidateQueries({ queryKey: COMMUNITY_KEYS.lists });
    onShared();
    showToast(t('share.done'), {
      tone: 'success',
      action: {
        label: t('share.view'),
        onPress: () => router.push(`/post/${post.id}`),
      },
    });
  }

  const action = useAction(
    consent => stars.shareScan({ scanId: scan.id, consent }),
    {
      onSuccess: announcePost,
    }
  );

  return (
    <>
      <View style={styles.summary}>
        <ScanPhoto scan={scan} style={styles.photo} />
        <AppText style={styles.message}>{t('share.message')}</AppText>
      </View>
      {needsConsent && <CommunityRules />}
      <ConsentForm
        consentLabel={needsConsent ? t('share.consent') : null}
        submitLabel={t('share.confirm')}
        action={action}
      />
    </>
  );
}

/**
 * Shares a face scan after a confirmation. A guest signs in first.
 *
 * @param {{ scan: import('../../utils/scanHistory').Scan }} props
 */
export function ShareToStarsButton({ scan }) {
  const { t } = useTranslation();
  const user = useUser();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeSheet = () => setIsConfirming(false);

  function startSharing() {
    if (scan.analysisStatus !== 'complete') {
      showToast(t('community.errors.analysis_incomplete'));
    } else if (user) {
      setIsConfirming(true);
    } else {
      router.push('/sign-in');
    }
  }

  return (
    <>
      <Button
        variant='outlined'
        icon='star-outline'
        label={t('share.action')}
        onPress={startSharing}
      />
      <BottomSheet
        isVisible={isConfirming && user !== null}
        onClose={closeSheet}
        title={t('share.title')}
      >
        <ShareForm scan={scan} onShared={closeSheet} />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  photo: { width: 80, height: 100, borderRadius: radii.notice },
  message: { flex: 1 },
});
