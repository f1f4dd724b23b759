/** Gives `spend(amount)`, which says whether the spending has kept within `perSecond`. */
export default function allowance(perSecond) {
  let left = perSecond;
  let at = performance.now();
  return (amount) => {
    const now = performance.now();
    left = Math.min(perSecond, left + ((now - at) * perSecond) / 1000) - amount;
    at = now;
    return left >= 0;
  };
}
