import { useTranslation } from 'react-i18next';

import { useAction } from '../../hooks/useAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useGuestHistory } from '../../stores/accountStore';
import { useServices } from '../../stores/servicesContext';
import { Button } from '../Button';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { ErrorNotice } from './ErrorNotice';
import { StepLayout } from './StepLayout';

const ICONS_BY_KIND = {
  face: 'scan-outline',
  skin: 'water-outline',
  mood: 'happy-outline',
  note: 'create-outline',
};

/** Asks whether the history saved as a guest should join the account. */
export function GuestHistoryStep() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { account, auth } = useServices();
  const records = useGuestHistory();
  const adoption = useAction(account.adoptGuestHistory);
  const groups = Object.keys(ICONS_BY_KIND)
    .map(kind => ({
      kind,
      count: records.filter(record => record.kind === kind).length,
    }))
    .filter(group => group.count > 0);

  return (
    <StepLayout
      icon='cloud-upload-outline'
      title={t('auth.guestHistory.title')}
      message={t('auth.guestHistory.message')}
    >
      <ListGroup>
        {groups.map(({ kind, count }) => (
          <ListRow
            key={kind}
            icon={ICONS_BY_KIND[kind]}
            title={t(`auth.guestHistory.kinds.${kind}`)}
            value={formatNumber(count)}
          />
        ))}
      </ListGroup>
      <ErrorNotice error={adoption.error} />
      <Button
        label={t('auth.guestHistory.upload')}
        isLoading={adoption.isPending}
        onPress={() => adoption.mutate()}
      />
      <Button
        variant='text'
        label={t('auth.guestHistory.decline')}
        onPress={auth.closeGuestUploadOffer}
      />
    </StepLayout>
  );
}
