import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { useAccountAction } from '../../hooks/useAccountAction';
import { useServices } from '../../stores/servicesContext';
import { useSessionStore } from '../../stores/sessionStore';
import { colors, radii, sizes, spacing } from '../../utils/theme';
import { Button } from '../Button';
import { Overlay } from '../Overlay';
import { StepLayout } from './StepLayout';

/** Either answer changes the user's data, so dismissing chooses neither. */
const ignoreDismissal = () => {};

/** Asks what to do with the records of an account deleted elsewhere. */
export function AccountDeletedDialog() {
  const { t } = useTranslation();
  const { account } = useServices();
  const isVisible = useSessionStore(
    state => state.revocation?.code === 'account_deleted'
  );
  const resolution = useAccountAction(resolve => resolve());
  const isDisabled = !isVisible || resolution.isPending;

  return (
    <Overlay
      isVisible={isVisible}
      onClose={ignoreDismissal}
      label={t('auth.deleted.title')}
      placement='center'
      style={styles.dialog}
    >
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        <StepLayout
          icon='person-remove-outline'
          title={t('auth.deleted.title')}
          message={t('auth.deleted.message')}
        >
          <Button
            variant='outlined'
            label={t('auth.deleted.keep')}
            disabled={isDisabled}
            onPress={() => resolution.mutate(account.keepDeletedAccountAsGuest)}
          />
          <Button
            variant='destructive'
            label={t('auth.deleted.erase')}
            disabled={isDisabled}
            onPress={() => resolution.mutate(account.eraseDeletedAccount)}
          />
        </StepLayout>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    width: '92%',
    maxWidth: sizes.maxContentWidth,
    marginVertical: spacing.lg,
    alignSelf: 'center',
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  content: { padding: spacing.xl, paddingTop: spacing.md },
});
