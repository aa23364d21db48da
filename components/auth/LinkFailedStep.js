import { useTranslation } from 'react-i18next';

import { useAccountErrorMessage } from '../../hooks/useAccountAction';
import { isTransientError } from '../../services/apiError';
import { useServices } from '../../stores/servicesContext';
import { EmptyState } from '../EmptyState';

/** Explains why the link or Google's answer signed nobody in. */
export function LinkFailedStep({ flow: { redemption, close } }) {
  const { t } = useTranslation();
  const { auth } = useServices();
  const getErrorMessage = useAccountErrorMessage();
  const { error } = redemption;
  const isWrongDevice = error.code === 'wrong_device';

  function restartSignIn() {
    auth.clearPendingEmail();
    redemption.reset();
  }

  return (
    <EmptyState
      icon={isWrongDevice ? 'phone-portrait-outline' : 'link-outline'}
      title={isWrongDevice ? t('auth.link.wrongDevice') : t('auth.link.failed')}
      message={
        // A mail client can truncate the link's token.
        error.code === 'invalid_request'
          ? t('auth.errors.sign_in_expired')
          : getErrorMessage(error)
      }
      action={
        isTransientError(error)
          ? { label: t('common.retry'), onPress: () => redemption.mutate() }
          : { label: t('auth.link.restart'), onPress: restartSignIn }
      }
      secondaryAction={{ label: t('auth.start.guest'), onPress: close }}
    />
  );
}
