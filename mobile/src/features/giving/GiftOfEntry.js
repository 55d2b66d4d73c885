import { giftOf, isGift } from '@household-budget/entities';
import { useNavigation } from '@react-navigation/native';
import { dotted, money } from '../../shared/format.js';
import { useDirectory } from '../../shared/store/hooks.js';
import { Card, Row } from '../../shared/ui/index.js';
import { useGive } from './hooks.js';
import { IN_KIND } from './labels.js';

/** The giving details on an entry's screen. */
export function GiftOfEntry({ entry }) {
  const { find } = useDirectory();
  const [navigation, give] = [useNavigation(), useGive()];
  if (!isGift(entry, find)) return null;

  const gift = giftOf(entry, find);
  const again = give && !gift.isRefund && { label: 'Give again', onPress: () => give.again(gift) };
  return (
    <Card icon="💝" title="Giving" action={again}>
      <Row
        initial={gift.recipient}
        title={gift.recipient}
        subtitle={dotted(gift.deductible && 'Marked deductible', gift.inKind && IN_KIND)}
        value={money(gift.minor, gift.currency)}
        chevron
        onPress={() => navigation.push('Recipient', { id: gift.id })}
      />
      {!gift.isRefund && Boolean(gift.deductible || gift.receiptReceived || gift.reference) && (
        <Row
          icon="🧾"
          title={gift.receiptReceived ? 'Receipt received' : 'No receipt yet'}
          subtitle={gift.reference}
        />
      )}
    </Card>
  );
}
