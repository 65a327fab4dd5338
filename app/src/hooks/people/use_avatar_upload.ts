import { useMutation } from '@tanstack/react-query';
import { askForPhotos, uploadPhoto } from '@/hooks/media/photos';
import type { LocalPhoto } from '@/types/local_file';

export interface AvatarUpload {
  busy: boolean;
  error: Error | null;
  choose(): void;
  retry(): void;
}

export function useAvatarUpload(onUploaded: (url: string) => void): AvatarUpload {
  const { mutate, variables, isPending, error } = useMutation({
    mutationFn: (photo: LocalPhoto) => uploadPhoto(photo),
    onSuccess: onUploaded,
  });
  return {
    busy: isPending,
    error,
    choose: () => void askForPhotos('library', 1).then(([photo]) => photo && mutate(photo)),
    retry: () => variables && mutate(variables),
  };
}
