import { owedOn, worthOn } from '@household-budget/entities';
import { money } from '../../shared/format.js';
import { useDirectory } from '../../shared/store/hooks.js';
import { Card, Notice, Row } from '../../shared/ui/index.js';
import { describeAudience } from '../privacy/audience.js';
import { isSharedLoan, mixesAudiences } from './changes.js';
import { loanLabel } from './describe.js';

function afterwards({ loan, entry }) {
  const owed = owedOn(loan) - worthOn(loan, entry);
  if (owed === 0) return 'settles it';
  return `${money(Math.abs(owed), loan.currency)} ${owed > 0 ? 'left' : 'too much'}`;
}

function Audience({ part: { loan, entry }, prefix }) {
  const directory = useDirectory();
  const find = (id) => (id === loan.id ? loan : directory.find(id));
  const { icon, text } = describeAudience(entry, { ...directory, find }, 'will see');
  return <Notice icon={icon}>{prefix + text}</Notice>;
}

/** How one Save falls on several loans, and who will see what. `caution` is for when that differs by loan. */
export function PartsCard({ parts, caution }) {
  const { find } = useDirectory();
  if (parts.length === 0) return null;
  const isMixed = mixesAudiences(parts, find);
  const [shared, hidden] = [true, false].map((is) => parts.find(({ loan }) => isSharedLoan(loan, find) === is));
  return (
    <>
      <Card icon="🧮" title="Oldest first">
        {parts.map((part) => (
          <Row
            key={part.loan.id}
            title={loanLabel(part.loan, find)}
            subtitle={part.loan.notes}
            value={money(worthOn(part.loan, part.entry), part.loan.currency)}
            detail={afterwards(part)}
          />
        ))}
      </Card>
      {shared && <Audience part={shared} prefix={isMixed ? 'The part on shared loans: ' : ''} />}
      {hidden && <Audience part={hidden} prefix={isMixed ? 'The part on your own loans: ' : ''} />}
      {isMixed && Boolean(caution) && (
        <Notice tone="warning" icon="⚠️">
          {caution}
        </Notice>
      )}
    </>
  );
}
