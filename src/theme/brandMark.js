/** The handwritten P: stroked in `brand-gold` with round caps and joins, on a `brand-navy` square. */
export const BRAND_MARK = {
  viewBoxSize: 100,
  cornerRadius: 26,
  strokeWidth: 6,
  paths: [
    'M46.5 26 31 79.8',
    'M28 40C35 29.5 46 23.6 57 23.6 67 23.6 72.3 29 72.3 37 72.3 48 54 58 39 54.8',
    'M46.6 71.6C50 68 52 66 53.8 66.2 56.4 66.6 55.4 73.4 60 73.4 64.5 73.4 70 69 75.2 65',
  ],
};
