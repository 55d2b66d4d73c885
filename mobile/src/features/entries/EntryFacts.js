import { amountToText, localDayOf, multiply, toMinor } from '@household-budget/entities';
import { useNavigation } from '@react-navigation/native';
import { day, locale, money, plainDay } from '../../shared/format.js';
import { useDirectory } from '../../shared/store/hooks.js';
import { Card, Row, Text } from '../../shared/ui/index.js';
import { accountIcon, accountLabel } from '../accounts/labels.js';
import { categoryIcon, categoryLabel } from '../categories/labels.js';
import { WHO } from './describe.js';

function rateLine({ rate, rateSource, rateDate, currency }) {
  const source =
    rateSource === 'reference'
      ? `reference rate${rateDate ? ` of ${day(rateDate, { relative: false })}` : ''}`
      : 'set by hand';
  return `${amountToText(rate, locale)} per ${currency}, ${source}`;
}

export function EntryAccounts({ entry }) {
  const { find } = useDirectory();
  const navigation = useNavigation();
  const [source, target, member] = [entry.accountId, entry.toAccountId, entry.memberId].map(find);
  const accountRow = (account, subtitle, value) => (
    <Row
      icon={accountIcon(account)}
      title={accountLabel(account)}
      {...{ subtitle, value }}
      chevron
      onPress={() => navigation.push('Account', { id: account.id })}
    />
  );
  const received =
    target && entry.toAmount && money(toMinor(entry.toAmount, target.currency), target.currency);
  return (
    <Card>
      {source && accountRow(source, entry.kind === 'transfer' ? 'From' : 'Account')}
      {target && accountRow(target, 'To', received)}
      {entry.rate && <Row icon="💱" title="Rate" subtitle={rateLine(entry)} />}
      {member && (
        <Row
          initial={member.displayName}
          title={member.displayName}
          subtitle={WHO[entry.kind] ?? 'Who dealt with it'}
        />
      )}
    </Card>
  );
}

export function EntryParts({ entry: { splits = [], lineItems = [], currency } }) {
  const { find } = useDirectory();
  const format = (amount, qty = '1') => money(multiply(toMinor(amount, currency), qty), currency);
  return (
    <>
      {splits.length > 0 && (
        <Card>
          {splits.map(({ categoryId, amount }, index) => {
            const category = find(categoryId);
            const about = category
              ? { icon: categoryIcon(category, find), title: categoryLabel(category, find) }
              : { icon: '🧾', title: 'No category' };
            return <Row key={index} {...about} value={format(amount)} />;
          })}
        </Card>
      )}
      {lineItems.length > 0 && (
        <Card icon="🛍️" title="Items">
          {lineItems.map(({ name, qty, price }, index) => (
            <Row
              key={index}
              title={name}
              subtitle={qty !== '1' && `${amountToText(qty, locale)} × ${format(price)}`}
              value={format(price, qty)}
            />
          ))}
        </Card>
      )}
    </>
  );
}

export function EntryNotes({ entry: { notes, tags = [] } }) {
  if (!notes && tags.length === 0) return null;
  return (
    <Card icon="📝" title="Notes">
      {notes && <Text selectable>{notes}</Text>}
      {tags.length > 0 && <Text tone="primary">{tags.map((tag) => `#${tag}`).join('  ')}</Text>}
    </Card>
  );
}

export function EntryAuthors({ entry: { createdBy, updatedBy, updatedAt } }) {
  const { find } = useDirectory();
  if (!updatedAt) return null;
  const nameOf = (id) => find(id)?.displayName ?? 'a former member';
  const when = plainDay(localDayOf(new Date(updatedAt)));
  const editor = updatedBy === createdBy ? '' : ` by ${nameOf(updatedBy)}`;
  return (
    <Text variant="caption" tone="muted" align="center">
      {`Recorded by ${nameOf(createdBy)} · Last saved${editor} on ${when}`}
    </Text>
  );
}
