import { useDirectory } from '../../shared/store/hooks.js';
import { ChipsField, TextField, useForm } from '../../shared/ui/index.js';
import { likeliestAccounts } from '../accounts/choices.js';
import { accountOption } from '../accounts/labels.js';
import { memberCalled } from '../household/labels.js';
import { namesOn } from './api.js';
import { useLoanRecords } from './hooks.js';

export function PersonField(props) {
  const { activeMembers } = useDirectory();
  const member = memberCalled(useForm().getFieldMeta(props.name).value, activeMembers);
  return (
    <TextField
      suggestions={namesOn(useLoanRecords())}
      autoCapitalize="words"
      autoCorrect={false}
      hint={
        member &&
        `If this is the ${member.displayName} in your household, a transfer moves both balances. A loan moves one.`
      }
      {...props}
    />
  );
}

/** With a `currency`, it offers only accounts in that. */
export function AccountField({ label = 'Account', currency, ...props }) {
  const { accountId } = useForm().initialValues;
  const accounts = likeliestAccounts(useDirectory(), [], accountId).filter(
    (account) => !currency || account.currency === currency || account.id === accountId,
  );
  return (
    <ChipsField name="accountId" label={label} options={accounts.map(accountOption)} limit={4} {...props} />
  );
}
