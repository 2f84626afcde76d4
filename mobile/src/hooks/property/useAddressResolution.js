import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { resolveAddress } from '../../api/addresses';
import { queryKeys } from '../../constants/queryKeys';
import { MEMORY_ONLY, queryClient } from '../../services/queryClient';
import { useIsOnline } from '../../stores/connectionStore';
import {
  ANOTHER_COUNTY,
  clampPoint,
  listCountyOptions,
  reconcileLocation,
} from '../../utils/property/propertyLocation';
import { useDebouncedValue } from '../useDebouncedValue';

const UNRESOLVED_LOCATION = { townId: null, lat: null, lng: null };

const buildResolutionQuery = (addressLine) => ({
  queryKey: [...queryKeys.addressResolution, addressLine],
  queryFn: () => resolveAddress(addressLine),
  staleTime: 'static',
  ...MEMORY_ONLY,
});

const setFormValues = (form, values) =>
  Object.entries(values).forEach(([name, value]) =>
    form.setValue(name, value, { shouldDirty: true }),
  );

const applyResolution = (form, resolution) =>
  setFormValues(form, reconcileLocation(form.getValues(), resolution));

function rethrowRefusal(error) {
  if (error.isRefusal) {
    throw error;
  }
}

/** Keeps the editor's `townId`, `county`, `lat` and `lng` in step with its `addressLine`. */
export function useAddressResolution(form) {
  const isOnline = useIsOnline();
  const addressLine = useWatch({ control: form.control, name: 'addressLine' }).trim();
  const debouncedAddressLine = useDebouncedValue(addressLine);
  const hasAddress = debouncedAddressLine !== '';
  const isEnabled = isOnline && hasAddress;
  const query = useQuery({
    ...buildResolutionQuery(debouncedAddressLine),
    enabled: isEnabled,
    // The map stays on screen between keystrokes.
    placeholderData: (previousResolution) => (isEnabled ? previousResolution : undefined),
  });
  const { data: resolution, error, isFetching } = query;

  useEffect(() => {
    if (resolution) {
      applyResolution(form, resolution);
    }
  }, [form, resolution]);

  /**
   * Resolves the address as typed, since Save can come before the debounced lookup. Returns false
   * when the owner has to look at the county first, and rejects with the server's refusal.
   */
  async function confirmLocation() {
    const displayedTownId = form.getValues('townId');
    const typedQuery = buildResolutionQuery(addressLine);
    const typedResolution = isOnline
      ? await queryClient.fetchQuery(typedQuery).catch(rethrowRefusal)
      : queryClient.getQueryData(typedQuery.queryKey);

    if (typedResolution) {
      applyResolution(form, typedResolution);
      const hasCountyChoice = listCountyOptions(typedResolution).length > 1;
      if (hasCountyChoice && typedResolution.townId !== displayedTownId) {
        return false;
      }
    } else if (addressLine !== form.formState.defaultValues.addressLine.trim()) {
      setFormValues(form, UNRESOLVED_LOCATION);
    }
    return form.getValues('county') !== ANOTHER_COUNTY;
  }

  const refusal = error?.isRefusal ? error : null;
  return {
    resolution,
    refusal,
    isFetching,
    isUnavailable: hasAddress && !resolution && !refusal && (!isOnline || Boolean(error)),
    confirmLocation,
    movePoint: (point) => setFormValues(form, clampPoint(point)),
  };
}
