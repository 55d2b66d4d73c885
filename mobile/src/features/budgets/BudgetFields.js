import { nearestPeriod, withChildren } from '@household-budget/entities';
import { currenciesOf } from '../../shared/storage/dayTotals.js';
import { useDirectory } from '../../shared/store/hooks.js';
import {
  AmountField,
  ChipsField,
  CurrencyField,
  Disclosure,
  Notice,
  SegmentedField,
  TextField,
  useForm,
} from '../../shared/ui/index.js';
import { likeliestCategoryOptions } from '../categories/labels.js';
import { offeredMembers } from '../household/labels.js';
import { useMayKeep } from './hooks.js';
import { ReachField } from './LimitSheet.js';
import { PeriodDates, PeriodField } from './PeriodFields.js';
import { PeriodsPreview } from './PeriodsPreview.js';
import { hasNewLimit, hasValidDates, usualName } from './values.js';

const SCOPES = [
  { value: 'category', label: 'Category' },
  { value: 'member', label: 'Member' },
  { value: 'household', label: 'Household' },
];

const ROLLOVERS = [
  { value: 'none', label: 'None', hint: 'Each period starts afresh.' },
  {
    value: 'surplus',
    label: 'Surplus',
    hint: 'What is left is added to the next period, counting from the first.',
  },
  {
    value: 'both',
    label: 'Both ways',
    hint: 'What is left is added to the next period, and overspending is taken from it.',
  },
];

const AUDIENCES = [
  {
    value: 'shared',
    label: 'Everyone',
    hint: 'Spending from accounts that others cannot see counts only on your phone.',
  },
  { value: 'private', label: 'Only me', hint: 'Nobody else knows that this budget exists.' },
];

const PERIOD_NOUNS = { week: 'each week', month: 'each month', year: 'each year', custom: 'for the period' };

const hintOf = (options, value) => options.find((option) => option.value === value).hint;

const NO_NARROWING = { categoryIds: [], exceptCategoryIds: [] };

/** A second tap on what is already chosen clears nothing. */
const clearing = (name, blanks) => (value, form) => {
  if (value !== form.values[name]) form.setValues((values) => ({ ...values, ...blanks }));
};

const clearNarrowing = clearing('scopeId', NO_NARROWING);
const clearScope = clearing('scope', { ...NO_NARROWING, scopeId: null });

export function BudgetFields({ saved, today }) {
  const directory = useDirectory();
  const { me, members, accounts, categories, find } = directory;
  const { values } = useForm();
  const { scope, scopeId, categoryIds, exceptCategoryIds } = values;
  const mayShare = useMayKeep()({ visibility: 'shared' });

  const chosenIds = [scopeId, ...categoryIds, ...exceptCategoryIds];
  const allOptions = likeliestCategoryOptions(directory, 'expense', chosenIds);
  const childIds = scope === 'category' && (scopeId ? withChildren([scopeId], categories).slice(1) : []);
  const narrowing = allOptions.filter(({ value }) => !childIds || childIds.includes(value));

  const dates = <PeriodDates saved={saved} today={today} />;
  const leadsWithDates = Boolean(saved) || values.period === 'custom';

  return (
    <>
      <SegmentedField name="scope" label="Covers" hideLabel options={SCOPES} onChange={clearScope} />
      {scope === 'category' && (
        <ChipsField
          name="scopeId"
          label="Category"
          options={allOptions}
          limit={5}
          onChange={clearNarrowing}
        />
      )}
      {scope === 'member' && (
        <ChipsField name="scopeId" label="Member" options={offeredMembers(members, scopeId)} />
      )}
      <AmountField
        name="limit"
        label="Amount"
        currency={values.currency}
        hint={`The most to spend ${PERIOD_NOUNS[values.period]}.`}
      />
      {hasNewLimit(values, saved, today) && <ReachField period={nearestPeriod(saved, today)} />}
      <PeriodField saved={saved} today={today} />
      {leadsWithDates && dates}
      {!mayShare && (
        <Notice icon="🔒">Only you will see this budget. The owner and admins manage shared ones.</Notice>
      )}
      <Disclosure
        label={`Name, ${leadsWithDates ? '' : 'first day, '}rollover and more`}
        initiallyOpen={Boolean(saved)}
      >
        <TextField name="name" label="Name" placeholder={usualName(values, find)} />
        {!leadsWithDates && dates}
        <SegmentedField
          name="rollover"
          label="Rollover"
          options={ROLLOVERS}
          hint={hintOf(ROLLOVERS, values.rollover)}
        />
        {narrowing.length > 0 && (
          <>
            <ChipsField
              name="categoryIds"
              label="Only these categories"
              multiple
              limit={3}
              options={narrowing}
            />
            <ChipsField
              name="exceptCategoryIds"
              label="All but these"
              multiple
              limit={3}
              options={narrowing}
            />
          </>
        )}
        {!saved && <CurrencyField name="currency" label="Currency" preferred={currenciesOf(accounts)} />}
        {mayShare && (!saved || saved.ownerMemberId === me.id) && (
          <SegmentedField
            name="visibility"
            label="Who sees it"
            options={AUDIENCES}
            hint={hintOf(AUDIENCES, values.visibility)}
          />
        )}
      </Disclosure>
      {hasValidDates(values) && <PeriodsPreview saved={saved} today={today} />}
    </>
  );
}
