import { addSeconds } from 'date-fns/addSeconds';
import { useTranslation } from 'react-i18next';

import { ApiError, isNetworkError } from '../services/apiError';
import { useAction } from './useAction';
import { useFormatters } from './useFormatters';

const CODES_WITH_MESSAGE = [
  'code_disabled',
  'google_token_invalid',
  'mail_unavailable',
  'sign_in_expired',
  'wrong_code',
  'wrong_device',
];

/** @returns {(error: Error) => string} explains a failed account action */
export function useAccountErrorMessage() {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  return error => {
    if (!(error instanceof ApiError)) return t('auth.errors.device');
    if (isNetworkError(error)) return t('auth.errors.unreachable');
    if (CODES_WITH_MESSAGE.includes(error.code)) {
      return t(`auth.errors.${error.code}`);
    }
    if (error.code === 'rate_limited') {
      const retryAt = addSeconds(new Date(), error.retryAfterSeconds ?? 60);
      return t('auth.errors.rateLimited', {
        when: formatRelativeTime(retryAt),
      });
    }
    return t('auth.errors.server');
  };
}

/** A `useAction` that explains an account failure in a toast. */
export function useAccountAction(action, onSuccess) {
  const failureMessage = useAccountErrorMessage();
  return useAction(action, { onSuccess, failureMessage });
}
