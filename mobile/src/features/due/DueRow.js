import { useLinkTo } from '@react-navigation/native';
import { useDirectory } from '../../shared/store/hooks.js';
import { Row } from '../../shared/ui/index.js';
import { useToday } from '../../shared/useToday.js';
import { describeDue } from './describe.js';

export function DueRow({ item, ...props }) {
  const linkTo = useLinkTo();
  return (
    <Row {...describeDue(item, useDirectory(), useToday())} onPress={() => linkTo(item.path)} {...props} />
  );
}
