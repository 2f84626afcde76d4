import { useController, useFormState, useWatch } from 'react-hook-form';
import { ActivityIndicator } from 'react-native';
import { ErrorCode } from '../../generated/api-enums';
import { CreatePropertyLimits } from '../../generated/api-limits';
import { LocationMap } from '../../platform/LocationMap';
import { MAP_POINT_HINT } from '../../platform/mapPointHint';
import { useTheme } from '../../theme';
import { formatTownAndCounty } from '../../utils/property/formatOwnProperty';
import {
  ANOTHER_COUNTY,
  listCountyOptions,
  OUTSIDE_REGION_REASON,
} from '../../utils/property/propertyLocation';
import { FieldFrame, TextField } from '../form';
import { ChipGroup, Notice, Section } from '../ui';

function CountyField({ form, options, ...frameProps }) {
  const { field, fieldState } = useController({ control: form.control, name: 'county' });
  const isOutsideRegion = field.value === ANOTHER_COUNTY;
  return (
    <FieldFrame
      label="Which county is it in?"
      errorMessage={isOutsideRegion ? OUTSIDE_REGION_REASON : fieldState.error?.message}
      {...frameProps}
    >
      <ChipGroup label="County" options={options} value={field.value} onChange={field.onChange} />
    </FieldFrame>
  );
}

function ResolvedLocation({ form, address }) {
  const [townId, county, lat, lng] = useWatch({
    control: form.control,
    name: ['townId', 'county', 'lat', 'lng'],
  });
  const { townName, notice } = address.resolution;
  const countyOptions = listCountyOptions(address.resolution);
  const isInRegion = townId === address.resolution.townId && county !== ANOTHER_COUNTY;
  return (
    <>
      <Notice
        tone={isInRegion && !notice ? 'brand' : 'warning'}
        icon="location"
        title={isInRegion ? formatTownAndCounty({ townName, county }) : townName}
        message={notice ?? (county === ANOTHER_COUNTY && 'We cover only part of this ZIP code.')}
      />
      {countyOptions.length > 1 && (
        <CountyField
          form={form}
          options={countyOptions}
          hint="This ZIP code crosses a county line. Your tax bill names the county."
        />
      )}
      {isInRegion && address.movePoint && (
        <FieldFrame hint={MAP_POINT_HINT}>
          <LocationMap
            key={townId}
            lat={lat}
            lng={lng}
            county={county}
            precision="point"
            label="Map point"
            onPointChange={address.movePoint}
          />
        </FieldFrame>
      )}
    </>
  );
}

function AddressOutcome({ form, address }) {
  const { errors } = useFormState({ control: form.control, name: 'addressLine' });
  if (address.resolution) {
    return <ResolvedLocation form={form} address={address} />;
  }
  if (address.isUnavailable) {
    return (
      <CountyField
        form={form}
        options={listCountyOptions()}
        isOptional
        hint="We can’t look up the address right now. You can still save, and we’ll check it later."
      />
    );
  }
  if (!address.refusal || errors.addressLine) {
    return null;
  }
  // Every address is incomplete while it is being typed, so that is not an error yet.
  return address.refusal.code === ErrorCode.ADDRESS_INCOMPLETE ? (
    <Notice icon="location-outline" message="Add the town or ZIP code." />
  ) : (
    <Notice tone="danger" icon="alert-circle" title={address.refusal.reason} />
  );
}

export function AddressSection({ form, address }) {
  const { colors } = useTheme();
  const spinner = <ActivityIndicator color={colors.brand} aria-label="Looking up the address" />;
  return (
    <Section title="The basics">
      <TextField
        form={form}
        name="title"
        label="Title"
        placeholder="Such as Lakeside A-frame"
        limits={CreatePropertyLimits.title}
        autoCapitalize="words"
        nextFieldName="addressLine"
      />
      <TextField
        form={form}
        name="addressLine"
        label="Address"
        placeholder="Street, town and ZIP code"
        hint={address.resolution ? undefined : 'In Monroe, Carbon, Pike or Wayne County.'}
        limits={CreatePropertyLimits.addressLine}
        autoComplete="street-address"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        trailing={address.isFetching && spinner}
      />
      <AddressOutcome form={form} address={address} />
    </Section>
  );
}
