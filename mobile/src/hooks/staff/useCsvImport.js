import { useState } from 'react';
import { ApiError } from '../../api/ApiError';
import { importCsvFile } from '../../api/staff';
import { CSV_LIMIT_MB } from '../../constants/importFormats';
import { pickCsvFile } from '../../platform/csvPicker';
import { createFilePart } from '../../platform/uploadFiles';
import { showErrorToast } from '../../services/toasts';
import { useOnlineMutation } from '../useOnlineMutation';

const CSV_LIMIT_BYTES = CSV_LIMIT_MB * 1024 * 1024;

async function previewFile(importType, { uri, name, size }) {
  if (size > CSV_LIMIT_BYTES) {
    throw new ApiError({
      statusCode: 413,
      message: `File size=${size} exceeds ${CSV_LIMIT_BYTES} bytes`,
      reason: `This file is larger than ${CSV_LIMIT_MB} MB. Split it and import each part.`,
    });
  }
  const filePart = await createFilePart({ uri, name, type: 'text/csv' });
  return { filePart, result: await importCsvFile(importType, filePart, { dryRun: true }) };
}

/** Picks a file, previews it and imports it. Only the server parses the file. */
export function useCsvImport(importType) {
  const [fileName, setFileName] = useState(null);
  const preview = useOnlineMutation((file) => previewFile(importType, file), {
    onError: undefined,
    onSettled: undefined,
  });
  const commit = useOnlineMutation((filePart) => importCsvFile(importType, filePart));

  async function selectFile() {
    const file = await pickCsvFile().catch(showErrorToast);
    if (file) {
      setFileName(file.name);
      commit.reset();
      preview.mutate(file);
    }
  }

  return {
    fileName,
    result: commit.data ?? preview.data?.result,
    error: commit.error ?? preview.error,
    isPreviewing: preview.isPending,
    isImporting: commit.isPending,
    selectFile,
    importFile: () => commit.mutate(preview.data.filePart),
  };
}
