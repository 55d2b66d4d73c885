import { forbidden, invalid, isId, Ledger, LIMITS, mayChange, viewOf } from '#entities';
import { inSnapshot } from '../db/queries.js';
import { notFound } from '../http/errors.js';
import { RecordStore } from '../sync/RecordStore.js';
import { checkHasHousehold, inHousehold } from '../sync/turns.js';
import { deletePhotos, IMAGE_TYPES, imageTypeOf, pathOf, readPhoto, savePhoto } from './photos.js';

const PATH = '/attachments/:entryId';

/** An entry that the reader does not get is answered just like one that does not exist. */
async function viewOfEntry(ledger, entryId, reader) {
  const id = entryId.toLowerCase();
  if (isId(id)) await ledger.load([id]);
  const view = ledger.row(id)?.type === 'entry' && viewOf(ledger.row(id), reader, ledger);
  if (!view) throw notFound('That entry was not found.');
  return view;
}

export async function attachmentRoutes(app) {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, bytes, done) => done(null, bytes));

  const setPhoto = ({ caller, params }, photo) =>
    inHousehold(app, caller, async (books, writer, { trx }) => {
      const { ledger, store } = books;
      const { id } = await viewOfEntry(ledger, params.entryId, writer);
      const row = ledger.row(id);
      if (!mayChange('entry', row.record, writer, ledger.find)) {
        throw forbidden('You are not allowed to change this entry.');
      }
      await (photo ? savePhoto(trx, store.keyOf(id), photo) : deletePhotos(trx, [store.keyOf(id)]));
      // `updatedAt` stays, or an edit made offline before the upload would lose to it.
      ledger.put({ ...row, record: { ...row.record, attachmentPath: photo && pathOf(id, photo.bytes) } });
      await books.save();
      return ledger.find(id).attachmentPath;
    });

  const upload = {
    schema: {
      summary: "Set an entry's photo",
      replies: { 204: 'Stored' },
      refusals: [403, 404, 409],
      consumes: IMAGE_TYPES,
    },
    bodyLimit: LIMITS.bytesPerPhoto,
  };
  app.put(PATH, upload, async (request, reply) => {
    const contentType = request.body && imageTypeOf(request.body);
    if (!contentType) throw invalid('photo', 'The photo must be a JPEG, PNG or WebP image.');
    const path = await setPhoto(request, { contentType, bytes: request.body });
    return reply.status(204).header('location', path).send();
  });

  app.delete(
    PATH,
    { schema: { summary: "Remove an entry's photo", replies: { 204: 'Done' }, refusals: [403, 404, 409] } },
    async (request, reply) => {
      await setPhoto(request, null);
      return reply.status(204).send();
    },
  );

  app.get(
    PATH,
    { schema: { summary: "An entry's photo", replies: { 200: 'Photo' }, refusals: [404, 409] } },
    async ({ caller, params }, reply) => {
      checkHasHousehold(caller);
      const { contentType, bytes } = await inSnapshot(app.db, async (trx) => {
        const store = new RecordStore(trx, caller.householdId);
        const view = await viewOfEntry(new Ledger(store), params.entryId, { id: caller.memberId });
        if (!view.attachmentPath) throw notFound('That entry has no photo.');
        return readPhoto(trx, store.keyOf(view.id));
      });
      return reply.type(contentType).send(bytes);
    },
  );
}
