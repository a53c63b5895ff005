import { useQuery } from '@tanstack/react-query';
import { photoFileUri } from '../services/photoFiles';
import { useUploadProgress } from '../stores/editStore';

/** A photo that is still on the phone: `{uri, progress}`, with progress from 0 to 1 once it is being sent. */
export default function useLocalPhoto(fileKey) {
  const { data: uri } = useQuery({
    queryKey: ['curator', 'photo', fileKey],
    queryFn: () => photoFileUri(fileKey),
    enabled: Boolean(fileKey),
    networkMode: 'always',
    staleTime: 'static',
  });
  return { uri, progress: useUploadProgress((shares) => shares[fileKey]) };
}
