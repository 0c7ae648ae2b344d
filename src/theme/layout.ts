/** All values are in dp. */
export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 48 } as const;

export const GUTTER = SPACING.xl;
export const TILE_PADDING = SPACING.lg;
export const TILE_GAP = SPACING.md;

export const RADII = { small: 8, medium: 14, large: 20, extraLarge: 28, full: 999 } as const;

/** Minimum heights: controls grow with the font scale. */
export const MIN_HEIGHTS = { row: 56, button: 52, field: 52, touchTarget: 48 } as const;
