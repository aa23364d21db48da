import { useLocalSearchParams, useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { CaptureFlow } from '../components/capture/CaptureFlow';
import { useHistoryScans } from '../stores/recordStore';
import { listUsableScans } from '../utils/scanHistory';

export default function CaptureScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const kind = useLocalSearchParams().kind === 'skin' ? 'skin' : 'face';
  const [previousScan] = listUsableScans(useHistoryScans(), kind);
  return (
    <CaptureFlow
      kind={kind}
      title={t(`capture.titles.${kind}`)}
      instruction={t(`capture.instructions.${kind}`)}
      previousScan={previousScan}
      onComplete={draft => router.replace(`/scan/${draft.id}`)}
    />
  );
}
