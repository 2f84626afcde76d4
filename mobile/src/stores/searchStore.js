import { create } from 'zustand';
import { useSessionStore } from './sessionStore';

export const SearchTarget = { COHOSTS: 'cohosts', OWNERS: 'owners' };

const EMPTY_FILTERS = {
  services: [],
  feeModel: null,
  insured: false,
  verified: false,
  hasCapacity: false,
};

/** The search on Explore. The fields of `location` and `filters` are the API's parameters. */
export const useSearchStore = create(() => ({
  target: SearchTarget.COHOSTS,
  location: {},
  filters: EMPTY_FILTERS,
}));

export const setSearchTarget = (target) => useSearchStore.setState({ target });

export const setSearchLocation = (location) => useSearchStore.setState({ location });

export const updateSearchFilters = (changes) =>
  useSearchStore.setState(({ filters }) => ({ filters: { ...filters, ...changes } }));

export const clearSearchFilters = () => updateSearchFilters(EMPTY_FILTERS);

/** Replaces the search with one for every co-host in `location`. */
export const resetSearch = (location = {}) =>
  useSearchStore.setState({ ...useSearchStore.getInitialState(), location });

// A search shows where an owner is looking, so the next account on the device must not see it.
useSessionStore.subscribe((session, previousSession) => {
  if (session.endedSessionCount !== previousSession.endedSessionCount) {
    resetSearch();
  }
});
