import { getDocument, GlobalWorkerOptions } from 'pdfjs-dist';
import workerSource from 'pdfjs-dist/build/pdf.worker.min.mjs?raw';
import jbig2Url from 'pdfjs-dist/wasm/jbig2.wasm?url';
import openJpegUrl from 'pdfjs-dist/wasm/openjpeg.wasm?url';
import { readBlob } from './files';

const WASM_URL_BY_FILE_NAME = {
  'jbig2.wasm': jbig2Url,
  'openjpeg.wasm': openJpegUrl,
};

// The worker's source loads with the page, so that a queued PDF opens offline.
GlobalWorkerOptions.workerSrc = URL.createObjectURL(
  new Blob([workerSource], { type: 'text/javascript' }),
);

// A build renames the image decoders, so pdf.js cannot load them from one directory.
class WasmFactory {
  async fetch({ filename }) {
    const response = await fetch(WASM_URL_BY_FILE_NAME[filename]);
    return new Uint8Array(await response.arrayBuffer());
  }
}

export async function openPdfDocument(fileName, password) {
  const data = await (await readBlob(fileName)).arrayBuffer();
  return getDocument({ data, password, WasmFactory }).promise;
}
