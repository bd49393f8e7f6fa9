/** `lg` is the gutter. */
export const space = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32} as const;

export const radius = {control: 12, card: 16, sheet: 24, round: 999} as const;

/** The least width and height of anything that can be tapped. */
export const TARGET = 44;
