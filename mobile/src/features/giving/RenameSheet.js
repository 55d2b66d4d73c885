import { countOf, foldText, LIMITS } from '@household-budget/entities';
import { object, string } from 'yup';
import { useStoreAction } from '../../shared/store/hooks.js';
import { Form, FormError, Sheet, SubmitButton, TextField, useToast } from '../../shared/ui/index.js';
import { isKnownToAll, useRecipients } from './hooks.js';
import { renameRecipient } from './rename.js';

const SCHEMA = object({
  name: string().trim().required('Enter a name.').max(LIMITS.nameLength, 'Enter a shorter name.'),
});

function outcomeOf({ renamedIds, left }) {
  const kept = [
    left.gifts > 0 && countOf(left.gifts, 'gift'),
    left.plans > 0 && countOf(left.plans, 'pledge or planned gift', 'pledges or planned gifts'),
  ].filter(Boolean);
  const done = `Renamed ${countOf(renamedIds.length, 'gift')}.`;
  return kept.length > 0 ? `${done} Left alone: ${kept.join(' and ')} that you may not edit.` : done;
}

/** Renames the recipient of `gift`. `onRenamed` gets the id of a gift that has the new name. */
export function RenameSheet({ gift, onRenamed, onClose }) {
  const [rename, toast] = [useStoreAction(renameRecipient), useToast()];
  const recipients = useRecipients();
  const others = recipients.filter(({ key }) => key !== gift.recipientKey);
  const isShared = recipients.some((each) => each.key === gift.recipientKey && isKnownToAll(each));
  const offered = isShared ? others.filter(isKnownToAll) : others;
  const namesakeOf = (name) => others.find(({ key }) => key === foldText(name));

  async function submit({ name }) {
    const outcome = await rename(gift.recipientKey, namesakeOf(name)?.name ?? name.trim());
    onClose();
    if (outcome.renamedIds.length > 0) onRenamed(outcome.renamedIds[0]);
    toast(outcomeOf(outcome), { action: { label: 'Undo', onPress: outcome.undo } });
  }

  return (
    <Sheet title={`Rename ${gift.recipient}`} onClose={onClose}>
      <Form initialValues={{ name: '' }} schema={SCHEMA} confirmLeave={false} onSubmit={submit}>
        {({ values }) => (
          <>
            <TextField
              name="name"
              label="New name"
              hint="Another recipient’s name merges the two. Pledges and planned gifts follow, and whoever sees any of them will see the name."
              suggestions={offered.map(({ name }) => name)}
              submitOnEnter
            />
            <FormError />
            <SubmitButton label={namesakeOf(values.name) ? 'Merge' : 'Rename'} />
          </>
        )}
      </Form>
    </Sheet>
  );
}
