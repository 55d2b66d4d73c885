import { householdTotals } from '@household-budget/entities';
import { useNavigation } from '@react-navigation/native';
import { money } from '../../shared/format.js';
import { useDirectory } from '../../shared/store/hooks.js';
import { HeroCard, Stack, Text } from '../../shared/ui/index.js';
import { FreeToSpend } from '../pockets/FreeToSpend.js';

const SIDE_BY_SIDE = { row: true, wrap: true, align: 'center', justify: 'space-between' };

/** A line for each currency. They are never added together. */
export function TotalCard() {
  const navigation = useNavigation();
  const { accounts, household } = useDirectory();
  return (
    <HeroCard label="Household total" onPress={() => navigation.navigate('Accounts')}>
      {householdTotals(accounts, household.baseCurrency).map(({ currency, minor }, index) => (
        <Stack key={currency} gap="xs" {...(index > 0 && SIDE_BY_SIDE)}>
          <Text variant={index === 0 ? 'display' : 'heading'}>
            {money(minor, currency, { style: 'code' })}
          </Text>
          <FreeToSpend currency={currency} />
        </Stack>
      ))}
    </HeroCard>
  );
}
