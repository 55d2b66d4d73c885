import { object, string } from 'yup';
import { CurrencyField, TextField } from '../../shared/ui/index.js';

export const householdSchema = object({ name: string().trim().required('Name your household.') });

export function HouseholdFields() {
  return (
    <>
      <TextField name="name" label="Household name" placeholder="Maple Street" />
      <CurrencyField
        name="baseCurrency"
        label="Default currency"
        hint="For new accounts and budgets. Each can have its own."
      />
    </>
  );
}
