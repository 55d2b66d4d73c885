import { giftsWithin, missingReceipts, toMinor } from '@household-budget/entities';
import { useState } from 'react';
import { GiftList } from '../../features/giving/GiftList.js';
import { useGifts, useGivingRange, useReceiptThresholds } from '../../features/giving/hooks.js';
import { datesOf } from '../../features/giving/labels.js';
import { MissingReceiptRow } from '../../features/giving/MissingReceiptRow.js';
import { ThresholdSheet } from '../../features/giving/ThresholdSheet.js';
import { locale, money } from '../../shared/format.js';
import { useDirectory } from '../../shared/store/hooks.js';
import { EmptyState, Loaded, Notice, Screen } from '../../shared/ui/index.js';

export default function MissingReceiptsScreen({ route }) {
  const { baseCurrency } = useDirectory().household;
  const [range, query] = [useGivingRange(route.params), useGifts()];
  const [thresholds] = useReceiptThresholds();
  const [isSetting, setSetting] = useState(false);
  const currencies = [...new Set([baseCurrency, ...(query.data ?? []).map(({ currency }) => currency)])];
  const amounts = currencies.map((code) => money(toMinor(thresholds[code] ?? '0', code), code));
  const size = currencies.some((code) => thresholds[code])
    ? `above ${amounts.join(' or ')}`
    : 'of any amount';

  const header = (
    <Notice icon="🧾" action={{ label: 'Set amount', onPress: () => setSetting(true) }}>
      {`Deductible gifts ${size} with no receipt, ${datesOf(range, locale)}.`}
    </Notice>
  );
  return (
    <Screen title="Missing receipts" scroll={false}>
      <Loaded query={query}>
        {(gifts) => (
          <GiftList
            gifts={giftsWithin(missingReceipts(gifts, thresholds), range)}
            header={header}
            empty={<EmptyState icon="✅" title="No receipts are missing" />}
            RowComponent={MissingReceiptRow}
          />
        )}
      </Loaded>
      {isSetting && <ThresholdSheet currencies={currencies} onClose={() => setSetting(false)} />}
    </Screen>
  );
}
