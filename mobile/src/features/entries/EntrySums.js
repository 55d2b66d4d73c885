import { money } from '../../shared/format.js';
import { Figure, Figures, Loaded } from '../../shared/ui/index.js';
import { isAnswered, useEntrySums } from './hooks.js';

const FLOWS = {
  spent: { label: 'Spent', tone: 'neutral' },
  earned: { label: 'Income', tone: 'positive' },
  inKind: { label: 'Given in kind', tone: 'primary' },
};

/** Sums read all that matches, so they wait for `list`, the query for its first page. */
export function EntrySums({ filter, list }) {
  return (
    <Loaded query={useEntrySums(filter, { enabled: isAnswered(list) })}>
      {(sums) => (
        <Figures>
          {sums.map(({ flow, currency, minor }) => (
            <Figure key={flow + currency} {...FLOWS[flow]} value={money(minor, currency)} />
          ))}
        </Figures>
      )}
    </Loaded>
  );
}
