// A ModelClient has `listModels()` and `ask(messages, { system, tools })`, which gives the next message.
//
//   { role: 'user', text }
//   { role: 'assistant', text, calls: [{ id, name, input }], isCutOff, original }   `original` is sent back as it came
//   { role: 'tool', results: [{ id, content, isError }] }
import { createAnthropicClient } from './anthropic.js';
import { createOpenAiClient } from './openAi.js';

export const PROVIDERS = {
  openAi: { label: 'OpenAI-compatible', address: 'https://api.openai.com/v1', create: createOpenAiClient },
  anthropic: { label: 'Anthropic', address: 'https://api.anthropic.com/v1', create: createAnthropicClient },
};

export const createModelClient = (setup) => PROVIDERS[setup.provider].create(setup);
