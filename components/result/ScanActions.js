import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useConfirmedScanDeletion } from '../../hooks/useConfirmedDeletion';
import { usePreviousScan } from '../../hooks/usePreviousScan';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { DeleteRow } from './DeleteRow';

/**
 * The rows of the actions that apply to `scan`.
 *
 * @param {object} props
 * @param {import('../../services/records/recordSchema').Scan} props.scan
 * @param {() => void} [props.onExport]
 */
export function ScanActions({ scan, onExport }) {
  const { t } = useTranslation();
  const router = useRouter();
  const previousScan = usePreviousScan(scan);
  const deleteScan = useConfirmedScanDeletion(scan);
  if (!previousScan && !onExport && !scan.saved) return null;

  const openCompare = () =>
    router.push(`/compare?first=${previousScan.id}&second=${scan.id}`);

  return (
    <ListGroup>
      {previousScan && (
        <ListRow
          icon='git-compare-outline'
          title={t('result.compare')}
          onPress={openCompare}
        />
      )}
      {onExport && (
        <ListRow
          icon='download-outline'
          title={t('result.export')}
          onPress={onExport}
        />
      )}
      {scan.saved && (
        <DeleteRow title={t('result.delete')} onPress={deleteScan} />
      )}
    </ListGroup>
  );
}
