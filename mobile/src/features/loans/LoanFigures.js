import { money } from '../../shared/format.js';
import { Figure, Figures } from '../../shared/ui/index.js';

/** A line of `loanTotals` for each currency. `onChoose(direction)` gets null for the net figure. */
export function LoanFigures({ totals, party: { us, we }, onChoose }) {
  const opens = (direction) => onChoose && (() => onChoose(direction));
  return totals.map(({ currency, lent, borrowed, net }) => (
    <Figures key={currency}>
      <Figure
        label={`Owed to ${us}`}
        value={money(lent, currency)}
        tone={lent ? 'positive' : 'neutral'}
        onPress={opens('lent')}
      />
      <Figure
        label={`${we} owe`}
        value={money(borrowed, currency)}
        tone={borrowed ? 'negative' : 'neutral'}
        onPress={opens('borrowed')}
      />
      <Figure label="Net" value={money(net, currency, { sign: true })} tone="primary" onPress={opens(null)} />
    </Figures>
  ));
}
