// Queued files live in Cache Storage, because a blob URL does not survive a reload.
import { randomUUID } from 'expo-crypto';

const openQueueCache = () => caches.open('pinekey-outbox');
const getCacheKey = (fileName) => `/outbox/${fileName}`;

async function readQueuedBlob(fileName) {
  const cache = await openQueueCache();
  const response = await cache.match(getCacheKey(fileName));
  if (!response) {
    throw new Error(`Queued fileName=${fileName} does not exist`);
  }
  return response.blob();
}

export async function createFilePart({ uri, name, type }) {
  const response = await fetch(uri);
  return new File([await response.blob()], name, { type });
}

export async function saveQueuedFile(uri) {
  const fileName = `${randomUUID()}.jpg`;
  const [cache, response] = await Promise.all([openQueueCache(), fetch(uri)]);
  await cache.put(getCacheKey(fileName), new Response(await response.blob()));
  return fileName;
}

export const getQueuedFileUri = async (fileName) =>
  URL.createObjectURL(await readQueuedBlob(fileName));

export const createQueuedFilePart = async (fileName) =>
  new File([await readQueuedBlob(fileName)], fileName, { type: 'image/jpeg' });

export async function deleteQueuedFile(fileName) {
  const cache = await openQueueCache();
  await cache.delete(getCacheKey(fileName));
}

export const deletePickedFile = (uri) => URL.revokeObjectURL(uri);
