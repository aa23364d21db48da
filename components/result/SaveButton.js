import { useTranslation } from 'react-i18next';

import { Button } from '../Button';

/**
 * @param {object} props
 * @param {boolean} props.isSaved
 * @param {{ run: () => void, isPending: boolean }} props.save
 */
export function SaveButton({ isSaved, save }) {
  const { t } = useTranslation();
  return isSaved ? (
    <Button
      aria-disabled
      variant='tinted'
      icon='bookmark'
      label={t('result.saved')}
    />
  ) : (
    <Button
      icon='bookmark-outline'
      label={t('common.save')}
      isLoading={save.isPending}
      onPress={save.run}
    />
  );
}
