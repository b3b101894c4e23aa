import { readdirSync, readFileSync } from 'node:fs';

const TILE_DIRECTORY = new URL(
  '../../node_modules/@mapbox/mvt-fixtures/real-world/chicago/',
  import.meta.url,
);

/** Serves Chicago's vector tiles at `/map-tiles/`, and copies them there in a build. */
export function createMapTilesPlugin() {
  const tileNames = readdirSync(TILE_DIRECTORY);
  const readTile = name => readFileSync(new URL(name, TILE_DIRECTORY));

  return {
    name: 'turnout-map-tiles',
    configureServer(server) {
      server.middlewares.use('/map-tiles', (request, response, next) => {
        const name = request.url.slice(1);
        return tileNames.includes(name) ? response.end(readTile(name)) : next();
      });
    },
    generateBundle() {
      for (const name of tileNames) {
        this.emitFile({ type: 'asset', fileName: `map-tiles/${name}`, source: readTile(name) });
      }
    },
  };
}
