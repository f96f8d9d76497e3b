/** The assessment categories in display order. */
export const CATEGORIES = [
  { key: 'speed', label: 'Speed', icon: 'run-fast' },
  { key: 'power', label: 'Power', icon: 'lightning-bolt' },
  { key: 'strength', label: 'Strength', icon: 'dumbbell' },
  { key: 'agility', label: 'Agility', icon: 'traffic-cone' },
  { key: 'endurance', label: 'Endurance', icon: 'heart-pulse' },
  { key: 'custom', label: 'Custom', icon: 'star-outline' },
];

export const CATEGORY_KEYS = CATEGORIES.map(category => category.key);

export function getCategory(categoryKey) {
  return CATEGORIES.find(category => category.key === categoryKey);
}

/** Returns each category that has one of `types`, with those types. */
export function groupTypesByCategory(types) {
  return CATEGORIES.map(category => ({
    ...category,
    types: types.filter(type => type.category === category.key),
  })).filter(category => category.types.length > 0);
}
