import { useLocalSearchParams } from 'expo-router';

import { FaceResult } from '../../components/result/FaceResult';
import { MissingResult } from '../../components/result/MissingResult';
import { RejectedScan } from '../../components/result/RejectedScan';
import { SkinResult } from '../../components/result/SkinResult';
import { useRecord } from '../../stores/recordStore';

export default function ScanScreen() {
  const scan = useRecord(useLocalSearchParams().id);
  if (scan?.subject !== 'self') return <MissingResult />;
  if (scan.analysisStatus === 'rejected') return <RejectedScan scan={scan} />;
  return scan.kind === 'face' ? (
    <FaceResult scan={scan} />
  ) : (
    <SkinResult scan={scan} />
  );
}
