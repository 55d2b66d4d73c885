import { readdirSync, readFileSync } from 'node:fs';

const FOLDER = new URL('../../mobile/src/navigation/routes/', import.meta.url);
const ROUTE = /(\w+): \{\s*path: '([^']*)'/g;
const ENTRANCE = 'entrance.js';

// Node cannot import the tables, since they import the screens.
const pathsIn = (files) =>
  Object.fromEntries(
    files.flatMap((file) =>
      [...readFileSync(new URL(file, FOLDER), 'utf8').matchAll(ROUTE)].map(([, name, path]) => [
        name,
        `/${path}`,
      ]),
    ),
  );

/** The path of each route by its name, such as `Loan: '/loans/:id'`. */
const HOUSEHOLD_PATHS = pathsIn(readdirSync(FOLDER).filter((file) => file !== ENTRANCE));

export const pathTo = (name, id) => HOUSEHOLD_PATHS[name].replace(':id', id).replace(':step', 'repay');

/** A record of the demo for each route that is about one. */
async function subjectsIn({ alex, accounts, categories }) {
  const { changes } = await alex.changesSince();
  const first = (type, fits = () => true) =>
    changes.find((change) => change.type === type && fits(change.record)).record;
  const loan = first('loan', ({ counterparty }) => counterparty === 'Robin');
  const debt = first('loan', ({ direction }) => direction === 'borrowed');
  const bill = first('plannedPayment', ({ name, status }) => name === 'Electricity' && status === 'due');
  return [
    [accounts.card, 'Account', 'EditAccount'],
    [first('entry', ({ splits }) => splits?.length > 1), 'Entry', 'EditEntry'],
    [first('entry', ({ giving }) => giving?.recipient === 'Food bank'), 'Recipient'],
    [first('entry', ({ loanId }) => loanId === debt.id), 'EditLoanStep'],
    [loan, 'Loan', 'EditLoan', 'LoanStep'],
    [debt, 'LoanPerson', 'LoanPayment', 'LoanOffset'],
    [bill, 'Bill', 'EditBill'],
    [categories.Groceries, 'EditCategory'],
    [first('budget', ({ name }) => name === 'Groceries'), 'Budget', 'EditBudget'],
    [first('pledge'), 'Pledge', 'EditPledge'],
    [first('cardBill'), 'CardBill'],
    [first('pocket'), 'Pocket', 'EditPocket'],
    [first('incomePlan'), 'EditIncomePlan'],
    [first('shoppingList'), 'ShoppingList', 'EditShoppingList'],
  ];
}

/** `[name, path]` for every route of a household, with the demo's records in them. */
export async function tourOf(demo) {
  const subjects = await subjectsIn(demo);
  return Object.entries(HOUSEHOLD_PATHS).map(([name, path]) => {
    const [record] = subjects.find(([, ...names]) => names.includes(name)) ?? [];
    if (path.includes(':id') && !record) throw new Error(`Give the route ${name} a record in subjectsIn.`);
    return [name, pathTo(name, record?.id)];
  });
}
