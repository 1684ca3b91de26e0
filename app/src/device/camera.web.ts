import { prepareZXingModule } from 'barcode-detector/ponyfill';
import { Asset } from 'expo-asset';
import decoderWasm from 'zxing-wasm/reader/zxing_reader.wasm';

// expo-camera decodes with barcode-detector, whose default `locateFile` returns a CDN URL.
prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(decoderWasm).uri } });

export { CameraView, useCameraPermissions } from 'expo-camera';
