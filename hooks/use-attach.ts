import { useTranslation } from 'react-i18next';
import { mayEdit } from '@/lib/editing';
import { ask, showToast, wordProblem } from '@/lib/feedback';
import { attachFile } from '@/lib/files/attachments';
import { fileSources, pickFiles, prepareFile, type PickedFile } from '@/lib/files/picking';
import type { EntryText } from '@/lib/journal/entry-text';
import { useDroppedFiles } from './use-dropped-files';
import { usePractice } from './use-practice';

/** Returns the function that asks for files. In a browser, dropped and pasted ones are taken too. */
export function useAttach(editor: EntryText, takesDrops: boolean) {
  const { t } = useTranslation();
  const { device, work } = usePractice();

  async function attachAll(files: PickedFile[]) {
    const refusals: string[] = [];
    for (const file of files) {
      await prepareFile(file)
        .then((prepared) => attachFile(device, editor.id, editor.owner, prepared))
        .then(work?.afterEdit, (error: unknown) =>
          refusals.push(`${file.name}: ${wordProblem(error)}`),
        );
    }
    if (refusals.length) showToast({ tone: 'danger', text: refusals.join('\n') });
  }

  useDroppedFiles((files) => takesDrops && mayEdit() && attachAll(files));

  return async function attach() {
    const source = await ask({
      title: t('attach.action'),
      text: t('attach.hint'),
      choices: fileSources.map((value) => ({
        label: t(`fileSource.${value}`),
        value,
        tone: 'sand' as const,
      })),
    });
    if (source) await attachAll(await pickFiles(source));
  };
}
