import { once } from 'node:events';
import { createServer } from 'node:http';
import { addDays } from '#entities';

const ECB_FILE = /^\/ecb\/eurofxref-(daily|hist-90d|hist)\.xml$/;
const NBP_FILE = /^\/nbp\/exchangerates\/tables\/([AB])\/(?:([\d-]{10})\/([\d-]{10})\/)?\?format=json$/;

/** `days` is `{ '2026-03-04': { USD: '1.1649' } }`. The daily file quotes with ', the others with ". */
export function ecbXml(days, quote = '"') {
  const cubes = Object.keys(days)
    .sort()
    .reverse()
    .map((day) => {
      const rates = Object.entries(days[day]).map(
        ([code, rate]) => `<Cube currency="${code}" rate="${rate}"/>`,
      );
      return `<Cube time="${day}">${rates.join('')}</Cube>`.replaceAll('"', quote);
    });
  return (
    '<?xml version="1.0" encoding="UTF-8"?><gesmes:Envelope xmlns:gesmes="http://www.gesmes.org/xml/2002-08-01">' +
    `<gesmes:subject>Reference rates</gesmes:subject><Cube>${cubes.join('\n')}</Cube></gesmes:Envelope>`
  );
}

const between = (days, from, to) =>
  Object.entries(days)
    .filter(([day]) => from <= day && day <= to)
    .sort(([a], [b]) => a.localeCompare(b));

const newestOf = (days) => Object.keys(days).sort().at(-1);

function ecbReply(days, file) {
  const newest = newestOf(days);
  if (!newest) return null;
  const from = { daily: newest, 'hist-90d': addDays(newest, -90), hist: '' }[file];
  return ecbXml(Object.fromEntries(between(days, from, newest)), file === 'daily' ? "'" : '"');
}

function nbpReply(days, table, from = newestOf(days), to = from) {
  const tables = between(days, from, to).map(([effectiveDate, rates]) => ({
    table,
    effectiveDate,
    rates: Object.entries(rates).map(([code, mid]) => ({ code, mid })),
  }));
  return tables.length > 0 ? JSON.stringify(tables) : null;
}

/**
 * Both banks on loopback. `ecb`, `nbpA` and `nbpB` map a day to its rates, as the bank quotes them: strings
 * per euro, and numbers in złoty. They may be changed later. `intercept(path, response)` can be set to
 * answer in a bank's place, and returns true when it does. Give `settings` to the test server.
 */
export async function startMockBanks({ ecb = {}, nbpA = {}, nbpB = {} } = {}) {
  const banks = { ecb, nbpA, nbpB, requests: [], intercept: null };

  function replyTo(path) {
    const [, file] = ECB_FILE.exec(path) ?? [];
    if (file) return ecbReply(banks.ecb, file);
    const [, table, from, to] = NBP_FILE.exec(path) ?? [];
    return table ? nbpReply(banks[`nbp${table}`], table, from, to) : null;
  }

  const server = createServer(({ url }, response) => {
    banks.requests.push(url);
    if (banks.intercept?.(url, response)) return;
    const reply = replyTo(url);
    response.writeHead(reply ? 200 : 404).end(reply ?? '404 NotFound - Not Found - Brak danych');
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const address = `http://127.0.0.1:${server.address().port}`;
  return Object.assign(banks, {
    settings: { ecbUrl: `${address}/ecb/`, nbpUrl: `${address}/nbp` },
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  });
}
