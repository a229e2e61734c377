export const colors = {
  navy: '#233E55',
  gloss: '#4C677E',
  slate: '#5D768B',
  page: '#F6F8FA',
  tint: '#ECF1F7',
  card: '#FFFFFF',
  divider: '#E5E7EB',
  border: '#748694',
  text: '#111827',
  label: '#595F6B',
  link: '#033EFF',
  highlight: '#FDE9B0',
  night: '#0C151D',
  scrim: 'rgba(12, 21, 29, 0.6)',
  pressedOnDark: 'rgba(255, 255, 255, 0.18)',
  clear: 'transparent',
};

// Each ink reaches a contrast of 4.5 on its own ground.
export const tones = {
  plain: { ink: colors.text, ground: colors.tint },
  muted: { ink: colors.label, ground: colors.tint },
  brand: { ink: colors.navy, ground: colors.tint },
  link: { ink: colors.link, ground: colors.tint },
  good: { ink: '#0F7A40', ground: '#E6F5EC' },
  waiting: { ink: '#8A6100', ground: '#FEF4DC' },
  bad: { ink: '#B92B3A', ground: '#FDECEC' },
  inverse: { ink: colors.card, ground: colors.pressedOnDark },
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const radius = { field: 8, card: 12, tile: 16, round: 999 };

// `oneHanded` is for what is tapped with a box in the other hand.
export const touch = { normal: 48, oneHanded: 56 };

export const type = {
  display: { fontSize: 28, fontWeight: '800' },
  figure: { fontSize: 22, fontWeight: '800' },
  title: { fontSize: 18, fontWeight: '800' },
  heading: { fontSize: 16, fontWeight: '700' },
  strong: { fontSize: 15, fontWeight: '700' },
  body: { fontSize: 15 },
  input: { fontSize: 16 },
  status: { fontSize: 13, fontWeight: '700' },
  detail: { fontSize: 14 },
  label: { fontSize: 12, fontWeight: '400' },
};

export const shadows = {
  card: { boxShadow: '0 1px 3px rgba(17, 24, 39, 0.14)' },
  floating: { boxShadow: '0 4px 16px rgba(17, 24, 39, 0.28)' },
};

export const dimmed = { opacity: 0.45 };

export const hairline = { borderTopWidth: 1, borderTopColor: colors.divider };
