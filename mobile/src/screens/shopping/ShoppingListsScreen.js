import { isViewer, priceOfItems } from '@household-budget/entities';
import { useShoppingLists } from '../../features/shopping/hooks.js';
import { LIST_VISIBILITIES } from '../../features/shopping/labels.js';
import { money } from '../../shared/format.js';
import { useDirectory } from '../../shared/store/hooks.js';
import { Button, Card, EmptyState, Loaded, Row, Screen } from '../../shared/ui/index.js';

export default function ShoppingListsScreen({ navigation }) {
  const { me } = useDirectory();

  function rowOf({ id, name, visibility, currency, items }) {
    const { icon, label } = LIST_VISIBILITIES[visibility];
    const ticked = items.filter(({ checked }) => checked).length;
    const total = priceOfItems(items, currency);
    return (
      <Row
        key={id}
        icon={icon}
        title={name}
        subtitle={`${label} · ${items.length > 0 ? `${ticked} of ${items.length} ticked` : 'Empty'}`}
        value={total > 0 ? money(total, currency) : null}
        chevron
        onPress={() => navigation.navigate('ShoppingList', { id })}
      />
    );
  }

  return (
    <Screen
      title="Shopping lists"
      footer={
        !isViewer(me) && <Button label="Add list" onPress={() => navigation.navigate('NewShoppingList')} />
      }
    >
      <Loaded query={useShoppingLists()}>
        {(lists) =>
          lists.length > 0 ? (
            <Card>{lists.map(rowOf)}</Card>
          ) : (
            <EmptyState
              icon="🛒"
              title="No lists yet"
              message="Tick things off in the shop, then record them as one expense."
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
