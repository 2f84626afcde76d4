import { Avatar, Badge, BadgeRow, Column, Notice, Row, Text } from '../../../components/ui';
import { PROFILE_STATUS_BADGES } from '../../../constants/staffLabels';
import { formatBusinessName } from '../../../utils/staff/describeStaffProfile';

export function CohostStatusHeader({ profile }) {
  const name = formatBusinessName(profile);
  return (
    <>
      <Row>
        <Avatar name={name} />
        <Column gap="xs" isFlexible>
          <Text variant="title" role="heading" aria-level={2}>
            {name}
          </Text>
          <BadgeRow>
            <Badge {...PROFILE_STATUS_BADGES[profile.status]} />
            {profile.submittedAt && <Badge label="In the Profiles queue" icon="time" />}
          </BadgeRow>
        </Column>
      </Row>
      {Boolean(profile.rejectReason) && (
        <Notice tone="warning" title="What they were told" message={profile.rejectReason} />
      )}
    </>
  );
}
