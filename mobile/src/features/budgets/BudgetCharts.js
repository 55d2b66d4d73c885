import { paceOf, sum } from '@household-budget/entities';
import { money, plainDay } from '../../shared/format.js';
import { BarChart, LineChart } from '../../shared/ui/charts/index.js';
import { Card, Text } from '../../shared/ui/index.js';
import { describeLeft, describePeriod, shortPeriod } from './describe.js';

// More would not show at a phone's width.
const MOST_POINTS = 120;

function outlookOf({ budget: { currency }, available, left }, { heading, runsOutOn }) {
  const ending = (minor) => `${minor < 0 ? '' : 'with '}${describeLeft(minor, currency)}`;
  if (heading.length === 0) return `It ended ${ending(left)}.`;
  const atEnd = ending(available - heading.at(-1));
  return runsOutOn && left > 0
    ? `At this pace it runs out on ${plainDay(runsOutOn)}, and ends ${atEnd}.`
    : `At this pace it ends ${atEnd}.`;
}

/** Spending so far against an even pace, and where the period is heading. */
export function PaceCard({ standing, bills, today }) {
  const { budget, period, available, byDay } = standing;
  if (today < period.from) return null;
  const pace = paceOf(standing, byDay, bills, today);
  const outlook = outlookOf(standing, pace);

  // Point 0 is the start of the first day, and point n the end of day n.
  const totals = [0, ...pace.actual, ...pace.heading.slice(1)];
  const days = totals.length - 1;
  const steps = Math.min(days, MOST_POINTS);
  const points = Array.from({ length: steps + 1 }, (_, step) => totals[Math.round((step * days) / steps)]);
  const now = Math.round((pace.actual.length * steps) / days);
  const lines = [
    { values: points.map((_, step) => (available * step) / steps), tone: 'neutral', thin: true },
    { values: points.slice(now), from: now, tone: pace.runsOutOn ? 'warning' : 'positive', dashed: true },
    { values: points.slice(0, now + 1) },
  ];

  return (
    <Card icon="📈" title="Pace">
      <LineChart
        summary={`Spending day by day. ${outlook}`}
        lines={lines}
        limit={{ value: available, label: `Available ${money(available, budget.currency)}` }}
        labels={[period.from, period.to].map(plainDay)}
      />
      <Text variant="caption" tone="muted">
        {outlook}
      </Text>
    </Card>
  );
}

export function PastPeriodsCard({ standing: { budget, past }, onChoose }) {
  if (past.length === 0) return null;
  const amount = (minor) => money(minor, budget.currency);
  const average = Math.round(sum(past.map(({ spent }) => spent)) / past.length);
  const within = past.filter(({ left }) => left >= 0).length;
  const summary = `${amount(average)} on average. Within budget in ${within} of ${past.length}.`;
  const bars = past.map(({ period, spent, left }) => ({
    label: shortPeriod(budget, period),
    value: spent,
    tone: left < 0 ? 'negative' : 'primary',
    description: `${describePeriod(period)}: ${amount(spent)} spent, ${describeLeft(left, budget.currency)}`,
    onPress: () => onChoose(period),
  }));
  return (
    <Card icon="🗓️" title="Past periods">
      <BarChart summary={summary} bars={bars} />
      <Text variant="caption" tone="muted">
        {summary}
      </Text>
    </Card>
  );
}
