import { once } from 'node:events';
import { readdir, readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import path from 'node:path';
import { PMTiles, TileType } from 'pmtiles';

const DATA_DIRECTORY = 'dev/map-data';
const CONTENT_TYPES = {
  [TileType.Mvt]: 'application/x-protobuf',
  [TileType.Png]: 'image/png',
  [TileType.Webp]: 'image/webp',
};

async function openArchive(fileName) {
  const bytes = new Uint8Array(await readFile(path.join(DATA_DIRECTORY, fileName)));
  return new PMTiles({
    getKey: () => fileName,
    getBytes: async (offset, length) => ({ data: bytes.slice(offset, offset + length).buffer }),
  });
}

/** Returns the archives by name and the glyph responses by URL path. */
async function loadData() {
  const archives = new Map();
  const glyphResponses = new Map();
  for (const fileName of await readdir(DATA_DIRECTORY, { recursive: true })) {
    if (fileName.endsWith('.pmtiles'))
      archives.set(path.parse(fileName).name, await openArchive(fileName));
    if (fileName.endsWith('.pbf')) {
      const body = await readFile(path.join(DATA_DIRECTORY, fileName));
      const urlPath = encodeURI(`/${fileName.replaceAll(path.sep, '/')}`);
      glyphResponses.set(urlPath, { contentType: 'application/x-protobuf', body });
    }
  }
  return { archives, glyphResponses };
}

async function readTile(archives, urlPath) {
  const [, name, ...indexes] = /^\/([\w-]+)\/(\d{1,2})\/(\d+)\/(\d+)$/.exec(urlPath) ?? [];
  const [z, x, y] = indexes.map(Number);
  const archive = archives.get(name);
  if (!archive || z > 22 || Math.max(x, y) >= 2 ** z) return undefined;
  const tile = await archive.getZxy(z, x, y);
  const { tileType } = await archive.getHeader();
  return tile && { contentType: CONTENT_TYPES[tileType], body: Buffer.from(tile.data) };
}

/** Serves `/{archive}/{z}/{x}/{y}` and `/glyphs/{font}/{range}.pbf`. */
export async function startTileServer({ host, port = 0 }) {
  const { archives, glyphResponses } = await loadData();
  const server = createServer(async (request, response) => {
    const [urlPath] = request.url.split('?');
    const result = glyphResponses.get(urlPath) ?? (await readTile(archives, urlPath));
    response.writeHead(result ? 200 : 404, {
      'Access-Control-Allow-Origin': '*',
      'Cache-Control': 'no-store',
      'Content-Type': result?.contentType ?? 'text/plain',
    });
    response.end(result?.body);
  });
  await once(server.listen(port, host), 'listening');
  return {
    url: `http://${host}:${server.address().port}`,
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}
