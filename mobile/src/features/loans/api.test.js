import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  fromMinor,
  isAdvance,
  isOpenLoan,
  loanEntry,
  mostToOffset,
  spreadRepayment,
  toMinor,
} from '@household-budget/entities';
import * as fc from 'fast-check';
import { assertRefused, createFamily, make, startTestServer } from '../../../../server/testing/index.js';
import { put, remove } from '../../shared/store/changes.js';
import { loadDirectory } from '../../shared/store/directory.js';
import { openPhone } from '../../shared/testing/phone.js';
import { listBudgets } from '../budgets/api.js';
import { sumEntries } from '../entries/api.js';
import { loadReport } from '../reports/api.js';
import { loadDealings, loadLoans, namesOn, overviewOf, planDeletion, secretAmong } from './api.js';
import { offsetParts, payForOthers, putParts, startLoan } from './changes.js';
import { loansDue } from './dueSource.js';
import { statementDocument, statementText } from './statement.js';

const { DAY } = make;

async function phoneFor(person) {
  const phone = await openPhone(person);
  const { store } = phone;
  const save = (changes) => store.save(changes, { label: 'Loan' });
  return Object.assign(phone, {
    saveAll: save,
    async lend(account, amount, terms, advance) {
      const changes = startLoan(make.loan(account, terms), { amount, date: DAY, ...advance });
      await save(changes);
      return store.get(changes[0].record.id);
    },
    record: (loan, step, amount, fields) =>
      phone.save('entry', loanEntry(loan, step, { amount, date: DAY, ...fields })),
    dealings: (loan) => loadDealings(store, loan.id, DAY),
    overview: async (filter = {}) => overviewOf(await loadLoans(store, DAY), filter, 'USD'),
    balanceOf: async ({ id }) => (await store.get(id)).balance,
  });
}

async function setUp(t) {
  const family = await createFamily(await startTestServer(t));
  const cash = await family.owner.save(
    'account',
    make.account('shared', { name: 'Cash', openingBalance: '500' }),
  );
  const secret = await family.member.save('account', make.account('private', { name: 'Stash' }));
  const [alex, sam] = [await phoneFor(family.owner), await phoneFor(family.member)];
  async function sync() {
    for (const { store } of [alex, sam, alex]) assert.equal((await store.sync()).phase, 'synced');
  }
  return { ...family, alex, sam, cash, secret, sync };
}

const namesIn = ({ people }) => people.map(({ name }) => name);

test('a loan is in exactly one list: settled when repaid or overpaid, and open again without the repayment', async (t) => {
  const { alex, cash } = await setUp(t);
  const lists = async () => [namesIn(await alex.overview()), namesIn(await alex.overview({ settled: true }))];
  const loan = await alex.lend(cash, '100');
  assert.deepEqual(await lists(), [['Robin'], []]);

  const repayment = await alex.record(loan, 'repay', '100');
  assert.deepEqual(await lists(), [[], ['Robin']]);
  await alex.record(loan, 'repay', '10');
  assert.deepEqual(await lists(), [[], ['Robin']]);
  assert.equal((await alex.dealings(loan)).loan.owed, -1000);

  await alex.saveAll([remove('entry', repayment)]);
  assert.deepEqual(await lists(), [['Robin'], []]);
});

test('money that comes back while it is being forgiven is no overpayment, unless it is more than was lent', async (t) => {
  const { alex, sam, cash, sync } = await setUp(t);
  const loan = await alex.lend(cash, '100');
  await sync();
  await alex.record(loan, 'forgive', '100');
  await sam.record(loan, 'repay', '40');
  await sync();
  const settled = await alex.dealings(loan);
  assert.deepEqual([settled.loan.owed, settled.history.at(-1).owed], [0, 0]);

  await alex.record(loan, 'repay', '70');
  const overpaid = await alex.dealings(loan);
  assert.deepEqual([overpaid.loan.owed, overpaid.history.at(-1).owed], [-1000, -1000]);
});

