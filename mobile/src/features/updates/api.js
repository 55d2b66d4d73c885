import { endpoints } from '../../shared/api/endpoints.js';

const partsOf = (version) =>
  /^\s*v?(\d+)(?:\.(\d+))?(?:\.(\d+))?/i
    .exec(version)
    ?.slice(1)
    .map((part) => Number(part ?? 0));

export function isNewer(version, than) {
  const [ours, theirs] = [partsOf(than), partsOf(version)];
  if (!ours || !theirs) return false;
  return theirs.map((part, index) => part - ours[index]).find(Boolean) > 0;
}

/** `{ version, url }` if the server knows of a version after `installed`, and otherwise null. */
export async function findUpdate(session, installed) {
  const { latest, url } = await session.guest.get(endpoints.version);
  return isNewer(latest, installed) ? { version: latest, url: /^https?:\/\//i.test(url) ? url : null } : null;
}
