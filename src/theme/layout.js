export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const RADII = { field: 12, button: 14, card: 16, header: 24, pill: 999 };

export const SIZES = { button: 52, touchTarget: 48, tile: 42 };

export const SHADOWS = {
  card: { boxShadow: '0 2px 8px rgba(16, 41, 74, 0.07)' },
  floating: { boxShadow: '0 6px 20px rgba(16, 41, 74, 0.25)' },
};
