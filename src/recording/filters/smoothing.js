/** Returns the weight of a new sample in an exponential moving average. */
export function getSampleWeight(elapsedS, timeConstantS) {
  return 1 - Math.exp(-elapsedS / timeConstantS);
}
