import { useState } from 'react';
import { InsuranceBadge } from '../../components/cohost/InsuranceBadge';
import { SearchBox } from '../../components/form';
import { EmptyState, PagedList, Screen } from '../../components/layout';
import { FilterBar } from '../../components/staff/FilterBar';
import {
  Avatar,
  Badge,
  BadgeRow,
  Caption,
  Card,
  ChipGroup,
  Column,
  Row,
  Text,
} from '../../components/ui';
import { RouteName } from '../../constants/routeNames';
import { PROFILE_STATUS_BADGES } from '../../constants/staffLabels';
import { useStaffCohosts } from '../../hooks/staff/useStaffQueries';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { formatBusinessName } from '../../utils/staff/describeStaffProfile';

const STATUS_OPTIONS = [
  { value: undefined, label: 'All' },
  ...Object.entries(PROFILE_STATUS_BADGES).map(([value, { label }]) => ({ value, label })),
];

function CohostResult({ cohost }) {
  const navigation = useAppNavigation();
  const name = formatBusinessName(cohost);
  return (
    <Card
      label={name}
      accessibilityHint={PROFILE_STATUS_BADGES[cohost.status].label}
      onPress={() => navigation.navigate(RouteName.STAFF_COHOST, { cohostId: cohost.id })}
    >
      <Row>
        <Avatar name={name} />
        <Column gap="xxs" isFlexible>
          <Text variant="heading">{name}</Text>
          <Caption>{cohost.account.name}</Caption>
          <Caption>{cohost.account.email}</Caption>
        </Column>
      </Row>
      <BadgeRow>
        <Badge {...PROFILE_STATUS_BADGES[cohost.status]} />
        <InsuranceBadge status={cohost.insuranceStatus} />
        {cohost.verified && <Badge label="Ratings checked" />}
      </BadgeRow>
    </Card>
  );
}

export function StaffCohostsScreen() {
  const [searchText, setSearchText] = useState('');
  const [status, setStatus] = useState();
  const query = useStaffCohosts({ search: useDebouncedValue(searchText.trim()), status });

  return (
    <Screen title="Co-hosts" query={query}>
      <FilterBar>
        <SearchBox
          label="Business, name or e-mail"
          value={searchText}
          onChangeText={setSearchText}
          autoCapitalize="none"
        />
        <ChipGroup
          label="Status"
          options={STATUS_OPTIONS}
          value={status}
          onChange={setStatus}
          isScrolling
        />
      </FilterBar>
      <PagedList
        query={query}
        renderItem={(cohost) => <CohostResult cohost={cohost} />}
        emptyState={
          <EmptyState
            subject="signpost"
            title="No co-host matches"
            message="Try fewer words or another status."
            isCompact
          />
        }
      />
    </Screen>
  );
}
