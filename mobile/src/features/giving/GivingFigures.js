import { givingTotals } from '@household-budget/entities';
import { Fragment } from 'react';
import { money } from '../../shared/format.js';
import { useDirectory } from '../../shared/store/hooks.js';
import { Figure, Figures } from '../../shared/ui/index.js';
import { IN_KIND } from './labels.js';

/** What a list of gifts adds up to, in each currency. */
export function GivingFigures({ gifts, label = 'Money given' }) {
  const { baseCurrency } = useDirectory().household;
  return (
    <Figures>
      {givingTotals(gifts, baseCurrency).map(({ currency, minor, inKindMinor }) => (
        <Fragment key={currency}>
          {(minor !== 0 || inKindMinor === 0) && (
            <Figure label={label} tone="primary" value={money(minor, currency, { style: 'code' })} />
          )}
          {inKindMinor !== 0 && (
            <Figure label={IN_KIND} value={money(inKindMinor, currency, { style: 'code' })} />
          )}
        </Fragment>
      ))}
    </Figures>
  );
}
