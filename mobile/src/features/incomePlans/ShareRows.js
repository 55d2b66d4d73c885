import { useNavigation } from '@react-navigation/native';
import { money } from '../../shared/format.js';
import { Row } from '../../shared/ui/index.js';
import { describeTarget } from './labels.js';

const ROUTES = { pocket: 'Pocket', budget: 'Budget' };

/** What each pocket or budget gets of an income. With `linked`, a row leads there. */
export function ShareRows({ shares, currency, find, linked }) {
  const navigation = useNavigation();
  return shares.map((share, index) => (
    <Row
      key={index}
      {...describeTarget(share, find)}
      value={money(share.minor, currency)}
      onPress={linked && (() => navigation.push(ROUTES[share.targetType], { id: share.targetId }))}
    />
  ));
}
