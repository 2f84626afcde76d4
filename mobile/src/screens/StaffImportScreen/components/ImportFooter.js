import { Button } from '../../../components/ui';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { countWrittenRows, formatWrittenRows } from '../../../utils/staff/describeImport';

export function ImportFooter({ csvImport, format }) {
  const navigation = useAppNavigation();
  const { result, isPreviewing, isImporting, selectFile, importFile } = csvImport;
  if (isPreviewing) {
    return <Button label="Checking every row" isLoading />;
  }
  if (result && !result.isDryRun) {
    return <Button label="Done" onPress={navigation.goBack} />;
  }
  if (result?.canImport && countWrittenRows(result) > 0) {
    const label = `Import ${formatWrittenRows(result, format)}`;
    return <Button label={label} isLoading={isImporting} onPress={importFile} />;
  }
  return <Button label="Choose a CSV file" icon="document-attach-outline" onPress={selectFile} />;
}
