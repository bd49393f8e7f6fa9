/** The slider's stops: closer together near the car, where the signal changes fastest. */
export const DISTANCES_M = [
  0.5, 0.75, 1, 1.5, 2, 2.5, 3, 4, 5, 6, 7, 8, 10, 12, 14, 16, 18, 20, 25, 30,
  35, 40, 50, 75, 100, 200, 500,
];

export const RULER = [
  {at: 1, label: 'At the door'},
  {at: 8, label: 'In range'},
  {at: 75, label: 'Out of range'},
];
