// The Polish bank has been seen to refuse clients that do not name themselves.
const HEADERS = { 'user-agent': 'household-budget' };

async function read(url, maxBytes, signal) {
  const response = await fetch(url, { headers: HEADERS, signal });
  if (!response.ok) {
    await response.body?.cancel();
    throw new Error(`The bank answered ${response.status}`);
  }
  const chunks = [];
  let size = 0;
  for await (const chunk of response.body) {
    size += chunk.length;
    if (size > maxBytes) throw new Error(`The reply is larger than ${maxBytes} bytes`);
    chunks.push(chunk);
  }
  return new TextDecoder().decode(Buffer.concat(chunks));
}

/** The text at `url`. Throws if it is refused, outlasts `timeout`, outgrows `maxBytes`, or `signal` aborts. */
export function download(url, { maxBytes, timeout, signal }) {
  // Node 20 can collect an AbortSignal.timeout() that only AbortSignal.any() holds, and it never fires.
  const deadline = new AbortController();
  const timer = setTimeout(() => deadline.abort(new Error('The bank took too long')), timeout);
  return read(url, maxBytes, AbortSignal.any([signal, deadline.signal])).finally(() => clearTimeout(timer));
}
