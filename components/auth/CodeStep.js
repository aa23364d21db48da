import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAction } from '../../hooks/useAction';
import { useLanguage } from '../../hooks/useLanguage';
import { SIGN_IN_LIFETIME_MINUTES } from '../../services/auth';
import { showToast } from '../../services/toast';
import { useAuthStore } from '../../stores/accountStore';
import { useServices } from '../../stores/servicesContext';
import { parseSignInCode } from '../../utils/accountInput';
import { Button } from '../Button';
import { ErrorNotice } from './ErrorNotice';
import { SingleFieldForm } from './SingleFieldForm';
import { StepLayout } from './StepLayout';

/** Waits for the link in the e-mail, or takes its code. */
export function CodeStep({ flow: { returnTo } }) {
  const { t } = useTranslation();
  const { auth } = useServices();
  const language = useLanguage().code;
  const email = useAuthStore(state => state.pendingEmail);
  const [resendCount, setResendCount] = useState(0);
  const resend = useAction(
    () => auth.sendEmail({ email, language, returnTo }),
    {
      onSuccess() {
        setResendCount(count => count + 1);
        showToast(t('auth.code.resent'), { tone: 'success' });
      },
    }
  );

  return (
    <StepLayout
      icon='mail-unread-outline'
      title={t('auth.code.title')}
      message={t('auth.code.message', { email })}
    >
      <SingleFieldForm
        key={resendCount}
        isLeftToRight
        submitsWhenValid
        label={t('auth.code.label')}
        hint={t('auth.code.hint', { minutes: SIGN_IN_LIFETIME_MINUTES })}
        inputMode='numeric'
        autoComplete='one-time-code'
        contentStyle={styles.code}
        parseText={parseSignInCode}
        invalidMessage={t('auth.code.invalid')}
        submitLabel={t('common.continue')}
        onSubmit={auth.signInWithCode}
      />
      <Button
        variant='outlined'
        label={t('auth.code.resend')}
        isLoading={resend.isPending}
        onPress={() => resend.mutate()}
      />
      <ErrorNotice error={resend.error} />
      <Button
        variant='text'
        label={t('auth.code.changeAddress')}
        onPress={auth.clearPendingEmail}
      />
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  code: { fontSize: 24, letterSpacing: 8, textAlign: 'center' },
});
