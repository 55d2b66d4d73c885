import { countOf } from '@household-budget/entities';
import { ExportSheet } from '../../shared/export/index.js';
import { locale, today } from '../../shared/format.js';
import { shareText } from '../../shared/platform/share';
import { useDirectory, useStore } from '../../shared/store/hooks.js';
import { Notice, Row, Text, useToast } from '../../shared/ui/index.js';
import { requireWholeHistory } from '../sync/api.js';
import { isSharedLoan } from './changes.js';
import { statementDocument, statementText } from './statement.js';

/** Shares the statement of some of one person's `loans`. */
export function StatementSheet({ loans, history, onClose }) {
  const [store, { find }, toast] = [useStore(), useDirectory(), useToast()];
  const hidden = loans.filter((loan) => !isSharedLoan(loan, find));

  function write(writer) {
    requireWholeHistory(store);
    return writer({ loans, history }, { today: today(), locale });
  }

  async function sendText() {
    const way = await shareText(write(statementText));
    onClose();
    if (way === 'copied') toast('Statement copied');
  }

  return (
    <ExportSheet
      title="Share statement"
      formats={['pdf']}
      getDocument={() => write(statementDocument)}
      onClose={onClose}
    >
      <Text tone="muted">{`It holds the dates and amounts of ${loans.length > 1 ? 'all these loans' : 'this loan'}, and no account, note or photo.`}</Text>
      {hidden.length > 0 && hidden.length < loans.length && (
        <Notice icon="🔒">{`That includes ${countOf(hidden.length, 'loan')} that only you see.`}</Notice>
      )}
      <Row icon="💬" title="Short text" subtitle="To send as a message" chevron onPress={sendText} />
    </ExportSheet>
  );
}
