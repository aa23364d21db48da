import { useTranslation } from 'react-i18next';

import { PageTitle } from '../../components/PageTitle';
import { Screen } from '../../components/Screen';
import { useFormatters } from '../../hooks/useFormatters';

export default function HomeScreen() {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    <Screen hasTabBar>
      <PageTitle
        eyebrow={formatDate(new Date(), 'full')}
        title={t('home.greeting')}
      />
    </Screen>
  );
}
