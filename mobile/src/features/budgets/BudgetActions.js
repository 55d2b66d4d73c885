import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useStoreAction } from '../../shared/store/hooks.js';
import { useDelete } from '../../shared/store/useDelete.js';
import { Button, Stack, useActionSheet, useToast } from '../../shared/ui/index.js';
import { LimitSheet } from './LimitSheet.js';
import { MoveSheet } from './MoveSheet.js';
import { setArchived } from './writes.js';

/** The footer of a budget's screen, for someone who manages it. */
export function BudgetActions({ standing, today }) {
  const navigation = useNavigation();
  const [showActions, toast, deleteWithUndo] = [useActionSheet(), useToast(), useDelete()];
  const archive = useStoreAction(setArchived);
  const [sheet, setSheet] = useState(null);
  const { budget, period, left } = standing;
  const close = () => setSheet(null);
  const nearestDay = [period.from, today, period.to].sort()[1];

  async function toggleArchived() {
    await archive(budget, !budget.archived);
    toast(budget.archived ? 'Back in use' : 'Archived. Its history is kept.');
  }

  async function deleteBudget() {
    await deleteWithUndo(budget.name, [['budget', budget]]);
    navigation.goBack();
  }

  const actions = [
    { label: 'Change the limit', icon: '🎚️', onPress: () => setSheet('limit') },
    { label: budget.archived ? 'Unarchive' : 'Archive', icon: '🗄️', onPress: toggleArchived },
    { label: 'Delete', icon: '🗑️', danger: true, onPress: deleteBudget },
  ];

  return (
    <Stack row gap="sm">
      <Button variant="secondary" label="More" onPress={() => showActions({ title: budget.name, actions })} />
      <Button
        grow
        label={left < 0 ? 'Cover overspending' : 'Move money here'}
        onPress={() => setSheet('move')}
      />
      {sheet === 'limit' && <LimitSheet standing={standing} onClose={close} />}
      {sheet === 'move' && <MoveSheet standing={standing} day={nearestDay} onClose={close} />}
    </Stack>
  );
}
