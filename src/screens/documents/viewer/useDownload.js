import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectIsOnline } from '../../../store/appStatusSlice';
import { downloadDocument } from '../../../store/documents/documentThunks';
import { discardFiles } from '../../../store/uploads/uploadThunks';

const INITIAL_DOWNLOAD = { fileName: null, progress: 0, error: null };

/** Downloads a document, again after a reconnect if it failed. Unmounting aborts it and deletes the copy. */
export function useDownload(documentId) {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const [download, setDownload] = useState(INITIAL_DOWNLOAD);
  // 0 until the phone is online.
  const [attemptNumber, setAttemptNumber] = useState(isOnline ? 1 : 0);
  const [wasOnline, setWasOnline] = useState(isOnline);

  function retryDownload() {
    setDownload(INITIAL_DOWNLOAD);
    setAttemptNumber(attemptNumber + 1);
  }

  if (isOnline !== wasOnline) {
    setWasOnline(isOnline);
    if (isOnline && (attemptNumber === 0 || download.error)) {
      retryDownload();
    }
  }

  useEffect(() => {
    if (attemptNumber === 0) {
      return undefined;
    }
    const controller = new AbortController();
    const updateDownload = changes => {
      if (!controller.signal.aborted) {
        setDownload(previous => ({ ...previous, ...changes }));
      }
    };
    const request = dispatch(
      downloadDocument(documentId, {
        signal: controller.signal,
        onProgress: progress => updateDownload({ progress }),
      }),
    );
    request.then(
      fileName => updateDownload({ fileName }),
      error => updateDownload({ error }),
    );
    return () => {
      controller.abort();
      // A download that rejects leaves no file.
      request.then(
        fileName => dispatch(discardFiles([fileName])),
        () => {},
      );
    };
  }, [documentId, attemptNumber, dispatch]);

  return { ...download, retryDownload };
}
