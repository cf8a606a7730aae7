export const space = { xs: 4, sm: 8, md: 12, lg: 16, page: 20, xl: 32 } as const;

export const radius = { card: 6, control: 10, sheet: 20, round: 999 } as const;

export const columnWidth = { wide: 960, narrow: 520 } as const;

export const TOUCH_TARGET = 44;

export const CONTROL_HEIGHT = 48;

export const barHeight = { header: 60, tabs: 68 } as const;
