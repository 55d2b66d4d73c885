import { fromMinor, toMinor } from '@household-budget/entities';
import { object, string } from 'yup';
import { useStoreAction } from '../../shared/store/hooks.js';
import {
  AmountField,
  amountSchema,
  amountText,
  Form,
  Loaded,
  Notice,
  readAmount,
  SelectField,
  Sheet,
  SubmitButton,
  Text,
} from '../../shared/ui/index.js';
import { budgetTitle, describeLeft } from './describe.js';
import { useBudgets, useMayKeep } from './hooks.js';
import { moveBetween } from './writes.js';

function MoveForm({ target, sources, day, onDone }) {
  const move = useStoreAction(moveBetween);
  const { currency } = target.budget;
  // Everyone sees the move, so the amount offered must not give away private spending.
  const { left: leftForAll } = target.others ?? target;
  const shortfall = leftForAll < 0 ? fromMinor(-leftForAll, currency) : null;
  const schema = object({
    sourceId: string().required('Choose the budget to take it from.'),
    amount: amountSchema(currency),
  });
  const options = sources.map(({ budget, left }) => ({
    value: budget.id,
    label: `${budgetTitle(budget)}: ${describeLeft(left, currency)}`,
  }));
  const read = ({ sourceId, amount }) => ({
    source: sources.find(({ budget }) => budget.id === sourceId) ?? sources[0],
    minor: toMinor(readAmount(amount, currency) ?? '0', currency),
  });

  async function submit(values) {
    const { source, minor } = read(values);
    await move(source.budget, target.budget, minor, day);
    onDone();
  }

  function outcomeOf(values) {
    const { source, minor } = read(values);
    const after = ({ budget, left }, change) => `${budget.name}: ${describeLeft(left + change, currency)}.`;
    const crosses = source.budget.visibility !== target.budget.visibility;
    const audience = crosses
      ? '\nEveryone sees the amount in the shared budget, but not the private one’s name.'
      : '';
    return `${after(target, minor)}\n${after(source, -minor)}${audience}`;
  }

  return (
    <Form
      initialValues={{ sourceId: sources[0].budget.id, amount: amountText(shortfall) }}
      {...{ schema, onSubmit: submit, confirmLeave: false }}
    >
      {({ values }) => (
        <>
          <SelectField name="sourceId" label="From" options={options} />
          <AmountField currency={currency} selectTextOnFocus />
          <Notice icon="🎯">{outcomeOf(values)}</Notice>
          {target.others && (
            <Notice icon="🔒">
              {`Everyone will see this move. Without the spending that only you see, they have ${describeLeft(leftForAll, currency)} before it.`}
            </Notice>
          )}
          <SubmitButton />
        </>
      )}
    </Form>
  );
}

/** Tops up `standing` from another budget that runs on `day`, offering the one with most left first. */
export function MoveSheet({ standing, day, onClose }) {
  const mayKeep = useMayKeep();
  const { id, name, currency } = standing.budget;
  const canGive = ({ budget }) => budget.id !== id && budget.currency === currency && mayKeep(budget);
  return (
    <Sheet title={`Move money to ${name}`} onClose={onClose}>
      <Loaded query={useBudgets(day)}>
        {(standings) => {
          const sources = standings.filter(canGive).sort((a, b) => b.left - a.left);
          return sources.length > 0 ? (
            <MoveForm target={standing} {...{ sources, day }} onDone={onClose} />
          ) : (
            <Text tone="muted">{`You manage no other budget in ${currency} for this period. You can change this one’s limit instead.`}</Text>
          );
        }}
      </Loaded>
    </Sheet>
  );
}
