import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createFamily, make, startTestServer } from '../../../../server/testing/index.js';
import { openPhone } from '../../shared/testing/phone.js';
import { answer } from './api.js';
import { cannedModel } from './testing/cannedModel.js';

const READ_ALL = ['get_balances', 'find_entries', 'get_loans', 'get_due', 'get_budgets', 'get_giving'].map(
  (name) => [name],
);

async function setUp(t) {
  const family = await createFamily(await startTestServer(t));
  const { owner, member } = family;
  const joint = await owner.save('account', make.account('shared', { name: 'Joint' }));
  const travel = await owner.save('account', make.account('shared', { name: 'Travel', currency: 'EUR' }));
  const mine = await owner.save('account', make.account('private', { name: 'Secret stash' }));
  const sams = await member.save('account', make.account('private', { name: 'Sam’s own' }));
  await owner.save('entry', make.expense(joint, { amount: '12.50', shop: 'Food bank', isGiving: true }));
  await owner.save('entry', make.expense(travel, { amount: '7' }));
  await owner.save('entry', make.expense(mine, { amount: '30', shop: 'Secret jeweller', isGiving: true }));
  await owner.save('entry', make.transfer(mine, joint, { notes: 'Secret top-up' }));
  await owner.save('plannedPayment', make.plannedPayment(mine, { name: 'Secret club' }));
  await owner.save('budget', make.budget('shared'));
  await owner.save('budget', make.budget('private', { name: 'Secret treats' }));
  await owner.save('pocket', make.pocket(mine, { name: 'Secret ring' }));
  const loan = owner.change('loan', make.loan(mine, { counterparty: 'Secret friend' }));
  await owner.push([loan, owner.change('entry', make.lending(mine, loan.record))]);
  await member.save('entry', make.expense(sams, { amount: '55', shop: 'Sam’s own shop' }));
  return { ...family, joint, store: (await openPhone(owner)).store };
}

/** Has a model make `calls`, and gives the answer, each call's result, and all that the model was `sent`. */
async function call(store, calls, includesPrivate = false) {
  const model = cannedModel(calls, 'Done.');
  const reply = await answer(store, model, { question: 'Well?', today: make.DAY, includesPrivate });
  const results = model.asked[1].messages
    .at(-1)
    .results.map(({ content, isError }) => (isError ? content : JSON.parse(content)));
  return { ...reply, results, sent: JSON.stringify(model.asked) };
}

test('a provider gets shared figures only, unless the person includes their own, and never another’s', async (t) => {
  const { store } = await setUp(t);
  const calls = [['sum_entries', { groupBy: 'account' }], ['sum_entries', { account: 'x' }], ...READ_ALL];

  const shared = await call(store, calls);
  assert.deepEqual(shared.results[0].totals, [{ spent: '7.00 EUR' }, { spent: '12.50 USD' }]);
  assert.deepEqual(shared.results[2].totals, ['97.50 USD', '93.00 EUR']);
  assert.equal(shared.results[6][0].left, '287.50 USD');
  assert.deepEqual(shared.results[7], [
    { money: '12.50 USD', recipients: [{ name: 'Food bank', money: '12.50 USD' }] },
  ]);
  assert.doesNotMatch(shared.sent, /Secret|Sam’s own/);

  const all = await call(store, calls, true);
  assert.deepEqual(all.results[0].totals, [{ spent: '7.00 EUR' }, { spent: '42.50 USD' }]);
  assert.equal(all.results[6][0].left, '257.50 USD');
  assert.equal(all.results[4][0].remaining, '10.00 USD');
  for (const name of ['stash', 'jeweller', 'top-up', 'club', 'friend', 'treats', 'ring'])
    assert.ok(all.sent.includes(`Secret ${name}`), name);
  assert.doesNotMatch(all.sent, /Sam’s own/);
});

test('with no shared account, nothing is sent in place of everything', async (t) => {
  const { owner } = await createFamily(await startTestServer(t));
  await owner.save('entry', make.expense(await owner.save('account', make.account('private'))));
  const { results } = await call((await openPhone(owner)).store, [['sum_entries'], ['find_entries']]);
  assert.deepEqual([results[0].totals, results[1].entries], [[], []]);
});

test('a proposal is checked and saves nothing, and a viewer gets none', async (t) => {
  const { store, joint, viewer } = await setUp(t);
  const propose = (input) => [
    'propose_entry',
    { kind: 'expense', amount: '4.5', account: ' joint', ...input },
  ];
  const flaws = [
    { amount: '-3' },
    { amount: 'lots' },
    { kind: 'loanOut' },
    { currency: 'EUR' },
    { date: '2027-02-30' },
    { category: 'Yachts' },
    { account: 'Sam’s own' },
  ];
  const { proposals, results } = await call(store, [
    propose(),
    ...flaws.map(propose),
    ['delete_all'],
    ['get_due', null],
  ]);

  assert.deepEqual(
    proposals.map(({ amount, accountId, date }) => [amount, accountId, date]),
    [['4.50', joint.id, make.DAY]],
  );
  for (const result of results.slice(1)) assert.match(result, /^Error: /);
  assert.deepEqual(store.outbox.get(), []);
  assert.deepEqual((await call((await openPhone(viewer)).store, [propose()])).proposals, []);
});

test('a chat goes on from its history, is told to give no advice, and stops a model that loops', async (t) => {
  const { store } = await setUp(t);
  const model = cannedModel('One.', 'Two.', ...Array(9).fill([['get_balances']]));
  const ask = (question, history) => answer(store, model, { question, history, today: make.DAY });
  await ask('Second?', (await ask('First?')).history);
  assert.deepEqual(
    model.asked[1].messages.map(({ text }) => text),
    ['First?', 'One.', 'Second?'],
  );
  assert.match(model.asked[1].system, /no financial, tax or investment advice/);
  await assert.rejects(ask('Third?'), /did not reach an answer/);
});
