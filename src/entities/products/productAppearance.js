export const PRODUCT_KIND_APPEARANCE = {
  product: { icon: 'cube-outline', tone: 'accent' },
  service: { icon: 'construct-outline', tone: 'info' },
};
