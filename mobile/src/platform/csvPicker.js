import { getDocumentAsync } from 'expo-document-picker';

// Android and Windows report several MIME types for a .csv file.
const CSV_MIME_TYPES = ['text/*', 'text/csv', 'application/csv', 'application/vnd.ms-excel'];

/** Resolves with `{ uri, name, size }`, or undefined when canceled. The content is not read. */
export async function pickCsvFile() {
  const { assets } = await getDocumentAsync({ type: CSV_MIME_TYPES, base64: false });
  return assets?.[0];
}
