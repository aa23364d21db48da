import { useTranslation } from 'react-i18next';

import { CaptureFlow } from '../capture/CaptureFlow';

/** The capture of one side of a duel. */
export function DuelCapture({ side, onComplete }) {
  const { t } = useTranslation();
  return (
    <CaptureFlow
      kind='face'
      subject={`duel${side}`}
      title={t(`duel.captureTitles.${side}`)}
      instruction={t(`duel.instructions.${side}`)}
      onComplete={onComplete}
    />
  );
}
