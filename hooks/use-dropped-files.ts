import type { PickedFile } from '@/lib/files/picking';

/** Only a browser has files dropped on it or pasted into it. */
export function useDroppedFiles(_onFiles: (files: PickedFile[]) => unknown) {}
