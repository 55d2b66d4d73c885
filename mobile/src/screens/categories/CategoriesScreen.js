import { isViewer, mayChange } from '@household-budget/entities';
import { categoryIcon, categoryLabel } from '../../features/categories/labels.js';
import { useDirectory } from '../../shared/store/hooks.js';
import { Button, Card, Disclosure, Row, Screen } from '../../shared/ui/index.js';

export default function CategoriesScreen({ navigation }) {
  const { me, categories, find } = useDirectory();
  const nested = categories
    .filter(({ parentId }) => !parentId)
    .flatMap((parent) => [parent, ...categories.filter(({ parentId }) => parentId === parent.id)]);
  const archived = nested.filter((category) => category.archived);
  const inUse = (kind) => nested.filter((category) => category.kind === kind && !category.archived);

  const rowOf = (category) => (
    <Row
      key={category.id}
      icon={categoryIcon(category, find)}
      title={categoryLabel(category, find)}
      subtitle={category.isGiving && 'Counts as giving'}
      {...(mayChange('category', category, me, find) && {
        chevron: true,
        onPress: () => navigation.navigate('EditCategory', { id: category.id }),
      })}
    />
  );

  return (
    <Screen
      title="Categories"
      footer={
        !isViewer(me) && <Button label="Add category" onPress={() => navigation.navigate('NewCategory')} />
      }
    >
      <Card icon="🧾" title="Spending">
        {inUse('expense').map(rowOf)}
      </Card>
      <Card icon="💰" title="Income">
        {inUse('income').map(rowOf)}
      </Card>
      {archived.length > 0 && (
        <Disclosure label={`Archived (${archived.length})`}>
          <Card>{archived.map(rowOf)}</Card>
        </Disclosure>
      )}
    </Screen>
  );
}
