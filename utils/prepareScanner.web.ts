// eslint-disable-next-line @typescript-eslint/no-require-imports -- Metro gives an asset's address this way.
const WASM_URL = require('zxing-wasm/reader/zxing_reader.wasm') as string;

/** Left alone, expo-camera's scanner would fetch its WebAssembly from a CDN. */
export async function prepareScanner(): Promise<void> {
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides: { locateFile: () => WASM_URL } });
}
