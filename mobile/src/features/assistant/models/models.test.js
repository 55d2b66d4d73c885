import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readSetup } from '../setup.js';
import { openAiCalls, openAiSays, startMockProvider } from '../testing/mockProvider.js';
import { createModelClient } from './index.js';

const KEY = 'sk-test-key';
const QUESTION = { role: 'user', text: 'How much?' };
const TOOL = {
  name: 'get_balances',
  description: 'Balances',
  parameters: { type: 'object', properties: {} },
};
const BRIEFING = { system: 'Be brief.', tools: [TOOL] };

async function connect(t, provider, ...replies) {
  const mock = await startMockProvider(t, ...replies);
  return {
    ...mock,
    client: createModelClient({ provider, address: mock.address, key: KEY, model: 'small' }),
  };
}

async function askWithTool(client) {
  const call = await client.ask([QUESTION], BRIEFING);
  const results = [{ id: call.calls[0].id, content: '5 USD', isError: false }];
  return [call.calls, (await client.ask([QUESTION, call, { role: 'tool', results }], BRIEFING)).text];
}

test('the OpenAI client runs a tool call, and sends no optional settings', async (t) => {
  const calling = openAiCalls('get_balances', '{"a":1}');
  const { client, requests } = await connect(t, 'openAi', calling, openAiSays('Five.'), [
    200,
    { data: [{ id: 'small' }] },
  ]);
  assert.deepEqual(await askWithTool(client), [
    [{ id: 'call_1', name: 'get_balances', input: { a: 1 } }],
    'Five.',
  ]);
  assert.deepEqual(await client.listModels(), ['small']);

  const { url, headers, body } = requests[1];
  assert.deepEqual([url, headers.authorization], ['/v1/chat/completions', `Bearer ${KEY}`]);
  assert.deepEqual(body, {
    model: 'small',
    tools: [{ type: 'function', function: TOOL }],
    messages: [
      { role: 'system', content: 'Be brief.' },
      { role: 'user', content: 'How much?' },
      { ...calling[1].choices[0].message, content: '' },
      { role: 'tool', tool_call_id: 'call_1', content: '5 USD' },
    ],
  });
});

test('the OpenAI client turns reasoning off when told to, and survives arguments that are not JSON', async (t) => {
  const refusal = [400, { error: { message: "Set reasoning_effort to 'none' to use function tools." } }];
  const { client, requests } = await connect(t, 'openAi', refusal, openAiCalls('get_balances', '{"a":'));
  assert.equal((await client.ask([QUESTION], BRIEFING)).calls[0].input, null);
  assert.deepEqual(
    requests.map(({ body }) => body.reasoning_effort),
    [undefined, 'none'],
  );
});

test('the Anthropic client sends its own content back whole, and results as the user', async (t) => {
  const content = [
    { type: 'thinking', thinking: 'Hm.', signature: 'sig' },
    { type: 'tool_use', id: 'toolu_1', name: 'get_balances', input: {} },
  ];
  const said = { content: [{ type: 'text', text: 'Five.' }], stop_reason: 'end_turn' };
  const { client, requests } = await connect(
    t,
    'anthropic',
    [200, { content, stop_reason: 'tool_use' }],
    [200, said],
  );
  assert.deepEqual(await askWithTool(client), [
    [{ id: 'toolu_1', name: 'get_balances', input: {} }],
    'Five.',
  ]);

  const { url, headers, body } = requests[1];
  assert.deepEqual(
    [url, headers['x-api-key'], headers['anthropic-version']],
    ['/v1/messages', KEY, '2023-06-01'],
  );
  assert.deepEqual(body, {
    model: 'small',
    max_tokens: 4096,
    system: 'Be brief.',
    tools: [{ name: TOOL.name, description: TOOL.description, input_schema: TOOL.parameters }],
    messages: [
      { role: 'user', content: 'How much?' },
      { role: 'assistant', content },
      {
        role: 'user',
        content: [{ type: 'tool_result', tool_use_id: 'toolu_1', content: '5 USD', is_error: false }],
      },
    ],
  });
});

test('each failure names its cause, and never repeats the key', async (t) => {
  const cases = [
    [
      401,
      { error: { message: `Incorrect API key: ${KEY}` } },
      /did not accept your key\. It said: Incorrect API key: …$/,
    ],
    [402, { type: 'error', error: { type: 'billing_error' } }, /out of credit/],
    [429, { error: { code: 'insufficient_quota' } }, /out of credit/],
    [429, { error: { type: 'rate_limit_error' } }, /limit was reached/],
    [404, { error: 'model not found' }, /does not know this model.*model not found/],
    [529, '<html>', /having trouble/],
    [200, '<html>', /did not answer as a model does/],
    [200, {}, /did not answer as a model does/],
  ];
  for (const provider of ['openAi', 'anthropic']) {
    const { client, close } = await connect(t, provider, ...cases);
    for (const [, , message] of cases) await assert.rejects(client.ask([QUESTION], BRIEFING), { message });
    close();
    await assert.rejects(client.ask([QUESTION], BRIEFING), /cannot be reached/);
  }
});

test('a setup is tidied, and may not point at the household’s server', () => {
  const read = (fields) =>
    readSetup(
      { provider: 'openAi', address: 'api.example/v1', key: '', model: 'm', ...fields },
      'https://budget.example',
    );
  assert.deepEqual(read({ address: ' 192.168.1.9:11434/v1/chat/completions/ ', key: ` ${KEY}\n` }), {
    provider: 'openAi',
    address: 'http://192.168.1.9:11434/v1',
    key: KEY,
    model: 'm',
  });
  assert.throws(() => read({ address: 'Budget.example/v1' }), { field: 'address' });
  assert.throws(() => read({ key: 'sk-…' }), { field: 'key' });
  assert.throws(() => read({ provider: 'anthropic' }), { field: 'key' });
});
