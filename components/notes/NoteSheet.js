import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { ButtonPair } from '../ButtonPair';
import { TextField } from '../TextField';
import { DateStepper } from './DateStepper';

/**
 * @param {object} props
 * @param {ReturnType<typeof import('../../hooks/useNoteEditor').useNoteEditor>} props.editor
 */
export function NoteSheet({ editor }) {
  const { t } = useTranslation();
  const { draft } = editor;
  if (!draft) return null;
  return (
    <BottomSheet
      isVisible={editor.isOpen}
      onClose={editor.closeEditor}
      title={draft.id ? t('notes.edit') : t('notes.add')}
      footer={
        <ButtonPair>
          {draft.id && (
            <Button
              variant='outlined'
              label={t('common.delete')}
              onPress={editor.deleteNote}
            />
          )}
          <Button label={t('common.save')} onPress={editor.saveNote} />
        </ButtonPair>
      }
    >
      <TextField
        label={t('notes.textLabel')}
        hint={t('notes.textHint')}
        error={editor.error}
        value={draft.text}
        onChangeText={text => editor.changeDraft({ text })}
        onSubmitEditing={editor.saveNote}
        returnKeyType='done'
      />
      <DateStepper
        date={draft.date}
        onChange={date => editor.changeDraft({ date })}
      />
    </BottomSheet>
  );
}
