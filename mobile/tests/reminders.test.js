import { addDays } from '@household-budget/entities';

let fake, phone, areRemindersBlocked, scheduleReminders, notifyNow, clearReminders, onReminderOpened;

const TODAY = '2027-03-10';

const rent = (fields) => ({
  id: 'rent',
  day: '2027-03-12',
  title: 'Rent is due',
  body: '$900.00 to Ms Okafor',
  path: '/planned/1',
  ...fields,
});

const pendingIds = () => [...phone.pending.keys()].map((id) => id.replace('reminder:', ''));

// Each test is a fresh start of the app.
beforeEach(() => {
  jest.resetModules();
  jest.useFakeTimers({ now: new Date(2027, 2, 10, 12) });
  fake = require('./fakes/notifications.js');
  ({ phone } = fake);
  ({
    areRemindersBlocked,
    scheduleReminders,
    notifyNow,
    clearReminders,
    onReminderOpened,
  } = require('../src/shared/reminders/index.js'));
});

test('a reminder comes at nine on its day, and past ones are skipped', async () => {
  await scheduleReminders([
    rent(),
    rent({ id: 'today', day: TODAY }),
    rent({ id: 'old', day: '2027-01-01' }),
  ]);

  expect([...phone.pending.values()]).toMatchObject([
    {
      content: { title: 'Rent is due', body: '$900.00 to Ms Okafor' },
      trigger: { type: 'date', date: new Date(2027, 2, 12, 9).getTime() },
    },
  ]);
});

test('only the nearest 60 are pending, and nearer ones displace the farthest', async () => {
  const daily = (prefix) =>
    Array.from({ length: 100 }, (_, index) => rent({ id: prefix + index, day: addDays(TODAY, index + 1) }));
  await scheduleReminders(daily('a').reverse());
  expect(pendingIds()).toEqual(Array.from({ length: 60 }, (_, index) => `a${index}`));

  await scheduleReminders([...daily('a'), ...daily('b')]);
  expect(pendingIds()).toHaveLength(60);
  expect(pendingIds().filter((id) => id.endsWith('29') || id.endsWith('30'))).toEqual(['a29', 'b29']);
});

test('changed reminders are replaced, and the others left alone', async () => {
  await scheduleReminders([rent(), rent({ id: 'same', path: undefined }), rent({ id: 'moved' })]);
  fake.scheduleNotificationAsync.mockClear();
  await scheduleReminders([
    rent({ body: '$950.00' }),
    rent({ id: 'same', path: undefined }),
    rent({ id: 'moved', day: '2027-04-01' }),
  ]);

  expect(fake.scheduleNotificationAsync).toHaveBeenCalledTimes(2);
  expect(phone.pending.get('reminder:rent').content.body).toBe('$950.00');
  expect(phone.pending.get('reminder:moved').trigger.date).toBe(new Date(2027, 3, 1, 9).getTime());
});

test('a removed reminder is cancelled or dismissed, while wanted ones and notices stay', async () => {
  const later = rent({ id: 'later', day: '2027-05-01' });
  await scheduleReminders([rent(), rent({ id: 'paid' }), rent({ id: 'running late' }), later]);
  await notifyNow({ id: 'update', title: 'Update', body: 'Version 2 is out.' });
  jest.setSystemTime(new Date(2027, 2, 12, 9, 5));
  ['reminder:rent', 'reminder:paid'].forEach(fake.deliver);

  await scheduleReminders([rent(), rent({ id: 'running late' })]);
  expect(pendingIds()).toEqual(['running late']);
  expect([...phone.shown.keys()]).toEqual(['notice:update', 'reminder:rent']);
});

test('once discreet, nothing pending or shown carries a name or an amount', async () => {
  const reminders = [rent(), rent({ id: 'seen' })];
  await scheduleReminders(reminders);
  fake.deliver('reminder:seen');
  await notifyNow(rent({ id: 'before' }));

  await scheduleReminders(reminders, { discreet: true });
  await notifyNow(rent({ id: 'after' }), { discreet: true });
  const everything = [...phone.pending.values(), ...phone.shown.values()];
  expect(everything).toHaveLength(3);
  expect(JSON.stringify(everything.map(({ content }) => content))).not.toMatch(/Rent|\$900|Okafor/);
});

test('permission is asked when there is first something to remind of', async () => {
  phone.status = 'undetermined';
  await scheduleReminders([rent({ day: '2027-01-01' })]);
  expect(await notifyNow(rent(), { ask: false })).toBe(false);
  expect(phone.questions).toBe(0);

  await scheduleReminders([rent()]);
  expect([phone.questions, pendingIds()]).toEqual([1, ['rent']]);
});

test('a refusal is reported and not asked about again, and a later yes is noticed', async () => {
  Object.assign(phone, { status: 'undetermined', answer: 'denied' });
  await scheduleReminders([rent()]);
  await scheduleReminders([rent()]);
  expect([phone.questions, pendingIds(), areRemindersBlocked.get()]).toEqual([1, [], true]);

  phone.status = 'granted';
  await scheduleReminders([rent()]);
  expect([pendingIds(), areRemindersBlocked.get()]).toEqual([['rent'], false]);
});

test('overlapping calls end as the last one says, even after a failure', async () => {
  fake.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Busy'));
  await Promise.allSettled(['a', 'b', 'c'].map((id) => scheduleReminders([rent({ id })])));
  expect(pendingIds()).toEqual(['c']);
});

test('signing out leaves nothing, not even what was still being scheduled', async () => {
  await Promise.all([notifyNow(rent()), scheduleReminders([rent()]), clearReminders()]);
  expect([phone.pending.size, phone.shown.size]).toEqual([0, 0]);
});

test('each tap is heard once, the one that started the app included', async () => {
  await Promise.all(['/loans/1', '/budgets/2', undefined].map((path, id) => notifyNow(rent({ id, path }))));
  fake.tapNotification('notice:0');

  const open = jest.fn();
  const stop = onReminderOpened(open);
  fake.tapNotification('notice:2');
  fake.tapNotification('notice:1');
  stop();
  onReminderOpened(open);
  expect(open.mock.calls).toEqual([['/loans/1'], ['/budgets/2']]);
});
