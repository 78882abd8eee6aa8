/**
 * The rows of the Admin screen. A row's texts are `admin.menu.<key>.title` and
 * `admin.menu.<key>.subtitle`. A route that is only for admins needs `isAllowed: isAdmin`.
 *
 * @type {{ key: string, routeName: string, icon: string, tone?: string }[]}
 */
export const ADMIN_MENU_ITEMS = [
  { key: 'users', routeName: 'Users', icon: 'people-outline', tone: 'info' },
  { key: 'templates', routeName: 'Templates', icon: 'git-branch-outline', tone: 'success' },
  { key: 'products', routeName: 'Products', icon: 'cube-outline', tone: 'accent' },
  { key: 'payments', routeName: 'ClaimPayments', icon: 'cash-outline', tone: 'success' },
  {
    key: 'expenseCategories',
    routeName: 'ExpenseCategories',
    icon: 'pricetag-outline',
    tone: 'success',
  },
  { key: 'mileageRates', routeName: 'MileageRates', icon: 'car-outline', tone: 'info' },
  { key: 'resources', routeName: 'AdminResources', icon: 'key-outline', tone: 'warning' },
  { key: 'import', routeName: 'Import', icon: 'cloud-upload-outline', tone: 'info' },
  { key: 'organisation', routeName: 'OrganisationForm', icon: 'business-outline' },
];
