import { Linking } from 'react-native';
import { areRemindersBlocked } from '../../shared/reminders/index.js';
import { Notice } from '../../shared/ui/index.js';
import { useObservable } from '../../shared/useObservable.js';

export function RemindersOffNotice() {
  if (!useObservable(areRemindersBlocked)) return null;
  return (
    <Notice icon="🔕" action={{ label: 'Open settings', onPress: () => Linking.openSettings() }}>
      Notifications are off, so this phone cannot remind you.
    </Notice>
  );
}
