import { pickFrameTimes } from '../radarFrames.js';
import { assertReply, createEmbeddedError } from './replyChecks.js';

// The mosaic has about 1 km per pixel, so deeper levels add requests and no detail.
const MAX_ZOOM = 7;

function readScanTimesMs(xml) {
  const exception = /<ServiceException(?:\s[^>]*)?>([^<]*)/.exec(xml);
  if (exception) throw createEmbeddedError('NOAA radar', exception[1].trim());
  const dimension = /<Dimension\s[^>]*name="time"[^>]*>([^<]*)<\/Dimension>/.exec(xml);
  assertReply(dimension, 'capabilities have no time dimension');
  const scanTimesMs = dimension[1].split(',').map((time) => Date.parse(time.trim()));
  assertReply(scanTimesMs.every(Number.isFinite), 'time dimension is not a list of times');
  return scanTimesMs;
}

export function createNoaaRadarService({ baseUrl, requestHttp }) {
  return {
    /** Resolves with the last hour of `region` as `{ timeMs, tileUrl, maxZoom }`, oldest first. */
    async getFrames(region) {
      const layerName = `${region}_bref_qcd`;
      const serviceUrl = `${baseUrl}/${region}/${layerName}/ows?service=WMS&version=1.3.0`;
      const { body } = await requestHttp(`${serviceUrl}&request=GetCapabilities`, {
        responseType: 'text',
      });
      return pickFrameTimes(readScanTimesMs(body)).map((timeMs) => ({
        timeMs,
        maxZoom: MAX_ZOOM,
        tileUrl:
          `${serviceUrl}&request=GetMap&layers=${layerName}&styles=&crs=EPSG:3857` +
          '&bbox={bbox-epsg-3857}&width=256&height=256&format=image/png&transparent=true' +
          `&time=${new Date(timeMs).toISOString()}`,
      }));
    },
  };
}
