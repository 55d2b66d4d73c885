import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { day } from '../../shared/format.js';
import { useDirectory } from '../../shared/store/hooks.js';
import { Row } from '../../shared/ui/index.js';
import { describeEntry } from './describe.js';

/** Opens its entry. `dated` is for lists that have no heading per day. */
export const EntryRow = memo(function EntryRow({ entry, fromAccountId, dated, detail }) {
  const navigation = useNavigation();
  return (
    <Row
      {...describeEntry(entry, useDirectory(), fromAccountId)}
      detail={detail ?? (dated && day(entry.date))}
      onPress={() => navigation.push('Entry', { id: entry.id })}
    />
  );
});
