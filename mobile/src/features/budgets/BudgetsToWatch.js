import { budgetLevel, periodProgress } from '@household-budget/entities';
import { useNavigation } from '@react-navigation/native';
import { dotted } from '../../shared/format.js';
import { useDirectory } from '../../shared/store/hooks.js';
import { Card, Row } from '../../shared/ui/index.js';
import { useToday } from '../../shared/useToday.js';
import { budgetIcon, budgetTitle, describeDaysToGo, describeLeft, toneOf, warningOf } from './describe.js';
import { useBudgets } from './hooks.js';

const SHOWN = 3;

const shareLeft = ({ left, available }) => left / Math.max(1, available);

/** For Home: the budgets that are over or near their limit, worst first. */
export function BudgetsToWatch() {
  const navigation = useNavigation();
  const { find } = useDirectory();
  const today = useToday();
  const { data = [] } = useBudgets(today);
  const pressing = data
    .filter((each) => budgetLevel(each) !== 'fine')
    .sort((a, b) => shareLeft(a) - shareLeft(b));
  if (pressing.length === 0) return null;

  const label = pressing.length > SHOWN ? `See all ${pressing.length}` : 'See all';
  return (
    <Card
      icon="🎯"
      title="Budgets to watch"
      action={{ label, onPress: () => navigation.navigate('Budgets') }}
    >
      {pressing.slice(0, SHOWN).map((standing) => (
        <Row
          key={standing.budget.id}
          icon={budgetIcon(standing.budget, find)}
          title={budgetTitle(standing.budget)}
          subtitle={dotted(
            warningOf(standing),
            describeDaysToGo(periodProgress(standing, today).daysToGo),
            standing.onlyMine !== 0 && '🔒 With what only you see',
          )}
          value={describeLeft(standing.left, standing.budget.currency)}
          valueTone={toneOf(standing)}
          onPress={() => navigation.navigate('Budget', { id: standing.budget.id })}
        />
      ))}
    </Card>
  );
}
