import { owedOn, worthOn } from '@household-budget/entities';
import { money } from '../../shared/format.js';
import { useDirectory } from '../../shared/store/hooks.js';
import { Card, Notice, Row } from '../../shared/ui/index.js';
import { AudienceNotice } from '../privacy/AudienceNotice.js';
import { isSharedLoan, mixesAudiences } from './changes.js';
import { loanLabel } from './describe.js';

function afterwards({ loan, entry }) {
  const owed = owedOn(loan) - worthOn(loan, entry);
  if (owed === 0) return 'settles it';
  return `${money(Math.abs(owed), loan.currency)} ${owed > 0 ? 'left' : 'too much'}`;
}

/** How one Save falls on several loans, and who will see what. */
export function PartsCard({ parts }) {
  const { find } = useDirectory();
  if (parts.length === 0) return null;
  const isMixed = mixesAudiences(parts, find);
  const [shared, hidden] = [true, false].map((is) =>
    parts.find(({ loan }) => isSharedLoan(loan, find) === is),
  );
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
      {shared && <AudienceNotice {...shared} prefix={isMixed ? 'The part on shared loans: ' : ''} />}
      {hidden && <AudienceNotice {...hidden} prefix={isMixed ? 'The part on your own loans: ' : ''} />}
    </>
  );
}

/** A warning that shows while `parts` fall on both shared and hidden loans. */
export function MixedCaution({ parts, children }) {
  const { find } = useDirectory();
  if (!mixesAudiences(parts, find)) return null;
  return (
    <Notice tone="warning" icon="⚠️">
      {children}
    </Notice>
  );
}
