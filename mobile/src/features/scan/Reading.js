import { countOf, toMinor } from '@household-budget/entities';
import { StyleSheet, View } from 'react-native';
import { day, money } from '../../shared/format.js';
import { Card, Loading, Notice, Stack, Text, useRoom } from '../../shared/ui/index.js';
import { Photo } from '../photos/Photo.js';

const factsOf = ({ amount, currency, date, shop, lineItems }) => [
  ['Total', amount && money(toMinor(amount, currency), currency)],
  ['Date', date && day(date)],
  ['Shop', shop],
  ['Items', lineItems?.length > 0 && countOf(lineItems.length, 'item')],
];

function Verdict({ entry, error }) {
  if (error)
    return <Notice tone="negative">{`${error.message} You can still type it in beside the photo.`}</Notice>;
  if (entry.amount || entry.date || entry.shop)
    return <Notice icon="👀">Check these against the photo. You can correct them in the form.</Notice>;
  return (
    <Notice tone="warning" icon="🔍">
      Nothing could be read. Try again flat and in good light, or type it in beside the photo.
    </Notice>
  );
}

/** The photo beside what was read from it. */
export function Reading({ photo, entry, error }) {
  const part = useRoom().isCramped ? styles.whole : styles.half;
  return (
    <>
      <Stack row align="flex-start">
        <View style={part}>
          <Photo base64={photo} />
        </View>
        <Card style={part}>
          {entry ? (
            factsOf(entry).map(([label, value]) => (
              <View key={label}>
                <Text variant="caption" tone="muted">
                  {label}
                </Text>
                <Text variant={value ? 'strong' : 'body'} tone={value ? undefined : 'muted'}>
                  {value || 'Not found'}
                </Text>
              </View>
            ))
          ) : (
            <>
              <Loading />
              <Text tone="muted" align="center">
                Reading…
              </Text>
            </>
          )}
        </Card>
      </Stack>
      {entry && <Verdict entry={entry} error={error} />}
    </>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 }, whole: { width: '100%' } });
