export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { tile: 12, control: 14, card: 16, bubble: 20, hero: 24, pill: 999 } as const;

export const shadows = {
  card: '0 1px 3px rgba(17, 24, 39, 0.10)',
  raised: '0 6px 20px rgba(17, 24, 39, 0.14)',
} as const;

export const MINIMUM_TARGET_SIZE = 44;
