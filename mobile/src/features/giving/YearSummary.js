import {
  countOf,
  daysBetween,
  giftsWithin,
  isGivingYear,
  missingReceipts,
  stepGivingYear,
} from '@household-budget/entities';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { today } from '../../shared/format.js';
import { useDirectory } from '../../shared/store/hooks.js';
import { Card, Chips, EmptyState, Gradually, Loaded, Notice, Row } from '../../shared/ui/index.js';
import { KindsAndGivers, MonthsCard, RecipientsCard } from './Breakdowns.js';
import { useGifts, useRangeName, useReceiptThresholds } from './hooks.js';
import { PledgeCard } from './PledgeCard.js';
import { YearsCard } from './YearsCard.js';
import { YearTotal } from './YearTotal.js';

// Early in a year, most people come for the one that just ended.
const EARLY_DAYS = 60;

function LastYearNotice({ range, allGifts, onRange }) {
  const { givingYearStart } = useDirectory().household;
  const nameOf = useRangeName();
  const last = stepGivingYear(range, -1, givingYearStart);
  const age = daysBetween(range.from, today());
  const isEarly = isGivingYear(range, givingYearStart) && age >= 0 && age < EARLY_DAYS;
  if (!isEarly || giftsWithin(allGifts, last).length === 0) return null;
  return (
    <Notice icon="🎉" action={{ label: `See ${nameOf(last)}`, onPress: () => onRange(last) }}>
      Last year’s summary is ready.
    </Notice>
  );
}

export function YearSummary({ totals, pledges, range, onRange }) {
  const [navigation, nameOf] = [useNavigation(), useRangeName()];
  // Every year's gifts take longer to read, so this year's figures do not wait for them.
  const history = useGifts();
  const allGifts = history.data ?? [];
  const [thresholds] = useReceiptThresholds();
  const [currency, setCurrency] = useState(null);
  const total = totals.find((each) => each.currency === currency) ?? totals[0];
  const missing = giftsWithin(missingReceipts(allGifts, thresholds), range);

  return (
    <>
      <LastYearNotice {...{ range, allGifts, onRange }} />
      {total ? (
        <YearTotal {...{ total, range, onRange }} others={totals.filter((each) => each !== total)} />
      ) : (
        <EmptyState
          icon="💝"
          title={`No gifts in ${nameOf(range)}`}
          message="Gifts, and any expense marked as giving, add up here."
        />
      )}
      {totals.length > 1 && (
        <Chips
          label="Currency"
          options={totals.map((each) => ({ value: each.currency, label: each.currency }))}
          value={total.currency}
          onChange={setCurrency}
        />
      )}
      {pledges.map((progress) => (
        <PledgeCard key={progress.pledge.id} progress={progress} />
      ))}
      <Gradually first={0}>
        {total && (
          <>
            <MonthsCard {...{ total, range }} />
            <RecipientsCard {...{ total, range, missing }} />
            <KindsAndGivers {...{ total, range }} />
          </>
        )}
        <Card>
          <Row
            icon="🧾"
            title="Missing receipts"
            subtitle={
              missing.length > 0
                ? `${countOf(missing.length, 'receipt')} to ask for`
                : 'Deductible gifts that have none'
            }
            subtitleTone={missing.length > 0 ? 'warning' : undefined}
            chevron
            onPress={() => navigation.push('MissingReceipts', range)}
          />
          <Row
            icon="🎯"
            title="Pledges"
            subtitle="An amount, or a share of income"
            chevron
            onPress={() => navigation.push('Pledges')}
          />
          <Row
            icon="🏷️"
            title="Kinds of giving"
            subtitle="Add categories such as tithe or zakat"
            chevron
            onPress={() => navigation.push('Categories')}
          />
        </Card>
        <Loaded query={history}>{(gifts) => <YearsCard gifts={gifts} onRange={onRange} />}</Loaded>
      </Gradually>
    </>
  );
}
