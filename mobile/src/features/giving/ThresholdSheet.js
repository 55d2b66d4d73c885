import { object } from 'yup';
import {
  AmountField,
  amountSchema,
  amountText,
  Form,
  readAmount,
  Sheet,
  SubmitButton,
} from '../../shared/ui/index.js';
import { useReceiptThresholds } from './hooks.js';

/** Sets, for each of `currencies`, the amount above which a missing receipt is listed. */
export function ThresholdSheet({ currencies, onClose }) {
  const [thresholds, setThresholds] = useReceiptThresholds();
  const forEach = (valueOf) => Object.fromEntries(currencies.map((code) => [code, valueOf(code)]));
  async function submit(values) {
    await setThresholds({ ...thresholds, ...forEach((code) => readAmount(values[code], code)) });
    onClose();
  }
  return (
    <Sheet title="Which gifts need a receipt" onClose={onClose}>
      <Form
        initialValues={forEach((code) => amountText(thresholds[code]))}
        schema={object(forEach((code) => amountSchema(code, { optional: true, allowZero: true })))}
        confirmLeave={false}
        onSubmit={submit}
      >
        {currencies.map((code) => (
          <AmountField key={code} name={code} label={`Gifts in ${code} above`} currency={code} />
        ))}
        <SubmitButton label="Save" />
      </Form>
    </Sheet>
  );
}
