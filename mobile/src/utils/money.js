const currencyFormats = new Map();

// Constructing an Intl formatter is a native call on Hermes, so rows share them.
function getCurrencyFormat(currency, fractionDigits) {
  const key = `${currency}:${fractionDigits}`;
  if (!currencyFormats.has(key)) {
    currencyFormats.set(
      key,
      new Intl.NumberFormat('en-US', {
        style: 'currency',
        currency,
        minimumFractionDigits: fractionDigits,
        maximumFractionDigits: fractionDigits,
      }),
    );
  }
  return currencyFormats.get(key);
}

/** "€15" or "$7.50". `cents` is hundredths of the unit in every currency. */
export function formatMoney(cents, currency) {
  const fractionDigits = cents % 100 === 0 ? 0 : 2;
  return getCurrencyFormat(currency, fractionDigits).format(cents / 100);
}

/** An event's entry fee: "€15" or "Free". */
export function formatFee({ feeCents, currency }) {
  return feeCents === 0 ? 'Free' : formatMoney(feeCents, currency);
}

/** "€", "$" or "CHF". Hermes on iOS has no NumberFormat.formatToParts. */
export function getCurrencySymbol(currency) {
  return formatMoney(0, currency).replace('0', '').trim();
}
