import { isOpenLoan } from '@household-budget/entities';
import { useNavigation } from '@react-navigation/native';
import { useDirectory, usePermissions } from '../../shared/store/hooks.js';
import { MainAndMore } from '../../shared/ui/index.js';
import { offsettableWith } from './groups.js';
import { loanTitle, SIDES } from './labels.js';
import { useDeleteLoan } from './useDeleteLoan.js';

/** The footer of a loan's page. `loans` are all with the same person. */
export function LoanActions({ loan, loans }) {
  const [directory, navigation, deleteLoan] = [useDirectory(), useNavigation(), useDeleteLoan()];
  const { mayChange, mayDelete } = usePermissions('loan', loan.id);
  const isOpen = isOpenLoan(loan);
  const go = (route, params) => () => navigation.navigate(route, { id: loan.id, ...params });

  const repay = { label: 'Record repayment', onPress: go('LoanStep', { step: 'repay' }) };
  const advance = { label: SIDES[loan.direction].more, onPress: go('LoanStep', { step: 'advance' }) };
  const actions = [
    isOpen ? { ...advance, icon: 'plus' } : { ...repay, icon: '💵' },
    isOpen && {
      label: 'Forgive',
      hint: 'Part or all',
      icon: '🕊️',
      onPress: go('LoanStep', { step: 'forgive' }),
    },
    offsettableWith(loan, loans, directory).some(({ id }) => id === loan.id) && {
      label: 'Offset',
      hint: 'Cancel out what is owed both ways',
      icon: '🔁',
      onPress: go('LoanOffset'),
    },
    mayChange && {
      label: 'Edit',
      hint: 'Person, due date, instalments',
      icon: '✏️',
      onPress: go('EditLoan'),
    },
    mayDelete && { label: 'Delete', icon: '🗑️', danger: true, onPress: () => deleteLoan(loan) },
  ];

  return <MainAndMore title={loanTitle(loan)} main={isOpen ? repay : advance} actions={actions} />;
}
