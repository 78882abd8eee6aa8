/** `boxShadow` values. NativeWind's shadow classes remount a view when they are toggled. */
export const SHADOWS = {
  raised: '0 1px 3px rgba(11, 27, 50, 0.14)',
  floating: '0 6px 16px rgba(11, 27, 50, 0.26)',
};
