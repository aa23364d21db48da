import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useAction } from '../../hooks/useAction';
import { useLanguage } from '../../hooks/useLanguage';
import { useServerConfig } from '../../hooks/useServerConfig';
import { useAuthStore } from '../../stores/accountStore';
import { useServices } from '../../stores/servicesContext';
import { parseEmail } from '../../utils/accountInput';
import { Button } from '../Button';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { Notice } from '../Notice';
import { ErrorNotice } from './ErrorNotice';
import { SingleFieldForm } from './SingleFieldForm';
import { StepLayout } from './StepLayout';

/** The ways to sign in, and the way to stay a guest. */
export function StartStep({ flow: { returnTo, close } }) {
  const { t } = useTranslation();
  const { adapters, auth } = useServices();
  const { reason } = useLocalSearchParams();
  const language = useLanguage().code;
  const previousEmail = useAuthStore(state => state.previousEmail);
  const config = useServerConfig()?.google;
  const google = useAction(() =>
    auth.signInWithGoogle({ config, language, returnTo })
  );
  const shortcutSignIn = useAction(auth.signInWithShortcut);

  return (
    <StepLayout
      icon='person-outline'
      title={t('auth.start.title')}
      message={t('auth.start.message')}
    >
      {reason === 'session_ended' && (
        <Notice tone='warning' message={t('auth.sessionEnded')} />
      )}
      <SingleFieldForm
        isLeftToRight
        label={t('auth.start.emailLabel')}
        hint={t('auth.start.emailHint')}
        placeholder='name@example.com'
        inputMode='email'
        autoComplete='email'
        autoCapitalize='none'
        initialText={previousEmail}
        parseText={parseEmail}
        invalidMessage={t('auth.start.invalidEmail')}
        submitLabel={t('auth.start.sendLink')}
        onSubmit={email => auth.sendEmail({ email, language, returnTo })}
      />
      {config && (
        <Button
          variant='outlined'
          icon='logo-google'
          label={t('auth.start.google')}
          isLoading={google.isPending}
          onPress={() => google.mutate()}
        />
      )}
      <ErrorNotice error={google.error ?? shortcutSignIn.error} />
      <Button variant='text' label={t('auth.start.guest')} onPress={close} />
      {adapters.signInShortcuts.length > 0 && (
        <ListGroup>
          {adapters.signInShortcuts.map(shortcut => (
            <ListRow
              key={shortcut.label}
              icon='flash-outline'
              title={shortcut.label}
              onPress={() => shortcutSignIn.mutate(shortcut)}
            />
          ))}
        </ListGroup>
      )}
    </StepLayout>
  );
}
