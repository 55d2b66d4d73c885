import { GiftList } from '../../features/giving/GiftList.js';
import { useGive, usePledge } from '../../features/giving/hooks.js';
import { PledgeFigures } from '../../features/giving/PledgeFigures.js';
import { usePledgeActions } from '../../features/giving/usePledgeActions.js';
import { Button, EmptyState, Found, HeaderButton, Screen, useActionSheet } from '../../shared/ui/index.js';

function Pledge({ progress }) {
  const { name, currency, recipient, categoryIds } = progress.pledge;
  const [give, showActions] = [useGive(), useActionSheet()];
  const { renew, others } = usePledgeActions(progress);
  const record = () => give.record({ currency, categoryId: categoryIds[0], giving: { recipient } });

  const more = <HeaderButton label="More" onPress={() => showActions({ title: name, actions: others })} />;
  const footer = give && (
    <>
      {renew && <Button variant="secondary" label="Renew for next year" onPress={renew} />}
      <Button label="Record a gift" onPress={record} />
    </>
  );
  return (
    <Screen title={name} scroll={false} headerRight={others.length > 0 && more} footer={footer}>
      <GiftList
        gifts={progress.gifts}
        header={<PledgeFigures progress={progress} />}
        empty={<EmptyState icon="💝" title="No gifts toward it yet" />}
      />
    </Screen>
  );
}

export default function PledgeScreen({ route }) {
  return (
    <Found query={usePledge(route.params.id)} noun="pledge">
      {(progress) => <Pledge progress={progress} />}
    </Found>
  );
}
