import { isValidPosition } from './distance.js';

const MAX_TEXT_LENGTH = 100;
const TOKEN_PATTERN = /[NSEW]|[,;/]|[+-]?\d+(?:\.\d+)?(?: ?[°'"])?/g;
const UNIT_SYMBOLS = ['°', "'", '"'];

const isHemisphere = (token) => /^[NSEW]$/.test(token);
const isSeparator = (token) => /^[,;/]$/.test(token);

function normalizeText(text) {
  const asciiText = text
    .toUpperCase()
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/[−–]/g, '-')
    .replace(/[()\s:]+/g, ' ');
  // Two commas between digits are decimal commas; a single one separates the two angles.
  const hasDecimalCommas = !text.includes('.') && asciiText.match(/\d,\d/g)?.length === 2;
  return hasDecimalCommas ? asciiText.replace(/(\d),(\d)/g, '$1.$2') : asciiText;
}

/** Returns the index of the first token of the second angle. */
function findSecondAngleIndex(tokens) {
  if (tokens.some(isSeparator)) return tokens.findIndex(isSeparator);
  if (isHemisphere(tokens[0])) return tokens.findLastIndex(isHemisphere);
  if (tokens.some(isHemisphere)) return tokens.findIndex(isHemisphere) + 1;
  return tokens.length % 2 === 0 ? tokens.length / 2 : 0;
}

/** `index` is 0 for degrees, 1 for minutes and 2 for seconds. */
function isValidComponent(token, index, tokens) {
  const symbol = UNIT_SYMBOLS.find((candidate) => token.endsWith(candidate));
  if (symbol && symbol !== UNIT_SYMBOLS[index]) return false;
  if (token.includes('.') && index < tokens.length - 1) return false;
  return /^\d/.test(token) ? index === 0 || parseFloat(token) < 60 : index === 0;
}

/** Returns `{ degrees, hemisphere }` with signed `degrees`, or null. */
function parseAngle(tokens) {
  const [hemisphere = '', ...extraHemispheres] = tokens.filter(isHemisphere);
  const components = tokens.filter((token) => !isHemisphere(token));
  if (extraHemispheres.length > 0 || components.length < 1 || components.length > 3) return null;
  if (!components.every(isValidComponent)) return null;
  const hasMinusSign = components[0].startsWith('-');
  if (hasMinusSign && /[NE]/.test(hemisphere)) return null;
  const magnitude = components.reduce(
    (sum, token, index) => sum + Math.abs(parseFloat(token)) / 60 ** index,
    0,
  );
  return { degrees: hasMinusSign || /[SW]/.test(hemisphere) ? -magnitude : magnitude, hemisphere };
}

const isLongitude = ({ hemisphere }) => hemisphere === 'E' || hemisphere === 'W';
const isLatitude = ({ hemisphere }) => hemisphere === 'N' || hemisphere === 'S';

function toPosition(angles) {
  const [latitude, longitude] = isLongitude(angles[0]) ? [angles[1], angles[0]] : angles;
  if (isLongitude(latitude) || isLatitude(longitude)) return null;
  const position = { lat: latitude.degrees, lon: longitude.degrees };
  return isValidPosition(position) ? position : null;
}

/**
 * Parses decimal degrees, degrees and minutes, or degrees, minutes and seconds. Latitude comes
 * first unless hemisphere letters say otherwise. Returns `{ lat, lon }`, or null for other text.
 */
export function parseCoordinates(text) {
  if (text.length > MAX_TEXT_LENGTH) return null;
  const normalizedText = normalizeText(text);
  if (normalizedText.replace(TOKEN_PATTERN, '').trim() !== '') return null;
  const tokens = normalizedText.match(TOKEN_PATTERN) ?? [];
  const splitIndex = findSecondAngleIndex(tokens);
  const secondTokens = tokens.slice(isSeparator(tokens[splitIndex]) ? splitIndex + 1 : splitIndex);
  const angles = [parseAngle(tokens.slice(0, splitIndex)), parseAngle(secondTokens)];
  return angles.includes(null) ? null : toPosition(angles);
}
