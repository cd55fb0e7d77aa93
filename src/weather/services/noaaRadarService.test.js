import { createHttpStub, NO_REPLY } from '../../../test/helpers/httpStub.js';
import { createNoaaRadarService } from './noaaRadarService.js';

const createCapabilities = (times) => ({
  body: `<WMS_Capabilities><Layer>
    <Dimension name="time" default="current" units="ISO8601">${times}</Dimension>
  </Layer></WMS_Capabilities>`,
});

const EXCEPTION_REPLY = {
  body: `<ServiceExceptionReport version="1.3.0">
    <ServiceException code="LayerNotDefined">Could not find layer</ServiceException>
  </ServiceExceptionReport>`,
};

function getFrames(reply) {
  const { requestHttp } = createHttpStub(reply);
  return createNoaaRadarService({ baseUrl: 'test://radar', requestHttp }).getFrames('hawaii');
}

test('returns a tile template for each listed time', async () => {
  const frames = await getFrames(
    createCapabilities('2027-01-09T15:48:08.000Z,2027-01-09T15:58:11.000Z'),
  );

  expect(frames).toHaveLength(2);
  expect(frames[1]).toEqual({
    timeMs: Date.UTC(2027, 0, 9, 15, 58, 11),
    maxZoom: 7,
    tileUrl:
      'test://radar/hawaii/hawaii_bref_qcd/ows?service=WMS&version=1.3.0&request=GetMap' +
      '&layers=hawaii_bref_qcd&styles=&crs=EPSG:3857&bbox={bbox-epsg-3857}&width=256&height=256' +
      '&format=image/png&transparent=true&time=2027-01-09T15:58:11.000Z',
  });
});

test.each([
  ['an empty time list', createCapabilities(''), 'malformed'],
  ['a server error', { status: 503, body: '' }, 'status'],
  ['an exception inside HTTP 200', EXCEPTION_REPLY, 'status'],
  ['a page that is not a capabilities document', { body: '<html></html>' }, 'malformed'],
  ['an invalid time', createCapabilities('2027-01-09T15:48:08.000Z,later'), 'malformed'],
  ['no reply', NO_REPLY, 'timeout'],
])('rejects %s', async (name, reply, reason) => {
  await expect(getFrames(reply)).rejects.toMatchObject({ reason });
});
