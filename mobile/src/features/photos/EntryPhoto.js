import { Card, Loaded } from '../../shared/ui/index.js';
import { usePhoto } from './hooks.js';
import { Photo } from './Photo.js';

export function EntryPhoto({ entry }) {
  const query = usePhoto(entry);
  if (query.data === null || (query.isPending && !entry.attachmentPath)) return null;
  return (
    <Card icon="📎" title="Photo">
      <Loaded query={query}>{(base64) => <Photo base64={base64} />}</Loaded>
    </Card>
  );
}
