import { addMember, make, register, startTestServer } from '../../../../server/testing/index.js';
import { openPhone } from './phone.js';

/** Alex, the owner, and Sam, each with a phone. They share `cash`, and `secret` is Sam's only-me account. */
export async function openCouple(t, { device, ...settings } = {}) {
  const server = await startTestServer(t, settings);
  const alex = await (await register(server, 'Alex')).createHousehold();
  const sam = await addMember(alex, 'member', 'Sam');
  const cash = await sam.save('account', make.account('shared'));
  const secret = await sam.save('account', make.account('private'));
  const [alexPhone, samPhone] = [await openPhone(alex), await openPhone(sam, { device })];
  return { server, alex, sam, cash, secret, alexPhone, samPhone };
}

export const problemsOn = ({ store }) => store.outbox.get().map(({ problem }) => problem?.kind);
