import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/Button';
import { Checkbox } from '../components/Checkbox';
import { Notice } from '../components/Notice';
import { Screen } from '../components/Screen';
import { useUpdateSettings } from '../hooks/useUpdateSettings';

export default function OnboardingScreen() {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  const [isChecked, setIsChecked] = useState(false);
  return (
    <Screen>
      <Notice message={t('common.disclaimer')} />
      <Checkbox
        label={t('onboarding.understand')}
        isChecked={isChecked}
        onChange={setIsChecked}
      />
      <Button
        label={t('common.continue')}
        disabled={!isChecked}
        onPress={() =>
          updateSettings({ disclaimerAcceptedAt: new Date().toISOString() })
        }
      />
    </Screen>
  );
}
