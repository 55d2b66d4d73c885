import { randomUUID } from 'node:crypto';
import { addDays, addMonths, fromMinor, LIMITS, localDayOf, monthOf } from '#entities';
import { bodyOf, register } from '../../server/testing/index.js';
import { seeded } from '../seeded.js';
import { STEPS } from './steps.js';

const PASSWORD = 'maple street';

async function gatherFamily(server) {
  const signUp = (name) =>
    register(server, name, { email: `${name.toLowerCase()}@example.com`, password: PASSWORD });
  const alex = await (await signUp('Alex')).createHousehold({ name: 'Maple Street' });
  const invited = async (name, role) => (await signUp(name)).join(await alex.invite(role));
  return {
    alex,
    dana: await invited('Dana', 'admin'),
    sam: await invited('Sam', 'member'),
    kim: await invited('Kim', 'viewer'),
  };
}

/** Pushes many records of one type, and gives them as sent. */
async function saveAll(person, type, records) {
  const changes = records.map((record) => person.change(type, record));
  for (let start = 0; start < changes.length; start += LIMITS.changesPerPush) {
    bodyOf(await person.push(changes.slice(start, start + LIMITS.changesPerPush)));
  }
  return changes.map(({ record }) => record);
}

/**
 * Fills `server` with a year in the life of a made-up family, through the API. Each step gets the
 * object that this returns, and may add to its `accounts` and `categories`.
 */
export async function loadDemo(server) {
  const family = await gatherFamily(server);
  const today = localDayOf(new Date(server.now()));
  const start = addMonths(monthOf(today).from, -12);
  const categories = [...(await family.alex.pull('category')).values()];

  const days = [];
  for (let day = start; day <= today; day = addDays(day, 1)) days.push(day);

  const demo = {
    ...family,
    people: Object.values(family),
    today,
    start,
    days,
    random: seeded('demo'),
    accounts: {},
    categories: Object.fromEntries(categories.map((category) => [category.name, category])),
    saveAll,

    /** An expense of `minor` units, or with `fields.kind` another entry, in the category of that name. */
    entry(account, date, minor, categoryName, fields) {
      const { id: accountId, currency } = account;
      const amount = fromMinor(minor, currency);
      const splits = categoryName
        ? [{ id: randomUUID(), categoryId: demo.categories[categoryName].id, amount }]
        : [];
      return { kind: 'expense', accountId, currency, amount, date, splits, ...fields };
    },
  };
  for (const step of STEPS) await step(demo);
  return demo;
}
