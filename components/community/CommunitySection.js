import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useUser } from '../../stores/sessionStore';
import { BottomSheet } from '../BottomSheet';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { Section } from '../Section';
import { TwinSwitch } from '../twins/TwinSwitch';
import { CommunityRules } from './CommunityRules';

/** Profile's community settings, for a signed-in user. */
export function CommunitySection() {
  const { t } = useTranslation();
  const isModerator = useUser()?.role === 'moderator';
  const [areRulesVisible, setAreRulesVisible] = useState(false);
  return (
    <Section title={t('community.title')}>
      <ListGroup>
        <TwinSwitch />
        <ListRow
          icon='ban-outline'
          title={t('blocks.title')}
          onPress={() => router.push('/blocked')}
        />
        <ListRow
          icon='book-outline'
          title={t('community.rulesTitle')}
          onPress={() => setAreRulesVisible(true)}
        />
        {isModerator && (
          <ListRow
            icon='shield-checkmark-outline'
            title={t('moderation.title')}
            onPress={() => router.push('/moderation')}
          />
        )}
      </ListGroup>
      <BottomSheet
        isVisible={areRulesVisible}
        onClose={() => setAreRulesVisible(false)}
        title={t('community.rulesTitle')}
      >
        <CommunityRules />
      </BottomSheet>
    </Section>
  );
}
