import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { day } from '../../shared/format.js';
import { Row } from '../../shared/ui/index.js';
import { useDirectoryFor } from '../loans/hooks.js';
import { describeEntry } from './describe.js';

/** Opens its entry. `dated` is for lists that have no heading per day. */
export const EntryRow = memo(function EntryRow({ entry, fromAccountId, dated, detail }) {
  const navigation = useNavigation();
  return (
    <Row
      {...describeEntry(entry, useDirectoryFor(entry), fromAccountId)}
      detail={detail ?? (dated && day(entry.date))}
      onPress={() => navigation.push('Entry', { id: entry.id })}
    />
  );
});
