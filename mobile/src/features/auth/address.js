// Names that only a home network resolves. No certificate can be had for them.
const HOME_NETWORK =
  /^(localhost|[^.]+|.+\.local|(10|127|192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+){2,3})(:\d+)?$/;
const ADDRESS = /^(?:(https?):\/\/)?([\w.-]+(?::\d{1,5})?)(\/[\w./-]*?)?\/*$/i;

/** A server's address as someone typed it, in full; or null if it is not one. */
export function readAddress(text) {
  const match = ADDRESS.exec(text.trim());
  if (!match) return null;
  const [host, path = ''] = [match[2].toLowerCase(), match[3]?.replace(/\/$/, '')];
  const scheme = match[1]?.toLowerCase() ?? (HOME_NETWORK.test(host) ? 'http' : 'https');
  return `${scheme}://${host}${path}`;
}
