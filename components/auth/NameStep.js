import { useTranslation } from 'react-i18next';

import { DisplayNameForm } from './DisplayNameForm';
import { StepLayout } from './StepLayout';

export function NameStep() {
  const { t } = useTranslation();
  return (
    <StepLayout
      icon='happy-outline'
      title={t('auth.name.title')}
      message={t('auth.name.message')}
    >
      <DisplayNameForm submitLabel={t('common.continue')} />
    </StepLayout>
  );
}
