import { useNavigation } from '@react-navigation/native';
import { HeaderButton } from '../../shared/ui/index.js';
import { useOutbox, useSyncStatus } from './hooks.js';
import { summaryOf } from './summary.js';

export function SyncButton() {
  const navigation = useNavigation();
  const summary = summaryOf(useSyncStatus(), useOutbox());
  return <HeaderButton {...summary} onPress={() => navigation.navigate('Sync')} />;
}
