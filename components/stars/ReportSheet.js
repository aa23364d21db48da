import { useTranslation } from 'react-i18next';

import { useCommunityAction } from '../../hooks/useCommunityAction';
import { showToast } from '../../services/toast';
import { useServices } from '../../stores/servicesContext';
import { OptionSheet } from '../OptionSheet';

const REASONS = ['not_a_face', 'not_me', 'offensive', 'other'];

/** @param {{ postId: string, isVisible: boolean, onClose: () => void }} props */
export function ReportSheet({ postId, isVisible, onClose }) {
  const { t } = useTranslation();
  const { stars } = useServices();
  const { mutate: reportPost } = useCommunityAction(
    reason => stars.reportPost(postId, reason),
    () => showToast(t('report.done'), { tone: 'success' })
  );
  return (
    <OptionSheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('report.title')}
      message={t('report.message')}
      options={REASONS.map(value => ({
        value,
        label: t(`report.reasons.${value}`),
      }))}
      onSelect={reportPost}
    />
  );
}
