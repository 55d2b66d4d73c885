import { isViewer } from '@household-budget/entities';
import { StyleSheet } from 'react-native';
import { FirstAccount } from '../../features/accounts/FirstAccount.js';
import { BudgetsToWatch } from '../../features/budgets/BudgetsToWatch.js';
import { DueSoon } from '../../features/due/DueSoon.js';
import { LatestEntries } from '../../features/entries/LatestEntries.js';
import { QuickAddBar } from '../../features/home/QuickAddBar.js';
import { TILES } from '../../features/home/sections.js';
import { TotalCard } from '../../features/home/TotalCard.js';
import { FormerHouseholdNotice } from '../../features/household/FormerHouseholdNotice.js';
import { SyncButton } from '../../features/sync/SyncButton.js';
import { UpdateNotice } from '../../features/updates/UpdateNotice.js';
import { useDirectory } from '../../shared/store/hooks.js';
import { HeaderButton, Notice, Screen, Stack, Tile, TileGrid } from '../../shared/ui/index.js';

export default function HomeScreen({ navigation }) {
  const { me, household, accounts, members } = useDirectory();
  const hasAccounts = accounts.length > 0;
  const mayRecord = !isViewer(me);

  const headerRight = (
    <Stack row wrap={false} gap="xs" style={styles.actions}>
      <SyncButton />
      <HeaderButton icon="settings" label="Settings" onPress={() => navigation.navigate('Settings')} />
    </Stack>
  );
  const invite = { label: 'Invite', onPress: () => navigation.navigate('Members') };

  return (
    <Screen
      title={household.name}
      headerRight={headerRight}
      footer={mayRecord && hasAccounts && <QuickAddBar />}
    >
      <FormerHouseholdNotice />
      {hasAccounts ? <TotalCard /> : mayRecord && <FirstAccount />}
      <TileGrid>
        {TILES.map(({ route, ...tile }) => (
          <Tile key={route} {...tile} onPress={() => navigation.navigate(route)} />
        ))}
      </TileGrid>
      {members.length === 1 && (
        <Notice icon="👋" action={invite}>
          Bring your family in, each on their own phone.
        </Notice>
      )}
      <UpdateNotice />
      <DueSoon />
      <BudgetsToWatch />
      {(hasAccounts || !mayRecord) && (
        <LatestEntries icon="🕘" title="Recent" empty="Nothing has been recorded yet." />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ actions: { flexShrink: 1 } });
