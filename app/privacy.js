import { useTranslation } from 'react-i18next';

import { AppText } from '../components/AppText';
import { Card } from '../components/Card';
import { IconBadge } from '../components/IconBadge';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';

const TOPIC_ICONS = {
  phone: 'phone-portrait-outline',
  analysis: 'sparkles-outline',
  account: 'cloud-outline',
  community: 'people-outline',
  deletion: 'trash-outline',
};

export default function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('privacy.title')} />}>
      <Card isBlush title={t('privacy.heading')}>
        <AppText>{t('privacy.summary')}</AppText>
      </Card>
      {Object.entries(TOPIC_ICONS).map(([topic, icon]) => (
        <Card
          key={topic}
          title={t(`privacy.topics.${topic}.title`)}
          trailing={<IconBadge name={icon} />}
        >
          <AppText>{t(`privacy.topics.${topic}.text`)}</AppText>
        </Card>
      ))}
    </Screen>
  );
}
