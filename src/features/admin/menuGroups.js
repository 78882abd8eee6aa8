/**
 * The rows of the Admin screen, by group. A group's title is `admin.group.<group>`, and a row's
 * texts are under `admin.menu.<key>`. A route that is only for admins needs `isAllowed: isAdmin`.
 *
 * @type {Record<string, { key: string, routeName: string, icon: string, tone?: string }[]>}
 */
export const MENU_GROUPS = {
  company: [
    { key: 'users', routeName: 'Users', icon: 'people-outline', tone: 'info' },
    { key: 'organisation', routeName: 'OrganisationForm', icon: 'business-outline' },
    { key: 'import', routeName: 'Import', icon: 'cloud-upload-outline', tone: 'info' },
  ],
  work: [
    { key: 'templates', routeName: 'Templates', icon: 'git-branch-outline', tone: 'success' },
    { key: 'resources', routeName: 'AdminResources', icon: 'key-outline', tone: 'warning' },
    { key: 'products', routeName: 'Products', icon: 'cube-outline', tone: 'accent' },
  ],
  expenses: [
    { key: 'payments', routeName: 'ClaimPayments', icon: 'cash-outline', tone: 'success' },
    {
      key: 'expenseCategories',
      routeName: 'ExpenseCategories',
      icon: 'pricetag-outline',
      tone: 'accent',
    },
    { key: 'mileageRates', routeName: 'MileageRates', icon: 'car-outline', tone: 'info' },
  ],
};
