// What routes answer. A route names these in its schema's `replies` and `refusals`, which only the
// OpenAPI description reads. Under Fastify's own `response` key they would also filter each reply.
import { IMAGE_TYPES } from '../attachments/photos.js';
import {
  choiceOf,
  CURRENCY,
  DAY,
  DECIMAL,
  FLAG,
  HOUSEHOLD,
  ID,
  listOf,
  MEMBER,
  orNull,
  recordSchemas,
  shapeOf,
  TEXT,
  TIMESTAMP,
} from './recordSchemas.js';

const refTo = (name) => ({ $ref: `#/components/schemas/${name}` });

export const asJson = (schema) => ({ 'application/json': { schema } });

export const asBytes = (types) =>
  Object.fromEntries(types.map((type) => [type, { schema: { type: 'string', format: 'binary' } }]));

const json = (description, fields) => ({ description, content: asJson(shapeOf(fields)) });

const tokens = { accessToken: TEXT, refreshToken: TEXT };
const [user, household, member] = ['user', 'household', 'member'].map(refTo);

const REPLIES = {
  Done: { description: 'Done' },
  Health: json('The database answers', { status: choiceOf(['ok']) }),
  Version: json('The newest version of the app, and where to get it', { latest: TEXT, url: orNull(TEXT) }),
  Description: { description: 'An OpenAPI document', content: asJson({ type: 'object' }) },
  Tokens: json('New tokens', tokens),
  SignedIn: json('Signed in', { ...tokens, user }),
  SignedUp: json('Signed in, with a recovery code that is not shown again', {
    ...tokens,
    user,
    recoveryCode: TEXT,
  }),
  RecoveryCode: json('The new recovery code', { recoveryCode: TEXT }),
  Providers: json('The providers', { providers: listOf(shapeOf({ id: TEXT, name: TEXT })) }),
  ProviderPage: json('The page to open', { url: TEXT }),
  BackToApp: {
    description: 'On to `returnTo`, with `code` or `error`',
    headers: { location: { schema: TEXT } },
  },
  TooLate: {
    description: 'This sign-in has expired or was used',
    content: { 'text/plain': { schema: TEXT } },
  },
  Me: json('The person; the others are null outside a household', {
    user,
    household: orNull(HOUSEHOLD),
    member: orNull(MEMBER),
  }),
  Membership: json("The household, and the caller's place in it", { household, member }),
  Household: json('The household as it now is', { household }),
  Member: json('The member as they now are', { member }),
  Invite: json('A code that works once', { code: TEXT, expiresAt: TIMESTAMP }),
  Page: json('Send `cursor` as the next `since` until `more` is false', {
    changes: listOf(refTo('change')),
    cursor: TEXT,
    more: FLAG,
    serverTime: TIMESTAMP,
  }),
  Results: json('One result for each change, in order', {
    results: listOf(shapeOf({ id: ID, status: choiceOf(['applied', 'stale']) })),
  }),
  Stored: {
    description: "Stored. `location` is the entry's new `attachmentPath`",
    headers: { location: { schema: TEXT } },
  },
  Photo: { description: 'The bytes as they were sent', content: asBytes(IMAGE_TYPES) },
  Rate: json('Units of `quote` for one of `base`, and the day of its publication', {
    base: CURRENCY,
    quote: CURRENCY,
    rate: DECIMAL,
    date: DAY,
    source: TEXT,
  }),
};

const ERRORS = {
  400: ['Unreadable', 'not_json', 'bad_request'],
  401: ['Not signed in', 'not_signed_in', 'wrong_credentials'],
  403: ['Not allowed', 'forbidden', 'wrong_password'],
  404: ['Not there, or not the caller’s to see', 'not_found', 'no_rate'],
  409: [
    'In the wrong state',
    'no_household',
    'wrong_household',
    'already_in_household',
    'owner_must_hand_over',
    'email_taken',
    'cursor_reset',
  ],
  410: ['No longer valid', 'invite_expired', 'invite_used'],
  413: ['Too large', 'too_large', 'too_many_changes'],
  422: [
    'Invalid',
    'invalid',
    'unknown_reference',
    'others_recorded_here',
    'loan_has_entries',
    'household_full',
  ],
  429: ['Too many wrong tries; see Retry-After', 'too_many_tries'],
  500: ['Failed', 'server_error'],
  502: ['The provider cannot be reached', 'provider_unreachable'],
  503: ['Try again later', 'unavailable', 'storage_full'],
};

export const errorReplyName = (status) => `Error${status}`;

/** The `schemas` and `responses` of the OpenAPI description. */
export function replyComponents() {
  const records = recordSchemas();
  const changes = records.map(([type]) => shapeOf({ type: choiceOf([type]), id: ID, record: refTo(type) }));
  const removal = shapeOf({
    type: choiceOf(records.map(([type]) => type)),
    id: ID,
    removed: choiceOf([true]),
  });
  const errors = Object.entries(ERRORS).map(([status, [description, ...codes]]) => [
    errorReplyName(status),
    json(description, {
      error: shapeOf({ code: choiceOf(codes), message: TEXT }, { id: TEXT, field: TEXT }),
    }),
  ]);
  return {
    schemas: {
      ...Object.fromEntries(records),
      user: shapeOf({ id: ID, email: TEXT, displayName: TEXT, hasPassword: FLAG }),
      change: { oneOf: [...changes, removal] },
    },
    responses: { ...REPLIES, ...Object.fromEntries(errors) },
  };
}
