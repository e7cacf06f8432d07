const MAX_STEP_COUNT = 60;

/** Returns the smallest of 1, 5, 10, 50, 100… currency units that reaches `max` in 60 steps. */
function calculateStepSize(max, minorDigits) {
  const minStepSize = Math.max(max / MAX_STEP_COUNT, 10 ** minorDigits);
  const powerOfTen = 10 ** Math.ceil(Math.log10(minStepSize));
  return powerOfTen / 2 >= minStepSize ? powerOfTen / 2 : powerOfTen;
}

/**
 * Returns the next round amount above or below `amount`, clamped to [`min`, `max`].
 *
 * @param {number} amount In minor units.
 * @param {1 | -1} direction
 * @param {{min: number, max: number, minorDigits: number}} bounds
 */
export function stepPrice(amount, direction, { min, max, minorDigits }) {
  const stepSize = calculateStepSize(max, minorDigits);
  const stepIndex = direction > 0 ? Math.floor(amount / stepSize) : Math.ceil(amount / stepSize);
  return Math.min(Math.max((stepIndex + direction) * stepSize, min), max);
}