test('deleting a loan takes its entries, and putting them back restores it on every phone', async (t) => {
  const { alex, sam, cash, sync } = await setUp(t);
  const loan = await alex.lend(cash, '200');
  const repayment = await alex.record(loan, 'repay', '50');
  const photo = { entryId: repayment.id, bytes: make.photo('slip'), mimeType: 'image/jpeg' };
  await alex.store.save([put('entry', repayment)], { label: 'Photo', photo });
  await sync();

  const { records, blockers, isFinal } = await planDeletion(alex.store, loan);
  assert.deepEqual([blockers, isFinal], [[], false]);
  await alex.saveAll(records.map((record) => remove(...record)));
  await sync();
  assert.deepEqual([await sam.balanceOf(cash), await sam.dealings(loan)], ['500.00', null]);

  await alex.saveAll(records.map((record) => put(...record)).reverse());
  await sync();
  for (const phone of [alex, sam]) {
    assert.deepEqual(
      [await phone.balanceOf(cash), (await phone.dealings(loan)).loan.owed],
      ['350.00', 15000],
    );
  }
  assert.deepEqual(Buffer.from(await sam.store.photoOf(await sam.store.get(repayment.id))), photo.bytes);
});

test('two offline repayments both count, even one into an only-me account, which stays hidden', async (t) => {
  const { alex, sam, cash, secret, sync } = await setUp(t);
  const loan = await alex.lend(cash, '100');
  await sync();
  await alex.record(loan, 'repay', '60');
  const hidden = await sam.record(loan, 'repay', '40', { accountId: secret.id, notes: 'For the ring' });
  await sync();

  for (const phone of [alex, sam]) {
    const { loan: seen, history } = await phone.dealings(loan);
    assert.deepEqual([seen.status, seen.owed, history.at(-1).owed, history.length], ['settled', 0, 0, 3]);
  }
  assert.doesNotMatch(JSON.stringify(await alex.dealings(loan)), new RegExp(`ring|${secret.id}`));
  const { blockers } = await planDeletion(alex.store, loan);
  assert.deepEqual(
    blockers.map(({ id }) => id),
    [hidden.id],
  );
});

test('a payment or an offset across shared and only-me loans tells others nothing of the hidden ones', async (t) => {
  const { alex, sam, owner, cash, secret, sync } = await setUp(t);
  const shared = await sam.lend(cash, '100', {}, { date: '2027-02-01' });
  const hidden = [
    await sam.lend(secret, '30', { counterparty: 'RÓBIN', dueDate: DAY }, { date: '2027-01-01' }),
    await sam.lend(secret, '20', { counterparty: 'RÓBIN', direction: 'borrowed' }),
  ];
  const lent = (await sam.dealings(shared)).loans.filter(({ direction }) => direction === 'lent');
  await sam.saveAll(
    putParts(spreadRepayment(lent, { accountId: cash.id, currency: 'USD', amount: '45', date: DAY })),
  );
  const { find } = await loadDirectory(sam.store);
  const open = (await sam.dealings(shared)).loans.filter(isOpenLoan);
  await sam.saveAll(putParts(offsetParts(open, { amount: '20', date: DAY }, find)));
  await sync();

  const received = JSON.stringify(await owner.changesSince());
  for (const word of ['RÓBIN', 'Offset', secret.id, ...hidden.map(({ id }) => id)])
    assert.ok(!received.includes(word), word);
  assert.deepEqual(namesOn(await alex.store.all('loan')), ['Robin']);
  assert.deepEqual(await loansDue.load(alex.store, { from: DAY, to: DAY }), []);
  for (const phone of [alex, sam]) assert.equal((await phone.overview()).totals[0].net, 6500);
  assert.equal(await alex.balanceOf(cash), '445.00');
});

test('a form can warn that a name is so far only on loans that others do not see', async (t) => {
  const { sam, cash, secret } = await setUp(t);
  await sam.lend(cash, '10');
  await sam.lend(secret, '10');
  await sam.lend(secret, '10', { counterparty: 'Zoë' });
  const people = ['robin', 'zoe ', 'New'].map((counterparty) => ({ counterparty }));
  const { find } = await loadDirectory(sam.store);
  assert.deepEqual(secretAmong(people, await sam.store.all('loan'), find), ['Zoë']);
});

test('search reads people and notes, and a loan is the member’s on its first entry', async (t) => {
  const { alex, sam, member, cash, sync } = await setUp(t);
  const loan = await sam.lend(cash, '10', { counterparty: 'Zoë', notes: 'Car repair' });
  await alex.lend(cash, '20', { direction: 'borrowed' });
  await sync();
  await alex.record(loan, 'advance', '5');

  for (const filter of [
    { text: ' ZOE ' },
    { text: 'repair zo' },
    { memberId: member.member.id },
    { direction: 'lent' },
  ]) {
    assert.deepEqual(namesIn(await alex.overview(filter)), ['Zoë']);
  }
  assert.equal((await alex.overview({ text: 'zoe' })).totals[0].net, 1500);
});

