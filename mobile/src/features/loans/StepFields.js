import { money } from '../../shared/format.js';
import { useDirectory } from '../../shared/store/hooks.js';
import {
  AmountField,
  ChipsField,
  DateField,
  Disclosure,
  SwitchField,
  TextField,
  useForm,
} from '../../shared/ui/index.js';
import { PhotoField } from '../photos/PhotoField.js';
import { AudienceNotice } from '../privacy/AudienceNotice.js';
import { onTyped } from '../rates/conversion.js';
import { ConversionFields } from '../rates/ConversionFields.js';
import { loanLabel } from './describe.js';
import { AccountField } from './fields.js';
import { MixedCaution, PartsCard } from './PartsCard.js';
import { partsOf, withAccount } from './stepValues.js';

const WITHOUT_MONEY = {
  advance: { label: 'An earlier debt', hint: 'No balance changes now.' },
  repay: { label: 'In kind', hint: 'Goods or work, so no balance changes.' },
};

const cautionAbout = (name) =>
  `Others will see more money move than the shared loans explain, so they could guess that you have a loan of your own with ${name}. To avoid that, leave it out here, or use an only-me account.`;

export function StepFields({ task, hint }) {
  const { loans, step, saved } = task;
  const [loan] = loans;
  const { find } = useDirectory();
  const { values, setValues } = useForm();
  const parts = partsOf(task, values);
  const isWatched = !values.noCash && find(values.accountId)?.visibility !== 'private';
  const moveTo = (accountId) => setValues((current) => withAccount(current, find(accountId), loan.currency));
  const loanOption = (each) => ({
    value: each.id,
    label: `${loanLabel(each, find)}, ${money(each.owed, each.currency)}`,
  });

  return (
    <>
      <AmountField
        large
        currency={values.currency}
        hint={hint}
        autoFocus={step === 'advance' && !saved}
        onChange={onTyped.amount}
      />
      {loans.length > 1 && (
        <ChipsField name="loanIds" label="Towards" multiple options={loans.map(loanOption)} />
      )}
      {isWatched && <MixedCaution parts={parts}>{cautionAbout(loan.counterparty)}</MixedCaution>}
      {!values.noCash && <AccountField onChange={moveTo} />}
      {values.currency !== loan.currency && (
        <ConversionFields from={values.currency} to={loan.currency} label="Counts on the loan as" />
      )}
      <DateField name="date" label="Date" />
      {WITHOUT_MONEY[step] && (
        <SwitchField
          name="noCash"
          {...WITHOUT_MONEY[step]}
          onChange={(noCash) => noCash && moveTo(loan.accountId)}
        />
      )}
      {loans.length > 1 ? <PartsCard parts={parts} /> : <AudienceNotice {...parts[0]} />}
      <Disclosure label="Notes, photo" initiallyOpen={Boolean(saved?.notes || saved?.attachmentPath)}>
        <TextField name="notes" label="Notes" multiline />
        <PhotoField entry={saved} />
      </Disclosure>
    </>
  );
}
