import { useTranslation } from 'react-i18next';

import { MembersOnly } from '../components/community/MembersOnly';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { OwnPostList } from '../components/stars/OwnPostList';

export default function MyPostsScreen() {
  const { t } = useTranslation();
  const header = <ScreenHeader title={t('myPosts.title')} />;
  return (
    <MembersOnly header={header}>
      <Screen header={header} isScrollable={false}>
        <OwnPostList />
      </Screen>
    </MembersOnly>
  );
}
