import { isViewer, priceOfItems } from '@household-budget/entities';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useFinish, useItems } from '../../features/shopping/hooks.js';
import { AddItemForm, ItemSheet } from '../../features/shopping/ItemForms.js';
import { ItemRow } from '../../features/shopping/ItemRow.js';
import { LIST_VISIBILITIES } from '../../features/shopping/labels.js';
import { money } from '../../shared/format.js';
import { useDirectory, useRecord } from '../../shared/store/hooks.js';
import { useDeleteAction } from '../../shared/store/useDelete.js';
import { Card, EmptyState, Found, Loaded, MainAndMore, Screen } from '../../shared/ui/index.js';

function ShoppingList({ list }) {
  const navigation = useNavigation();
  const mayWrite = !isViewer(useDirectory().me);
  const { query, toggle } = useItems(list.id);
  const finish = useFinish(list);
  const [edited, setEdited] = useState(null);
  const { id, name, currency } = list;
  const bought = query.data?.filter(({ checked }) => checked) ?? [];

  const actions = [
    { label: 'Edit', icon: '✏️', onPress: () => navigation.navigate('EditShoppingList', { id }) },
    useDeleteAction('shoppingList', list),
  ];
  const main = { label: 'Finish', disabled: bought.length === 0, onPress: () => finish(bought) };
  const footer = mayWrite && <MainAndMore title={name} main={main} actions={actions} />;
  const cardOf = (items) => (
    <Card
      icon={LIST_VISIBILITIES[list.visibility].icon}
      title={`${bought.length} of ${items.length} ticked`}
      value={money(priceOfItems(bought, currency), currency)}
    >
      {items.map((item) => (
        <ItemRow
          key={item.id}
          {...{ item, currency }}
          {...(mayWrite && { onToggle: toggle, onEdit: setEdited })}
        />
      ))}
    </Card>
  );

  return (
    <Screen title={name} footer={footer}>
      {mayWrite && <AddItemForm list={list} />}
      <Loaded query={query}>
        {(items) =>
          items.length > 0 ? cardOf(items) : <EmptyState icon="🛒" title="Nothing on this list" />
        }
      </Loaded>
      {edited && <ItemSheet item={edited} currency={currency} onClose={() => setEdited(null)} />}
    </Screen>
  );
}

export default function ShoppingListScreen({ route }) {
  return (
    <Found query={useRecord('shoppingList', route.params.id)} noun="list">
      {(list) => <ShoppingList list={list} />}
    </Found>
  );
}
