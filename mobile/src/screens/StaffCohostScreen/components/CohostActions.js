import { ReasonButton } from '../../../components/staff/ReasonButton';
import { ListCard, ListRow } from '../../../components/ui';
import { REINSTATEMENT_PROMPT, SUSPENSION_PROMPT } from '../../../constants/reasonPrompts';
import { RouteName } from '../../../constants/routeNames';
import { ProfileStatus } from '../../../generated/api-enums';
import {
  useCohostReinstatement,
  useCohostSuspension,
} from '../../../hooks/staff/useStaffMutations';
import { useAppNavigation } from '../../../hooks/useAppNavigation';

export function CohostActions({ profile }) {
  const { navigate } = useAppNavigation();
  const suspension = useCohostSuspension(profile.id);
  const reinstatement = useCohostReinstatement(profile.id);
  const subjectProps = { subjectId: profile.id, subjectName: profile.businessName };
  return (
    <>
      <ListCard>
        {profile.status === ProfileStatus.APPROVED && (
          <ListRow
            icon="eye-outline"
            title="See what owners see"
            onPress={() => navigate(RouteName.COHOST, { cohostId: profile.id })}
          />
        )}
        <ListRow
          icon="time-outline"
          title="Earlier decisions"
          onPress={() => navigate(RouteName.STAFF_DECISIONS, { accountId: profile.account.id })}
        />
      </ListCard>
      {profile.canSuspend && (
        <ReasonButton
          prompt={SUSPENSION_PROMPT}
          onSubmit={suspension.mutateAsync}
          {...subjectProps}
        />
      )}
      {profile.canReinstate && (
        <ReasonButton
          prompt={REINSTATEMENT_PROMPT}
          variant="primary"
          onSubmit={reinstatement.mutateAsync}
          {...subjectProps}
        />
      )}
    </>
  );
}
