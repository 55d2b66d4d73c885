import { useNavigation } from '@react-navigation/native';
import { money } from '../../shared/format.js';
import { Card, Figure, Figures } from '../../shared/ui/index.js';
import { Shares } from './Shares.js';

function givingNote({ minor, givingMinor }, currency) {
  if (givingMinor === 0) return null;
  return givingMinor === minor ? '💝 Giving' : `💝 ${money(givingMinor, currency)} is giving`;
}

/** One currency's part of a report. Every figure opens its entries. */
export function Breakdown({ title, by, total }) {
  const navigation = useNavigation();
  const { currency, minor, givingMinor, filter, rows } = total;
  const opens = (entries) => () => navigation.push('Entries', entries);
  const shares = rows.map((row) => ({
    ...row,
    subtitle: givingNote(row, currency),
    onPress: opens(row.filter),
  }));

  return (
    <>
      <Figures>
        <Figure
          label={title}
          value={money(minor, currency, { style: 'code' })}
          tone="primary"
          onPress={opens(filter)}
        />
        {givingMinor !== 0 && (
          <Figure
            label="Of which giving"
            value={money(givingMinor, currency)}
            onPress={opens({ ...filter, givingOnly: true })}
          />
        )}
      </Figures>
      <Card>
        <Shares summary={`${title} in ${currency} by ${by}`} currency={currency} rows={shares} />
      </Card>
    </>
  );
}
