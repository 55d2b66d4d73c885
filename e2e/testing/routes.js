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

const pathTo = (name, id) => HOUSEHOLD_PATHS[name].replace(':id', id).replace(':step', 'repay');

/** A record of the demo for each route that is about one. */
async function subjectsIn({ alex, accounts, categories }) {
  const first = async (type, fits = () => true) => [...(await alex.pull(type)).values()].find(fits);
  const loan = await first('loan', ({ counterparty }) => counterparty === 'Robin');
  const debt = await first('loan', ({ direction }) => direction === 'borrowed');
  const bill = await first(
    'plannedPayment',
    ({ name, status }) => name === 'Electricity' && status === 'due',
  );
  const entries = [...(await alex.pull('entry')).values()];
  return [
    [accounts.card, 'Account', 'EditAccount'],
    [entries.find(({ splits }) => splits?.length > 1), 'Entry', 'EditEntry'],
    [entries.find(({ giving }) => giving?.recipient === 'Food bank'), 'Recipient'],
    [entries.find(({ loanId }) => loanId === debt.id), 'EditLoanStep'],
    [loan, 'Loan', 'EditLoan', 'LoanStep'],
    [debt, 'LoanPerson', 'LoanPayment', 'LoanOffset'],
    [bill, 'Bill', 'EditBill'],
    [categories.Groceries, 'EditCategory'],
    [await first('budget'), 'Budget', 'EditBudget'],
    [await first('pledge'), 'Pledge', 'EditPledge'],
    [await first('cardBill'), 'CardBill'],
    [await first('pocket'), 'Pocket', 'EditPocket'],
    [await first('incomePlan'), 'EditIncomePlan'],
    [await first('shoppingList'), 'ShoppingList', 'EditShoppingList'],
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
