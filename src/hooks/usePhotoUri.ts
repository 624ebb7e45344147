import { useQuery } from '@tanstack/react-query';
import { useServices } from './useServices';

/** Returns undefined while the URI is being resolved, and null when that fails. */
export function usePhotoUri(photoName: string): string | null | undefined {
  const { device } = useServices();
  const { data, isError } = useQuery({
    queryKey: ['photoUri', photoName],
    queryFn: () => device.photoStore.getPhotoUri(photoName),
    staleTime: Infinity,
  });
  return isError ? null : data;
}
