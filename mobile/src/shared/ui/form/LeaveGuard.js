import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { askBeforeUnload } from '../../platform/unload';
import { useConfirm } from '../DialogProvider.js';

const QUESTION = {
  title: 'Discard your changes?',
  message: 'What you typed here has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  danger: true,
};

/** Asks before the screen closes while `active`, unless `mayLeave()` says that the form itself is leaving. */
export function LeaveGuard({ active, mayLeave }) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  usePreventRemove(active, async ({ data }) => {
    if (mayLeave() || (await confirm(QUESTION))) navigation.dispatch(data.action);
  });
  useEffect(() => (active ? askBeforeUnload() : undefined), [active]);
  return null;
}
