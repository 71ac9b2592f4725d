import { readFileSync } from 'node:fs';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

// Without `wasmBinary`, zxing-wasm downloads its module from a CDN.
const wasmPath = 'node_modules/zxing-wasm/dist/reader/zxing_reader.wasm';
prepareZXingModule({ overrides: { wasmBinary: Uint8Array.from(readFileSync(wasmPath)).buffer } });

/** The content of each QR code in a PNG, read by a decoder that shares no code with the encoder. */
export async function decodeQrCodes(png: Buffer) {
  const results = await readBarcodes(new Uint8Array(png), { formats: ['QRCode'] });
  return results.map(({ text }) => text);
}
