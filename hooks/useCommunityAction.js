import { addSeconds } from 'date-fns/addSeconds';
import { useTranslation } from 'react-i18next';

import { MAX_SAVED_SCANS } from '../config/limits';
import { ScanLimitError } from '../services/captures';
import { useAccountErrorMessage } from './useAccountAction';
import { useAction } from './useAction';
import { useFormatters } from './useFormatters';

const CODES_WITH_MESSAGE = [
  'analysis_incomplete',
  'block_limit_reached',
  'not_found',
  'post_hidden',
  'scan_deleted',
  'scan_limit_reached',
  'scan_refused',
  'share_limit_reached',
  'twin_limit_reached',
];

function getErrorCode(error) {
  if (error instanceof ScanLimitError) return 'scan_limit_reached';
  return error.code === 'scan_not_found' ? 'scan_deleted' : error.code;
}

/** @returns {(error: Error) => string} Explains a failed community action. */
export function useCommunityErrorMessage() {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const getGeneralMessage = useAccountErrorMessage();
  return error => {
    const code = getErrorCode(error);
    if (!CODES_WITH_MESSAGE.includes(code)) return getGeneralMessage(error);
    const retryAt = addSeconds(new Date(), error.retryAfterSeconds ?? 0);
    return t(`community.errors.${code}`, {
      max: MAX_SAVED_SCANS,
      when: formatRelativeTime(retryAt),
    });
  };
}

/** A `useAction` that explains a community failure in a toast. */
export function useCommunityAction(action, onSuccess) {
  const failureMessage = useCommunityErrorMessage();
  return useAction(action, { onSuccess, failureMessage });
}
