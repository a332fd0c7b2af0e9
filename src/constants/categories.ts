export const CATEGORIES = [
  'cleaning',
  'plants',
  'home',
  'car',
  'pets',
  'personal',
  'other',
] as const;

export type Category = (typeof CATEGORIES)[number];

export const CATEGORY_LABELS: Record<Category, string> = {
  cleaning: 'Cleaning',
  plants: 'Plants',
  home: 'Home',
  car: 'Car',
  pets: 'Pets',
  personal: 'Personal',
  other: 'Other',
};
