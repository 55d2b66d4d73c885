import {
  budgetSuccession,
  fromMinor,
  nearestPeriodIndex,
  periodsBetween,
  redrawsPast,
} from '@household-budget/entities';
import { money } from '../../shared/format.js';
import { amountText, Button, Card, Loaded, Stack, Text, useForm } from '../../shared/ui/index.js';
import { describePeriod } from './describe.js';
import { useLookBack } from './hooks.js';

function LookBack({ today }) {
  const { values, setValues } = useForm();
  const { scope, scopeId, categoryIds, exceptCategoryIds, period, start, end, currency, visibility } = values;
  const query = useLookBack(
    { scope, scopeId, categoryIds, exceptCategoryIds, period, start, end, currency, visibility },
    today,
  );
  const setLimit = (minor) =>
    setValues((current) => ({ ...current, limit: amountText(fromMinor(minor, currency)) }));
  const hasPast = query.isError || query.data?.periods.some(({ spent }) => spent !== 0);
  if (!hasPast) return null;
  return (
    <Card icon="🕘" title="It would have spent">
      <Loaded query={query}>
        {({ periods, onlyMine, average }) => (
          <>
            {periods.map((each) => (
              <Stack key={each.from} row wrap justify="space-between">
                <Text tone="muted">{describePeriod(each)}</Text>
                <Text variant="strong">{money(each.spent, currency)}</Text>
              </Stack>
            ))}
            {onlyMine !== 0 && (
              <Text variant="caption" tone="muted">
                {`🔒 Includes ${money(onlyMine, currency)} that only you see, which the average leaves out.`}
              </Text>
            )}
            {average > 0 && (
              <Button
                variant="link"
                label={`Use the average, ${money(average, currency)}`}
                onPress={() => setLimit(average)}
              />
            )}
          </>
        )}
      </Loaded>
    </Card>
  );
}

/** The dates of the coming periods of the budget in the form, and what the last three would have spent. */
export function PeriodsPreview({ saved, today }) {
  const { values } = useForm();
  const hasSuccessor = saved && !values.redraw && redrawsPast(saved, values, today);
  const budget = hasSuccessor ? budgetSuccession(saved, values, today).successor : values;
  const first = nearestPeriodIndex(budget, today);
  const coming = periodsBetween(budget, first, first + 2);
  return (
    <>
      <Card icon="🗓️" title={coming.length === 1 ? 'Period' : 'Coming periods'}>
        <Text tone="muted">{coming.map(describePeriod).join(' · ')}</Text>
      </Card>
      {(values.scope === 'household' || values.scopeId) && <LookBack today={today} />}
    </>
  );
}
