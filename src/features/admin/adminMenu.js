/**
 * The rows of the Admin screen. A row's texts are `admin.menu.<key>.title` and
 * `admin.menu.<key>.subtitle`. Its route needs `isAllowed: isAdmin`.
 *
 * @type {{ key: string, routeName: string, icon: string, tone?: string }[]}
 */
export const ADMIN_MENU_ITEMS = [
  { key: 'organisation', routeName: 'OrganisationForm', icon: 'business-outline' },
];
