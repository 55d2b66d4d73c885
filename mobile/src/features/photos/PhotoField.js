import { Button, Field, Stack, useForm, useFormField } from '../../shared/ui/index.js';
import { usePhoto } from './hooks.js';
import { Photo } from './Photo.js';
import { fromCamera, fromGallery, pickPhoto } from './pickPhoto.js';

const useIsGiven = (photo) => useForm().initialValues.photo === photo;

/** The photo that a form opened with, to stand above the fields that are checked against it. */
export function GivenPhoto() {
  const { photo } = useForm().values;
  return useIsGiven(photo) && Boolean(photo) && <Photo base64={photo} />;
}

/** Holds what `photoChange` takes. `entry` is the saved entry, if there is one. */
export function PhotoField({ entry }) {
  const { value, setValue, error } = useFormField('photo');
  const { data: saved } = usePhoto(entry);
  const shown = value === undefined ? saved : value;
  const isShownAbove = useIsGiven(shown);
  const hasSaved = Boolean(saved || entry?.attachmentPath);
  const hasPhoto = value === undefined ? hasSaved : Boolean(value);
  const removal = { label: 'Remove', onPress: () => setValue(hasSaved ? null : undefined) };

  const pickFrom = (source) => async () => {
    const photo = await pickPhoto(source);
    if (photo) setValue(photo);
  };

  return (
    <Field label="Photo" error={error} action={hasPhoto && removal}>
      {shown && !isShownAbove && <Photo base64={shown} />}
      <Stack row wrap gap="sm">
        <Button grow variant="secondary" icon="camera" label="Take photo" onPress={pickFrom(fromCamera)} />
        <Button grow variant="secondary" label="From gallery" onPress={pickFrom(fromGallery)} />
      </Stack>
    </Field>
  );
}
