import { readFileSync } from 'node:fs';

const faces = ['latin', 'cyrillic'].flatMap((subset) =>
  ['400', '700'].map((weight) => ({
    weight,
    base64: readFileSync(
      require.resolve(`@fontsource/roboto/files/roboto-${subset}-${weight}-normal.woff2`),
      'base64',
    ),
  })),
);

/** Text is measured in Android's own font, whatever fonts this computer has. */
const loadPhoneFont = (page) =>
  page.evaluate((all) => {
    if ([...document.fonts].some(({ family }) => family === 'Roboto')) return;
    for (const { weight, base64 } of all) {
      document.fonts.add(
        new FontFace(
          'Roboto',
          Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0)),
          { weight },
        ),
      );
    }
    return document.fonts.ready.then(() => {});
  }, faces);

/** Text that sticks out of the window, or a word that had to be broken to fit. */
export async function clippedText(page) {
  await loadPhoneFont(page);
  return page.evaluate(() => {
    const found = [];
    const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    for (let node; (node = texts.nextNode());) {
      if (!node.parentElement.checkVisibility({ visibilityProperty: true })) continue;
      for (const { 0: word, index } of node.data.matchAll(/(?<!\S)\p{L}{2,20}(?![\p{L}@])/gu)) {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const boxes = [...range.getClientRects()];
        if (
          new Set(boxes.map(({ top }) => top)).size > 1 ||
          boxes.some(({ left, right }) => left < 0 || right > innerWidth)
        )
          found.push(word);
      }
    }
    return found;
  });
}
