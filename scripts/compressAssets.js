import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

const COMPRESSIBLE = /\.(js|css|html|json|svg|ttf|wasm)$/;

// Brotli's top qualities save a tenth more, and take twenty times as long.
const COMPRESSORS = {
  br: (bytes) =>
    promisify(brotliCompress)(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 7 } }),
  gz: promisify(gzip),
};

/** Writes a .br and a .gz beside each file, so that the server compresses nothing itself. */
export async function compressAssets(folder) {
  const names = await readdir(folder, { recursive: true });
  const paths = names.filter((name) => COMPRESSIBLE.test(name)).map((name) => join(folder, name));
  await Promise.all(
    paths.flatMap((path) =>
      Object.entries(COMPRESSORS).map(async ([extension, compress]) =>
        writeFile(`${path}.${extension}`, await compress(await readFile(path))),
      ),
    ),
  );
}
