import { useSignOut } from '../../features/auth/hooks.js';
import { Button, Card, EmptyState, Row, Screen } from '../../shared/ui/index.js';

export default function WelcomeScreen({ navigation }) {
  const signOut = useSignOut();
  return (
    <Screen title="Welcome" footer={<Button variant="link" label="Sign out" onPress={signOut} />}>
      <EmptyState
        icon="🏡"
        title="Start a household, or join one"
        message="One person creates it and invites the others."
      />
      <Card>
        <Row
          icon="✨"
          title="Create household"
          subtitle="You will be its owner"
          chevron
          onPress={() => navigation.navigate('CreateHousehold')}
        />
        <Row
          icon="✉️"
          title="Join with code"
          subtitle="Someone has invited you"
          chevron
          onPress={() => navigation.navigate('Join')}
        />
      </Card>
    </Screen>
  );
}
