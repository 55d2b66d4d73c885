import { isDebt, isViewer } from '@household-budget/entities';
import { currenciesOf } from '../../shared/storage/dayTotals.js';
import { useDirectory } from '../../shared/store/hooks.js';
import {
  AmountField,
  ChipsField,
  CurrencyField,
  Notice,
  Stack,
  TextField,
  useForm,
} from '../../shared/ui/index.js';
import { ACCOUNT_KINDS, VISIBILITY_LEVELS } from './labels.js';
import { keepOpeningBalance } from './values.js';

const optionsOf = (table) =>
  Object.entries(table).map(([value, { icon, label }]) => ({ value, icon, label }));

export function AccountFields({ saved }) {
  const { me, accounts } = useDirectory();
  const { type, currency, visibility } = useForm().values;
  const level = VISIBILITY_LEVELS[visibility];
  const choosesVisibility = !isViewer(me) && (!saved || saved.ownerMemberId === me.id);
  const types = optionsOf(ACCOUNT_KINDS).filter(({ value }) => value !== 'joint' || !isViewer(me));

  return (
    <>
      <TextField name="name" label="Name" autoFocus={!saved} />
      <ChipsField name="type" label="Type" options={types} onChange={saved && keepOpeningBalance} />
      {!saved && <CurrencyField hint="It cannot be changed later." preferred={currenciesOf(accounts)} />}
      <AmountField
        name="openingBalance"
        label={isDebt(type) ? 'Owed at the start' : 'Opening balance'}
        currency={currency}
        allowNegative
      />
      {type === 'card' && (
        <>
          <AmountField name="creditLimit" label="Credit limit" currency={currency} />
          <Stack row align="flex-start">
            <TextField grow name="statementDay" label="Statement day" inputMode="numeric" />
            <TextField grow name="dueDay" label="Due day" inputMode="numeric" />
          </Stack>
        </>
      )}
      {choosesVisibility && (
        <ChipsField name="visibility" label="Who sees it" options={optionsOf(VISIBILITY_LEVELS)} />
      )}
      <Notice icon={level.icon}>{level.meaning}</Notice>
    </>
  );
}
