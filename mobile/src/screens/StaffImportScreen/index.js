import { Screen, ScrollBody } from '../../components/layout';
import { CardListSkeleton, ListCard, ListRow, Notice, TextButton } from '../../components/ui';
import { IMPORT_FORMATS, ImportType } from '../../constants/importFormats';
import { useCsvImport } from '../../hooks/staff/useCsvImport';
import { getErrorReason } from '../../utils/errors';
import { formatCount } from '../../utils/formatText';
import { describeImportOutcome } from '../../utils/staff/describeImport';
import { NotFoundScreen } from '../NotFoundScreen';
import { ColumnGuide } from './components/ColumnGuide';
import { ImportFooter } from './components/ImportFooter';
import { ImportReport } from './components/ImportReport';

function CsvImport({ importType }) {
  const format = IMPORT_FORMATS[importType];
  const csvImport = useCsvImport(importType);
  const { fileName, result, error, isPreviewing, isImporting, selectFile } = csvImport;
  return (
    <Screen title={format.title} footer={<ImportFooter csvImport={csvImport} format={format} />}>
      {/* The key resets the scroll offset, so each step starts at its outcome. */}
      <ScrollBody key={`${fileName}:${result?.isDryRun}`} gap="lg">
        {fileName !== null && (
          <ListCard>
            <ListRow
              icon="document-text-outline"
              title={fileName}
              subtitle={result && formatCount(result.rowCount, 'row')}
              trailing={
                <TextButton
                  label="Change"
                  isDisabled={isPreviewing || isImporting}
                  onPress={selectFile}
                />
              }
            />
          </ListCard>
        )}
        {error && <Notice tone="danger" icon="alert-circle" message={getErrorReason(error)} />}
        {result && !error && <Notice {...describeImportOutcome(result, format)} />}
        {result && <ImportReport result={result} />}
        {isPreviewing && <CardListSkeleton />}
        {!result && !isPreviewing && <ColumnGuide format={format} />}
      </ScrollBody>
    </Screen>
  );
}

export function StaffImportScreen({ route }) {
  const { importType } = route.params;
  return Object.values(ImportType).includes(importType) ? (
    <CsvImport key={importType} importType={importType} />
  ) : (
    <NotFoundScreen />
  );
}
