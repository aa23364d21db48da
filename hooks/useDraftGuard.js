import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { showDialog } from '../stores/dialogStore';
import { useServices } from '../stores/servicesContext';

/**
 * Asks Save or Discard before the screen of an unsaved result is removed, by
 * the header, Android's back button or the iOS swipe. A screen that opens on
 * top of it asks nothing. A rejected draft is discarded without a question.
 *
 * @param {import('../services/records/recordSchema').StoredRecord} record
 * @param {object} [options]
 * @param {() => Promise<boolean | null>} [options.save] Resolves to whether it saved.
 * @param {string[]} [options.draftIds] The records that Discard erases.
 * @returns {{ skipQuestion: () => void }} Makes the next removal a Discard.
 */
export function useDraftGuard(record, { save, draftIds = [record.id] } = {}) {
  const { t } = useTranslation();
  const { records } = useServices();
  const navigation = useNavigation();
  const isQuestionSkipped = useRef(false);

  async function getChoice() {
    // `record` is one render behind a save that navigates at once.
    if (records.get(record.id).saved) return 'keep';
    if (isQuestionSkipped.current || record.analysisStatus === 'rejected') {
      return 'discard';
    }
    return showDialog({
      title: t('result.leaveTitle'),
      message: t('result.leaveMessage'),
      choices: [
        { value: 'save', label: t('common.save') },
        { value: 'discard', label: t('result.discard'), variant: 'outlined' },
      ],
    });
  }

  usePreventRemove(!record.saved, async ({ data }) => {
    const choice = await getChoice();
    if (choice === null || (choice === 'save' && !(await save()))) return;
    navigation.dispatch(data.action);
    if (choice === 'discard') await records.eraseMany(draftIds);
  });

  return {
    skipQuestion() {
      isQuestionSkipped.current = true;
    },
  };
}
