import { sum } from '@household-budget/entities';
import { createFamily, make, startTestServer } from '../../../../../server/testing/index.js';
import { newId } from '../../../shared/store/changes.js';
import { openPhone } from '../../../shared/testing/phone.js';
import { loadBudget } from '../api.js';

/** A family, with the owner's `phone`, three accounts, and the `ids` of food, its child snacks, and home. */
export async function startHousehold(t) {
  const family = await createFamily(await startTestServer(t));
  const phone = await openPhone(family.owner);
  const open = (visibility, fields) => phone.save('account', make.account(visibility, fields));
  const addCategory = async (name, parentId) => (await phone.save('category', { name, parentId })).id;
  const [joint, secret, euros] = [
    await open('shared'),
    await open('private'),
    await open('shared', { currency: 'EUR' }),
  ];
  const food = await addCategory('Our food');
  const ids = { food, snacks: await addCategory('Our snacks', food), home: await addCategory('Our home') };

  /** `parts` maps a category's key in `ids` to a whole amount. */
  function spend(parts, fields) {
    const splits = Object.entries(parts).map(([key, amount]) => ({
      id: newId(),
      categoryId: ids[key],
      amount,
    }));
    const amount = String(sum(Object.values(parts).map(Number)));
    return phone.save('entry', make.expense(joint, { amount, splits, ...fields }));
  }

  return {
    ...{ ...family, phone, joint, secret, euros, ids, spend },
    keep: (fields) => phone.save('budget', make.budget('shared', fields)),
    standing: ({ id }, day = make.DAY) => loadBudget(phone.store, id, day),
  };
}
