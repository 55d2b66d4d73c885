import { askForOwner, canLock } from '../../shared/platform/screenLock';
import { Switch, useAction } from '../../shared/ui/index.js';
import { useLockPreference } from './hooks.js';

const HINT = canLock
  ? 'Asks for your fingerprint, face or PIN at start and on return. Notifications then carry no names or amounts.'
  : 'Needs the phone app. In a browser, sign out when you leave.';

export function LockSwitch() {
  const [isOn, setOn] = useLockPreference();
  const [toggle] = useAction(async () => {
    const answer = await askForOwner(`Turn the app lock ${isOn ? 'off' : 'on'}`);
    if (answer === 'refused') return;
    if (answer === 'noScreenLock' && !isOn)
      throw new Error('First set a screen lock in your phone’s settings.');
    await setOn(!isOn);
  });
  return <Switch label="App lock" hint={HINT} value={isOn} disabled={!canLock} onChange={toggle} />;
}
