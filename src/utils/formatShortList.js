/** Returns the first of `texts` and the count of the others: "Forward +2". Empty without texts. */
export function formatShortList([firstText = '', ...otherTexts]) {
  return otherTexts.length > 0 ? `${firstText}\u00a0+${otherTexts.length}` : firstText;
}
