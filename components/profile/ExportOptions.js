import { useTranslation } from 'react-i18next';

import { ApiError } from '../../services/apiError';
import { useIsOnline } from '../../stores/connectivityStore';
import { useUser } from '../../stores/sessionStore';
import { ErrorNotice } from '../auth/ErrorNotice';
import { StepLayout } from '../auth/StepLayout';
import { Button } from '../Button';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { OfflineBanner } from '../OfflineBanner';

const CONTENT_ICONS = {
  photos: 'images-outline',
  tables: 'grid-outline',
  records: 'code-slash-outline',
};

/** What an export holds, and the buttons that start one. */
export function ExportOptions({ error, start }) {
  const { t } = useTranslation();
  const isSignedIn = useUser() !== null;
  const isOnline = useIsOnline();
  const isServerMissing =
    isSignedIn && (!isOnline || error instanceof ApiError);

  return (
    <StepLayout
      icon='download-outline'
      title={t('export.heading')}
      message={isSignedIn ? t('export.message') : t('export.guestMessage')}
    >
      <ListGroup>
        {Object.entries(CONTENT_ICONS).map(([name, icon]) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`export.contents.${name}.title`)}
            subtitle={t(`export.contents.${name}.detail`)}
          />
        ))}
      </ListGroup>
      {isSignedIn && !isOnline ? (
        <OfflineBanner message={t('export.offline')} />
      ) : (
        <ErrorNotice error={error} />
      )}
      {isServerMissing && (
        <Button
          label={t('export.startPhoneOnly')}
          onPress={() => start({ includesServer: false })}
        />
      )}
      <Button
        variant={isServerMissing ? 'outlined' : 'primary'}
        label={isServerMissing ? t('export.retry') : t('export.start')}
        onPress={() => start({ includesServer: isSignedIn })}
      />
    </StepLayout>
  );
}
