import { fromMinor, sum, toMinor } from '@household-budget/entities';
import { StyleSheet, View } from 'react-native';
import { money } from '../../shared/format.js';
import { newId } from '../../shared/store/changes.js';
import { AmountField, amountText, Button, Stack, Text, useForm } from '../../shared/ui/index.js';
import { sharesOf } from './changes.js';
import { PersonField } from './fields.js';

const MOST_PEOPLE = 50;

export const blankOther = () => ({ id: newId(), counterparty: '', share: '' });

function Outcome({ bill: { amount, currency, ownShare, others }, shares }) {
  const format = (minor) => money(minor, currency);
  if (shares) {
    const [own, ...theirs] = shares;
    return <Text tone="positive">{`✓ ${format(own)} is spending, and ${format(sum(theirs))} is lent.`}</Text>;
  }
  const typed = sum(
    [ownShare, ...others.map(({ share }) => share)].map((share) => toMinor(share ?? '0', currency)),
  );
  const gap = toMinor(amount, currency) - typed;
  return (
    <Text tone="negative">{`The shares are ${format(Math.abs(gap))} ${gap > 0 ? 'short of' : 'more than'} the bill.`}</Text>
  );
}

/** A share left blank shows its even part of the rest. */
export function ShareFields({ bill }) {
  const { values, setFieldValue } = useForm();
  const { others } = values;
  const { amount, currency } = bill;
  const shares = amount && sharesOf(bill);
  const shareProps = (index) => ({
    currency,
    grow: true,
    placeholder: shares ? amountText(fromMinor(shares[index], currency)) : 'Even',
  });
  const remove = (id) =>
    setFieldValue(
      'others',
      others.filter((other) => other.id !== id),
    );

  return (
    <Stack>
      {others.map(({ id }, index) => (
        <Stack key={id} row gap="sm" align="flex-start">
          <PersonField grow name={`others.${index}.counterparty`} label={`Person ${index + 1}`} />
          <AmountField
            name={`others.${index}.share`}
            label={`Share ${index + 1}`}
            action={
              others.length > 1 && {
                label: 'Remove',
                'aria-label': `Remove person ${index + 1}`,
                onPress: () => remove(id),
              }
            }
            {...shareProps(index + 1)}
          />
        </Stack>
      ))}
      <Stack row gap="sm" align="flex-end">
        <View style={styles.half}>
          <Button
            variant="secondary"
            label="Add a person"
            disabled={others.length >= MOST_PEOPLE}
            onPress={() => setFieldValue('others', [...others, blankOther()])}
          />
        </View>
        <AmountField name="ownShare" label="My share" {...shareProps(0)} />
      </Stack>
      {amount && <Outcome bill={bill} shares={shares} />}
    </Stack>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 } });
