import { useTranslation } from 'react-i18next';

import { AppText } from './AppText';

/** The entertainment-only footnote of every result screen. */
export function Disclaimer({ style }) {
  const { t } = useTranslation();
  return (
    <AppText
      variant='footnote'
      align='center'
      maxFontSizeMultiplier={1.3}
      style={style}
    >
      {t('common.disclaimerShort')}
    </AppText>
  );
}
