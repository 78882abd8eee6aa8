/** The name, by language, of the category for mileage that every organisation starts with. */
export const MILEAGE_CATEGORY_NAMES = { pl: 'Przejazdy', en: 'Travel' };

/** Undefined once an admin has renamed or archived it. */
export function findMileageCategory(categories) {
  const names = Object.values(MILEAGE_CATEGORY_NAMES);
  return categories.find(category => category.active && names.includes(category.name));
}
