import { amountToText, convert, sum } from '@household-budget/entities';
import { locale, money, plainDay, today } from '../../shared/format.js';
import { Card, Loaded, Row, Text } from '../../shared/ui/index.js';
import { useRates } from './hooks.js';

/** `totals` per currency as one figure in `currency`, with every rate that went into it. */
export function ConvertedTotal({ totals, currency }) {
  const foreign = totals.filter((total) => total.currency !== currency);
  const own = Number(totals.find((total) => total.currency === currency)?.minor ?? 0);
  const query = useRates(
    foreign.map((total) => total.currency),
    currency,
    today(),
  );

  function render(rates) {
    const lines = foreign.map((total, index) => {
      const rate = rates[index];
      return { total, rate, minor: rate && convert(total.minor, rate.rate, total.currency, currency) };
    });
    const converted = own + sum(lines.map(({ minor }) => minor ?? 0));
    return (
      <Card icon="💱" title="About" value={money(converted, currency, { style: 'code' })}>
        {lines.map(({ total, rate, minor }) => (
          <Row
            key={total.currency}
            title={money(total.minor, total.currency, { style: 'code' })}
            subtitle={
              rate
                ? `× ${amountToText(rate.rate, locale)} · ${rate.source} · ${plainDay(rate.date)}`
                : 'No reference rate, so not included'
            }
            subtitleTone={rate ? undefined : 'warning'}
            value={rate && money(minor, currency)}
          />
        ))}
        <Text
          variant="caption"
          tone="muted"
        >{`Plus ${money(own, currency, { style: 'code' })}, which needs no rate.`}</Text>
      </Card>
    );
  }
  return <Loaded query={query}>{render}</Loaded>;
}
