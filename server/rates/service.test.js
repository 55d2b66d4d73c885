import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startTestServer } from '../testing/index.js';
import { createRates } from './service.js';
import { ecbXml, startMockBanks } from './testing/mockBanks.js';

const MINUTE = 60_000;

// Today is Monday 9 March 2026, before either bank has published.
const published = () => ({
  ecb: {
    '2026-03-06': { USD: '1.2000', JPY: '180', PLN: '4.25' },
    '2026-03-05': { USD: '1.1', JPY: '176', PLN: '4.2' },
    '2026-01-02': { USD: '1.17' },
    '2025-12-31': { USD: '1.16', BGN: '1.9558' },
    '2018-03-29': { USD: '1.2321' },
    '2018-04-03': { USD: '1.2308' },
  },
  nbpA: {
    '2026-03-04': { USD: 4, EUR: 4.4, UAH: 0.08 },
    '2026-03-06': { USD: 3.5, EUR: 4.375, UAH: 0.07 },
  },
  nbpB: { '2026-02-25': { PKR: 0.0128 }, '2026-03-04': { PKR: 0.0132, IRR: 0.00000028 } },
});

async function setUp(t, { patience = MINUTE } = {}) {
  const banks = await startMockBanks(published());
  const { db, close } = await startTestServer();
  const clock = { time: Date.parse('2026-03-09T08:00:00Z') };
  const started = [];
  t.after(async () => {
    await Promise.all(started.map((rates) => rates.close()));
    await Promise.all([banks.close(), close()]);
  });

  /** Gives `rateOf(base, quote, date, source)`, which answers "rate day bank" or null. */
  function startServer() {
    const urls = { ECB: banks.settings.ecbUrl, NBP: banks.settings.nbpUrl };
    const rates = createRates({ db, urls, now: () => clock.time, log: { warn() {} }, patience });
    started.push(rates);
    return async (base, quote, date, source) => {
      const found = await rates.find({ base, quote, date, source });
      return found && `${found.rate} ${found.date} ${found.source}`;
    };
  }
  return { banks, clock, startServer, rateOf: startServer() };
}

const answerWith = (status, body) => (_path, response) => response.writeHead(status).end(body);

test('ECB rates are crossed through the euro', async (t) => {
  const { rateOf } = await setUp(t);
  assert.equal(await rateOf('EUR', 'USD'), '1.2 2026-03-06 ECB');
  assert.equal(await rateOf('USD', 'EUR'), '0.8333333333 2026-03-06 ECB');
  assert.equal(await rateOf('USD', 'JPY', '2026-03-05'), '160 2026-03-05 ECB');
});

test('weekends, holidays and future days use the last rate published', async (t) => {
  const { rateOf } = await setUp(t);
  assert.equal(await rateOf('EUR', 'USD', '2026-03-08'), '1.2 2026-03-06 ECB');
  assert.equal(await rateOf('EUR', 'USD', '2030-01-01'), '1.2 2026-03-06 ECB');
  assert.equal(await rateOf('EUR', 'USD', '2018-04-02'), '1.2321 2018-03-29 ECB');
});

test('a rate older than 14 days is no rate', async (t) => {
  const { rateOf } = await setUp(t);
  assert.equal(await rateOf('EUR', 'BGN', '2026-01-14'), '1.9558 2025-12-31 ECB');
  assert.equal(await rateOf('EUR', 'BGN', '2026-01-15'), null);
});

test('the NBP serves what the ECB lacks, joining its two tables on one day', async (t) => {
  const { rateOf } = await setUp(t);
  assert.equal(await rateOf('USD', 'UAH'), '50 2026-03-06 NBP');
  assert.equal(await rateOf('PKR', 'USD'), '0.0033 2026-03-04 NBP');
  assert.equal(await rateOf('PKR', 'PLN', '2026-03-01'), '0.0128 2026-02-25 NBP');
  assert.equal(await rateOf('IRR', 'USD'), '0.00000007 2026-03-04 NBP');
});

test('tables that share no day give a rate under the older date', async (t) => {
  const { rateOf, banks } = await setUp(t);
  delete banks.nbpA['2026-03-04'];
  assert.equal(await rateOf('USD', 'PKR'), '265.15151515 2026-03-04 NBP');
});

test('a preferred bank goes first, and the other stands in for it', async (t) => {
  const { rateOf } = await setUp(t);
  assert.equal(await rateOf('EUR', 'USD', '2026-03-06', 'NBP'), '1.25 2026-03-06 NBP');
  assert.equal(await rateOf('EUR', 'JPY', '2026-03-06', 'NBP'), '180 2026-03-06 ECB');
});

test('the NBP is never asked about the future, nor either bank about days before its records', async (t) => {
  const { rateOf, banks } = await setUp(t);
  assert.equal(await rateOf('EUR', 'USD', '1990-01-01'), null);
  await rateOf('USD', 'UAH', '2026-03-20', 'NBP');
  assert.deepEqual(banks.requests, ['/nbp/exchangerates/tables/A/2026-02-15/2026-03-09/?format=json']);
});

