import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

// Only the file name is stored, because iOS moves the documents directory on each app update.
const getQueueDirectory = () => new Directory(Paths.document, 'outbox');
const getQueuedFile = (fileName) => new File(getQueueDirectory(), fileName);

/** Returns what FormData needs to upload the file at `uri`. */
export const createFilePart = async ({ uri, name, type }) => ({ uri, name, type });

/** Moves a JPEG out of the cache directory, which the system may clear. Returns its file name. */
export async function saveQueuedFile(uri) {
  const fileName = `${randomUUID()}.jpg`;
  getQueueDirectory().create({ idempotent: true });
  await new File(uri).move(getQueuedFile(fileName));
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

function deleteFile(file) {
  if (file.exists) {
    file.delete();
  }
}

export const deleteQueuedFile = async (fileName) => deleteFile(getQueuedFile(fileName));

/** Deletes the copy that the picker made in the cache directory, not the user's original. */
export const deletePickedFile = (uri) => deleteFile(new File(uri));
