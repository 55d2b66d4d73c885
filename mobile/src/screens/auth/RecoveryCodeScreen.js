import { useEntrance } from '../../features/auth/hooks.js';
import { Button, CodeCard, EmptyState, Screen } from '../../shared/ui/index.js';

export default function RecoveryCodeScreen({ code }) {
  const { dismissRecoveryCode } = useEntrance();
  return (
    <Screen footer={<Button label="I have kept it" onPress={dismissRecoveryCode} />}>
      <EmptyState
        icon="🔑"
        title="Keep your recovery code"
        message="If you forget your password, this is the only way back in. Nobody can reset it for you, not even your household’s owner. It is shown once."
      />
      <CodeCard label="Recovery code" code={code} />
    </Screen>
  );
}
