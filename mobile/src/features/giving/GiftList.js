import { useNavigation } from '@react-navigation/native';
import { FlatList, StyleSheet } from 'react-native';
import { day, dotted, money } from '../../shared/format.js';
import { useDirectory } from '../../shared/store/hooks.js';
import { space } from '../../shared/theme/index.js';
import { Row } from '../../shared/ui/index.js';
import { memberName } from '../household/labels.js';
import { IN_KIND, kindsOf } from './labels.js';

/** Shows only the giving part of its entry, and opens the entry. */
export function GiftRow({ gift, ...props }) {
  const navigation = useNavigation();
  const { find, members } = useDirectory();
  const facts = dotted(
    gift.isRefund && 'Refund',
    kindsOf(gift, find),
    gift.inKind && IN_KIND,
    members.length > 1 && memberName(gift.memberId, find),
    gift.isPrivate && '🔒 Only you',
  );
  return (
    <Row
      initial={gift.recipient}
      title={gift.recipient}
      subtitle={facts}
      value={money(gift.minor, gift.currency)}
      valueTone={gift.inKind ? 'muted' : undefined}
      detail={day(gift.date)}
      onPress={() => navigation.push('Entry', { id: gift.id })}
      {...props}
    />
  );
}

/** Fills a `Screen` that does not scroll. */
export function GiftList({ gifts, header, empty, RowComponent = GiftRow }) {
  return (
    <FlatList
      data={gifts}
      renderItem={({ item }) => <RowComponent gift={item} />}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={empty}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({ list: { paddingBottom: space.xl }, header: { paddingBottom: space.md } });
