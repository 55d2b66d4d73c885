import EditLoanScreen from '../../screens/loans/EditLoanScreen.js';
import EditStepScreen from '../../screens/loans/EditStepScreen.js';
import LoanScreen from '../../screens/loans/LoanScreen.js';
import LoansScreen from '../../screens/loans/LoansScreen.js';
import NewLoanScreen from '../../screens/loans/NewLoanScreen.js';
import OffsetScreen from '../../screens/loans/OffsetScreen.js';
import PaymentScreen from '../../screens/loans/PaymentScreen.js';
import PersonScreen from '../../screens/loans/PersonScreen.js';
import SharedBillScreen from '../../screens/loans/SharedBillScreen.js';
import StepScreen from '../../screens/loans/StepScreen.js';

export const loanRoutes = {
  Loans: { path: 'loans', screen: LoansScreen },
  NewLoan: { path: 'loans/new', screen: NewLoanScreen },
  SharedBill: { path: 'loans/paid-for-others', screen: SharedBillScreen },
  Loan: { path: 'loans/:id', screen: LoanScreen },
  EditLoan: { path: 'loans/:id/edit', screen: EditLoanScreen },
  LoanStep: { path: 'loans/:id/record/:step', screen: StepScreen },
  LoanPerson: { path: 'loans/:id/person', screen: PersonScreen },
  LoanPayment: { path: 'loans/:id/payment', screen: PaymentScreen },
  LoanOffset: { path: 'loans/:id/offset', screen: OffsetScreen },
  EditLoanStep: { path: 'entries/:id/edit-step', screen: EditStepScreen },
};
