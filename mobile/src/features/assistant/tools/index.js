import { isViewer } from '@household-budget/entities';
import { findEntries, sumEntries } from './entries.js';
import { proposeEntry } from './propose.js';
import { getBalances, getBudgets, getDue, getGiving, getLoans } from './standings.js';

const READING = [getBalances, sumEntries, findEntries, getBudgets, getLoans, getGiving, getDue];

const withoutBlanks = (_key, value) => (value === null || value === false ? undefined : value);

/** What a model may ask of a `view`. None of it writes: `proposals` gathers the entries that it suggests. */
export function createToolbox(view) {
  const tools = isViewer(view.directory.me) ? READING : [...READING, proposeEntry];
  const proposals = [];

  async function run({ id, name, input }) {
    try {
      const tool = tools.find((candidate) => candidate.name === name);
      if (!tool) throw new Error('There is no such tool.');
      if (!input || typeof input !== 'object') throw new Error('The arguments must be a JSON object.');
      return {
        id,
        content: JSON.stringify(await tool.run(view, input, proposals), withoutBlanks),
        isError: false,
      };
    } catch (error) {
      return { id, content: `Error: ${error.message}`, isError: true };
    }
  }

  const declarations = tools.map(({ name, description, input, required = [] }) => ({
    name,
    description,
    parameters: { type: 'object', properties: input, required },
  }));
  return { declarations, run, proposals };
}
