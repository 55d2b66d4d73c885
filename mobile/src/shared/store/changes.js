export { v4 as newId } from 'uuid';

/** The change that stores a whole record, new or edited. */
export const put = (type, record) => ({ type, record });

export const remove = (type, { id }) => ({ type, record: { id, deleted: true } });
