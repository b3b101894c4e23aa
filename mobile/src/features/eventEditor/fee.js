const FEE_PATTERN = /^(\d+([.,]\d{0,2})?|[.,]\d{1,2})?$/;

/** Converts "7.5" or "7,50" to 750 and "" to 0. Returns null for any other `text`. */
export function parseFeeCents(text) {
  const amountText = text.trim();
  return FEE_PATTERN.test(amountText)
    ? Math.round(Number(amountText.replace(',', '.')) * 100)
    : null;
}

export function formatFeeInput(feeCents) {
  return feeCents === 0 ? '' : (feeCents / 100).toFixed(2);
}
