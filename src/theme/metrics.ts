export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radius = { card: 20, button: 16, field: 12, pill: 999 } as const;

/** `column` and `dialog` are the maximum widths of a form and of a dialog on a tablet. */
export const sizes = {
  touchTarget: 48,
  mainButton: 56,
  checkbox: 30,
  column: 720,
  dialog: 480,
} as const;
