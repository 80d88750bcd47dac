export const APPEARANCE_LABELS = { system: 'System', light: 'Light', dark: 'Dark' };

export const TOOTH_NOTATION_LABELS = { universal: 'Universal', fdi: 'FDI', palmer: 'Palmer' };
