import { array, mixed, object, string } from 'yup';
import { isValidPosition } from '../geo/distance.js';
import { colors } from '../ui/theme.js';

// firestore.rules enforces the same limits.
export const MAX_TITLE_LENGTH = 100;
export const MAX_BODY_LENGTH = 2000;
export const MAX_PHOTO_COUNT = 4;
export const MAX_PHOTO_BYTES = 300_000;
export const MAX_THUMBNAIL_BYTES = 30_000;

// Simplification keeps both ends of every segment, so a published line can exceed its target size.
const MAX_LINE_POINT_COUNT = 10_000;

export const POST_TYPES = {
  route: {
    label: 'Route',
    pluralLabel: 'Routes',
    icon: 'map-marker-path',
    color: colors.primaryText,
    bodyPlaceholder: 'What is it like, and who would enjoy it?',
  },
  condition: {
    label: 'Condition',
    pluralLabel: 'Conditions',
    icon: 'alert-outline',
    color: colors.warning,
    bodyPlaceholder: 'What did you find, and when?',
  },
  tip: {
    label: 'Tip',
    pluralLabel: 'Tips',
    icon: 'lightbulb-on-outline',
    color: colors.success,
    bodyPlaceholder: 'What should others know?',
  },
};

export const REPORT_REASONS = [
  { value: 'spam', label: 'Spam or advertising' },
  { value: 'offensive', label: 'Offensive or abusive' },
  { value: 'unsafe', label: 'Wrong or unsafe advice' },
  { value: 'private', label: 'Private land or personal details' },
  { value: 'other', label: 'Something else' },
];

export const postSchema = object({
  type: string().required().oneOf(Object.keys(POST_TYPES)),
  title: string()
    .trim()
    .required('Enter a title.')
    .max(MAX_TITLE_LENGTH, `Use at most ${MAX_TITLE_LENGTH} characters.`),
  body: string().trim().max(MAX_BODY_LENGTH, `Use at most ${MAX_BODY_LENGTH} characters.`),
  photos: array().max(MAX_PHOTO_COUNT, `Add at most ${MAX_PHOTO_COUNT} photos.`),
  line: mixed()
    .nullable()
    .test(
      'minPointCount',
      'Show the whole track, or remove it.',
      (line) => !line || line.publishedPoints.length >= 2,
    )
    .test(
      'maxPointCount',
      'This line has too many separate parts to post.',
      (line) => !line || line.publishedPoints.length <= MAX_LINE_POINT_COUNT,
    ),
  location: mixed()
    .nullable()
    .test(
      'position',
      'Choose a location on the map.',
      (location) => Boolean(location) && isValidPosition(location),
    ),
});
