import { givingCategoryIds } from '@household-budget/entities';
import { useDirectory } from '../../shared/store/hooks.js';
import {
  AmountField,
  ChipsField,
  DateField,
  SegmentedField,
  Stack,
  Suggestions,
  TextField,
  useForm,
} from '../../shared/ui/index.js';
import { likeliestAccountsFor } from '../accounts/choices.js';
import { accountOption } from '../accounts/labels.js';
import { BudgetNotice } from '../budgets/BudgetNotice.js';
import { GivingFields } from '../giving/GivingFields.js';
import { AllocationPreview } from '../incomePlans/AllocationPreview.js';
import { AudienceNotice } from '../privacy/AudienceNotice.js';
import { onTyped } from '../rates/conversion.js';
import { CategoryFields } from './CategoryFields.js';
import { DetailFields } from './DetailFields.js';
import { useShopHabit } from './hooks.js';
import { ItemsWarning } from './ItemFields.js';
import { RefundNotice } from './RefundNotice.js';
import { TransferFields } from './TransferFields.js';

const KINDS = [
  { value: 'expense', label: 'Expense' },
  { value: 'income', label: 'Income' },
  { value: 'transfer', label: 'Transfer' },
];

/** Categories are for one kind of entry. They are set aside, so that a stray tap loses no split. */
function swapCategories(kind, { values: before, setValues }) {
  const { categoryId, splits } = before;
  const setAside = { ...before.setAside, [before.kind]: { categoryId, splits } };
  setValues((values) => ({ ...values, categoryId: null, splits: [], ...setAside[kind], setAside }));
}

function onAccountChosen(accountId, { setValues }) {
  setValues((values) => ({
    ...values,
    toAccountId: values.toAccountId === accountId ? null : values.toAccountId,
    chosen: { ...values.chosen, accountId: true },
  }));
}

/** `entry` is what the values say so far, and `saved` the entry being edited, if any. */
export function EntryFields({ entry, saved, habits, notice }) {
  const directory = useDirectory();
  const { initialValues, setFieldValue } = useForm();
  const [isTransfer, isIncome] = [entry.kind === 'transfer', entry.kind === 'income'];
  const accounts = likeliestAccountsFor(entry.kind, directory, habits, entry.accountId);
  const cameAsGift = initialValues.isGiving && entry.isGiving;
  const kindIds = cameAsGift ? givingCategoryIds(directory.categories) : [];
  const usedIds = [...new Set([...kindIds, ...habits.categoryIds])];
  // A gift has a recipient in place of a shop.
  const asksShop = !isTransfer && (!cameAsGift || Boolean(initialValues.shop || entry.shop));
  useShopHabit();

  function onKindChosen(kind, form) {
    swapCategories(kind, form);
    if (kind === entry.kind || form.values.chosen.accountId) return;
    // An amount that was typed in one currency must not turn into another.
    const usual = likeliestAccountsFor(kind, directory, habits).find(
      ({ currency }) => currency === entry.currency,
    );
    if (usual) form.setValues((values) => ({ ...values, accountId: usual.id }));
  }

  return (
    <>
      <SegmentedField name="kind" label="Kind" hideLabel options={KINDS} onChange={onKindChosen} />
      <AmountField
        large
        currency={entry.currency}
        autoFocus={!initialValues.amount}
        onChange={onTyped.amount}
      />
      {entry.isRefund && initialValues.isRefund && <RefundNotice entry={entry} />}
      {!isTransfer && !entry.isCorrection && <CategoryFields entry={entry} usedIds={usedIds} />}
      <ChipsField
        name="accountId"
        label={isTransfer ? 'From' : 'Account'}
        options={accounts.map(accountOption)}
        limit={4}
        onChange={onAccountChosen}
      />
      {isTransfer && <TransferFields entry={entry} />}
      <Stack row align="flex-start">
        {asksShop && <TextField grow name="shop" label={isIncome ? 'Payer' : 'Shop'} />}
        <DateField grow name="date" label="Date" />
      </Stack>
      {asksShop && (
        <Suggestions
          items={isIncome ? habits.payers : habits.shops}
          text={entry.shop}
          onChoose={(shop) => setFieldValue('shop', shop)}
        />
      )}
      <GivingFields entry={entry} />
      <AudienceNotice entry={entry} />
      {notice?.(entry)}
      <BudgetNotice entry={entry} saved={saved} />
      {[entry.kind, saved?.kind].includes('income') && <AllocationPreview entry={entry} saved={saved} />}
      <ItemsWarning entry={entry} />
      <DetailFields entry={entry} saved={saved} knownTags={habits.tags} />
    </>
  );
}
