export const deleteTempFile = (uri) => URL.revokeObjectURL(uri);
