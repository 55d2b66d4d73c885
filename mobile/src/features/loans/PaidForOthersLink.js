import { isViewer } from '@household-budget/entities';
import { useDirectory } from '../../shared/store/hooks.js';
import { Button, Stack, useForm } from '../../shared/ui/index.js';
import { useHandoff } from '../entryForm/handoff.js';

/** Carries a new expense over to "I paid for others". It is absent while that would drop something. */
export function PaidForOthersLink({ entry }) {
  const { values, allowLeaving } = useForm();
  const { me } = useDirectory();
  const open = useHandoff('SharedBill');
  const { kind, splits, lineItems, isRefund, isGiving } = entry;
  if (isViewer(me)) return null;
  if (kind !== 'expense' || splits.length > 1 || lineItems.length > 0 || isRefund || isGiving) return null;

  function carryOver() {
    allowLeaving();
    open({ replace: true, expense: { ...entry, categoryId: values.categoryId, photo: values.photo } });
  }
  return (
    <Stack row>
      <Button variant="link" icon="🤝" label="I paid for others" onPress={carryOver} />
    </Stack>
  );
}
