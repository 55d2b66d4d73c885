import { useState } from 'react';
import { useStoreAction } from '../../shared/store/hooks.js';
import { useDeleteAction } from '../../shared/store/useDelete.js';
import { MainAndMore, useToast } from '../../shared/ui/index.js';
import { LimitSheet } from './LimitSheet.js';
import { MoveSheet } from './MoveSheet.js';
import { setArchived } from './writes.js';

/** The footer of a budget's screen, for someone who manages it. */
export function BudgetActions({ standing, today }) {
  const toast = useToast();
  const archive = useStoreAction(setArchived);
  const [sheet, setSheet] = useState(null);
  const { budget, period, left } = standing;
  const close = () => setSheet(null);
  const nearestDay = [period.from, today, period.to].sort()[1];

  async function toggleArchived() {
    await archive(budget, !budget.archived);
    toast(budget.archived ? 'Back in use' : 'Archived. Its history is kept.');
  }

  const actions = [
    { label: 'Change the limit', icon: '🎚️', onPress: () => setSheet('limit') },
    { label: budget.archived ? 'Unarchive' : 'Archive', icon: '🗄️', onPress: toggleArchived },
    useDeleteAction('budget', budget),
  ];

  const move = {
    label: left < 0 ? 'Cover overspending' : 'Move money here',
    onPress: () => setSheet('move'),
  };

  return (
    <MainAndMore title={budget.name} main={move} actions={actions}>
      {sheet === 'limit' && <LimitSheet standing={standing} onClose={close} />}
      {sheet === 'move' && <MoveSheet standing={standing} day={nearestDay} onClose={close} />}
    </MainAndMore>
  );
}