test('what is overdue is one due item, and each later instalment has its own reminder', async (t) => {
  const { alex, cash } = await setUp(t);
  const instalment = { amount: '100', repeat: 'monthly', firstDate: '2027-01-31' };
  await alex.record(await alex.lend(cash, '450', { instalment }), 'repay', '30');
  const items = await loansDue.load(alex.store, { from: DAY, to: '2027-04-30' });
  assert.deepEqual(
    items.map(({ day, minor, remindOn }) => [day, minor, remindOn]),
    [
      ['2027-01-31', 17000, '2027-01-30'],
      ['2027-03-31', 10000, '2027-03-30'],
      ['2027-04-30', 10000, '2027-04-29'],
    ],
  );
});

test('a bill paid for others is one’s own share of spending and a loan each, adding up exactly', async (t) => {
  const { alex, cash } = await setUp(t);
  const others = ['Robin', 'Jo'].map((counterparty) => ({ counterparty, share: null }));
  const bill = { accountId: cash.id, currency: 'USD', date: DAY, amount: '10', shop: 'Café', others };
  await alex.saveAll(payForOthers(bill));

  assert.equal(await alex.balanceOf(cash), '490.00');
  assert.deepEqual(await sumEntries(alex.store, {}), [{ flow: 'spent', currency: 'USD', minor: 334 }]);
  assert.deepEqual(
    (await alex.overview()).people.map(({ totals }) => totals[0].net),
    [333, 333],
  );
  assert.ok(payForOthers({ ...bill, ownShare: '0' }).every(({ record }) => record.kind !== 'expense'));
  assert.throws(() => payForOthers({ ...bill, ownShare: '11' }), /do not add up/);
  assert.throws(() => payForOthers({ ...bill, ownShare: '10' }), { field: 'others.0.share' });
  assert.throws(() => payForOthers({ ...bill, others: [others[0], { counterparty: 'robin ' }] }), /twice/);
});

test('a statement holds that person’s loans and nothing else', async (t) => {
  const { alex, cash } = await setUp(t);
  await alex.lend(cash, '77', { counterparty: 'Jo' });
  const loan = await alex.lend(cash, '100', { notes: 'Always late', dueDate: '2027-04-01' });
  await alex.record(loan, 'repay', '30', { notes: 'Late again' });
  const [dealings, options] = [await alex.dealings(loan), { today: DAY, locale: 'en-US' }];

  assert.equal(
    statementText(dealings, options),
    [
      'Statement for Robin, Mar 15, 2027',
      'Robin owes $70.00.',
      '',
      'Loan to Robin, Mar 15, 2027: $70.00 left, due on Apr 1, 2027',
      'Mar 15, 2027: Lent to Robin, $100.00',
      'Mar 15, 2027: Repaid by Robin, $30.00',
    ].join('\n'),
  );
  const document = statementDocument(dealings, options);
  assert.deepEqual(
    document.sections[0].rows.map((row) => row[3].minor),
    [10000, 7000],
  );
  assert.doesNotMatch(JSON.stringify(document), /late|Jo|Cash|Alex/i);
});

test('bad steps are refused alike by the phone and the server, naming the field', async (t) => {
  const { alex, owner, cash, sync } = await setUp(t);
  const euros = await alex.save('account', make.account('shared', { currency: 'EUR' }));
  const loan = await alex.lend(cash, '100');
  await sync();
  const bad = {
    amount: make.repayment(cash, loan, { amount: null }),
    direction: make.repayment(cash, loan, { direction: 'out' }),
    rate: make.repayment(euros, loan, { toAmount: '11' }),
  };
  for (const [field, entry] of Object.entries(bad)) {
    await assert.rejects(alex.save('entry', entry), { status: 422, field });
    assertRefused(await owner.push([owner.change('entry', entry)]), 422, 'invalid');
  }
});

async function figuresOn(store) {
  const reportsOf = (flow) =>
    ['category', 'member', 'shop', 'account'].map((by) =>
      loadReport(store, { flow, from: DAY, to: DAY }, by),
    );
  return {
    budgets: await listBudgets(store, DAY),
    reports: await Promise.all(['spent', 'earned'].flatMap(reportsOf)),
    postings: await store.select('SELECT * FROM postings'),
  };
}

