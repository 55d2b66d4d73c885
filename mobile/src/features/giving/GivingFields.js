import { hasGivingCategory, isGift } from '@household-budget/entities';
import { useDirectory } from '../../shared/store/hooks.js';
import { Card, Notice, SwitchField, TextField, useForm } from '../../shared/ui/index.js';
import { accountForGift } from '../accounts/choices.js';
import { memberCalled } from '../household/labels.js';
import { useRecipients } from './hooks.js';

function FamilyNotice({ entry }) {
  const directory = useDirectory();
  const { setValues } = useForm();
  const member = memberCalled(entry.giving?.recipient, directory.activeMembers);
  if (!member) return null;

  const target = accountForGift(directory, member, entry.currency);
  const toAccountId = target && target.id !== entry.accountId ? target.id : null;
  const asTransfer = () =>
    setValues((values) => ({ ...values, kind: 'transfer', toAccountId, categoryId: null, splits: [] }));
  return (
    <Notice tone="warning" icon="🔁" action={{ label: 'Make it a transfer', onPress: asTransfer }}>
      Money for a family member is a transfer, not giving.
    </Notice>
  );
}

function GiftDetails({ entry }) {
  const { find } = useDirectory();
  const { values, initialValues, setFieldValue } = useForm();
  const { deductible, receiptReceived, reference } = values.giving;
  // Only an entry that is giving as a whole can move no money.
  const needsNoFlag = !initialValues.isGiving && entry.splits.length === 1 && hasGivingCategory(entry, find);
  const flagIfInKind = (noCash) => setFieldValue('isGiving', noCash || !needsNoFlag);
  return (
    <>
      <TextField
        name="giving.recipient"
        label="Recipient"
        placeholder={entry.shop}
        autoCapitalize="words"
        suggestions={useRecipients().map(({ name }) => name)}
      />
      <FamilyNotice entry={entry} />
      <SwitchField name="giving.deductible" label="Deductible" hint="Your own mark, not tax advice." />
      <SwitchField name="giving.receiptReceived" label="Receipt received" />
      {Boolean(deductible || receiptReceived || reference) && (
        <TextField name="giving.reference" label="Receipt reference" />
      )}
      {(entry.isGiving || entry.splits.length < 2) && (
        <SwitchField
          name="noCash"
          label="Goods or payroll giving"
          hint="No balance changes. The amount is its value."
          onChange={flagIfInKind}
        />
      )}
    </>
  );
}

/** An entry that came as a gift, or has a giving category, shows its details without being unfolded. */
function useLeadsWithGiving(entry) {
  const { find } = useDirectory();
  const { initialValues } = useForm();
  return isGift(entry, find) && (initialValues.isGiving || hasGivingCategory(entry, find));
}

const IsGivingSwitch = () => (
  <SwitchField name="isGiving" label="This is giving" hint="It counts in the yearly giving summary." />
);

export function GivingFields({ entry }) {
  const { find } = useDirectory();
  if (!useLeadsWithGiving(entry)) return null;
  return (
    <Card icon="💝" title="Giving">
      {entry.splits.length > 1 && (
        <SwitchField
          name="isGiving"
          label="All of it is giving"
          hint="Otherwise only the parts in a giving category count."
        />
      )}
      {entry.splits.length === 1 && !hasGivingCategory(entry, find) && <IsGivingSwitch />}
      <GiftDetails entry={entry} />
    </Card>
  );
}

/** Marks any other expense as giving. */
export function GivingSwitch({ entry }) {
  const { find } = useDirectory();
  const leads = useLeadsWithGiving(entry);
  if (entry.kind !== 'expense' || entry.isCorrection || hasGivingCategory(entry, find)) return null;
  return (
    <>
      {!(leads && entry.splits.length > 0) && <IsGivingSwitch />}
      {entry.isGiving && !leads && <GiftDetails entry={entry} />}
    </>
  );
}
