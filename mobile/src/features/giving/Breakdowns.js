import { countOf, formatMonth, monthsWithin } from '@household-budget/entities';
import { useNavigation } from '@react-navigation/native';
import { dotted, locale, money } from '../../shared/format.js';
import { useDirectory } from '../../shared/store/hooks.js';
import { BarChart } from '../../shared/ui/charts/index.js';
import { Card, Disclosure, Row, Text } from '../../shared/ui/index.js';
import { categoryIcon } from '../categories/labels.js';
import { memberName } from '../household/labels.js';
import { Shares } from '../reports/Shares.js';
import { kindName } from './labels.js';

// A year that starts in the middle of a month touches thirteen.
const MOST_BARS = 13;
const RECIPIENTS_SHOWN = 8;

export function describeGroup({ count, inKindMinor }, currency) {
  const inKind = inKindMinor !== 0 && `plus ${money(inKindMinor, currency)} in goods or payroll`;
  return dotted(countOf(count, 'gift'), inKind);
}

export function MonthsCard({ total: { currency, byMonth }, range }) {
  const navigation = useNavigation();
  const months = monthsWithin(range);
  if (months.length < 2) return null;

  const barOf = (month) => {
    const value = byMonth.find(({ key }) => month.from.startsWith(key))?.minor ?? 0;
    return {
      value,
      label: formatMonth(month.from, { locale, style: months.length > 6 ? 'narrow' : 'short' }),
      description: `${formatMonth(month.from, { locale })}: ${money(value, currency)}`,
      onPress: () => navigation.push('Gifts', { ...month, currency, only: 'money' }),
    };
  };
  const rowOf = ({ description, onPress }) => <Row key={description} title={description} onPress={onPress} />;
  const hasGifts = ({ from }) => byMonth.some(({ key }) => from.startsWith(key));
  return (
    <Card icon="🗓️" title="By month">
      {months.length <= MOST_BARS ? (
        <BarChart summary={`Money given in ${currency} by month`} bars={months.map(barOf)} />
      ) : (
        <Disclosure label="Show the months">{months.filter(hasGifts).map(barOf).map(rowOf)}</Disclosure>
      )}
    </Card>
  );
}

export function RecipientsCard({ total: { currency, byRecipient }, range, missing }) {
  const navigation = useNavigation();
  const rows = byRecipient.map((recipient) => {
    const { key, name, gifts, minor } = recipient;
    const lacking = missing.filter((gift) => gift.recipientKey === key && gift.currency === currency).length;
    const subtitle = (
      <>
        {gifts.some(({ isPrivate }) => isPrivate) && '🔒 '}
        {describeGroup(recipient, currency)}
        {lacking > 0 && (
          <Text variant="caption" tone="warning">{` · ${countOf(lacking, 'receipt')} missing`}</Text>
        )}
      </>
    );
    const open = () => navigation.push('Recipient', { id: gifts[0].id, ...range });
    return (
      <Row
        key={key}
        initial={name}
        title={name}
        subtitle={subtitle}
        value={money(minor, currency)}
        onPress={open}
      />
    );
  });
  const rest = rows.slice(RECIPIENTS_SHOWN);
  return (
    <Card icon="💝" title="Recipients">
      {rows.slice(0, RECIPIENTS_SHOWN)}
      {rest.length > 0 && <Disclosure label={`${rest.length} more`}>{rest}</Disclosure>}
    </Card>
  );
}

export function KindsAndGivers({ total: { currency, byKind, byGiver }, range }) {
  const navigation = useNavigation();
  const { find, members } = useDirectory();
  const rowOf = (group, narrowing) => ({
    id: group.key,
    minor: group.minor,
    subtitle: describeGroup(group, currency),
    onPress: () => navigation.push('Gifts', { ...range, currency, ...narrowing }),
  });
  const kinds = byKind.map((group) => ({
    ...rowOf(group, { kindId: group.key }),
    title: kindName(group.key, find),
    icon: find(group.key) ? categoryIcon(find(group.key), find) : '💝',
  }));
  const givers = byGiver.map((group) => ({
    ...rowOf(group, { memberId: group.key }),
    title: memberName(group.key, find),
  }));
  return (
    <>
      <Card icon="🏷️" title="By kind">
        <Shares summary={`Money given in ${currency} by kind`} currency={currency} rows={kinds} />
      </Card>
      {members.length > 1 && (
        <Card icon="👥" title="By giver">
          <Shares summary={`Money given in ${currency} by giver`} currency={currency} rows={givers} />
        </Card>
      )}
    </>
  );
}
