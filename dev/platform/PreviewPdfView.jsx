import { getDocument } from 'pdfjs-dist';
// Importing the worker module runs it on the main thread, so Metro serves no second bundle.
import 'pdfjs-dist/build/pdf.worker.mjs';
import { useEffect, useEffectEvent, useRef } from 'react';

const RENDER_SCALE = 2;

export function PreviewPdfView({ uri, onError }) {
  const containerRef = useRef(null);
  const signalError = useEffectEvent(onError);

  useEffect(() => {
    const container = containerRef.current;
    const loadingTask = getDocument({ url: uri });
    loadingTask.promise
      .then(pdf => renderPages(pdf, container))
      .catch(() => {
        if (!loadingTask.destroyed) signalError();
      });
    return () => {
      loadingTask.destroy();
      container.replaceChildren();
    };
  }, [uri]);

  return (
    <div ref={containerRef} data-testid="pdf-view" style={{ flex: '1 1 0', overflowY: 'auto' }} />
  );
}

async function renderPages(pdf, container) {
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const page = await pdf.getPage(pageNumber);
    const viewport = page.getViewport({ scale: RENDER_SCALE });
    const canvas = document.createElement('canvas');
    canvas.width = viewport.width;
    canvas.height = viewport.height;
    canvas.style.cssText = 'display: block; width: 100%; margin-bottom: 10px';
    await page.render({ canvasContext: canvas.getContext('2d'), viewport }).promise;
    container.append(canvas);
  }
}
