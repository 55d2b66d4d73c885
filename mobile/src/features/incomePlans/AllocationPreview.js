import { allocate, KEEP_ALLOCATIONS, listOf, NO_ALLOCATIONS } from '@household-budget/entities';
import { money } from '../../shared/format.js';
import { Card, Chips, Loaded, Notice, Switch, Text, useForm } from '../../shared/ui/index.js';
import { describeProblem } from './api.js';
import { describeCrossings } from './audience.js';
import { useAllocations } from './hooks.js';
import { ShareRows } from './ShareRows.js';

const optionOf = ({ id, name }) => ({ value: id, label: id === KEEP_ALLOCATIONS ? 'As before' : name });

function Preview({ entry, context }) {
  const { values, setFieldValue } = useForm();
  const setValue = (wanted) => setFieldValue('allocation', wanted);
  const { find } = context;
  const allocation = allocate(entry, values.allocation, context);
  const { choices, choice, shares, skipped, dropped, locked, problem } = allocation;
  const isFilled = Boolean(choice && entry.amount);
  const crossings = isFilled && describeCrossings(entry, allocation, context, money);

  return (
    <>
      {choices.length > 0 && (
        <Card>
          <Switch
            label="Set money aside"
            hint={choices.length === 1 && optionOf(choices[0]).label}
            value={Boolean(choice)}
            onChange={(isOn) => setValue(isOn ? choices[0].id : NO_ALLOCATIONS)}
          />
          {choice && choices.length > 1 && (
            <Chips label="Plan" options={choices.map(optionOf)} value={choice.id} onChange={setValue} />
          )}
          {isFilled && <ShareRows shares={shares} currency={entry.currency} find={find} />}
          {skipped.length > 0 && (
            <Text variant="caption" tone="muted">
              {`Left out, as archived or not running on this date: ${listOf(skipped.map(({ targetId }) => find(targetId).name))}.`}
            </Text>
          )}
          {isFilled && problem && (
            <Notice tone="negative">{describeProblem(problem, entry, context, money)}</Notice>
          )}
        </Card>
      )}
      {Boolean(crossings) && <Notice icon="👁️">{crossings}</Notice>}
      {!choice && dropped.length > 0 && (
        <Notice tone="warning" icon="🐷">
          Saving takes back what was set aside from this income.
        </Notice>
      )}
      {locked.length > 0 && (
        <Notice icon="🔒">
          Part of what was set aside from this income is not yours to change, and stays as it is.
        </Notice>
      )}
    </>
  );
}

/** In the entry form: what Save will set aside from an income. The form's `allocation` holds the choice. */
export function AllocationPreview({ entry, saved }) {
  return (
    <Loaded query={useAllocations(saved?.id)}>
      {(context) => context.find(entry.accountId) && <Preview entry={entry} context={context} />}
    </Loaded>
  );
}
