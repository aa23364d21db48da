import { useTranslation } from 'react-i18next';

import { useGoBack } from './useGoBack';
import { useDeleteRecords } from './useResultActions';

/** @returns {() => void} Confirms, leaves the result and deletes `scan`. */
export function useDeleteScan(scan) {
  const { t } = useTranslation();
  return useDeleteRecords({
    ids: [scan.id],
    title: t('result.deleteTitle'),
    message: t('result.deleteMessage'),
    onConfirm: useGoBack(),
  });
}
