import { useMutation, useQuery } from '@tanstack/react-query';
import { queryKeys } from '../../constants/queryKeys';
import { useServices } from '../../context/ServicesContext';
import { MEMORY_ONLY, queryClient } from '../../services/queryClient';

const QUERY_KEY = [...queryKeys.notifications, 'permission'];

/** `permission` is undefined until known, and is read again when the user returns from Settings. */
export function useNotificationPermission() {
  const { pushService } = useServices();
  const { data: permission } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => pushService.getPermission(),
    ...MEMORY_ONLY,
  });
  const { mutate: requestPermission } = useMutation({
    mutationFn: () => pushService.requestPermission(),
    onSuccess: (answer) => queryClient.setQueryData(QUERY_KEY, answer),
  });
  return { permission, requestPermission };
}
