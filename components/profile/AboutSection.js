import { openURL } from 'expo-linking';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useAction } from '../../hooks/useAction';
import { useServerConfig } from '../../hooks/useServerConfig';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { Section } from '../Section';

export function AboutSection() {
  const { t } = useTranslation();
  const router = useRouter();
  const email = useServerConfig()?.contactEmail;
  const contact = useAction(() => openURL(`mailto:${email}`), {
    failureMessage: t('profile.noMailApp', { email }),
  });

  return (
    <Section title={t('profile.about')}>
      <ListGroup>
        <ListRow
          icon='lock-closed-outline'
          title={t('privacy.title')}
          onPress={() => router.push('/privacy')}
        />
        {email && (
          <ListRow
            icon='mail-outline'
            title={t('profile.contact')}
            subtitle={email}
            onPress={() => contact.mutate()}
          />
        )}
        <ListRow
          icon='document-text-outline'
          title={t('profile.licenses.title')}
          onPress={() => router.push('/licenses')}
        />
      </ListGroup>
    </Section>
  );
}
