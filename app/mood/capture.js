import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { CaptureFlow } from '../../components/capture/CaptureFlow';

export default function MoodCaptureScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <CaptureFlow
      kind='mood'
      title={t('mood.title')}
      instruction={t('mood.instruction')}
      onComplete={draft => router.replace(`/mood/${draft.id}`)}
    />
  );
}
