import { countOf } from '@household-budget/entities';
import { useState } from 'react';
import { describeAccount } from '../../features/accounts/describe.js';
import { describeEntry } from '../../features/entries/describe.js';
import { memberOption } from '../../features/household/labels.js';
import { usePreview } from '../../features/privacy/hooks.js';
import { day, dotted } from '../../shared/format.js';
import { including } from '../../shared/store/directory.js';
import { useDirectory } from '../../shared/store/hooks.js';
import { Button, Card, Chips, EmptyState, Loaded, Row, Screen, Text } from '../../shared/ui/index.js';

const STEP = 40;

function Hidden({ count, nouns, member }) {
  if (count === 0) return null;
  return (
    <Text variant="caption" tone="muted">
      {`🔒 ${countOf(count, ...nouns)} hidden. ${member.displayName} gets no sign of this, not even this line.`}
    </Text>
  );
}

function Preview({ member }) {
  const directory = { ...useDirectory(), me: member };
  const [limit, setLimit] = useState(STEP);
  return (
    <Loaded query={usePreview(member, limit)}>
      {({ accounts, entries, loans, hasMore }) => (
        <>
          <Card icon="🏦" title="Your accounts">
            {accounts.views.map((account) => (
              <Row key={account.id} {...describeAccount(account, directory)} />
            ))}
            {accounts.views.length === 0 && <Text tone="muted">None.</Text>}
            <Hidden count={accounts.hidden} nouns={['account']} member={member} />
          </Card>
          <Card icon="🧾" title="The latest entries on them">
            <Hidden count={entries.hidden} nouns={['entry', 'entries']} member={member} />
            {entries.views.map((entry) => {
              const loan = loans.find(({ id }) => id === entry.loanId);
              const row = describeEntry(entry, including(loan, directory));
              const subtitle = dotted(row.subtitle, entry.notes);
              return <Row key={entry.id} {...row} subtitle={subtitle} detail={day(entry.date)} />;
            })}
            {entries.views.length === 0 && <Text tone="muted">None.</Text>}
            {hasMore && <Button variant="link" label="Show older" onPress={() => setLimit(limit + STEP)} />}
          </Card>
        </>
      )}
    </Loaded>
  );
}

export default function PreviewScreen() {
  const { me, activeMembers } = useDirectory();
  const others = activeMembers.filter(({ id }) => id !== me.id);
  const [memberId, setMemberId] = useState();
  const member = others.find(({ id }) => id === memberId) ?? others[0];
  return (
    <Screen title="See what others see">
      {member ? (
        <>
          <Chips label="Member" options={others.map(memberOption)} value={member.id} onChange={setMemberId} />
          <Text tone="muted">{`This is all that ${member.displayName} gets of the accounts that you own.`}</Text>
          <Preview key={member.id} member={member} />
        </>
      ) : (
        <EmptyState icon="👥" title="Nobody else is here yet" message="Invite someone under Members." />
      )}
    </Screen>
  );
}
