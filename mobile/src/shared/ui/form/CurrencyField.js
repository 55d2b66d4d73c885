import { CURRENCIES } from '@household-budget/entities';
import { useForm } from './FormContext.js';
import { PickerField } from './PickerField.js';

const WIDELY_USED = ['USD', 'EUR', 'GBP', 'INR', 'CAD', 'AUD', 'JPY', 'CHF'];

const OPTIONS = new Map(
  CURRENCIES.map(({ code, name }) => [code, { value: code, label: `${code} · ${name}` }]),
);

/** The current choice and the `preferred` codes lead the list. */
export function CurrencyField({ name = 'currency', label = 'Currency', preferred = [], ...props }) {
  const current = useForm().getFieldMeta(name).value;
  const codes = new Set([current, ...preferred, ...WIDELY_USED, ...OPTIONS.keys()]);
  const options = [...codes].flatMap((code) => OPTIONS.get(code) ?? []);
  return <PickerField {...{ name, label, options }} {...props} />;
}
