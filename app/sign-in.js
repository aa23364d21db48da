import { useTranslation } from 'react-i18next';

import { CodeStep } from '../components/auth/CodeStep';
import { GuestHistoryStep } from '../components/auth/GuestHistoryStep';
import { LinkFailedStep } from '../components/auth/LinkFailedStep';
import { NameStep } from '../components/auth/NameStep';
import { ProgressStep } from '../components/auth/ProgressStep';
import { StartStep } from '../components/auth/StartStep';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { useSignInFlow } from '../hooks/useSignInFlow';

const STEPS = {
  start: StartStep,
  code: CodeStep,
  redeeming: ProgressStep,
  linkFailed: LinkFailedStep,
  name: NameStep,
  guestHistory: GuestHistoryStep,
  done: ProgressStep,
};

/**
 * Parameters: `returnTo` (a route to open afterwards), `token` (from the
 * e-mail link), `idToken` (from Google) and `reason=session_ended`.
 */
export default function SignInScreen() {
  const { t } = useTranslation();
  const flow = useSignInFlow();
  const Step = STEPS[flow.step];
  return (
    <Screen
      header={
        <ScreenHeader
          hasCloseButton
          title={t('common.signIn')}
          onBack={flow.close}
        />
      }
    >
      <Step flow={flow} />
    </Screen>
  );
}
