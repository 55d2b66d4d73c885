import { useNavigation } from '@react-navigation/native';
import { useDirectory } from '../../shared/store/hooks.js';
import { Card, Row } from '../../shared/ui/index.js';
import { describeStep } from './describe.js';
import { FirstOf } from './FirstOf.js';

/** Steps, newest first. Each opens its entry, where it can be edited or deleted. */
export function HistoryCard({ history }) {
  const [directory, navigation] = [useDirectory(), useNavigation()];
  const hasSeveralLoans = history.some(({ loan }) => loan.id !== history[0].loan.id);
  return (
    <Card icon="🕘" title="History">
      <FirstOf items={[...history].reverse()} inView={3}>
        {(step) => (
          <Row
            key={step.entry.id}
            {...describeStep(step, directory, hasSeveralLoans)}
            onPress={() => navigation.push('Entry', { id: step.entry.id })}
          />
        )}
      </FirstOf>
    </Card>
  );
}
