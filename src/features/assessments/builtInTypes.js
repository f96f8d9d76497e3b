const HIGHER = { valueType: 'measurement', higherIsBetter: true };
const LOWER = { valueType: 'measurement', higherIsBetter: false };
const LONGER = { valueType: 'duration', higherIsBetter: true };
const SHORTER = { valueType: 'duration', higherIsBetter: false };

// A key identifies a type across app versions. Never change a key, or the unit that belongs to it.
const TYPES_BY_CATEGORY = {
  speed: [
    ['sprint10m', '10 m sprint', 's', LOWER],
    ['sprint20m', '20 m sprint', 's', LOWER],
    ['sprint30m', '30 m sprint', 's', LOWER],
    ['sprint100m', '100 m sprint', 's', LOWER],
    ['dash40yd', '40-yard dash', 's', LOWER],
    ['dash60yd', '60-yard dash', 's', LOWER],
  ],
  power: [
    ['verticalJumpCm', 'Vertical jump', 'cm', HIGHER],
    ['verticalJumpIn', 'Vertical jump', 'in', HIGHER],
    ['broadJumpCm', 'Broad jump', 'cm', HIGHER],
    ['broadJumpIn', 'Broad jump', 'in', HIGHER],
    ['medicineBallThrowM', 'Medicine ball throw', 'm', HIGHER],
    ['medicineBallThrowFt', 'Medicine ball throw', 'ft', HIGHER],
  ],
  strength: [
    ['squatKg', 'Squat', 'kg', HIGHER],
    ['squatLb', 'Squat', 'lb', HIGHER],
    ['benchPressKg', 'Bench press', 'kg', HIGHER],
    ['benchPressLb', 'Bench press', 'lb', HIGHER],
    ['deadliftKg', 'Deadlift', 'kg', HIGHER],
    ['deadliftLb', 'Deadlift', 'lb', HIGHER],
    ['gripStrengthKg', 'Grip strength', 'kg', HIGHER],
    ['pushUps', 'Push-ups', 'reps', HIGHER],
    ['pullUps', 'Pull-ups', 'reps', HIGHER],
  ],
  agility: [
    ['proAgility', 'Pro agility', 's', LOWER],
    ['threeConeDrill', '3-cone drill', 's', LOWER],
    ['tTest', 'T-test', 's', LOWER],
    ['illinoisAgility', 'Illinois agility', 's', LOWER],
    ['laneAgility', 'Lane agility', 's', LOWER],
  ],
  endurance: [
    ['beepTest', 'Beep test', 'level', HIGHER],
    ['yoYoTest', 'Yo-Yo test', 'm', HIGHER],
    ['cooperRun', '12-minute run', 'm', HIGHER],
    ['run1Mile', '1-mile run', 's', SHORTER],
    ['run2km', '2 km run', 's', SHORTER],
    ['run5km', '5 km run', 's', SHORTER],
    ['plank', 'Plank', 's', LONGER],
  ],
};

export const BUILT_IN_TYPES = Object.entries(TYPES_BY_CATEGORY).flatMap(([category, types]) =>
  types.map(([key, name, unit, scale]) => ({ key, name, category, unit, ...scale })),
);
