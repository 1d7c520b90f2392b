import { readFileSync } from "node:fs";
import { writeFile } from "node:fs/promises";

import { prepareZXingModule, writeBarcode } from "zxing-wasm/writer";

const FRAME_WIDTH = 1280;
const FRAME_HEIGHT = 720;
const SYMBOL_SIZE_PX = 260;
const MIN_MODULE_SIZE_PX = 3;
const [BLACK_LUMA, WHITE_LUMA, NEUTRAL_CHROMA] = [30, 220, 128];

prepareZXingModule({
  overrides: { wasmBinary: readFileSync(require.resolve("zxing-wasm/writer/zxing_writer.wasm")) },
});

/** Writes a one-frame .y4m video of a barcode. `writerOptions` are zxing-wasm's. */
export async function writeCameraFeed(feedPath, text, writerOptions) {
  const { symbol, error } = await writeBarcode(text, writerOptions);
  if (error) throw new Error(`Cannot encode ${text}: ${error}`);

  const moduleSize = Math.max(MIN_MODULE_SIZE_PX, Math.floor(SYMBOL_SIZE_PX / symbol.width));
  const left = Math.floor((FRAME_WIDTH - symbol.width * moduleSize) / 2);
  const top = Math.floor((FRAME_HEIGHT - symbol.height * moduleSize) / 2);
  const luma = Buffer.alloc(FRAME_WIDTH * FRAME_HEIGHT, WHITE_LUMA);
  for (let y = 0; y < symbol.height * moduleSize; y += 1) {
    for (let x = 0; x < symbol.width * moduleSize; x += 1) {
      const moduleIndex = Math.floor(y / moduleSize) * symbol.width + Math.floor(x / moduleSize);
      if (symbol.data[moduleIndex] === 0) luma[(top + y) * FRAME_WIDTH + left + x] = BLACK_LUMA;
    }
  }

  const header = `YUV4MPEG2 W${FRAME_WIDTH} H${FRAME_HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  const chroma = Buffer.alloc(luma.length / 2, NEUTRAL_CHROMA);
  await writeFile(feedPath, Buffer.concat([Buffer.from(header), luma, chroma]));
}
