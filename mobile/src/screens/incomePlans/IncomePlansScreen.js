import { amountToText, isViewer, mayChange, targetCurrencyOf, toMinor } from '@household-budget/entities';
import { useNavigation } from '@react-navigation/native';
import { accountLabel } from '../../features/accounts/labels.js';
import { usePlanning } from '../../features/incomePlans/hooks.js';
import { describeTarget } from '../../features/incomePlans/labels.js';
import { locale, money } from '../../shared/format.js';
import { useDirectory } from '../../shared/store/hooks.js';
import { Button, Card, EmptyState, Loaded, Row, Screen, Text } from '../../shared/ui/index.js';

function sizeOf(rule, find) {
  if (rule.type === 'percent') return `${amountToText(rule.value, locale)}%`;
  const currency = targetCurrencyOf(rule, find);
  return money(toMinor(rule.value, currency), currency);
}

function PlanCard({ plan, planning: { writer, find } }) {
  const navigation = useNavigation();
  const edit = { label: 'Edit', onPress: () => navigation.navigate('EditIncomePlan', { id: plan.id }) };
  return (
    <Card icon="💼" title={plan.name} action={mayChange('incomePlan', plan, writer, find) && edit}>
      <Text variant="caption" tone="muted">
        {plan.accountId
          ? `Income into ${accountLabel(find(plan.accountId))}`
          : '🔒 Any income that you record'}
      </Text>
      {plan.rules
        .filter(({ targetId }) => find(targetId))
        .map((rule, index) => (
          <Row key={index} {...describeTarget(rule, find)} value={sizeOf(rule, find)} />
        ))}
    </Card>
  );
}

export default function IncomePlansScreen({ navigation }) {
  const { me } = useDirectory();
  return (
    <Screen
      title="Income plans"
      footer={
        !isViewer(me) && <Button label="Add plan" onPress={() => navigation.navigate('NewIncomePlan')} />
      }
    >
      <Loaded query={usePlanning()}>
        {(planning) =>
          planning.plans.length > 0 ? (
            planning.plans.map((plan) => <PlanCard key={plan.id} plan={plan} planning={planning} />)
          ) : (
            <EmptyState
              icon="💼"
              title="No income plans yet"
              message="A plan sets part of each new income aside, into pockets or budgets."
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
