import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import type { PickedFile } from '@/lib/files/picking';

export function useDroppedFiles(onFiles: (files: PickedFile[]) => unknown) {
  const navigation = useNavigation();
  const take = useEffectEvent((event: Event, transfer: DataTransfer | null) => {
    if (!transfer?.files.length || !navigation.isFocused()) return;
    event.preventDefault();
    onFiles(
      [...transfer.files].map((file) => ({
        name: file.name,
        size: file.size,
        uri: URL.createObjectURL(file),
      })),
    );
  });

  useEffect(() => {
    const listening = new AbortController();
    document.addEventListener(
      'dragover',
      (event) => event.dataTransfer?.types.includes('Files') && event.preventDefault(),
      listening,
    );
    document.addEventListener('drop', (event) => take(event, event.dataTransfer), listening);
    document.addEventListener(
      'paste',
      (event) => {
        // Word puts a picture of the copied text beside the text itself.
        const isRichText = ['text/plain', 'text/html'].every((type) =>
          event.clipboardData?.types.includes(type),
        );
        if (!isRichText) take(event, event.clipboardData);
      },
      listening,
    );
    return () => listening.abort();
  }, []);
}
