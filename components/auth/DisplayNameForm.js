import { useTranslation } from 'react-i18next';

import { useLanguage } from '../../hooks/useLanguage';
import { useServices } from '../../stores/servicesContext';
import { useUser } from '../../stores/sessionStore';
import {
  DISPLAY_NAME_LENGTH,
  parseDisplayName,
} from '../../utils/accountInput';
import { SingleFieldForm } from './SingleFieldForm';

/** @param {{ submitLabel: string, onSaved?: () => void }} props */
export function DisplayNameForm({ submitLabel, onSaved }) {
  const { t } = useTranslation();
  const { account } = useServices();
  const language = useLanguage().code;

  async function saveName(displayName) {
    await account.updateProfile({ displayName, language });
    onSaved?.();
  }

  return (
    <SingleFieldForm
      label={t('profile.displayName')}
      hint={t('auth.name.hint', DISPLAY_NAME_LENGTH)}
      autoCapitalize='words'
      autoComplete='nickname'
      initialText={useUser()?.displayName ?? ''}
      parseText={parseDisplayName}
      invalidMessage={t('auth.name.invalid', DISPLAY_NAME_LENGTH)}
      submitLabel={submitLabel}
      onSubmit={saveName}
    />
  );
}
