// A cursor holds `seq`, the point in the member's feed that the phone has reached. During a pull from
// the start it also holds `backlog`, the `{ section, before }` at which the older records go on.
import { conflict } from '../http/errors.js';

const PATTERN = /^(\w+)\.([\w-]+)\.(\d{1,15})(?:\.([01])\.(\d{1,15}))?$/;

export const cursorReset = () =>
  conflict('cursor_reset', 'The server cannot continue from there. Download everything again.');

export function writeCursor({ epoch, memberId }, { seq, backlog }) {
  const parts = [epoch, memberId, seq, ...(backlog ? [backlog.section, backlog.before] : [])];
  return Buffer.from(parts.join('.')).toString('base64url');
}

/** `feed` is the reader's `{ epoch, memberId, seq }`. */
export function readCursor(feed, cursor) {
  const [, , , seq, section, before] = PATTERN.exec(Buffer.from(String(cursor), 'base64url')) ?? [];
  const backlog = section && { section: Number(section), before: Number(before) };
  const position = { seq: Number(seq), backlog };
  const isWithinFeed = position.seq <= feed.seq && !(backlog?.before > position.seq + 1);
  if (isWithinFeed && writeCursor(feed, position) === cursor) return position;
  throw cursorReset();
}
