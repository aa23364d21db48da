import { useTranslation } from 'react-i18next';

import { Notice } from '../Notice';

/** @param {{ advice: string[] }} props What would improve the next photo. */
export function AdviceNotice({ advice }) {
  const { t } = useTranslation();
  if (advice.length === 0) return null;
  return (
    <Notice
      icon='bulb-outline'
      title={t('result.adviceTitle')}
      message={advice.map(name => t(`result.advice.${name}`)).join('\n')}
    />
  );
}
