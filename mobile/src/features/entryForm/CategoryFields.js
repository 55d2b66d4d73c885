import { apportion, fromMinor, LIMITS, toMinor } from '@household-budget/entities';
import { StyleSheet, View } from 'react-native';
import { money } from '../../shared/format.js';
import { useDirectory } from '../../shared/store/hooks.js';
import { size, space } from '../../shared/theme/index.js';
import {
  AmountField,
  amountText,
  Button,
  ChipsField,
  Field,
  PickerField,
  Stack,
  Text,
  useForm,
  useFormField,
} from '../../shared/ui/index.js';
import { likeliestCategoryOptions } from '../categories/labels.js';
import { blankSplit, unsplitOf } from './values.js';

function Remainder({ minor, currency }) {
  if (minor === 0) return <Text tone="positive">✓ The parts add up.</Text>;
  const words = minor > 0 ? 'left to split' : 'more than the amount';
  return (
    <Text tone={minor > 0 ? 'warning' : 'negative'}>{`${money(Math.abs(minor), currency)} ${words}`}</Text>
  );
}

function Splits({ entry, options }) {
  const { setValues } = useForm();
  const { value: splits, setValue, error } = useFormField('splits');
  const { currency } = entry;
  const remainder = unsplitOf(entry);
  const asText = (minor) => amountText(fromMinor(minor, currency));

  const typed = entry.splits.map(({ amount }) => toMinor(amount ?? '0', currency));
  const mayScale = Boolean(entry.amount) && remainder !== 0 && typed.every((minor) => minor > 0);

  function drop(index) {
    const kept = splits.filter((_, other) => other !== index);
    if (kept.length > 1) setValue(kept);
    else setValues((values) => ({ ...values, splits: [], categoryId: kept[0].categoryId }));
  }
  function shareBy(weights) {
    const parts = apportion(toMinor(entry.amount, currency), weights);
    setValue(splits.map((split, index) => ({ ...split, amount: asText(parts[index]) })));
  }
  function assignRest() {
    const blank = splits.findIndex(({ amount }) => !amount);
    const rest = { ...(splits[blank] ?? blankSplit()), amount: asText(remainder) };
    setValue(blank < 0 ? [...splits, rest] : splits.map((split, index) => (index === blank ? rest : split)));
  }

  return (
    <Field error={error}>
      {splits.map(({ id }, index) => (
        <Stack key={id} row wrap gap="sm" align="flex-start">
          <View style={styles.category}>
            <PickerField
              name={`splits.${index}.categoryId`}
              label={`Category ${index + 1}`}
              options={options}
              placeholder="None"
            />
          </View>
          <Stack row gap="sm" align="flex-start" style={styles.part}>
            <AmountField
              grow
              name={`splits.${index}.amount`}
              label={`Part ${index + 1}`}
              currency={currency}
              placeholder={amountText(entry.splits.find((part) => part.id === id)?.amount) || '0'}
            />
            <Button
              variant="link"
              icon="close"
              iconOnly
              label={`Remove part ${index + 1}`}
              onPress={() => drop(index)}
              style={styles.remove}
            />
          </Stack>
        </Stack>
      ))}
      <Remainder minor={remainder} currency={currency} />
      <Stack row wrap gap="lg">
        {splits.length < LIMITS.splits && (
          <Button variant="link" label="Add a part" onPress={() => setValue([...splits, blankSplit()])} />
        )}
        {entry.amount && (
          <Button variant="link" label="Split evenly" onPress={() => shareBy(splits.map(() => 1))} />
        )}
        {mayScale && <Button variant="link" label="Scale to fit" onPress={() => shareBy(typed)} />}
        {remainder > 0 && <Button variant="link" label="Use the rest" onPress={assignRest} />}
      </Stack>
    </Field>
  );
}

/** One category as chips, the most used first, or several with an amount each. */
export function CategoryFields({ entry, usedIds }) {
  const directory = useDirectory();
  const { values, setFieldValue } = useForm();
  const chosenIds = [values.categoryId, ...values.splits.map(({ categoryId }) => categoryId)];
  const options = likeliestCategoryOptions(directory, values.kind, chosenIds, usedIds);

  if (values.splits.length > 0) return <Splits entry={entry} options={options} />;
  const split = () => setFieldValue('splits', [blankSplit(values.categoryId), blankSplit()]);
  return (
    <ChipsField
      name="categoryId"
      label="Category"
      options={options}
      optional
      limit={5}
      action={{ label: 'Split', onPress: split }}
      onChange={() => setFieldValue('chosen.categoryId', true)}
    />
  );
}

const styles = StyleSheet.create({
  // On a narrow phone the two do not fit one line, so the category's name keeps its room.
  category: { flexBasis: 160, flexGrow: 1 },
  part: { flexBasis: 188, flexGrow: 1 },
  // Level with the boxes, beneath their labels.
  remove: { marginTop: space.xl, width: size.target },
});
