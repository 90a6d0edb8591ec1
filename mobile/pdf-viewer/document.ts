import { getDocument, GlobalWorkerOptions } from 'pdfjs-dist/legacy/build/pdf.mjs';

/** Set by the build: pdf.js's worker as a script, and its standard fonts in base64 by file name. */
declare const WORKER_SOURCE: string;
declare const STANDARD_FONTS: Record<string, string>;

class InlineFonts {
  async fetch({ filename }: { filename: string }) {
    return Uint8Array.from(atob(STANDARD_FONTS[filename] ?? ''), (char) => char.charCodeAt(0));
  }
}

/** `fetch` refuses file addresses in a web view. */
function readFile(address: string): Promise<ArrayBuffer> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('GET', address);
    request.responseType = 'arraybuffer';
    request.onload = () => resolve(request.response as ArrayBuffer);
    request.onerror = reject;
    request.send();
  });
}

export async function openDocument(file: string | ArrayBuffer) {
  GlobalWorkerOptions.workerPort = new Worker(
    URL.createObjectURL(new Blob([WORKER_SOURCE], { type: 'text/javascript' })),
  );
  return getDocument({
    data: typeof file === 'string' ? await readFile(file) : file,
    isEvalSupported: false,
    useSystemFonts: false,
    useWorkerFetch: false,
    StandardFontDataFactory: InlineFonts,
    verbosity: 0,
  }).promise;
}
