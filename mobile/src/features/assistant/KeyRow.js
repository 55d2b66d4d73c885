import { useNavigation } from '@react-navigation/native';
import { Row } from '../../shared/ui/index.js';
import { useModelSetup } from './hooks.js';

export function KeyRow() {
  const navigation = useNavigation();
  const [setup] = useModelSetup();
  return (
    <Row
      icon="💬"
      title="AI key"
      subtitle={setup?.model ?? 'Not set. The assistant is optional.'}
      chevron
      onPress={() => navigation.navigate('AiKey')}
    />
  );
}