test('any run of loan steps moves balances by the cash that moved, and is never income or spending', async (t) => {
  const { alex, sam, cash, sync } = await setUp(t);
  await alex.save('entry', make.expense(cash));
  await alex.save('entry', make.income(cash));
  await alex.save('budget', make.budget('shared'));
  const figures = await figuresOn(alex.store);
  assert.ok(figures.budgets[0].spent > 0 && figures.reports.every(([total]) => total.minor > 0));
  const acts = ['start', 'advance', 'repay', 'forgive', 'spread', 'offset', 'edit', 'delete'];
  const step = fc.record({
    act: fc.constantFrom(...acts),
    minor: fc.integer({ min: 1, max: 50_000 }),
    pick: fc.nat(),
    noCash: fc.boolean(),
    inYen: fc.boolean(),
  });
  let run = 0;

  const property = fc.asyncProperty(fc.array(step, { minLength: 8, maxLength: 14 }), async (steps) => {
    const open = (currency) =>
      alex.save('account', make.account('shared', { currency, openingBalance: '0' }));
    const [bank, yen, counterparty] = [await open('USD'), await open('JPY'), `Person ${(run += 1)}`];
    const first = await alex.lend(bank, '300', { counterparty }, { noCash: true });
    await alex.lend(bank, '200', { counterparty, direction: 'borrowed' }, { noCash: true });
    const moved = { USD: 0, JPY: 0 };
    const count = ({ noCash, currency, amount }, isIn) =>
      (moved[currency] += noCash ? 0 : toMinor(amount, currency) * (isIn ? 1 : -1));

    for (const { act, minor, pick, noCash, inYen } of steps) {
      const { loans, history } = await alex.dealings(first);
      const [loan, { entry }] = [loans[pick % loans.length], history[pick % history.length]];
      const [amount, isLent] = [fromMinor(minor, 'USD'), loan.direction === 'lent'];
      const converted = {
        accountId: yen.id,
        currency: 'JPY',
        amount: `${minor}00000`,
        toAmount: amount,
        rate: '0.0000001',
        rateSource: 'manual',
      };
      const payment = {
        date: DAY,
        noCash,
        ...(inYen && !noCash ? converted : { accountId: bank.id, currency: 'USD', amount }),
      };

      if (act === 'start') {
        await alex.lend(bank, amount, { counterparty, direction: loan.direction }, { noCash });
        count({ noCash, currency: 'USD', amount }, !isLent);
      } else if (act === 'advance' || act === 'repay') {
        await alex.save('entry', loanEntry(loan, act, payment));
        count(payment, isLent === (act === 'repay'));
      } else if (act === 'forgive') {
        await alex.record(loan, act, amount);
      } else if (act === 'spread') {
        await alex.saveAll(
          putParts(
            spreadRepayment(
              loans.filter(({ direction }) => direction === loan.direction),
              payment,
            ),
          ),
        );
        count(payment, isLent);
      } else if (act === 'offset' && mostToOffset(loans) > 0) {
        const offset = { amount: fromMinor(Math.min(minor, mostToOffset(loans)), 'USD'), date: DAY };
        await alex.saveAll(putParts(offsetParts(loans, offset, () => bank)));
      } else if (act === 'edit' && !entry.toAmount) {
        count(entry, entry.direction === 'out');
        count(await alex.save('entry', { ...entry, amount }), entry.direction === 'in');
      } else if (act === 'delete' && !isAdvance(entry)) {
        await alex.saveAll([remove('entry', entry)]);
        count(entry, entry.direction === 'out');
      }
    }

    await sync();
    for (const phone of [alex, sam]) {
      assert.deepEqual(await figuresOn(phone.store), figures);
      assert.deepEqual(
        [await phone.balanceOf(bank), await phone.balanceOf(yen)],
        [fromMinor(moved.USD, 'USD'), String(moved.JPY)],
      );
      const { loans, history } = await phone.dealings(first);
      for (const { id, owed, status } of loans) {
        assert.equal(history.findLast(({ loan }) => loan.id === id).owed, owed);
        assert.equal(status, owed > 0 ? 'open' : 'settled');
      }
    }
  });
  await fc.assert(property, { seed: 7, numRuns: 12 });
});
