import { totalOwedOn } from '@household-budget/entities';
import { useNavigation } from '@react-navigation/native';
import { money } from '../../shared/format.js';
import { useDirectory } from '../../shared/store/hooks.js';
import { Button, MainAndMore, useActionSheet } from '../../shared/ui/index.js';
import { useHandoff } from '../entryForm/handoff.js';
import { groupsOf, offsettableWith, payableWith } from './groups.js';
import { SIDES } from './labels.js';

/** The footer of a person's page. */
export function PersonActions({ loans }) {
  const [directory, navigation, showActions] = [useDirectory(), useNavigation(), useActionSheet()];
  const openNewLoan = useHandoff('NewLoan');
  const [{ counterparty }] = loans;
  // The account of their latest loan, so that someone known only to the reader stays so.
  const account = directory.find(loans.at(-1).accountId);
  const accountId = account?.archived ? null : account?.id;

  const payments = groupsOf(payableWith, loans, directory).map((group) => {
    const [{ id, direction, currency }] = group;
    return {
      label: `${SIDES[direction].pay} ${counterparty}, ${currency}`,
      hint: `${money(totalOwedOn(group), currency)} is owed`,
      icon: direction === 'lent' ? '↙️' : '↗️',
      onPress: () => navigation.navigate('LoanPayment', { id }),
    };
  });
  const offsets = groupsOf(offsettableWith, loans, directory).map(([{ id, currency }]) => ({
    label: `Offset in ${currency}`,
    hint: 'Cancel out what is owed both ways',
    icon: '🔁',
    onPress: () => navigation.navigate('LoanOffset', { id }),
  }));
  const starts = Object.entries(SIDES).map(([direction, { start }]) => ({
    label: start,
    hint: 'A new loan',
    icon: 'plus',
    onPress: () => openNewLoan({ loan: { direction, counterparty, accountId } }),
  }));
  const offer = (actions) => () => showActions({ title: counterparty, actions });

  if (payments.length === 0) return <Button label="New loan" onPress={offer(starts)} />;
  const repay = {
    label: 'Record repayment',
    onPress: payments.length > 1 ? offer(payments) : payments[0].onPress,
  };
  return <MainAndMore title={counterparty} main={repay} actions={[...offsets, ...starts]} />;
}
