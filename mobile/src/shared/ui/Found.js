import { Interlude } from './Interlude.js';
import { Loaded } from './Loaded.js';
import { Screen } from './Screen.js';

/** The same words for what is hidden as for what never was. */
export function Missing({ noun }) {
  return (
    <Interlude icon="🔍" title={`This ${noun} is not here`} message="It may have been deleted or moved." />
  );
}

/** Calls `children` with the data of `query`, for a screen about one thing. Null data is a `noun` that is missing. */
export function Found({ query, noun, children }) {
  if (query.data && !query.isError) return children(query.data);
  if (query.data === null) return <Missing noun={noun} />;
  return (
    <Screen>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}
