import {
  Badge,
  Caption,
  Column,
  ListCard,
  Notice,
  Row,
  Section,
  StatCard,
  Text,
} from '../../../components/ui';
import { ImportAction } from '../../../generated/api-enums';
import { formatList, joinDetails } from '../../../utils/formatText';
import {
  formatCellLocation,
  formatTruncation,
  listImportStats,
} from '../../../utils/staff/describeImport';
import { useStyles } from '../StaffImportScreen.styles';

const PREVIEW_ROW_COUNT = 25;

const BADGE_BY_ACTION = {
  [ImportAction.CREATE]: { label: 'New', tone: 'brand' },
  [ImportAction.UPDATE]: { label: 'Update', tone: 'warning' },
  [ImportAction.SKIP]: { label: 'Skip' },
};

function ErrorList({ result: { errors, errorCount } }) {
  const styles = useStyles();
  return (
    <Section title="Problems" description={formatTruncation(errors.length, errorCount)}>
      <ListCard>
        {errors.map((error, index) => (
          <Column key={index} accessible gap="xxs" style={styles.row}>
            <Text weight="bold" color="danger">
              {formatCellLocation(error)}
            </Text>
            <Text>{error.reason}</Text>
            {error.value !== '' && <Caption>The file says “{error.value}”</Caption>}
          </Column>
        ))}
      </ListCard>
    </Section>
  );
}

function PreviewList({ result }) {
  const styles = useStyles();
  const previewRows = result.previewRows.slice(0, PREVIEW_ROW_COUNT);
  return (
    <Section
      title="How we read it"
      description={formatTruncation(previewRows.length, result.rowCount)}
    >
      <ListCard>
        {previewRows.map((row) => (
          <Column key={row.rowNumber} accessible gap="xxs" style={styles.row}>
            <Row justify="space-between">
              <Text weight="bold">{row.title}</Text>
              <Badge {...BADGE_BY_ACTION[row.action]} />
            </Row>
            <Caption>{joinDetails(formatCellLocation(row), row.detail)}</Caption>
          </Column>
        ))}
      </ListCard>
    </Section>
  );
}

/**
 * The server caps `errors` and `previewRows`, so the cost of rendering does not grow with the file.
 *
 * @param {{ result: import('../../../generated/api-types').ImportResultDto }} props
 */
export function ImportReport({ result }) {
  const { canImport, isDryRun, ignoredColumns } = result;
  return (
    <>
      {canImport && <StatCard stats={listImportStats(result)} />}
      {ignoredColumns.length > 0 && (
        <Notice tone="warning" title="Columns we don’t use" message={formatList(ignoredColumns)} />
      )}
      {!canImport && <ErrorList result={result} />}
      {canImport && isDryRun && <PreviewList result={result} />}
    </>
  );
}
