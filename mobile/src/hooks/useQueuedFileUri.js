import { useQuery } from '@tanstack/react-query';
import { getQueuedFileUri } from '../platform/uploadFiles';
import { MEMORY_ONLY } from '../services/queryClient';

/** The URI of a photo that is waiting to upload, or undefined until it is known. */
export function useQueuedFileUri(fileName) {
  const { data: uri } = useQuery({
    queryKey: ['queuedFile', fileName],
    queryFn: () => getQueuedFileUri(fileName),
    enabled: Boolean(fileName),
    staleTime: 'static',
    ...MEMORY_ONLY,
  });
  return uri;
}
