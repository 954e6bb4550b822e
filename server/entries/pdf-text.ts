// Reads a PDF from standard input and writes its text to standard output.
import { buffer } from 'node:stream/consumers';
import { Worker } from 'node:worker_threads';
import { getDocumentProxy } from 'unpdf';
import { limits } from '../../domain/limits';

const MEMORY_CAP = 512 * 1024 * 1024;

// A heap limit would miss inflated streams, which live outside the heap, and the main thread is
// too busy to look while it inflates one.
new Worker(
  `setInterval(() => process.memoryUsage.rss() > ${MEMORY_CAP} && process.kill(process.pid, 'SIGKILL'), 25)`,
  { eval: true, execArgv: [] },
).unref();

async function readText() {
  const pdf = await getDocumentProxy(new Uint8Array(await buffer(process.stdin)), { verbosity: 0 });
  let text = '';
  for (let page = 1; page <= pdf.numPages && text.length < limits.extractedText; page++) {
    const { items } = await (await pdf.getPage(page)).getTextContent();
    for (const item of items) if ('str' in item) text += item.hasEOL ? `${item.str}\n` : item.str;
    text += '\n';
  }
  return text.normalize('NFKC').replaceAll('\0', '').trim().slice(0, limits.extractedText);
}

readText().then(
  (text) => process.stdout.write(text),
  () => process.exit(1),
);
