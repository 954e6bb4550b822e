import { useEffect, useState } from 'react';
import { fileTypeOf } from '@/domain/attachments';
import { lendAsFile } from '@/lib/files/blobs';

/** An address for decrypted bytes, which lasts only while the viewer is open. */
export function useLentFile(bytes: Uint8Array) {
  const [uri, setUri] = useState<string>();
  useEffect(() => {
    const file = lendAsFile(bytes, fileTypeOf(bytes).mime);
    // eslint-disable-next-line react-hooks/set-state-in-effect -- the file must be made and deleted by the same effect
    setUri(file.uri);
    return file.release;
  }, [bytes]);
  return uri;
}
