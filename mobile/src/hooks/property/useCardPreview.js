import { previewCard } from '../../api/properties';
import { queryKeys } from '../../constants/queryKeys';
import { MEMORY_ONLY } from '../../services/queryClient';
import { useScreenQuery } from '../useScreenQuery';

/** `overrides` are an unsaved `isPrivate` and `locationPrecision`. */
export const useCardPreview = (propertyId, { isEnabled = true, ...overrides }) =>
  useScreenQuery({
    queryKey: [...queryKeys.cardPreview, propertyId, overrides],
    queryFn: () => previewCard(propertyId, overrides),
    enabled: isEnabled,
    ...MEMORY_ONLY,
  });
