import { useEffect, useState } from 'react';
import { fileTypeOf } from '@/domain/attachments';
import { lendAsFile } from '@/lib/files/blobs';

/** An address for decrypted bytes, which lasts only while the viewer is open. */
export function useLentFile(bytes: Uint8Array) {
  const [uri, setUri] = useState<string>();
  useEffect(() => {
    const file = lendAsFile(bytes, fileTypeOf(bytes).mime);
    setUri(file.uri);
    return file.release;
  }, [bytes]);
  return uri;
}
