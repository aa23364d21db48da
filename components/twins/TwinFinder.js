import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useHistoryScans } from '../../stores/recordStore';
import { useUser } from '../../stores/sessionStore';
import { getCaptureRoute } from '../../utils/routes';
import { isComparable } from '../../utils/scanHistory';
import { BottomSheet } from '../BottomSheet';
import { EmptyState } from '../EmptyState';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { TwinOptIn } from './TwinOptIn';
import { TwinResults } from './TwinResults';
import { TwinSwitch } from './TwinSwitch';

/** Twin Finder for a signed-in user: a scan first, then the opt-in, then the results. */
export function TwinFinder() {
  const { t } = useTranslation();
  const user = useUser();
  const currentScan = useHistoryScans().find(
    scan => scan.kind === 'face' && isComparable(scan)
  );
  const [isReplacing, setIsReplacing] = useState(false);
  const closeSheet = () => setIsReplacing(false);

  if (!user?.twinOptIn) {
    return currentScan ? (
      <TwinOptIn key={currentScan.id} scan={currentScan} />
    ) : (
      <EmptyState
        icon='scan-outline'
        title={t('twins.noScanTitle')}
        message={t('twins.noScanMessage')}
        action={{
          label: t('community.scanFace'),
          onPress: () => router.push(getCaptureRoute('face')),
        }}
      />
    );
  }

  return (
    <>
      <TwinResults profileScanId={user.twinScanId} />
      <ListGroup>
        <TwinSwitch />
        {currentScan && currentScan.id !== user.twinScanId && (
          <ListRow
            icon='refresh-outline'
            title={t('twins.useLatest')}
            onPress={() => setIsReplacing(true)}
          />
        )}
      </ListGroup>
      <BottomSheet
        isVisible={isReplacing}
        onClose={closeSheet}
        title={t('twins.useLatest')}
      >
        {currentScan && (
          <TwinOptIn
            key={currentScan.id}
            scan={currentScan}
            onDone={closeSheet}
          />
        )}
      </BottomSheet>
    </>
  );
}
