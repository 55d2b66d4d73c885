import { householdTotals } from '@household-budget/entities';
import { useNavigation } from '@react-navigation/native';
import { money } from '../../shared/format.js';
import { useDirectory } from '../../shared/store/hooks.js';
import { HeroCard, Text } from '../../shared/ui/index.js';

/** A line for each currency. They are never added together. */
export function TotalCard() {
  const navigation = useNavigation();
  const { accounts, household } = useDirectory();
  return (
    <HeroCard label="Household total" onPress={() => navigation.navigate('Accounts')}>
      {householdTotals(accounts, household.baseCurrency).map(({ currency, minor }, index) => (
        <Text key={currency} variant={index === 0 ? 'display' : 'heading'}>
          {money(minor, currency, { style: 'code' })}
        </Text>
      ))}
    </HeroCard>
  );
}
