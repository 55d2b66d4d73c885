import { householdTotals, isViewer, VISIBILITIES } from '@household-budget/entities';
import { describeAccount } from '../../features/accounts/describe.js';
import { FirstAccount } from '../../features/accounts/FirstAccount.js';
import { VISIBILITY_LEVELS } from '../../features/accounts/labels.js';
import { ConvertedTotal } from '../../features/rates/ConvertedTotal.js';
import { useDirectory } from '../../shared/store/hooks.js';
import { Button, Card, Disclosure, EmptyState, HeaderButton, Row, Screen } from '../../shared/ui/index.js';

export default function AccountsScreen({ navigation }) {
  const directory = useDirectory();
  const { me, accounts, household } = directory;
  const archived = accounts.filter((account) => account.archived);
  const totals = householdTotals(accounts, household.baseCurrency);

  const rowOf = (account) => (
    <Row
      key={account.id}
      {...describeAccount(account, directory)}
      onPress={() => navigation.navigate('Account', { id: account.id })}
    />
  );
  function cardOf(visibility) {
    const { icon, label } = VISIBILITY_LEVELS[visibility];
    const listed = accounts.filter((account) => account.visibility === visibility && !account.archived);
    if (listed.length === 0) return null;
    return (
      <Card key={visibility} icon={icon} title={label}>
        {listed.map(rowOf)}
      </Card>
    );
  }

  if (accounts.length === 0) {
    return (
      <Screen title="Accounts">
        {isViewer(me) ? <EmptyState icon="🏦" title="No accounts yet" /> : <FirstAccount />}
      </Screen>
    );
  }
  return (
    <Screen
      title="Accounts"
      headerRight={
        <HeaderButton label="See what others see" onPress={() => navigation.navigate('Preview')} />
      }
      footer={
        !isViewer(me) && <Button label="Add account" onPress={() => navigation.navigate('NewAccount')} />
      }
    >
      {VISIBILITIES.map(cardOf)}
      {archived.length > 0 && (
        <Disclosure label={`Archived (${archived.length})`}>
          <Card>{archived.map(rowOf)}</Card>
        </Disclosure>
      )}
      {totals.some(({ currency }) => currency !== household.baseCurrency) && (
        <Disclosure label={`Convert the total to ${household.baseCurrency}`}>
          <ConvertedTotal totals={totals} currency={household.baseCurrency} />
        </Disclosure>
      )}
    </Screen>
  );
}
