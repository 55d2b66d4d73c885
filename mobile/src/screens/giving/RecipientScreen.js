import { giftsWithin, givingYearOf } from '@household-budget/entities';
import { useState } from 'react';
import { GiftList } from '../../features/giving/GiftList.js';
import { GivingFigures } from '../../features/giving/GivingFigures.js';
import { useGifts, useGive, useGivingRange, useRangeName } from '../../features/giving/hooks.js';
import { RenameSheet } from '../../features/giving/RenameSheet.js';
import { YearsCard } from '../../features/giving/YearsCard.js';
import { useDirectory } from '../../shared/store/hooks.js';
import { Button, Found, Missing, Screen, Stack, Text } from '../../shared/ui/index.js';

function Recipient({ gifts, params, setParams }) {
  const { givingYearStart } = useDirectory().household;
  const [give, nameOf] = [useGive(), useRangeName()];
  const [isRenaming, setRenaming] = useState(false);
  const latest = gifts.find(({ isRefund }) => !isRefund) ?? gifts[0];
  const { date } = gifts.find(({ id }) => id === params.id) ?? latest;
  const range = useGivingRange({ ...givingYearOf(date, givingYearStart), ...params });

  const header = (
    <Stack>
      <GivingFigures gifts={gifts} label="Given in all" />
      <YearsCard gifts={gifts} onRange={setParams} />
      <Text
        variant="heading"
        role="heading"
        aria-level={2}
        aria-live="polite"
      >{`Gifts in ${nameOf(range)}`}</Text>
    </Stack>
  );
  const footer = give && (
    <Stack row gap="sm">
      <Button variant="secondary" label="Rename or merge" onPress={() => setRenaming(true)} />
      <Button grow label="Give again" onPress={() => give.again(latest)} />
    </Stack>
  );
  return (
    <Screen title={gifts[0].recipient} scroll={false} footer={footer}>
      <GiftList gifts={giftsWithin(gifts, range)} header={header} empty={<Text tone="muted">None.</Text>} />
      {isRenaming && (
        <RenameSheet gift={latest} onRenamed={(id) => setParams({ id })} onClose={() => setRenaming(false)} />
      )}
    </Screen>
  );
}

/** `id` is that of any gift to the recipient. */
export default function RecipientScreen({ navigation, route: { params } }) {
  return (
    <Found query={useGifts({ recipientOf: params.id })} noun="recipient">
      {(gifts) =>
        gifts.length > 0 ? (
          <Recipient gifts={gifts} params={params} setParams={navigation.setParams} />
        ) : (
          <Missing noun="recipient" />
        )
      }
    </Found>
  );
}
