import BillFormScreen from '../../screens/bills/BillFormScreen.js';
import BillScreen from '../../screens/bills/BillScreen.js';
import BillsScreen from '../../screens/bills/BillsScreen.js';
import CalendarScreen from '../../screens/calendar/CalendarScreen.js';
import CardBillScreen from '../../screens/cards/CardBillScreen.js';
import { closedToViewers } from '../closedToViewers.js';

export const billRoutes = {
  Bills: { path: 'bills', screen: BillsScreen },
  NewBill: { path: 'bills/new', screen: BillFormScreen },
  Bill: { path: 'bills/:id', screen: BillScreen },
  EditBill: { path: 'bills/:id/edit', screen: closedToViewers(BillFormScreen, 'plannedPayment') },
  CardBill: { path: 'card-bills/:id', screen: CardBillScreen },
  Calendar: { path: 'calendar', screen: CalendarScreen },
};
