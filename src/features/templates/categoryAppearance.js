export const CATEGORY_APPEARANCE = {
  sales: { icon: 'trending-up-outline', tone: 'success' },
  purchasing: { icon: 'cart-outline', tone: 'accent' },
  customer_service: { icon: 'headset-outline', tone: 'info' },
  controlling: { icon: 'calculator-outline', tone: 'warning' },
  product_service: { icon: 'cube-outline', tone: 'accent' },
  custom: { icon: 'git-branch-outline', tone: 'neutral' },
};
