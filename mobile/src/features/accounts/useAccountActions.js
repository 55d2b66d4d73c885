import { mayChange, mayRecordOn } from '@household-budget/entities';
import { useNavigation } from '@react-navigation/native';
import { useDirectory, useStoreAction } from '../../shared/store/hooks.js';
import { useToast } from '../../shared/ui/index.js';
import { setArchived } from './api.js';

/** What the reader may do with an open account, for an action sheet. */
export function useAccountActions(account, { onCorrect }) {
  const navigation = useNavigation();
  const toast = useToast();
  const { me, find } = useDirectory();
  const archive = useStoreAction(setArchived);
  const mayManage = mayChange('account', account, me, find);

  async function toggleArchived() {
    await archive(account, !account.archived);
    toast(account.archived ? 'Back in use' : 'Archived. Its balance still counts.');
  }

  return [
    mayManage && {
      label: 'Edit',
      icon: '✏️',
      onPress: () => navigation.navigate('EditAccount', { id: account.id }),
    },
    {
      label: 'Search its entries',
      icon: '🔍',
      onPress: () => navigation.push('Entries', { accountIds: [account.id] }),
    },
    mayRecordOn(account, me) && { label: 'Correct the balance', icon: '⚖️', onPress: onCorrect },
    mayManage && { label: account.archived ? 'Unarchive' : 'Archive', icon: '🗄️', onPress: toggleArchived },
  ];
}
