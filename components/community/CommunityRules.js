import { useTranslation } from 'react-i18next';

import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';

const RULE_ICONS = {
  ownFace: 'person-outline',
  respect: 'heart-outline',
  moderation: 'shield-checkmark-outline',
};

export function CommunityRules() {
  const { t } = useTranslation();
  return (
    <ListGroup>
      {Object.entries(RULE_ICONS).map(([name, icon]) => (
        <ListRow key={name} icon={icon} title={t(`community.rules.${name}`)} />
      ))}
    </ListGroup>
  );
}
