import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_SAVED_SCANS } from '../../config/limits';
import { useHistoryScans } from '../../stores/recordStore';
import { useUser } from '../../stores/sessionStore';
import { spacing } from '../../utils/theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { UserAvatar } from '../UserAvatar';

/** Who is signed in and how full their history is; a guest can sign in. */
export function AccountCard() {
  const { t } = useTranslation();
  const router = useRouter();
  const user = useUser();
  const savedCount = useHistoryScans().filter(
    scan =>
      scan.ownerId === (user?.id ?? null) && scan.syncStatus !== 'over_limit'
  ).length;

  return (
    <Card>
      <View style={styles.identity}>
        <UserAvatar size={72} />
        <View style={styles.text}>
          <AppText variant='title'>
            {user
              ? (user.displayName ?? t('profile.unnamed'))
              : t('profile.guest')}
          </AppText>
          {user?.email && <AppText variant='caption'>{user.email}</AppText>}
          <AppText variant='footnote'>
            {t('profile.scanQuota', {
              saved: savedCount,
              max: MAX_SAVED_SCANS,
            })}
          </AppText>
        </View>
      </View>
      {!user && (
        <>
          <AppText variant='caption'>{t('profile.guestMessage')}</AppText>
          <Button
            label={t('common.signIn')}
            onPress={() => router.push('/sign-in')}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  text: { flex: 1, gap: spacing.xxs },
});
