import { Directory, File, Paths } from 'expo-file-system';

const folder = () => new Directory(Paths.cache, 'exports');

/** Exports are not encrypted, so none should stay on the phone longer than it must. */
export function removeExportedFiles() {
  const exports = folder();
  if (exports.exists) exports.delete();
}

/** A place for the next export. The last one goes only now: the app it went to may read it late. */
export function nextExportFile(name) {
  removeExportedFiles();
  folder().create({ intermediates: true });
  return new File(folder(), name);
}
