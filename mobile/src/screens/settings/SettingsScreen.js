import { isManager, isViewer } from '@household-budget/entities';
import { useSignOut } from '../../features/auth/hooks.js';
import { ExportEverything } from '../../features/reports/ExportEverything.js';
import { DeviceSettings } from '../../features/settings/DeviceSettings.js';
import { useSessionState } from '../../shared/auth/SessionProvider.js';
import { useDirectory } from '../../shared/store/hooks.js';
import { Button, Card, Row, Screen, Text } from '../../shared/ui/index.js';

export default function SettingsScreen({ navigation }) {
  const { me, household, activeMembers } = useDirectory();
  const { user, address } = useSessionState();
  const signOut = useSignOut();
  const leadsTo = (route) => ({ chevron: true, onPress: () => navigation.navigate(route) });

  return (
    <Screen title="Settings">
      <Card icon="🏡" title={household.name}>
        <Row
          icon="💱"
          title="Name and default currency"
          value={household.baseCurrency}
          {...(isManager(me) && leadsTo('EditHousehold'))}
        />
        <Row icon="👥" title="Members" value={String(activeMembers.length)} {...leadsTo('Members')} />
        {isViewer(me) && (
          <Row
            icon="🔒"
            title="Keep an only-me account"
            subtitle="For your own use"
            {...leadsTo('NewAccount')}
          />
        )}
        {activeMembers.length === 1 && (
          <Row icon="✉️" title="Join another household" {...leadsTo('JoinAnother')} />
        )}
        <Row
          icon="🚪"
          title={me.role === 'owner' ? 'Delete household' : 'Leave household'}
          {...leadsTo('Leave')}
        />
      </Card>
      <DeviceSettings />
      <ExportEverything />
      <Card icon="🙂" title={me.displayName}>
        <Text variant="caption" tone="muted">{`${user?.email} · ${address}`}</Text>
        <Row
          icon="🔑"
          title={user?.hasPassword ? 'Change password' : 'Set a password'}
          {...leadsTo('Password')}
        />
        <Row icon="🗑️" title="Delete my sign-in" {...leadsTo('DeleteSignIn')} />
      </Card>
      <Button variant="secondary" label="Sign out" onPress={signOut} />
    </Screen>
  );
}
