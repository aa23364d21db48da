import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { NoteCard } from '../components/notes/NoteCard';
import { NoteSheet } from '../components/notes/NoteSheet';
import { Notice } from '../components/Notice';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { TrendCard } from '../components/tracker/TrendCard';
import { useChartMetric } from '../hooks/useChartMetric';
import { useNoteEditor } from '../hooks/useNoteEditor';
import { useNotes } from '../stores/noteStore';
import { useHistoryScans } from '../stores/recordStore';
import { MAX_SCANS_PER_SIDE, MIN_SCANS_PER_SIDE } from '../utils/noteSummary';

export default function NotesScreen() {
  const { t } = useTranslation();
  const { metric } = useLocalSearchParams();
  const chart = useChartMetric(useHistoryScans(), metric);
  const notes = useNotes();
  const editor = useNoteEditor();

  return (
    <Screen
      header={<ScreenHeader title={t('notes.title')} />}
      footer={
        <Button
          icon='add'
          label={t('notes.add')}
          onPress={() => editor.openEditor()}
        />
      }
    >
      {notes.length === 0 ? (
        <EmptyState
          icon='create-outline'
          title={t('notes.emptyTitle')}
          message={t('notes.emptyMessage')}
        />
      ) : (
        <>
          {chart && <TrendCard chart={chart} notes={notes} />}
          {notes.map(note => (
            <NoteCard
              key={note.id}
              note={note}
              chart={chart}
              onPress={() => editor.openEditor(note)}
            />
          ))}
          <Notice
            message={t('notes.method', {
              min: MIN_SCANS_PER_SIDE,
              max: MAX_SCANS_PER_SIDE,
            })}
          />
        </>
      )}
      <NoteSheet editor={editor} />
    </Screen>
  );
}
