import { listCards } from '../api/cards';
import { queryKeys } from '../constants/queryKeys';
import { usePagedQuery } from './useScreenQuery';

/** @param {{ townId?: string, county?: string, services?: string[] }} filters */
export const useCards = (filters) =>
  usePagedQuery({
    queryKey: [...queryKeys.cards, filters],
    fetchPage: (cursor) => listCards({ ...filters, cursor }),
  });
