import { Avatar, IconTile, ListCard } from '../../../components/ui';
import { RouteName } from '../../../constants/routeNames';
import { ProfileStatus, Role } from '../../../generated/api-enums';
import { RouteRow } from './RouteRow';

const TILE_SIZE = 48;
const NO_PROFILE_SUMMARY = { text: 'Build yours to meet owners', tone: 'brand' };
const SUMMARY_BY_STATUS = {
  [ProfileStatus.DRAFT]: { text: 'Draft · finish and submit it', tone: 'warning' },
  [ProfileStatus.PENDING]: { text: 'In review', tone: 'warning' },
  [ProfileStatus.APPROVED]: { text: 'Live · owners can find you', tone: 'brand' },
  [ProfileStatus.REJECTED]: { text: 'Needs changes', tone: 'danger' },
  [ProfileStatus.SUSPENDED]: { text: 'Suspended', tone: 'danger' },
};

export function IdentityCard({ user }) {
  const profileSummary = SUMMARY_BY_STATUS[user.cohostStatus] ?? NO_PROFILE_SUMMARY;
  return (
    <ListCard>
      <RouteRow
        title={user.displayName}
        subtitle="Name, phone and roles"
        leading={<Avatar name={user.displayName} size={TILE_SIZE} />}
        routeName={RouteName.ACCOUNT_DETAILS}
      />
      {(user.roles.includes(Role.COHOST) || user.cohostId !== null) && (
        <RouteRow
          title="Co-host profile"
          subtitle={profileSummary.text}
          leading={<IconTile icon="key" tone={profileSummary.tone} size={TILE_SIZE} />}
          routeName={RouteName.OWN_PROFILE}
        />
      )}
      {user.isStaff && (
        <RouteRow
          title="Staff console"
          subtitle="Approvals, reports and town figures"
          leading={<IconTile icon="shield-checkmark" size={TILE_SIZE} />}
          routeName={RouteName.STAFF_CONSOLE}
        />
      )}
    </ListCard>
  );
}
