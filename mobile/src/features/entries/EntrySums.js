import { money } from '../../shared/format.js';
import { Figure, Figures, Loaded } from '../../shared/ui/index.js';
import { useEntrySums } from './hooks.js';

const FLOWS = {
  spent: { label: 'Spent', tone: 'neutral' },
  earned: { label: 'Income', tone: 'positive' },
  inKind: { label: 'Given in kind', tone: 'primary' },
};

export function EntrySums({ filter }) {
  return (
    <Loaded query={useEntrySums(filter)}>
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
