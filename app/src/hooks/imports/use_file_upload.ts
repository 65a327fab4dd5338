import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { announceError } from '@/hooks/feedback';
import { useOnScreen } from '@/hooks/use_on_screen';
import { chooseDocument } from '@/services/device/document_source';

export interface Chosen {
  file: NonNullable<Awaited<ReturnType<typeof chooseDocument>>>;
  onProgress(sent: number): void;
}

export interface FileUpload<Result> {
  /** Resolves to nothing when the person backs out of the picker. */
  upload: UseMutationResult<Result | null, Error, void>;
  /** From 0 to 1, while a file is on its way or being read. */
  sent: number | null;
}

/** Opens the picker, and hands the file to `send`, which goes on if the screen is left. */
export function useFileUpload<Result>(send: (chosen: Chosen) => Promise<Result>): FileUpload<Result> {
  const [sent, setSent] = useState<number | null>(null);
  const onScreen = useOnScreen();
  const upload = useMutation({
    async mutationFn() {
      const file = await chooseDocument();
      if (!file) return null;
      setSent(0);
      return send({ file, onProgress: setSent });
    },
    onError: (error) => onScreen.current || announceError(error),
    onSettled: () => setSent(null),
  });
  return { upload, sent };
}
