const HIGHER = {
  valueType: 'measurement',
  notation: null,
  higherIsBetter: true,
  isNeutral: false,
};
const LOWER = { ...HIGHER, higherIsBetter: false };
const LIFT = { ...HIGHER, isLift: true };
const HOLD = { ...HIGHER, valueType: 'duration', notation: 'seconds' };
const RUN = { ...LOWER, valueType: 'duration', notation: 'minutes' };
const LEVELS = { ...HIGHER, notation: 'levelShuttle' };
const NEUTRAL = { ...HIGHER, isNeutral: true };
const BODY_WEIGHT = { ...NEUTRAL, isBodyWeight: true };

// Each row is [key, name, stored unit, scale, least plausible value, greatest plausible value].
// A key identifies a type across app versions. Never change a key, or the unit that belongs to it.
const TYPES_BY_CATEGORY = {
  speed: [
    ['sprint10m', '10 m sprint', 's', LOWER, 1.3, 5],
    ['sprint20m', '20 m sprint', 's', LOWER, 2.3, 8],
    ['sprint30m', '30 m sprint', 's', LOWER, 3.3, 12],
    ['sprint100m', '100 m sprint', 's', LOWER, 9.5, 35],
    ['dash40yd', '40-yard dash', 's', LOWER, 4, 14],
    ['dash60yd', '60-yard dash', 's', LOWER, 5.8, 20],
  ],
  power: [
    ['verticalJumpCm', 'Vertical jump', 'cm', HIGHER, 8, 125],
    ['verticalJumpIn', 'Vertical jump', 'in', HIGHER, 3, 50],
    ['broadJumpCm', 'Broad jump', 'cm', HIGHER, 50, 380],
    ['broadJumpIn', 'Broad jump', 'in', HIGHER, 20, 150],
    ['medicineBallThrowM', 'Medicine ball throw', 'm', HIGHER, 1, 25],
    ['medicineBallThrowFt', 'Medicine ball throw', 'ft', HIGHER, 3, 82],
  ],
  strength: [
    ['squatKg', 'Squat', 'kg', LIFT, 10, 350],
    ['squatLb', 'Squat', 'lb', LIFT, 22, 770],
    ['benchPressKg', 'Bench press', 'kg', LIFT, 10, 250],
    ['benchPressLb', 'Bench press', 'lb', LIFT, 22, 550],
    ['deadliftKg', 'Deadlift', 'kg', LIFT, 15, 400],
    ['deadliftLb', 'Deadlift', 'lb', LIFT, 33, 880],
    ['gripStrengthKg', 'Grip strength', 'kg', HIGHER, 5, 100],
    ['pushUps', 'Push-ups', 'reps', HIGHER, 0, 150],
    ['pullUps', 'Pull-ups', 'reps', HIGHER, 0, 60],
  ],
  agility: [
    ['proAgility', 'Pro agility', 's', LOWER, 3.6, 10],
    ['threeConeDrill', '3-cone drill', 's', LOWER, 6, 15],
    ['tTest', 'T-test', 's', LOWER, 8, 22],
    ['illinoisAgility', 'Illinois agility', 's', LOWER, 12, 32],
    ['laneAgility', 'Lane agility', 's', LOWER, 9, 22],
  ],
  endurance: [
    ['beepTest', 'Beep test', 'shuttles', LEVELS, 7, 200],
    ['yoYoTest', 'Yo-Yo test', 'm', HIGHER, 40, 3640],
    ['cooperRun', '12-minute run', 'm', HIGHER, 600, 4800],
    ['run1Mile', '1-mile run', 's', RUN, 220, 1200],
    ['run2km', '2 km run', 's', RUN, 280, 1500],
    ['run5km', '5 km run', 's', RUN, 750, 3900],
    ['plank', 'Plank', 's', HOLD, 5, 900],
  ],
  custom: [
    ['bodyWeightKg', 'Body weight', 'kg', BODY_WEIGHT, 18, 200],
    ['bodyWeightLb', 'Body weight', 'lb', BODY_WEIGHT, 40, 440],
    ['heightCm', 'Height', 'cm', NEUTRAL, 90, 230],
    ['heightIn', 'Height', 'in', NEUTRAL, 36, 91],
  ],
};

export const BUILT_IN_TYPES = Object.entries(TYPES_BY_CATEGORY).flatMap(([category, types]) =>
  types.map(([key, name, unit, scale, min, max]) => ({
    key,
    name,
    category,
    unit,
    ...scale,
    plausibleRange: { min, max },
  })),
);
