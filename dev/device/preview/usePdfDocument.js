import { useEffect, useEffectEvent, useState } from 'react';
import { openPdfDocument } from './openPdfDocument';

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
