import { usePermissions, useStoreAction } from '../../shared/store/hooks.js';
import { Button, useToast } from '../../shared/ui/index.js';
import { markReceiptReceived } from './api.js';
import { GiftRow } from './GiftList.js';

export function MissingReceiptRow({ gift }) {
  const [mark, toast] = [useStoreAction(markReceiptReceived), useToast()];
  const { mayChange } = usePermissions('entry', gift.id);
  async function received() {
    await mark(gift);
    toast(`Got the receipt from ${gift.recipient}`, {
      action: { label: 'Undo', onPress: () => mark(gift, false) },
    });
  }
  const label = `Got it: the receipt from ${gift.recipient}`;
  const tick = <Button variant="link" label="Got it" aria-label={label} onPress={received} />;
  return <GiftRow gift={gift} initial={null} trailing={mayChange && tick} />;
}
