import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';

import { StepLayout } from './StepLayout';

export function ProgressStep() {
  const { t } = useTranslation();
  return (
    <StepLayout icon='key-outline' title={t('auth.signingIn')}>
      <ActivityIndicator aria-label={t('auth.signingIn')} />
    </StepLayout>
  );
}
