import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { countGraphemes } from 'unicode-segmenter/grapheme';

import { MAX_NOTE_LENGTH } from '../config/limits';
import { showToast } from '../services/toast';
import { confirmAction } from '../stores/dialogStore';
import { useServices } from '../stores/servicesContext';
import { formatCalendarDate } from '../utils/calendarDate';

/** Pasted line breaks, tabs and control characters become single spaces. */
const normalizeText = text => text.replace(/[\s\p{Cc}]+/gu, ' ').trim();

/** The state and actions of the sheet that adds and edits a routine note. */
export function useNoteEditor() {
  const { t } = useTranslation();
  const { notes, records } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const [isWriting, setIsWriting] = useState(false);
  const [original, setOriginal] = useState(null);
  const [draft, setDraft] = useState(null);
  const [error, setError] = useState(null);

  /** @param {import('../services/records/recordSchema').Note} [note] Omit to add one. */
  function openEditor(
    note = { date: formatCalendarDate(new Date()), text: '' }
  ) {
    setOriginal(note);
    setDraft(note);
    setError(null);
    setIsOpen(true);
  }

  function changeDraft(patch) {
    setDraft(current => ({ ...current, ...patch }));
    setError(null);
  }

  async function writeAndClose(write) {
    setIsWriting(true);
    try {
      await write();
      setIsOpen(false);
    } catch (writeError) {
      console.warn('Writing the note failed', writeError);
      showToast(t('common.saveFailed'), { tone: 'error' });
    } finally {
      setIsWriting(false);
    }
  }

  async function saveNote() {
    const content = { date: draft.date, text: normalizeText(draft.text) };
    if (content.text === '') {
      setError(t('notes.textRequired'));
    } else if (countGraphemes(content.text) > MAX_NOTE_LENGTH) {
      setError(t('notes.textTooLong', { max: MAX_NOTE_LENGTH }));
    } else if (isOpen && !isWriting) {
      // A note that another phone deleted during the edit is added again.
      await writeAndClose(() =>
        records.get(draft.id)
          ? notes.editNote(draft.id, content)
          : notes.addNote(content)
      );
    }
  }

  async function deleteNote() {
    const isConfirmed = await confirmAction({
      title: t('notes.deleteTitle'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await writeAndClose(() => records.deleteMany([draft.id]));
    }
  }

  async function closeEditor() {
    const isChanged =
      draft.text !== original.text || draft.date !== original.date;
    const shouldClose =
      !isChanged ||
      (await confirmAction({
        title: t('notes.discardTitle'),
        message: t('notes.discardMessage'),
        confirmLabel: t('notes.discard'),
        cancelLabel: t('notes.keepEditing'),
      }));
    if (shouldClose) setIsOpen(false);
  }

  return {
    isOpen,
    draft,
    error,
    openEditor,
    changeDraft,
    saveNote,
    deleteNote,
    closeEditor,
  };
}
