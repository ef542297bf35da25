const WHOLE_RATE_MIN_MBPS = 100;

// Constructing an `Intl.NumberFormat` is slow on Hermes.
const numberFormatByKey = new Map<string, Intl.NumberFormat>();

export function formatDecimal(value: number, fractionDigits: number, locale: string): string {
  const key = `${locale}/${fractionDigits}`;
  const numberFormat =
    numberFormatByKey.get(key) ??
    new Intl.NumberFormat(locale, {
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
  numberFormatByKey.set(key, numberFormat);
  return numberFormat.format(value);
}

/** Rounds to the precision that is displayed: tenths below 100 Mbps, whole numbers above. */
export function roundRate(rateMbps: number): number {
  return rateMbps >= WHOLE_RATE_MIN_MBPS ? Math.round(rateMbps) : Math.round(rateMbps * 10) / 10;
}

export function formatRate(rateMbps: number, locale: string): string {
  const roundedMbps = roundRate(rateMbps);
  const isWhole = roundedMbps === 0 || roundedMbps >= WHOLE_RATE_MIN_MBPS;
  return formatDecimal(roundedMbps, isWhole ? 0 : 1, locale);
}
