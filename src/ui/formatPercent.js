import { formatNumber, UNKNOWN_VALUE } from './formatUnits.js';

export function formatPercent(percent) {
  return Number.isFinite(percent) ? `${formatNumber(percent)} %` : UNKNOWN_VALUE;
}
