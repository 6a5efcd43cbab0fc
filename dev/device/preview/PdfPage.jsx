import { useEffect, useEffectEvent, useRef } from 'react';

async function renderPage({ pdfDocument, pageNumber, zoom, width, height }) {
  const page = await pdfDocument.getPage(pageNumber);
  const pageSize = page.getViewport({ scale: 1 });
  const scale =
    zoom * Math.min(width / pageSize.width, height / pageSize.height);
  const viewport = page.getViewport({ scale: scale * window.devicePixelRatio });

  const canvas = document.createElement('canvas');
  canvas.width = viewport.width;
  canvas.height = viewport.height;
  canvas.style.display = 'block';
  canvas.style.width = `${Math.floor(pageSize.width * scale)}px`;
  Object.assign(canvas.dataset, { testid: 'pdf-page', page: pageNumber, zoom });
  await page.render({ canvas, viewport }).promise;
  return canvas;
}

/** One page, fitted into `width` and `height` and multiplied by `zoom`. */
export function PdfPage({
  pdfDocument,
  pageNumber,
  zoom,
  width,
  height,
  onError,
}) {
  const containerRef = useRef(null);
  const reportError = useEffectEvent(() => onError({ kind: 'corrupt' }));

  useEffect(() => {
    let isCurrent = true;
    renderPage({ pdfDocument, pageNumber, zoom, width, height }).then(
      canvas => {
        if (isCurrent) {
          containerRef.current.replaceChildren(canvas);
          canvas.scrollIntoView({
            block: 'nearest',
            inline: 'center',
            container: 'nearest',
          });
        }
      },
      () => isCurrent && reportError(),
    );
    return () => {
      isCurrent = false;
    };
  }, [pdfDocument, pageNumber, zoom, width, height]);

  return <div ref={containerRef} style={containerStyle} />;
}

const containerStyle = { margin: 'auto' };
