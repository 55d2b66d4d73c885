import { isManager } from '@household-budget/entities';
import { currenciesOf } from '../../shared/storage/dayTotals.js';
import { useDirectory } from '../../shared/store/hooks.js';
import {
  AmountField,
  ChipsField,
  CurrencyField,
  DateField,
  Notice,
  SegmentedField,
  Stack,
  SwitchField,
  TextField,
  useForm,
} from '../../shared/ui/index.js';
import { categoryOption, offeredCategories } from '../categories/labels.js';
import { isKnownToAll, useGivingKinds, useRecipients } from './hooks.js';

const BASES = [
  { value: 'amount', label: 'An amount' },
  { value: 'percent', label: 'A share of income' },
];

const AUDIENCES = [
  { value: 'shared', label: 'Shared' },
  { value: 'private', label: 'Only me' },
];

export function PledgeFields({ saved }) {
  const directory = useDirectory();
  const { me, household, accounts, find } = directory;
  const { values } = useForm();
  const isShared = values.visibility === 'shared';
  const optionsOf = (categories) => categories.map((category) => categoryOption(category, find));
  const kinds = optionsOf(useGivingKinds(values.categoryIds));
  const recipients = useRecipients().filter((recipient) => !isShared || isKnownToAll(recipient));

  return (
    <>
      <TextField name="name" label="Name" autoFocus={!saved} />
      <SegmentedField name="basis" label="What is pledged" hideLabel options={BASES} />
      {values.basis === 'amount' ? (
        <AmountField name="amount" label="Amount" currency={values.currency} />
      ) : (
        <>
          <TextField name="percent" label="Percentage" inputMode="decimal" placeholder="10" />
          <ChipsField
            multiple
            name="incomeCategoryIds"
            label="Of which income"
            hint="With none chosen, all income counts."
            options={optionsOf(offeredCategories(directory, 'income', values.incomeCategoryIds))}
          />
        </>
      )}
      {!saved && <CurrencyField name="currency" label="Currency" preferred={currenciesOf(accounts)} />}
      <Stack row align="flex-start">
        <DateField grow name="start" label="Start" />
        <DateField grow name="end" label="End" />
      </Stack>
      <TextField
        name="recipient"
        label="Recipient"
        placeholder="Anyone"
        suggestions={recipients.map(({ name }) => name)}
      />
      <ChipsField
        multiple
        name="categoryIds"
        label="Kinds of giving"
        hint="With none chosen, all giving counts."
        options={kinds}
      />
      {isManager(me) && (!saved || saved.ownerMemberId === me.id) && (
        <SegmentedField name="visibility" label="Who sees it" options={AUDIENCES} />
      )}
      <Notice icon={isShared ? '👥' : '🔒'}>
        {isShared
          ? `Everyone in ${household.name} sees it. Each sees only the gifts and income that they already can.`
          : 'Only you see it. It counts only your own gifts and income.'}
      </Notice>
      {saved && <SwitchField name="archived" label="Archived" hint="It leaves the yearly summary." />}
    </>
  );
}
