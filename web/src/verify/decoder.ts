import { BarcodeDetector, prepareZXingModule } from 'barcode-detector/ponyfill';
import wasmAddress from 'zxing-wasm/reader/zxing_reader.wasm';

// Left alone, the library fetches this file from a CDN.
prepareZXingModule({ overrides: { locateFile: () => wasmAddress } });

export const detector = new BarcodeDetector({ formats: ['qr_code'] });
