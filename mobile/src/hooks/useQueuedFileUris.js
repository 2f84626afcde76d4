import { useQueries } from '@tanstack/react-query';
import { queryKeys } from '../constants/queryKeys';
import { getQueuedFileUri } from '../platform/uploadFiles';
import { MEMORY_ONLY } from '../services/queryClient';

const selectUris = (queries) => queries.map((query) => query.data);

/** The URIs of photos that are waiting to upload. Each is undefined until it is known. */
export const useQueuedFileUris = (fileNames) =>
  useQueries({
    queries: fileNames.map((fileName) => ({
      queryKey: [...queryKeys.queuedFile, fileName],
      queryFn: () => getQueuedFileUri(fileName),
      staleTime: 'static',
      ...MEMORY_ONLY,
    })),
    combine: selectUris,
  });
