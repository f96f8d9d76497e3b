/** The stored assessment categories in display order. */
export const CATEGORIES = [
  { key: 'speed', label: 'Speed', icon: 'run-fast' },
  { key: 'power', label: 'Power', icon: 'lightning-bolt' },
  { key: 'strength', label: 'Strength', icon: 'dumbbell' },
  { key: 'agility', label: 'Agility', icon: 'traffic-cone' },
  { key: 'endurance', label: 'Endurance', icon: 'heart-pulse' },
  { key: 'custom', label: 'Custom', icon: 'star-outline' },
];

const BODY_CATEGORY = { key: 'body', label: 'Body', icon: 'human-male-height' };

export const CATEGORY_KEYS = CATEGORIES.map(category => category.key);

export function getCategory(categoryKey) {
  return CATEGORIES.find(category => category.key === categoryKey);
}

/** Returns the category that `type` is shown in. Body weight and height are stored as "custom". */
export function getDisplayCategory(type) {
  return type.isNeutral && !type.isCustom ? BODY_CATEGORY : getCategory(type.category);
}

/** Returns each display category that has one of `types`, with those types. */
export function groupTypesByCategory(types) {
  return [...CATEGORIES, BODY_CATEGORY]
    .map(category => ({
      ...category,
      types: types.filter(type => getDisplayCategory(type) === category),
    }))
    .filter(category => category.types.length > 0);
}
