import { useTranslation } from 'react-i18next';

import { useLanguage } from '../hooks/useLanguage';
import { useUpdateSettings } from '../hooks/useUpdateSettings';
import { LANGUAGES } from '../i18n/languages';
import { OptionSheet } from './OptionSheet';

const OPTIONS = LANGUAGES.map(({ code, nativeName }) => ({
  value: code,
  label: nativeName,
}));

/**
 * Saves the chosen language; `useAppStartup` then applies it.
 *
 * @param {{ isVisible: boolean, onClose: () => void }} props
 */
export function LanguageSheet({ isVisible, onClose }) {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  return (
    <OptionSheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('common.language')}
      options={OPTIONS}
      selectedValue={useLanguage().code}
      onSelect={language => updateSettings({ language })}
    />
  );
}
