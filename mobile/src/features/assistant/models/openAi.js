import { modelIdsOf, request, unexpectedReply } from './request.js';

function toWire({ role, text, original, results }) {
  if (role === 'user') return { role, content: text };
  if (role === 'assistant') return original;
  return results.map(({ id, content }) => ({ role: 'tool', tool_call_id: id, content }));
}

function inputOf(text) {
  try {
    return JSON.parse(text || '{}');
  } catch {
    return null;
  }
}

function fromWire({ choices }) {
  const { message, finish_reason: reason } = choices?.[0] ?? {};
  if (!message) throw unexpectedReply();
  const text = message.content ?? message.refusal ?? '';
  const calls = message.tool_calls ?? [];
  return {
    role: 'assistant',
    text,
    calls: calls.map(({ id, function: call }) => ({ id, name: call.name, input: inputOf(call.arguments) })),
    isCutOff: reason === 'length',
    original: { role: 'assistant', content: text, ...(calls.length > 0 && { tool_calls: calls }) },
  };
}

/** For OpenAI and every server that speaks its chat completions. One at home may need no key. */
export function createOpenAiClient({ address, key, model }) {
  const headers = key ? { authorization: `Bearer ${key}` } : {};
  const complete = (body) => request(`${address}/chat/completions`, { key, headers, body });

  return {
    listModels: () => request(`${address}/models`, { key, headers }).then(modelIdsOf),

    async ask(messages, { system, tools }) {
      const body = {
        model,
        messages: [{ role: 'system', content: system }, ...messages.flatMap(toWire)],
        tools: tools.map((tool) => ({ type: 'function', function: tool })),
      };
      const reply = await complete(body).catch((error) => {
        // Some reasoning models take tools only with their reasoning off.
        if (error.status !== 400 || !error.message.includes('reasoning_effort')) throw error;
        return complete({ ...body, reasoning_effort: 'none' });
      });
      return fromWire(reply);
    },
  };
}
