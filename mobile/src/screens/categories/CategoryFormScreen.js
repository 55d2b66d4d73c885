import { foldText } from '@household-budget/entities';
import { useState } from 'react';
import { object, string } from 'yup';
import { IconField } from '../../features/categories/IconField.js';
import { categoryOption, offeredCategories } from '../../features/categories/labels.js';
import { newId, put } from '../../shared/store/changes.js';
import { useDirectory, useStore } from '../../shared/store/hooks.js';
import {
  ChipsField,
  FormScreen,
  Missing,
  Notice,
  SegmentedField,
  SwitchField,
  TextField,
} from '../../shared/ui/index.js';

const KINDS = [
  { value: 'expense', label: 'Spending' },
  { value: 'income', label: 'Income' },
];

const BLANK = { name: '', kind: 'expense', parentId: null, icon: null, isGiving: false, archived: false };

const isTwin = (a, b) =>
  a.id !== b.id &&
  a.kind === b.kind &&
  a.parentId === b.parentId &&
  foldText(a.name) === foldText(b.name ?? '');

const schemaOf = (categories) =>
  object({
    name: string()
      .trim()
      .required('Name the category.')
      .test('unique', 'There is a category with this name already.', (_name, { parent }) =>
        categories.every((other) => other.archived || parent.archived || !isTwin(other, parent)),
      ),
  });

export default function CategoryFormScreen({ navigation, route }) {
  const [store, directory] = [useStore(), useDirectory()];
  const { categories, household, find } = directory;
  const saved = categories.find(({ id }) => id === route.params?.id);
  const [initialValues] = useState(() => saved ?? { ...BLANK, id: newId() });
  if (route.params?.id && !saved) return <Missing noun="category" />;

  const isParent = categories.some(({ parentId }) => parentId === initialValues.id);
  const parentsFor = ({ id, kind, parentId }) =>
    offeredCategories(directory, kind, [parentId])
      .filter((category) => !category.parentId && category.id !== id)
      .map((category) => categoryOption(category, find));
  const resetForKind = (_kind, { setValues }) =>
    setValues((values) => ({ ...values, parentId: null, isGiving: false }));
  const submit = (values) =>
    store.save([put('category', values)], { label: `Category ${values.name}` }).then(navigation.goBack);

  return (
    <FormScreen
      title={saved ? 'Edit category' : 'New category'}
      initialValues={initialValues}
      saved={saved}
      valuesOf={(category) => category}
      schema={schemaOf(categories)}
      onSubmit={submit}
    >
      {({ values }) => (
        <>
          {!saved && (
            <SegmentedField name="kind" label="Kind" hideLabel options={KINDS} onChange={resetForKind} />
          )}
          <TextField name="name" label="Name" autoFocus={!saved} />
          <Notice icon="👥">{`Everyone in ${household.name} sees its categories. For something private, use a tag.`}</Notice>
          <IconField />
          {!isParent && (
            <ChipsField name="parentId" label="Inside" options={parentsFor(values)} optional limit={4} />
          )}
          {values.kind === 'expense' && <SwitchField name="isGiving" label="Counts as giving" />}
          {saved && (
            <SwitchField
              name="archived"
              label="Archived"
              hint="It keeps its history, and is no longer offered."
            />
          )}
        </>
      )}
    </FormScreen>
  );
}
