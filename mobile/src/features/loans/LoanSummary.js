import { toMinor } from '@household-budget/entities';
import { useDirectory } from '../../shared/store/hooks.js';
import { Card, Money, ProgressBar, Stack, Text } from '../../shared/ui/index.js';
import { memberName } from '../household/labels.js';
import { isSharedLoan } from './changes.js';
import { partyOf, progressLine } from './describe.js';
import { SIDES } from './labels.js';

function headingOf(loan, find) {
  const { owed, direction, counterparty } = loan;
  if (owed <= 0) return owed < 0 ? ['Settled, and overpaid by', 'warning'] : ['✓ Settled', 'muted'];
  const label = direction === 'lent' ? `${counterparty} still owes` : `${partyOf([loan], find).we} still owe`;
  return [label, SIDES[direction].tone];
}

export function LoanSummary({ loan, history }) {
  const { find } = useDirectory();
  const { owed, currency } = loan;
  const [label, tone] = headingOf(loan, find);
  const whose = memberName(loan.memberId, find);
  return (
    <Card>
      <Stack gap="xs" align="center">
        <Text tone="muted" align="center">
          {label}
        </Text>
        <Money variant="display" tone={tone} minor={Math.abs(owed)} currency={currency} />
        <ProgressBar label="Paid off" tone="positive" value={1 - owed / toMinor(loan.principal, currency)} />
        <Text variant="caption" tone="muted" align="center">
          {progressLine(loan, history)}
        </Text>
        <Text variant="caption" tone="muted" align="center">
          {isSharedLoan(loan, find) ? `👥 ${whose}’s loan, seen by everyone` : '🔒 Only you see this loan'}
        </Text>
      </Stack>
    </Card>
  );
}
