import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { playHaptic } from '../services/haptics';
import { showToast } from '../services/toast';
import { useServices } from '../stores/servicesContext';
import { PhotoRejectedError } from '../utils/face/photoRejection';

/** Resolves once React has had a turn to show the pending state. */
const waitForRender = () => new Promise(resolve => setTimeout(resolve));

/**
 * The captured or chosen photo, and the actions on it. `pendingAction` is
 * `open`, `share`, `save` or null.
 *
 * @param {import('../utils/lipstick/lipLook').LipLook} look
 */
export function useLipStill(look) {
  const { t } = useTranslation();
  const { adapters, lipstick } = useServices();
  const [still, setStill] = useState(null);
  const [pendingAction, setPendingAction] = useState(null);

  useEffect(() => () => still?.image.dispose(), [still]);

  function getErrorMessage(action, error) {
    if (error instanceof PhotoRejectedError) {
      return t(`lipstick.rejections.${error.reason}`);
    }
    console.warn(`Lipstick action ${action} failed`, error);
    return t(`lipstick.failures.${action}`);
  }

  async function runAction(action, task) {
    if (pendingAction !== null) return;
    setPendingAction(action);
    try {
      await task();
    } catch (error) {
      showToast(getErrorMessage(action, error), { tone: 'error' });
    } finally {
      setPendingAction(null);
    }
  }

  async function exportFile() {
    await waitForRender();
    return lipstick.exportStill(still, look);
  }

  return {
    still,
    pendingAction,
    closeStill: () => setStill(null),

    /** @param {{takePhoto: () => Promise<Uint8Array>}} camera */
    capturePhoto: camera =>
      runAction('open', async () => {
        playHaptic('capture');
        setStill(await lipstick.openStill(await camera.takePhoto()));
      }),

    choosePhoto: () =>
      runAction('open', async () => {
        setStill((await lipstick.pickStill()) ?? still);
      }),

    sharePhoto: () =>
      runAction('share', async () =>
        adapters.sharing.shareFile(await exportFile())
      ),

    savePhoto: () =>
      runAction('save', async () => {
        if (await adapters.sharing.saveToGallery(await exportFile())) {
          showToast(t('lipstick.saved'), { tone: 'success' });
        } else {
          showToast(t('lipstick.galleryDenied'), { tone: 'error' });
        }
      }),
  };
}