test('requests at the same time share one fetch, and other servers share its result', async (t) => {
  const { rateOf, banks, startServer } = await setUp(t);
  await Promise.all(Array.from({ length: 20 }, () => rateOf('EUR', 'USD')));
  assert.equal(await startServer()('EUR', 'JPY'), '180 2026-03-06 ECB');
  assert.deepEqual(banks.requests, ['/ecb/eurofxref-daily.xml']);
});

test('a new day is picked up within the hour, and days missed meanwhile are filled in', async (t) => {
  const { rateOf, banks, clock } = await setUp(t);
  await rateOf('EUR', 'USD');
  Object.assign(banks.ecb, { '2026-03-09': { USD: '1.3' } });
  clock.time += 61 * MINUTE;
  assert.equal(await rateOf('EUR', 'USD'), '1.3 2026-03-09 ECB');

  Object.assign(banks.ecb, { '2026-03-10': { USD: '1.4' }, '2026-03-11': { USD: '1.5' } });
  clock.time += 2 * 24 * 60 * MINUTE;
  assert.equal(await rateOf('EUR', 'USD'), '1.5 2026-03-11 ECB');
  assert.equal(await rateOf('EUR', 'USD', '2026-03-10'), '1.4 2026-03-10 ECB');
});

test('the history is fetched once', async (t) => {
  const { rateOf, banks, clock } = await setUp(t);
  await rateOf('EUR', 'USD', '2018-04-01');
  clock.time += 30 * 24 * 60 * MINUTE;
  assert.equal(await rateOf('EUR', 'USD', '2018-04-07'), '1.2308 2018-04-03 ECB');
  assert.deepEqual(banks.requests, ['/ecb/eurofxref-hist.xml']);
});

for (const file of ['daily', 'hist-90d', 'hist']) {
  test(`a mirror with only the ${file} file serves new and old days`, async (t) => {
    for (const today of ['2026-03-09', '2027-03-09']) {
      const { rateOf, banks, clock } = await setUp(t);
      clock.time = Date.parse(today);
      banks.intercept = (path, response) => !path.endsWith(`-${file}.xml`) && response.writeHead(404).end();
      assert.equal(await rateOf('EUR', 'USD', '2026-03-07'), '1.2 2026-03-06 ECB');
    }
  });
}

const NONSENSE = {
  'an error': answerWith(500, 'Sorry'),
  'a web page': answerWith(200, '<html><body>Maintenance</body></html>'),
  'other JSON': answerWith(200, '[{"effectiveDate":"2026-03-09","rates":[{"code":"USD","mid":-1}]},null]'),
  'half a file': answerWith(200, ecbXml({ '2026-03-09': { USD: '9' } }).slice(0, -20)),
  'rates that are none': answerWith(200, ecbXml({ '2026-03-09': { USD: '0.0', JPY: 'N/A', GBP: '1e3' } })),
  'a day in the future': answerWith(200, ecbXml({ '2026-04-01': { USD: '9' } })),
  'a broken connection': (_path, response) => response.destroy(),
  'an endless reply': (_path, response) => {
    const more = () => response.write(Buffer.alloc(1 << 20, ' '));
    response.on('drain', more);
    more();
    return true;
  },
};

for (const [name, intercept] of Object.entries(NONSENSE)) {
  test(`${name} gives no rate, is not asked for again at once, and spoils nothing`, async (t) => {
    const { rateOf, banks, clock } = await setUp(t);
    banks.intercept = intercept;
    assert.equal(await rateOf('EUR', 'USD'), null);

    banks.intercept = null;
    banks.requests.length = 0;
    assert.equal(await rateOf('EUR', 'USD'), null);
    assert.deepEqual(banks.requests, []);

    clock.time += 6 * MINUTE;
    assert.equal(await rateOf('EUR', 'USD'), '1.2 2026-03-06 ECB');
  });
}

test('a bank that is down leaves the stored rates in use, and is soon left alone', async (t) => {
  const { rateOf, banks, clock } = await setUp(t);
  await rateOf('EUR', 'USD');
  banks.intercept = answerWith(503);
  clock.time += 61 * MINUTE;
  assert.equal(await rateOf('EUR', 'USD'), '1.2 2026-03-06 ECB');

  for (let year = 2005; year < 2025; year += 1) await rateOf('PKR', 'USD', `${year}-06-01`);
  assert.equal(banks.requests.filter((path) => path.startsWith('/nbp')).length, 10);
});

test('a request does not wait for a bank that never answers', async (t) => {
  const { rateOf, banks } = await setUp(t, { patience: 1 });
  banks.intercept = () => true;
  assert.equal(await rateOf('EUR', 'USD'), null);
});
