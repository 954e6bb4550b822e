const isNotFound = (error: unknown) =>
  error instanceof DOMException && error.name === 'NotFoundError';

export const unlessMissing = (error: unknown) => (isNotFound(error) ? null : Promise.reject(error));

export const openFolder = async (name: string, create = false) =>
  (await navigator.storage.getDirectory()).getDirectoryHandle(name, { create });

export const hasFolder = async (name: string) =>
  (await openFolder(name).catch(unlessMissing)) !== null;

/** A worker that has just ended holds its files for a moment longer. */
export async function removeFolder(name: string, triesLeft = 100): Promise<void> {
  try {
    await (
      await navigator.storage.getDirectory()
    )
      .removeEntry(name, { recursive: true })
      .catch(unlessMissing);
  } catch (error) {
    if (!triesLeft) throw error;
    await new Promise((resolve) => setTimeout(resolve, 50));
    return removeFolder(name, triesLeft - 1);
  }
}
