import { countOf, isOpenLoan, personKeyOf } from '@household-budget/entities';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDirectory } from '../../shared/store/hooks.js';
import { Card, Chips, EmptyState, Input, Row, Segmented, Text } from '../../shared/ui/index.js';
import { useToday } from '../../shared/useToday.js';
import { memberOption } from '../household/labels.js';
import { overviewOf } from './api.js';
import { isSharedLoan } from './changes.js';
import { describePerson, partyOf } from './describe.js';
import { FirstOf } from './FirstOf.js';
import { LoanFigures } from './LoanFigures.js';

const STATUSES = [
  { value: false, label: 'Open' },
  { value: true, label: 'Settled' },
];

function Nobody({ settled, isNarrowed }) {
  if (isNarrowed)
    return <EmptyState icon="🔍" title="Nothing matches" message="Try other words, or the other list." />;
  if (settled)
    return (
      <EmptyState icon="🤝" title="Nothing is settled yet" message="Loans move here once they are repaid." />
    );
  return <EmptyState icon="🎉" title="Nobody owes anything" message="Every loan is settled." />;
}

export function Overview({ loans }) {
  const [directory, navigation, today] = [useDirectory(), useNavigation(), useToday()];
  const { household, members, find } = directory;
  const [filter, setFilter] = useState({ text: '', settled: false, memberId: null, direction: null });
  const narrow = (change) => setFilter({ ...filter, ...change });
  const { matching, totals, people } = overviewOf(loans, filter, household.baseCurrency);

  const hiddenCount = matching.filter((loan) => isOpenLoan(loan) && !isSharedLoan(loan, find)).length;
  const party = partyOf(loans, find);
  const lenders = members.filter(
    ({ id }) => id === filter.memberId || loans.some(({ memberId }) => memberId === id),
  );
  const heading = { lent: `Owed to ${party.us}`, borrowed: `${party.we} owe` }[filter.direction];
  const showAll = { label: 'Show all', onPress: () => narrow({ direction: null }) };

  function open({ key, loans: [{ id }] }) {
    const hasSeveral = loans.some((loan) => loan.id !== id && personKeyOf(loan) === key);
    navigation.navigate(hasSeveral ? 'LoanPerson' : 'Loan', { id });
  }

  return (
    <>
      <LoanFigures
        totals={
          totals.length > 0 ? totals : [{ currency: household.baseCurrency, lent: 0, borrowed: 0, net: 0 }]
        }
        party={party}
        onChoose={(direction) => narrow({ direction, settled: false })}
      />
      {hiddenCount > 0 && (
        <Text
          variant="caption"
          tone="muted"
          align="center"
        >{`🔒 Includes ${countOf(hiddenCount, 'loan')} that only you see`}</Text>
      )}
      <Segmented
        label="Status"
        options={STATUSES}
        value={filter.settled}
        onChange={(settled) => narrow({ settled, direction: null })}
      />
      <Input
        label="Search"
        placeholder="Search by person or note"
        value={filter.text}
        onChangeText={(text) => narrow({ text })}
        autoCorrect={false}
        enterKeyHint="search"
      />
      {lenders.length > 1 && (
        <Chips
          label="Member"
          options={[{ value: null, label: 'Everyone' }, ...lenders.map(memberOption)]}
          value={filter.memberId}
          onChange={(memberId) => narrow({ memberId })}
          limit={5}
        />
      )}
      {(people.length > 0 || heading) && (
        <Card icon="🤝" title={heading ?? 'People'} action={heading && showAll}>
          <FirstOf items={people}>
            {(person) => (
              <Row
                key={person.key}
                {...describePerson(person, directory, today)}
                onPress={() => open(person)}
              />
            )}
          </FirstOf>
        </Card>
      )}
      {people.length === 0 && (
        <Nobody
          settled={filter.settled}
          isNarrowed={Boolean(filter.text.trim() || filter.memberId || heading)}
        />
      )}
    </>
  );
}
