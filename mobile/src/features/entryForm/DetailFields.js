import { isGift } from '@household-budget/entities';
import { useDirectory } from '../../shared/store/hooks.js';
import {
  Chip,
  ChipsField,
  Disclosure,
  Stack,
  SwitchField,
  TextField,
  useForm,
} from '../../shared/ui/index.js';
import { WHO } from '../entries/describe.js';
import { GivingSwitch } from '../giving/GivingFields.js';
import { offeredMembers } from '../household/labels.js';
import { PhotoField } from '../photos/PhotoField.js';
import { ItemFields } from './ItemFields.js';

const TAGS_OFFERED = 6;

function TagsField({ chosen, known }) {
  const { setFieldValue } = useForm();
  const offered = known.filter((tag) => !chosen.includes(tag)).slice(0, TAGS_OFFERED);
  return (
    <Stack gap="sm">
      <TextField name="tags" label="Tags" placeholder="holiday, school" autoCapitalize="none" />
      <Stack row wrap gap="sm">
        {offered.map((tag) => (
          <Chip
            key={tag}
            label={`#${tag}`}
            onPress={() => setFieldValue('tags', [...chosen, tag].join(', '))}
          />
        ))}
      </Stack>
    </Stack>
  );
}

/** What most entries do without. It starts open when there is something in it. */
export function DetailFields({ entry, saved, knownTags }) {
  const { members, find } = useDirectory();
  const { values } = useForm();
  const { kind } = entry;
  const people = offeredMembers(members, entry.memberId);
  const asksWho = people.length > 1 && find(entry.accountId)?.visibility === 'shared';
  const who = isGift(entry, find) ? 'Who gave' : WHO[kind];
  const topics = [
    asksWho && who,
    asksWho ? 'notes' : 'Notes',
    'tags',
    kind !== 'transfer' && 'items',
    'photo',
  ];
  const isInUse = [values.notes, values.tags, values.lineItems.length, values.photo, entry.isRefund].some(
    Boolean,
  );

  return (
    <Disclosure
      label={topics.filter(Boolean).join(', ')}
      initiallyOpen={isInUse || Boolean(saved?.attachmentPath)}
    >
      {asksWho && <ChipsField name="memberId" label={who} options={people} />}
      <TextField name="notes" label="Notes" multiline />
      <TagsField chosen={entry.tags} known={knownTags} />
      {kind !== 'transfer' && <ItemFields currency={entry.currency} />}
      <PhotoField entry={saved} />
      {kind === 'expense' && (
        <SwitchField name="isRefund" label="This is a refund" hint="The money came back." />
      )}
      <GivingSwitch entry={entry} />
    </Disclosure>
  );
}
