/** A ModelClient that gives `replies` in turn: each a text, or a list of `[tool, input]` calls. `asked` keeps what it was sent. */
export function cannedModel(...replies) {
  const asked = [];
  return {
    asked,
    listModels: async () => ['canned'],
    async ask(messages, briefing) {
      const reply = replies[asked.length];
      asked.push({ messages: [...messages], ...briefing });
      if (typeof reply === 'string') return { role: 'assistant', text: reply, calls: [] };
      const calls = reply.map(([name, input = {}], index) => ({ id: `call-${index}`, name, input }));
      return { role: 'assistant', text: '', calls };
    },
  };
}
