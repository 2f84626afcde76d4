import { useAppNavigation } from '../../hooks/useAppNavigation';
import { sizes } from '../../theme';
import { buildStepRoute } from '../../utils/profile/profileStatus';
import { StepState } from '../../utils/profile/stepProgress';
import { IconTile, ListCard, ListRow } from '../ui';

const TILE_BY_STATE = {
  [StepState.REFUSED]: { tone: 'danger', icon: 'alert-circle' },
  [StepState.INCOMPLETE]: { tone: 'warning' },
  [StepState.UNSAVED]: { tone: 'warning', icon: 'create-outline' },
  [StepState.EXPIRED]: { tone: 'warning', icon: 'alert-circle' },
  [StepState.EMPTY]: { tone: 'neutral' },
  [StepState.COMPLETE]: { tone: 'brand', icon: 'checkmark-circle' },
};

/** Rows from useStepProgress, each of which opens its step in the builder. */
export function StepList({ steps }) {
  const navigation = useAppNavigation();
  return (
    <ListCard>
      {steps.map(({ id, name, icon, state, summary }) => (
        <ListRow
          key={id}
          title={name}
          subtitle={summary}
          leading={<IconTile icon={icon} size={sizes.touchTarget} {...TILE_BY_STATE[state]} />}
          onPress={() => navigation.navigate(...buildStepRoute(id))}
        />
      ))}
    </ListCard>
  );
}
