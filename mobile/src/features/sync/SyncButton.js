import { useNavigation } from '@react-navigation/native';
import { HeaderButton } from '../../shared/ui/index.js';
import { useLacking, useOutbox, useSyncStatus } from './hooks.js';
import { summaryOf } from './summary.js';

export function SyncButton() {
  const navigation = useNavigation();
  const summary = summaryOf(useSyncStatus(), useOutbox(), useLacking().count);
  return <HeaderButton {...summary} onPress={() => navigation.navigate('Sync')} />;
}
