import { formatRange } from '@household-budget/entities';
import { useNavigation } from '@react-navigation/native';
import { locale } from '../../shared/format.js';
import { usePermissions, useStoreAction } from '../../shared/store/hooks.js';
import { useDeleteAction } from '../../shared/store/useDelete.js';
import { useToast } from '../../shared/ui/index.js';
import { renewPledge } from './api.js';

/** `renew`, and `others` for an action sheet, as far as the reader may. */
export function usePledgeActions({ pledge, isRenewed }) {
  const [navigation, toast, deletion] = [useNavigation(), useToast(), useDeleteAction('pledge', pledge)];
  const saveRenewal = useStoreAction(renewPledge);
  const { id } = pledge;
  const { mayChange } = usePermissions('pledge', id);
  if (!mayChange) return { others: [] };

  async function renew() {
    const next = await saveRenewal(pledge);
    toast(`Renewed for ${formatRange(next.start, next.end, { locale })}`, {
      action: { label: 'Open', onPress: () => navigation.push('Pledge', { id: next.id }) },
    });
  }

  return {
    renew: !isRenewed && renew,
    others: [
      { label: 'Edit', icon: '✏️', onPress: () => navigation.navigate('EditPledge', { id }) },
      deletion,
    ],
  };
}
