import {
  checkIsManager,
  checkIsNotOwner,
  checkIsOwner,
  checkMayGrant,
  checkMayLeave,
  invalid,
  isCurrency,
  isDay,
  isManager,
  ROLES,
} from '#entities';
import { notFound } from '../http/errors.js';
import { object, oneOf, text } from '../http/schemas.js';
import { inHousehold, inTransaction } from '../sync/turns.js';
import { expireInvitesOf } from './invites.js';
import { createHousehold, deleteHousehold, removeMember } from './moves.js';

const named = { name: text('The name'), baseCurrency: text('The currency') };
const dated = { givingYearStart: text('The start of the giving year') };

const CREATE = {
  summary: 'Create a household',
  replies: { 201: 'Membership' },
  refusals: [409],
  body: object(named, dated),
};
const EDIT = {
  summary: "Change the household's settings",
  replies: { 200: 'Household' },
  refusals: [403, 409],
  body: object({}, { ...named, ...dated }),
};
const DELETE = {
  summary: 'Delete the household; each member gets one of their own',
  replies: { 204: 'Done' },
  refusals: [403, 409],
};
const TRANSFER = {
  summary: 'Make another member the owner',
  replies: { 200: 'Membership' },
  refusals: [403, 404, 409],
  body: object({ memberId: text('The member') }),
};
const SET_ROLE = {
  summary: "Change a member's role",
  replies: { 200: 'Member' },
  refusals: [403, 404, 409],
  body: object({ role: oneOf('The role', ROLES) }),
};
const REMOVE = { summary: 'Remove a member, or leave', replies: { 204: 'Done' }, refusals: [403, 404, 409] };

/** The household's settings that a body gives, in their stored form. */
function settingsIn(body) {
  const given = Object.keys({ ...named, ...dated }).filter((field) => field in body);
  const settings = Object.fromEntries(given.map((field) => [field, body[field].trim()]));
  if (settings.baseCurrency) {
    settings.baseCurrency = settings.baseCurrency.toUpperCase();
    if (!isCurrency(settings.baseCurrency)) {
      throw invalid('baseCurrency', 'The currency must be an ISO 4217 code such as USD.');
    }
  }
  // 2001 was no leap year, which rules out 29 February.
  if (settings.givingYearStart && !isDay(`2001-${settings.givingYearStart}`)) {
    throw invalid(
      'givingYearStart',
      'The giving year must start on a day that every year has, written MM-DD.',
    );
  }
  return settings;
}

function memberOf(books, id) {
  const member = books.members.find((each) => each.id === id.toLowerCase());
  if (!member) throw notFound('That person is not in this household.');
  return member;
}

function amend(books, type, record, changes) {
  const amended = { ...record, ...changes };
  books.ledger.put({ type, record: amended });
  return amended;
}

export async function householdRoutes(app) {
  app.post('/household', { schema: CREATE }, async ({ caller, body }, reply) => {
    const created = await inTransaction(app, (work) =>
      createHousehold(work, caller.userId, settingsIn(body)),
    );
    return reply.status(201).send(created);
  });

  app.patch('/household', { schema: EDIT }, ({ caller, body }) =>
    inHousehold(app, caller, async (books, self) => {
      checkIsManager(self, "change the household's settings");
      const household = amend(books, 'household', await books.household(), settingsIn(body));
      await books.save();
      return { household };
    }),
  );

  app.delete('/household', { schema: DELETE }, async ({ caller }, reply) => {
    await inHousehold(app, caller, (books, self, work) => {
      checkIsOwner(self, 'delete the household');
      return deleteHousehold(work, books);
    });
    return reply.status(204).send();
  });

  app.post('/household/transfer', { schema: TRANSFER }, ({ caller, body }) =>
    inHousehold(app, caller, async (books, self) => {
      checkIsOwner(self, 'transfer the ownership');
      const heir = memberOf(books, body.memberId);
      if (heir === self) throw invalid('memberId', 'You are the owner already. Choose another member.');
      amend(books, 'member', heir, { role: 'owner' });
      const member = amend(books, 'member', self, { role: 'admin' });
      const household = amend(books, 'household', await books.household(), { ownerId: heir.userId });
      await books.save();
      return { household, member };
    }),
  );

  app.patch('/household/members/:id', { schema: SET_ROLE }, ({ caller, params, body }) =>
    inHousehold(app, caller, async (books, self, { trx }) => {
      checkIsManager(self, 'change roles');
      checkMayGrant(body.role);
      const target = memberOf(books, params.id);
      checkIsNotOwner(target);
      const member = amend(books, 'member', target, { role: body.role });
      if (!isManager(member)) await expireInvitesOf(trx, member);
      await books.save();
      return { member };
    }),
  );

  app.delete('/household/members/:id', { schema: REMOVE }, async ({ caller, params }, reply) => {
    await inHousehold(app, caller, (books, self, work) => {
      const target = memberOf(books, params.id);
      if (target === self) checkMayLeave(self);
      else checkIsManager(self, 'remove a member');
      checkIsNotOwner(target);
      return removeMember(work, books, target);
    });
    return reply.status(204).send();
  });
}
