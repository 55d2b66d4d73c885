import { act, fireEvent, screen } from '@testing-library/react-native';
import { openDatabaseAsync } from 'expo-sqlite';
import Toast from 'react-native-simple-toast';
import { BarChart, DonutChart, LineChart } from '../src/shared/ui/charts/index.js';
import { Button, Loaded, Money, ProgressBar, Screen, useToast } from '../src/shared/ui/index.js';
import { renderScreen, tap } from './render.js';

const show = (content) => renderScreen(() => <Screen>{content}</Screen>);

beforeEach(() => jest.useFakeTimers());

test('a button ignores taps while it works, and shows why it failed', async () => {
  let fail;
  const work = jest.fn(() => new Promise((_resolve, reject) => (fail = reject)));
  show(<Button label="Pay" onPress={work} />);
  await tap('Pay');
  await tap('Pay');
  await act(async () => fail(new Error('The account is closed.')));
  expect(work).toHaveBeenCalledTimes(1);
  expect(screen.getByText('The account is closed.')).toBeOnTheScreen();
});

test('plain news goes to the system toast, and Undo to the bar', async () => {
  const undo = jest.fn();
  renderScreen(function Subject() {
    const toast = useToast();
    return (
      <Screen>
        <Button label="Copy" onPress={() => toast('Copied')} />
        <Button
          label="Delete"
          onPress={() => toast('Deleted', { action: { label: 'Undo', onPress: undo } })}
        />
      </Screen>
    );
  });
  await tap('Copy');
  expect(Toast.show).toHaveBeenCalledWith('Copied', Toast.SHORT);
  await tap('Delete');
  await tap('Undo');
  expect(undo).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Deleted')).toBeNull();
});

test('a failed query offers Retry instead of a figure', async () => {
  const query = { isError: true, data: 0, error: new Error('No database.'), refetch: jest.fn() };
  show(<Loaded query={query}>{(minor) => <Money minor={minor} currency="USD" />}</Loaded>);
  expect(screen.queryByText('$0.00')).toBeNull();
  await tap('Retry');
  expect(query.refetch).toHaveBeenCalledTimes(1);
});

test('charts draw with a summary, even when empty, and bars can be tapped', async () => {
  const open = jest.fn();
  show(
    <>
      <BarChart summary="Bars" bars={[{ label: 'J', value: 0, description: 'January', onPress: open }]} />
      <BarChart summary="No bars" bars={[]} />
      <LineChart summary="Line" lines={[{ values: [1, -3] }]} limit={{ value: 5, label: '$5' }} />
      <LineChart summary="No line" lines={[{ values: [] }]} />
      <DonutChart summary="Donut" values={[]} />
      <ProgressBar value={1.4} hatched={0.2} marker={0.5} />
    </>,
  );
  for (const name of ['Bars', 'No bars', 'Line', 'No line', 'Donut']) {
    fireEvent(screen.getByRole('img', { name }), 'layout', { nativeEvent: { layout: { width: 300 } } });
  }
  await tap('January');
  expect(open).toHaveBeenCalledTimes(1);
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 100 });
});

test('the stand-in for expo-sqlite runs real SQL', async () => {
  const database = await openDatabaseAsync('test');
  await database.execAsync('create table notes (size)');
  await database.runAsync('insert into notes values (?), (?)', [3, true]);
  expect(await database.getAllAsync('select sum(size) / ? as share from notes', 3)).toEqual([{ share: 1 }]);
});
