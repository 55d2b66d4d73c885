import { sharesOfRows } from '@household-budget/entities';
import { useNavigation } from '@react-navigation/native';
import { Card, Notice } from '../../shared/ui/index.js';
import { useAllocations } from './hooks.js';
import { ShareRows } from './ShareRows.js';

/** On a saved income's screen: what was set aside from it. */
export function IncomeAllocations({ income: { id, currency } }) {
  const { data } = useAllocations(id);
  const shares = sharesOfRows(data?.rows ?? [], currency);
  if (shares.length === 0) return null;
  return (
    <Card title="Set aside">
      <ShareRows linked shares={shares} currency={currency} find={data.find} />
    </Card>
  );
}

export function IncomeOfTransfer({ transfer }) {
  const navigation = useNavigation();
  const open = {
    label: 'Open the income',
    onPress: () => navigation.replace('Entry', { id: transfer.entryId }),
  };
  return (
    <Notice icon="💼" action={open}>
      This was set aside from an income, and changes with it.
    </Notice>
  );
}
