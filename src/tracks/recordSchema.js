import { string } from 'yup';

export const MAX_NAME_LENGTH = 80;
export const MAX_NOTE_LENGTH = 2000;

export const nameSchema = string()
  .trim()
  .required('Enter a name.')
  .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters.`);

export const ACTIVITIES = {
  hike: { label: 'Hike', icon: 'hiking' },
  hunt: { label: 'Hunt', icon: 'paw' },
  overland: { label: 'Overland', icon: 'car-estate' },
  boat: { label: 'Boat', icon: 'sail-boat' },
  drive: { label: 'Drive', icon: 'car' },
  other: { label: 'Other', icon: 'map-marker-path' },
};
