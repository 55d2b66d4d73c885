import { useNavigation } from '@react-navigation/native';
import { EmptyState } from '../../shared/ui/index.js';

export function FirstAccount() {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="🏦"
      title="Add your first account"
      message="Cash, a bank account or a card. You choose who sees each one."
      action={{ label: 'Add account', onPress: () => navigation.navigate('NewAccount') }}
    />
  );
}
