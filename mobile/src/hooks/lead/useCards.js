import { getCard, listCards } from '../../api/cards';
import { queryKeys } from '../../constants/queryKeys';
import { buildInitialDataOptions } from '../../services/leadCache';
import { usePagedQuery, useScreenQuery } from '../useScreenQuery';

const getLeadCard = (lead) => lead.card ?? undefined;

/** @param {{ townId?: string, county?: string, services?: string[] }} filters */
export const useCards = (filters, queryOptions) =>
  usePagedQuery({
    queryKey: [...queryKeys.cards, filters],
    fetchPage: (cursor) => listCards({ ...filters, cursor }),
    ...queryOptions,
  });

/** A card that comes from a cached list lacks the fields that PropertyCardDetailDto adds. */
export const useCard = (propertyId) =>
  useScreenQuery({
    queryKey: [...queryKeys.card, propertyId],
    queryFn: () => getCard(propertyId),
    ...buildInitialDataOptions(propertyId, [
      { queryKey: queryKeys.cards },
      { queryKey: queryKeys.leads, toData: getLeadCard },
      { queryKey: queryKeys.reminders, toData: getLeadCard },
    ]),
  });
