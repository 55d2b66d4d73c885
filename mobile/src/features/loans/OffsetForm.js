import { fromMinor, mostToOffset, toMinor } from '@household-budget/entities';
import { object } from 'yup';
import { money, today } from '../../shared/format.js';
import { useDirectory } from '../../shared/store/hooks.js';
import {
  AmountField,
  amountSchema,
  amountText,
  DateField,
  dateRule,
  FormScreen,
  readAmount,
} from '../../shared/ui/index.js';
import { offsetParts, putParts } from './changes.js';
import { MixedCaution, PartsCard } from './PartsCard.js';
import { useSaveAndClose } from './useSaveAndClose.js';

/** `loans` are one person's open loans in one currency, both ways. */
export function OffsetForm({ loans }) {
  const [{ currency, counterparty }] = loans;
  const { find } = useDirectory();
  const saveAndClose = useSaveAndClose();
  const most = mostToOffset(loans);
  const partsOf = ({ amount, date }) =>
    offsetParts(loans, { amount: readAmount(amount, currency), date }, find);

  function previewOf(values) {
    const minor = toMinor(readAmount(values.amount, currency) ?? '0', currency);
    return minor > 0 && minor <= most ? partsOf(values) : [];
  }

  return (
    <FormScreen
      title="Offset"
      initialValues={{ amount: amountText(fromMinor(most, currency)), date: today() }}
      schema={object({ amount: amountSchema(currency), date: dateRule })}
      onSubmit={(values) => saveAndClose(putParts(partsOf(values)), `Offset with ${counterparty}`)}
    >
      {({ values }) => (
        <>
          <AmountField
            large
            currency={currency}
            hint={`Up to ${money(most, currency)} comes off what each side owes. No balance changes.`}
          />
          <MixedCaution
            parts={previewOf(values)}
          >{`Others will see a shared loan “repaid without money”, with no reason given. They could guess that you have a loan of your own with ${counterparty}.`}</MixedCaution>
          <DateField name="date" label="Date" />
          <PartsCard parts={previewOf(values)} />
        </>
      )}
    </FormScreen>
  );
}
