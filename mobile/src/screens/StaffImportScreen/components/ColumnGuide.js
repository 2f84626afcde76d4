import { ListCard, ListRow, Section, Text } from '../../../components/ui';
import { CSV_LIMIT_MB, CSV_LIMIT_ROW_COUNT } from '../../../constants/importFormats';
import { formatCount } from '../../../utils/formatText';

const ColumnList = ({ columns, ...sectionProps }) => (
  <Section {...sectionProps}>
    <ListCard>
      {columns.map(({ heading, example }) => (
        <ListRow key={heading} title={heading} subtitle={example} />
      ))}
    </ListCard>
  </Section>
);

export function ColumnGuide({ format: { description, requiredColumns, optionalColumns } }) {
  return (
    <>
      <Text color="textSubtle">
        Save your spreadsheet as CSV, up to {CSV_LIMIT_MB} MB and{' '}
        {formatCount(CSV_LIMIT_ROW_COUNT, 'row')}. {description}
      </Text>
      <ColumnList
        title="Columns it needs"
        description="Use these headings, in any order. You’ll see a preview first."
        columns={requiredColumns}
      />
      {optionalColumns && <ColumnList title="Optional columns" columns={optionalColumns} />}
    </>
  );
}
