import { useState } from 'react';
import { useController } from 'react-hook-form';
import { FieldFrame, SearchBox } from '../../../components/form';
import { ChipGroup, Column, Notice } from '../../../components/ui';
import { validateChoice } from '../../../utils/form/fieldRules';
import { formatCount } from '../../../utils/formatText';
import { groupTownOptions } from '../../../utils/profile/townOptions';
import { COVERAGE_TEXT } from '../../../utils/region/locations';
import { CountyCard } from './CountyCard';

export function TownsStep({ form }) {
  const { field, fieldState } = useController({
    control: form.control,
    name: 'townIds',
    rules: { validate: (townIds) => validateChoice(townIds, { isRequired: true }) },
  });
  const [searchText, setSearchText] = useState('');
  const groups = groupTownOptions(searchText);

  function renderGroup(group) {
    const chipProps = { ...group, value: field.value, onChange: field.onChange };
    return searchText.trim() === '' ? (
      <CountyCard key={group.label} {...chipProps} />
    ) : (
      <FieldFrame key={group.label} label={group.label}>
        <ChipGroup {...chipProps} />
      </FieldFrame>
    );
  }

  return (
    <Column>
      <FieldFrame
        hint={`${formatCount(field.value.length, 'town')} selected`}
        errorMessage={fieldState.error?.message}
      >
        <SearchBox label="Search by town or ZIP" value={searchText} onChangeText={setSearchText} />
      </FieldFrame>
      {groups.map(renderGroup)}
      {groups.length === 0 && (
        <Notice
          icon="search"
          title="No town matches"
          message={`Try its ZIP code. ${COVERAGE_TEXT}`}
        />
      )}
    </Column>
  );
}
