import { EmptyState } from './EmptyState.js';
import { errorMessage } from './errorMessage.js';
import { Loading } from './Loading.js';

/**
 * Calls `children` with the data of a React Query result, or of each in a list, once all are there.
 * A failure shows as a failure, so it can never pass for a zero or an empty list.
 */
export function Loaded({ query, children }) {
  const queries = [query].flat();
  const failed = queries.filter(({ isError }) => isError);
  if (failed.length > 0) {
    const retry = () => Promise.all(failed.map(({ refetch }) => refetch()));
    return (
      <EmptyState
        icon="⚠️"
        title="This could not be loaded"
        message={errorMessage(failed[0].error)}
        action={{ label: 'Retry', variant: 'secondary', onPress: retry }}
      />
    );
  }
  if (queries.some(({ data }) => data === undefined)) return <Loading />;
  return children(...queries.map(({ data }) => data));
}
