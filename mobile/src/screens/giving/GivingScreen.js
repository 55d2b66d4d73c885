import { useState } from 'react';
import { useGive, useGivingRange, useGivingYear, usePledges } from '../../features/giving/hooks.js';
import { StatementSheet } from '../../features/giving/StatementSheet.js';
import { YearPicker } from '../../features/giving/YearPicker.js';
import { YearSummary } from '../../features/giving/YearSummary.js';
import { Button, HeaderButton, Loaded, Screen } from '../../shared/ui/index.js';

export default function GivingScreen({ navigation, route }) {
  const range = useGivingRange(route.params);
  const [year, give] = [useGivingYear(range), useGive()];
  const queries = [year, usePledges({ range })];
  const [isExporting, setExporting] = useState(false);
  const gifts = year.data?.flatMap((total) => total.gifts) ?? [];
  const onRange = ({ from, to }) => navigation.setParams({ from, to });

  return (
    <Screen
      title="Giving"
      headerRight={gifts.length > 0 && <HeaderButton label="Export" onPress={() => setExporting(true)} />}
      footer={give && <Button label="Record a gift" onPress={() => give.record()} />}
    >
      <YearPicker range={range} onRange={onRange} />
      <Loaded query={queries}>
        {(totals, pledges) => <YearSummary {...{ totals, pledges, range, onRange }} />}
      </Loaded>
      {isExporting && <StatementSheet range={range} gifts={gifts} onClose={() => setExporting(false)} />}
    </Screen>
  );
}
