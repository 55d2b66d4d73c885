import { isOpen } from '@household-budget/entities';
import { useDirectory } from '../../shared/store/hooks.js';
import { ChipsField } from '../../shared/ui/index.js';
import { accountOption } from '../accounts/labels.js';
import { categoryOption } from '../categories/labels.js';
import { memberOption } from '../household/labels.js';
import { NO_CATEGORY } from './filter.js';

/** A filter's `accountIds`, `memberId` and `categoryIds`. */
export function WhoseFields() {
  const { me, accounts, members, categories, find } = useDirectory();
  const accountOptions = accounts.filter((account) => isOpen(account, me)).map(accountOption);
  const categoryOptions = [
    ...categories.map((category) => categoryOption(category, find)),
    { value: NO_CATEGORY, label: 'No category' },
  ];
  return (
    <>
      <ChipsField name="accountIds" label="Account" options={accountOptions} multiple limit={3} />
      <ChipsField name="memberId" label="Member" options={members.map(memberOption)} optional limit={4} />
      <ChipsField name="categoryIds" label="Category" options={categoryOptions} multiple limit={3} />
    </>
  );
}
