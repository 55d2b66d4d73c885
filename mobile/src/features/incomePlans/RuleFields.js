import { takesMoney, targetCurrencyOf } from '@household-budget/entities';
import { today } from '../../shared/format.js';
import {
  AmountField,
  Button,
  Card,
  Field,
  Notice,
  PickerField,
  SegmentedField,
  TextField,
  useForm,
  useFormField,
} from '../../shared/ui/index.js';
import { describeTarget } from './labels.js';
import { blankRule } from './values.js';

const TYPES = [
  { value: 'percent', label: 'Percentage' },
  { value: 'fixed', label: 'Fixed amount' },
];

/** The pockets and budgets that a rule can pay into, in `currency` if that is known. */
function targetsIn(currency, chosenId, { pockets, budgets, writer, find }) {
  const isOffered = (target) => {
    const { start = '' } = find(target.targetId);
    const fits = !currency || targetCurrencyOf(target, find) === currency;
    return fits && takesMoney(target, start > today() ? start : today(), writer, find);
  };
  return [
    ...pockets.map(({ id }) => ({ targetType: 'pocket', targetId: id })),
    ...budgets.map(({ id }) => ({ targetType: 'budget', targetId: id })),
  ]
    .filter((target) => target.targetId === chosenId || isOffered(target))
    .map((target) => {
      const { icon, title, subtitle } = describeTarget(target, find);
      return { value: target.targetId, label: title, hint: subtitle, icon };
    });
}

export function RuleFields({ planning }) {
  const { find } = planning;
  const { values } = useForm();
  const { value: rules, setValue, error } = useFormField('rules');
  const accountCurrency = find(values.accountId)?.currency;
  const currencyOf = (rule) => (find(rule.targetId) ? targetCurrencyOf(rule, find) : accountCurrency);

  return (
    <Field
      label="Rules"
      hint="Percentages are of the whole income. Fixed amounts come after them."
      error={error}
    >
      {targetsIn(accountCurrency, null, planning).length === 0 && (
        <Notice tone="warning" icon="🐷">
          Add a pocket or a budget in this currency first, for the plan to pay into.
        </Notice>
      )}
      {rules.map((rule, index) => (
        <Card key={rule.key}>
          <PickerField
            name={`rules.${index}.targetId`}
            label={`Rule ${index + 1} pays into`}
            options={targetsIn(accountCurrency, rule.targetId, planning)}
            action={{ label: 'Remove', onPress: () => setValue(rules.filter((other) => other !== rule)) }}
          />
          <SegmentedField
            name={`rules.${index}.type`}
            label={`Rule ${index + 1}`}
            hideLabel
            options={TYPES}
          />
          {rule.type === 'percent' ? (
            <TextField name={`rules.${index}.value`} label="Percent" inputMode="decimal" />
          ) : (
            <AmountField name={`rules.${index}.value`} currency={currencyOf(rule)} />
          )}
        </Card>
      ))}
      <Button variant="secondary" label="Add a rule" onPress={() => setValue([...rules, blankRule()])} />
    </Field>
  );
}
