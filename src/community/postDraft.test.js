import { createPoints, ORIGIN } from '../../test/helpers/fixtures.js';
import { getDistanceM } from '../geo/distance.js';
import {
  createDraftLine,
  createRecordDraft,
  EMPTY_DRAFT,
  getLocationForLine,
} from './postDraft.js';
import { postSchema } from './postSchema.js';

const TRACK = { id: 'line', record: { kind: 'track', name: 'Ridge' }, points: createPoints(300) };

describe('the location of a draft with a line', () => {
  test("is the start of a track's trimmed line", () => {
    const { location, line } = createRecordDraft(createDraftLine(TRACK));

    expect(line.publishedPoints[0]).toMatchObject(location);
    expect(getDistanceM(ORIGIN, location)).toBeGreaterThan(150);
  });

  test('is the start of a route, which is not trimmed', () => {
    const line = createDraftLine({ ...TRACK, record: { kind: 'route', name: 'Ridge' } });

    expect(createRecordDraft(line).location).toEqual(ORIGIN);
  });

  test('leaves the true start when the ends become hidden', () => {
    const draft = createRecordDraft(createDraftLine({ ...TRACK, hidesEnds: false }));

    const location = getLocationForLine(draft, createDraftLine(TRACK));

    expect(getDistanceM(ORIGIN, location)).toBeGreaterThan(150);
  });

  test('is cleared with the line', () => {
    expect(getLocationForLine(createRecordDraft(createDraftLine(TRACK)), null)).toBeNull();
  });

  test('stays where the user chose it', () => {
    const location = { lat: 48, lon: -123 };

    expect(getLocationForLine({ ...EMPTY_DRAFT, location }, createDraftLine(TRACK))).toBe(location);
  });
});

describe('postSchema', () => {
  const draft = {
    ...EMPTY_DRAFT,
    title: 'a'.repeat(100),
    body: 'a'.repeat(2000),
    location: ORIGIN,
  };

  test('accepts the longest title and body', () => {
    expect(postSchema.isValidSync(draft)).toBe(true);
  });

  test.each([
    ['a blank title', { title: '  ' }, 'Enter a title.'],
    ['a title of 101 characters', { title: 'a'.repeat(101) }, 'Use at most 100 characters.'],
    ['a body of 2001 characters', { body: 'a'.repeat(2001) }, 'Use at most 2000 characters.'],
    ['5 photos', { photos: Array(5).fill({}) }, 'Add at most 4 photos.'],
    ['no location', { location: null }, 'Choose a location on the map.'],
    [
      'a track that trimming empties',
      { line: createDraftLine({ ...TRACK, points: createPoints(20) }) },
      'Show the whole track, or remove it.',
    ],
  ])('refuses %s', (_, fields, message) => {
    expect(() => postSchema.validateSync({ ...draft, ...fields })).toThrow(message);
  });
});
