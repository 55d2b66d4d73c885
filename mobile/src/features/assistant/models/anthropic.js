import { modelIdsOf, request, unexpectedReply } from './request.js';

const MOST_TOKENS = 4096;

function toWire({ role, text, original, results }) {
  if (role === 'user') return { role, content: text };
  if (role === 'assistant') return { role, content: original };
  const content = results.map(({ id, content, isError }) => ({
    type: 'tool_result',
    tool_use_id: id,
    content,
    is_error: isError,
  }));
  return { role: 'user', content };
}

function fromWire({ content, stop_reason: reason }) {
  if (!Array.isArray(content)) throw unexpectedReply();
  const blocksOf = (wanted) => content.filter(({ type }) => type === wanted);
  return {
    role: 'assistant',
    text: blocksOf('text')
      .map(({ text }) => text)
      .join('\n'),
    calls: blocksOf('tool_use').map(({ id, name, input }) => ({ id, name, input })),
    isCutOff: ['max_tokens', 'model_context_window_exceeded'].includes(reason),
    original: content,
  };
}

export function createAnthropicClient({ address, key, model }) {
  const headers = {
    'x-api-key': key,
    'anthropic-version': '2023-06-01',
    'anthropic-dangerous-direct-browser-access': 'true',
  };
  return {
    listModels: () => request(`${address}/models?limit=100`, { key, headers }).then(modelIdsOf),

    ask(messages, { system, tools }) {
      const body = {
        model,
        max_tokens: MOST_TOKENS,
        system,
        messages: messages.map(toWire),
        tools: tools.map(({ parameters, ...tool }) => ({ ...tool, input_schema: parameters })),
      };
      return request(`${address}/messages`, { key, headers, body }).then(fromWire);
    },
  };
}
