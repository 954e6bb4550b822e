import type { PDFDocumentProxy } from 'pdfjs-dist';
import { getDocument, GlobalWorkerOptions } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { colors } from '@/constants/theme';
import { List } from '../common/list';
import { Spinner } from '../common/spinner';
import type { PdfViewProps } from './pdf-view';
import { Zoom } from './zoom';

GlobalWorkerOptions.workerSrc = '/workers/pdf-worker.js';

const A4 = Math.SQRT2;
const WIDEST_CANVAS = 3000;

function Page({ pdf, number, width }: { pdf: PDFDocumentProxy; number: number; width: number }) {
  const { t } = useTranslation();
  const canvas = useRef<HTMLCanvasElement>(null);
  const [shape, setShape] = useState(A4);

  useEffect(() => {
    const element = canvas.current!;
    const drawing = pdf.getPage(number).then((page) => {
      const natural = page.getViewport({ scale: 1 });
      const viewport = page.getViewport({
        scale: Math.min(WIDEST_CANVAS, width * devicePixelRatio) / natural.width,
      });
      setShape(natural.height / natural.width);
      Object.assign(element, { width: viewport.width, height: viewport.height });
      return page.render({ canvas: element, viewport });
    });
    // Scrolling a page away, or closing the file, ends its drawing with an error.
    drawing.then((task) => task.promise).catch(() => {});
    return () => void drawing.then((task) => task.cancel()).catch(() => {});
  }, [pdf, number, width]);

  return (
    <canvas
      key={`${number} ${width}`}
      ref={canvas}
      role="img"
      aria-label={t('viewer.page', { number, pages: pdf.numPages })}
      style={{ width, height: width * shape, background: colors.paper, pointerEvents: 'none' }}
    />
  );
}

export default function PdfView({ bytes, onProblem }: PdfViewProps) {
  const [pdf, setPdf] = useState<PDFDocumentProxy>();
  const report = useEffectEvent((error: Error) =>
    onProblem(error.name === 'PasswordException' ? 'locked' : 'damaged'),
  );

  useEffect(() => {
    // pdf.js takes the buffer that it is given away to its worker.
    const loading = getDocument({ data: bytes.slice(), wasmUrl: '/workers/', verbosity: 0 });
    loading.promise.then(setPdf, (error: Error) => loading.destroyed || report(error));
    return () => void loading.destroy();
  }, [bytes]);

  if (!pdf) return <Spinner />;
  const numbers = Array.from({ length: pdf.numPages }, (_, index) => index + 1);
  return (
    <Zoom>
      {(zoom, frame) => (
        <ScrollView horizontal>
          <View style={{ width: frame.width * zoom }}>
            <List
              tabIndex={0}
              data={numbers}
              showsVerticalScrollIndicator={false}
              renderItem={({ item }) => <Page pdf={pdf} number={item} width={frame.width * zoom} />}
            />
          </View>
        </ScrollView>
      )}
    </Zoom>
  );
}
