import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '../../hooks/useAction';
import { useCameraPermission } from '../../hooks/useCameraPermission';
import { useCaptureSession } from '../../hooks/useCaptureSession';
import { useServices } from '../../stores/servicesContext';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';
import { AnalyzingScreen } from './AnalyzingScreen';
import { CameraStep } from './CameraStep';
import { RejectionStep } from './RejectionStep';

/**
 * Capture and Analyzing: everything between the camera and a draft record.
 *
 * @param {object} props
 * @param {'face' | 'skin' | 'mood'} props.kind
 * @param {'self' | 'duelA' | 'duelB'} [props.subject]
 * @param {string} props.title
 * @param {string} props.instruction
 * @param {import('../../services/records/recordSchema').Scan} [props.previousScan]
 *   Offered as an outline to match.
 * @param {(draft: object) => unknown} props.onComplete Takes over the draft,
 *   whose analysis is complete or pending, and leaves the flow. It throws when
 *   it cannot store a record.
 */
export function CaptureFlow({
  kind,
  subject,
  title,
  instruction,
  previousScan,
  onComplete,
}) {
  const { t } = useTranslation();
  const { photoPicker } = useServices().adapters;
  const { session, state } = useCaptureSession();
  const permission = useCameraPermission();
  const [options, setOptions] = useState({
    facing: 'front',
    hasOutline: false,
  });

  const isAnalyzing = ['analyzing', 'timedOut'].includes(state.status);
  // While the session owns the scan, the system's back gesture means Cancel.
  usePreventRemove(isAnalyzing, session.reset);

  async function submitPhoto({ uri, capturedAt }) {
    const draft = await session.submitPhoto({
      kind,
      subject,
      uri,
      // Today's mood is dated today, whenever a library photo was taken.
      capturedAt: kind === 'mood' ? null : capturedAt,
    });
    if (!draft) return;
    try {
      await onComplete(draft);
    } catch (error) {
      await session.rejectDraft(error);
    }
  }

  const choosePhoto = useAction(
    async () => {
      const photo = await photoPicker.pickPhoto();
      if (photo) submitPhoto(photo);
    },
    { failureMessage: t('capture.pickerFailed') }
  ).run;

  if (isAnalyzing || state.status === 'finished') {
    return <AnalyzingScreen kind={kind} session={session} state={state} />;
  }
  return (
    <Screen
      isDark
      isScrollable={false}
      header={<ScreenHeader isDark hasCloseButton title={title} />}
    >
      {state.status === 'rejected' ? (
        <RejectionStep
          reason={state.reason}
          onRetake={session.reset}
          onChoosePhoto={choosePhoto}
        />
      ) : (
        <CameraStep
          permission={permission}
          instruction={instruction}
          previousScan={previousScan}
          options={options}
          onOptionsChange={patch => setOptions({ ...options, ...patch })}
          onPhoto={submitPhoto}
          onChoosePhoto={choosePhoto}
        />
      )}
    </Screen>
  );
}
