import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useCommunityAction } from '../../hooks/useCommunityAction';
import { showToast } from '../../services/toast';
import { useServices } from '../../stores/servicesContext';
import { useUser } from '../../stores/sessionStore';
import { SwitchRow } from '../SwitchRow';

/** "Findable as a twin". Turning it on opens the opt-in; turning it off is immediate. */
export function TwinSwitch() {
  const { t } = useTranslation();
  const { twins } = useServices();
  const isOptedIn = useUser()?.twinOptIn ?? false;
  const optOut = useCommunityAction(twins.removeProfile, () =>
    showToast(t('twins.optedOut'), { tone: 'success' })
  );
  return (
    <SwitchRow
      icon='people-outline'
      title={t('twins.findable')}
      subtitle={isOptedIn ? t('twins.findableHint') : undefined}
      value={isOptedIn && !optOut.isPending}
      disabled={optOut.isPending}
      onValueChange={isOn => (isOn ? router.push('/twins') : optOut.mutate())}
    />
  );
}
