import { useForm } from 'react-hook-form';
import { CalendarField, NumberField, TextField } from '../../../components/form';
import { Screen, ScrollBody } from '../../../components/layout';
import { Button, Text } from '../../../components/ui';
import { UpdateTownStatsLimits as limits } from '../../../generated/api-limits';
import { useDiscardGuard } from '../../../hooks/form/useDiscardGuard';
import { useFormSubmit } from '../../../hooks/form/useFormSubmit';
import { useTownStatsRemoval, useTownStatsUpdate } from '../../../hooks/staff/useStaffMutations';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { requestConfirmation } from '../../../stores/dialogStore';

/** @param {{ town: import('../../../generated/api-types').StaffTownDto }} props */
export function TownStatsForm({ town }) {
  const { id, name, county, ...stats } = town;
  const navigation = useAppNavigation();
  const update = useTownStatsUpdate(id);
  const removal = useTownStatsRemoval(id);
  const form = useForm({ defaultValues: stats });
  const allowLeaving = useDiscardGuard(form.formState.isDirty);

  function closeEditor() {
    allowLeaving();
    navigation.goBack();
  }

  const submitForm = useFormSubmit(form, (values) => update.mutateAsync(values).then(closeEditor));

  async function clearStats() {
    const isConfirmed = await requestConfirmation({
      title: `Clear the figures for ${name}?`,
      message: 'Its page shows no market statistics until someone enters new ones.',
      confirmLabel: 'Clear',
      isDestructive: true,
    });
    if (isConfirmed) {
      removal.mutate(undefined, { onSuccess: closeEditor });
    }
  }

  return (
    <Screen
      title={name}
      footer={<Button label="Save" isLoading={form.formState.isSubmitting} onPress={submitForm} />}
    >
      <ScrollBody gap="lg">
        <Text color="textSubtle">
          Anyone can see these on the town’s page, with their source and date.
        </Text>
        <NumberField
          form={form}
          name="listingCount"
          label="Listings"
          limits={limits.listingCount}
          isInteger
          nextFieldName="avgDailyRate"
        />
        <NumberField
          form={form}
          name="avgDailyRate"
          label="Average daily rate"
          prefix="$"
          limits={limits.avgDailyRate}
          nextFieldName="occupancyPct"
        />
        <NumberField
          form={form}
          name="occupancyPct"
          label="Occupancy"
          suffix="%"
          limits={limits.occupancyPct}
          nextFieldName="statsSource"
        />
        <TextField
          form={form}
          name="statsSource"
          label="Source"
          placeholder="Who published the figures"
          limits={limits.statsSource}
          enterKeyHint="done"
        />
        <CalendarField form={form} name="statsAsOf" label="As of" maximumDate={new Date()} />
        {stats.statsAsOf !== null && (
          <Button
            label="Clear statistics"
            variant="secondaryDanger"
            isLoading={removal.isPending}
            onPress={clearStats}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
