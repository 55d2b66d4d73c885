import { isViewer } from '@household-budget/entities';
import { useState } from 'react';
import { useDirectory } from '../../shared/store/hooks.js';
import { Chip, ChipsField, Field, Notice, Stack, useForm } from '../../shared/ui/index.js';
import { accountForGift, accountsToSendTo } from '../accounts/choices.js';
import { accountOption } from '../accounts/labels.js';
import { ConversionFields } from '../rates/ConversionFields.js';

// Says nothing of whether they have an only-me account.
const noAccountOf = ({ displayName }) =>
  `${displayName} has no account that you can send to. They can add a shared or balance-only one.`;

function GiveChips({ entry }) {
  const directory = useDirectory();
  const { setFieldValue } = useForm();
  const [unreachable, setUnreachable] = useState(null);
  const others = directory.activeMembers.filter(({ id }) => id !== directory.me.id);
  if (others.length === 0 || isViewer(directory.me)) return null;

  const accountOf = (member) => accountForGift(directory, member, entry.currency);
  function giveTo(member) {
    setFieldValue('toAccountId', accountOf(member)?.id ?? null);
    setUnreachable(accountOf(member) ? null : member);
  }
  return (
    <Field label="Give to a family member">
      <Stack row wrap gap="sm">
        {others.map((member) => (
          <Chip
            key={member.id}
            label={member.displayName}
            selected={accountOf(member)?.id === entry.toAccountId}
            onPress={() => giveTo(member)}
          />
        ))}
      </Stack>
      {unreachable && !entry.toAccountId && <Notice tone="warning">{noAccountOf(unreachable)}</Notice>}
    </Field>
  );
}

export function TransferFields({ entry }) {
  const directory = useDirectory();
  const targets = accountsToSendTo(directory, entry.toAccountId).filter(({ id }) => id !== entry.accountId);
  const toCurrency = directory.find(entry.toAccountId)?.currency;
  return (
    <>
      <ChipsField
        name="toAccountId"
        label="To"
        options={targets.map(accountOption)}
        hint={targets.length === 0 && 'A transfer needs a second account.'}
        limit={4}
      />
      <GiveChips entry={entry} />
      {toCurrency && toCurrency !== entry.currency && (
        <ConversionFields from={entry.currency} to={toCurrency} />
      )}
    </>
  );
}
