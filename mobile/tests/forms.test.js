import { invalid } from '@household-budget/entities';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { object, string } from 'yup';
import {
  AmountField,
  amountSchema,
  CurrencyField,
  DateField,
  Disclosure,
  FormScreen,
  readAmount,
  SelectField,
  TextField,
} from '../src/shared/ui/index.js';
import { renderScreen, tap, type } from './render.js';

const schema = object({
  amount: amountSchema((values) => values.currency),
  notes: string().max(5, 'Keep the note short.'),
});

function renderForm(onSubmit, initialValues) {
  return renderScreen(({ navigation }) => (
    <FormScreen
      initialValues={{
        amount: '',
        currency: 'USD',
        date: '2026-03-04',
        notes: '',
        repeat: 1,
        ...initialValues,
      }}
      schema={schema}
      onSubmit={(values) => onSubmit(values, navigation)}
    >
      {({ values }) => (
        <>
          <AmountField currency={values.currency} />
          <CurrencyField />
          <DateField name="date" label="Date" />
          <SelectField name="repeat" label="Repeat" options={[{ value: 1, label: 'Monthly' }]} />
          <Disclosure label="More">
            <TextField name="notes" label="Notes" />
          </Disclosure>
        </>
      )}
    </FormScreen>
  ));
}

beforeEach(() => jest.useFakeTimers());

test('a double tap saves once, whether the save is slow or instant', async () => {
  let finish;
  const save = jest.fn(() => new Promise((resolve) => (finish = resolve)));
  renderForm(save);
  await type('Amount', '12,50');
  await tap('Save');
  await tap('Save');
  await act(async () => finish());
  await tap('Save');
  expect(save).toHaveBeenCalledTimes(1);
  expect(readAmount(save.mock.calls[0][0].amount, 'USD')).toBe('12.50');
});

test('a missing or zero amount is refused until it is corrected', async () => {
  const save = jest.fn();
  renderForm(save);
  await tap('Save');
  expect(screen.getByText('Enter an amount.')).toBeOnTheScreen();
  await type('Amount', '0');
  expect(screen.getByText('Enter an amount other than zero.')).toBeOnTheScreen();
  await type('Amount', '4');
  expect(screen.queryByRole('alert')).toBeNull();
  expect(save).not.toHaveBeenCalled();
});

test('the keys beside an amount build a sum and show its result', async () => {
  renderForm(jest.fn());
  await type('Amount', '4');
  await tap('Times');
  await type('Amount', `${screen.getByLabelText('Amount').props.value}2.5`);
  expect(screen.getByText('= $10.00')).toBeOnTheScreen();
});

test.each([
  ['a field on screen', invalid('amount', 'Too much.')],
  ['a folded field', invalid('notes', 'Too much.')],
  ['no field', new Error('Too much.')],
])('a refusal about %s shows once, keeps the text and allows a retry', async (_name, error) => {
  const save = jest.fn().mockRejectedValueOnce(error);
  renderForm(save);
  await type('Amount', '7');
  await tap('Save');
  expect(screen.getByText('Too much.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('7');
  await tap('Save');
  expect(save).toHaveBeenCalledTimes(2);
  expect(screen.queryByText('Too much.')).toBeNull();
});

test('a broken rule in a folded field is still shown', async () => {
  renderForm(jest.fn(), { amount: '1', notes: 'Far too long' });
  await tap('Save');
  expect(screen.getByText('Keep the note short.')).toBeOnTheScreen();
});

test('leaving with unsaved changes asks first', async () => {
  const navigation = renderForm(jest.fn());
  await type('Amount', '7');
  await act(async () => navigation.goBack());
  await tap('Keep editing');
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('7');
  await act(async () => navigation.goBack());
  await tap('Discard');
  expect(navigation.getCurrentRoute().name).toBe('Home');
});

test('leaving as part of a save does not ask', async () => {
  const navigation = renderForm(async (_values, { goBack }) => goBack());
  await type('Amount', '7');
  await tap('Save');
  expect(navigation.getCurrentRoute().name).toBe('Home');
});

test('a currency is found by name and a day is taken from the system calendar', async () => {
  const save = jest.fn();
  renderForm(save, { amount: '5' });
  await tap(/^Currency/);
  await type('Search', 'zloty');
  await tap(/PLN/, 'radio');

  await tap('Date');
  const calendar =
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open.mock.lastCall[0]
      : screen.getByTestId('calendar').props;
  await act(async () => calendar.onValueChange({}, new Date(2026, 2, 9, 23, 30)));
  if (Platform.OS === 'ios') await tap('Done');

  await tap('Save');
  expect(save.mock.calls[0][0]).toMatchObject({ currency: 'PLN', date: '2026-03-09' });
});
