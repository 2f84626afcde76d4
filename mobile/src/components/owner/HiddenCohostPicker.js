import { useState } from 'react';
import { useCohostNameSearch } from '../../hooks/discovery/useCohostNameSearch';
import { formatTownSummary } from '../../utils/cohost/formatCohost';
import { SearchBox } from '../form';
import {
  Avatar,
  Badge,
  Caption,
  CardListSkeleton,
  Column,
  ListCard,
  ListRow,
  Text,
  ToggleRow,
} from '../ui';
import { LoadErrorNotice } from './LoadErrorNotice';

export const LaterCohostsToggle = ({ settings, onChange }) => (
  <ToggleRow
    title="Hide from co-hosts who join later"
    subtitle="For a manager who isn’t on Pinekey yet."
    value={settings.isHiddenFromNewCohosts}
    onChange={(value) => onChange({ isHiddenFromNewCohosts: value })}
  />
);

function SearchResults({ query, settings, onChange, onSelect }) {
  if (query.error) {
    return <LoadErrorNotice title="We couldn’t load co-hosts" query={query} />;
  }
  if (!query.data) {
    return <CardListSkeleton cardCount={2} />;
  }
  if (query.data.items.length === 0) {
    return (
      <>
        <Text color="textSubtle">
          No co-host has that name. Try another spelling, or the name of their business.
        </Text>
        <ListCard>
          <LaterCohostsToggle settings={settings} onChange={onChange} />
        </ListCard>
      </>
    );
  }

  function renderCohost(cohost) {
    const isHidden = settings.hiddenCohosts.some(({ id }) => id === cohost.id);
    return (
      <ListRow
        key={cohost.id}
        label={`Hide from ${cohost.businessName}`}
        title={cohost.businessName}
        subtitle={formatTownSummary(cohost.townIds)}
        leading={<Avatar name={cohost.businessName} imageUrl={cohost.logoUrl} size={44} />}
        detail={isHidden && <Badge label="Hidden" icon="eye-off" tone="private" />}
        trailing={null}
        onPress={isHidden ? undefined : () => onSelect(cohost)}
      />
    );
  }

  return (
    <Column gap="none">
      {query.data.items.map(renderCohost)}
      {Boolean(query.data.nextCursor) && <Caption>Type a name to find other co-hosts.</Caption>}
    </Column>
  );
}

export function HiddenCohostPicker(props) {
  const [searchText, setSearchText] = useState('');
  const query = useCohostNameSearch(searchText);
  return (
    <>
      <SearchBox label="Business name" value={searchText} onChangeText={setSearchText} />
      <SearchResults query={query} {...props} />
    </>
  );
}
