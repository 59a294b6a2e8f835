import { BarcodeDetector, prepareZXingModule } from 'barcode-detector/ponyfill';
import readerUrl from 'zxing-wasm/reader/zxing_reader.wasm';

// Left alone, the library would fetch its WebAssembly from a public CDN.
void prepareZXingModule({ overrides: { locateFile: () => readerUrl } });

const detector = new BarcodeDetector({
  formats: ['ean_13', 'ean_8', 'upc_a', 'upc_e', 'itf', 'code_128', 'code_39', 'data_matrix'],
});

export async function readBarcode(video: HTMLVideoElement): Promise<string | undefined> {
  const [found] = await detector.detect(video);
  return found?.rawValue;
}
