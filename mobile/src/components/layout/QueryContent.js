import { FormSkeleton } from '../ui';
import { ErrorState } from './ErrorState';
import { ScrollBody } from './ScrollBody';

/** Cached data stays on screen through a failed refetch, unless the server now refuses it. */
export const hasUsableData = (query) => query.data !== undefined && !query.error?.isRefusal;

/** A screen's body for one record: a skeleton, an error, or `children(data)`. */
export function QueryContent({ query, skeleton = <FormSkeleton />, children }) {
  if (hasUsableData(query)) {
    return children(query.data);
  }
  return <ScrollBody>{query.error ? <ErrorState query={query} /> : skeleton}</ScrollBody>;
}
