import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { MembersOnly } from '../../components/community/MembersOnly';
import { ScreenHeader } from '../../components/ScreenHeader';
import { PostDetail } from '../../components/stars/PostDetail';

export default function PostScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const header = <ScreenHeader title={t('tabs.stars')} />;
  return (
    <MembersOnly header={header}>
      <PostDetail id={id} header={header} />
    </MembersOnly>
  );
}
