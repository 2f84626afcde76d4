import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

// Only the file name is stored, because iOS moves the documents directory on each app update.
const getQueueDirectory = () => new Directory(Paths.document, 'outbox');
const getQueuedFile = (fileName) => new File(getQueueDirectory(), fileName);

/** Returns what FormData needs to upload the file at `uri`. */
export const createFilePart = async ({ uri, name, type }) => ({ uri, name, type });

/** Copies a JPEG out of the cache directory, which the system may clear. Returns its file name. */
export async function saveQueuedFile(uri) {
  const fileName = `${randomUUID()}.jpg`;
  getQueueDirectory().create({ idempotent: true });
  await new File(uri).copy(getQueuedFile(fileName));
  return fileName;
}

export const getQueuedFileUri = async (fileName) => getQueuedFile(fileName).uri;

export async function createQueuedFilePart(fileName) {
  const file = getQueuedFile(fileName);
  if (!file.exists) {
    throw new Error(`Queued fileName=${fileName} does not exist`);
  }
  return createFilePart({ uri: file.uri, name: fileName, type: 'image/jpeg' });
}

export async function deleteQueuedFile(fileName) {
  const file = getQueuedFile(fileName);
  if (file.exists) {
    file.delete();
  }
}
