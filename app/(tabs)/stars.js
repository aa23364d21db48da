import { useTranslation } from 'react-i18next';

import { MembersOnly } from '../../components/community/MembersOnly';
import { PageTitle } from '../../components/PageTitle';
import { Feed } from '../../components/stars/Feed';

export default function StarsScreen() {
  const { t } = useTranslation();
  return (
    <MembersOnly
      pageTitle={
        <PageTitle eyebrow={t('community.title')} title={t('tabs.stars')} />
      }
    >
      <Feed />
    </MembersOnly>
  );
}
