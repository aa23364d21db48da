import { useTranslation } from 'react-i18next';

import { ExportOptions } from '../components/profile/ExportOptions';
import { ExportProgress } from '../components/profile/ExportProgress';
import { ExportReady } from '../components/profile/ExportReady';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { useDataExport } from '../hooks/useDataExport';

export default function ExportDataScreen() {
  const { t } = useTranslation();
  const dataExport = useDataExport();
  return (
    <Screen header={<ScreenHeader title={t('export.title')} />}>
      {dataExport.isRunning && <ExportProgress {...dataExport} />}
      {dataExport.archive && <ExportReady {...dataExport} />}
      {!dataExport.isRunning && !dataExport.archive && (
        <ExportOptions {...dataExport} />
      )}
    </Screen>
  );
}
