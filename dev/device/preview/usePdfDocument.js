import { useEffect, useEffectEvent, useState } from 'react';
import { readBlob } from './files';

async function openPdfDocument(fileName, password) {
  const pdfjs = await import('pdfjs-dist');
  const worker = await import('pdfjs-dist/build/pdf.worker.min.mjs?url');
  pdfjs.GlobalWorkerOptions.workerSrc = worker.default;
  const data = await (await readBlob(fileName)).arrayBuffer();
  // The JPEG 2000 decoder and the standard fonts are files of the package.
  const packageUrl = new URL(
    '..',
    new URL(worker.default, window.location.href),
  );
  return pdfjs.getDocument({
    data,
    password,
    wasmUrl: `${packageUrl}wasm/`,
    standardFontDataUrl: `${packageUrl}standard_fonts/`,
  }).promise;
}

/** Returns the pdf.js document, or null while it loads and after an error. */
export function usePdfDocument({ fileName, password, onLoad, onError }) {
  const [pdfDocument, setPdfDocument] = useState(null);
  const reportLoad = useEffectEvent(loadedDocument => {
    setPdfDocument(loadedDocument);
    onLoad({ pageCount: loadedDocument.numPages });
  });
  const reportError = useEffectEvent(error =>
    onError({
      kind: error.name === 'PasswordException' ? 'password' : 'corrupt',
    }),
  );

  useEffect(() => {
    let isCurrent = true;
    const documentPromise = openPdfDocument(fileName, password).catch(error => {
      if (isCurrent) {
        reportError(error);
      }
      return null;
    });
    documentPromise.then(loadedDocument => {
      if (isCurrent && loadedDocument) {
        reportLoad(loadedDocument);
      }
    });
    return () => {
      isCurrent = false;
      setPdfDocument(null);
      documentPromise.then(loadedDocument => loadedDocument?.destroy());
    };
  }, [fileName, password]);

  return pdfDocument;
}
