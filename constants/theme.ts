export const colors = {
  page: '#EAF0F6',
  card: '#F5F1E8',
  navy: '#2F4A7D',
  onNavy: '#FFFFFF',
  sand: '#E6D8A8',
  /** Sand that still shows as a thin bar on a cream card. */
  ochre: '#A3852B',
  quiet: '#E4E8F4',
  text: '#1E1E1E',
  muted: '#5B6472',
  success: '#25603F',
  successGround: '#DCEBDD',
  danger: '#9A3324',
  dangerGround: '#F6DDD5',
  hairline: 'rgba(47, 74, 125, 0.12)',
  outline: 'rgba(47, 74, 125, 0.32)',
  scrim: 'rgba(30, 30, 30, 0.45)',
  paper: '#FFFFFF',
  clear: 'transparent',
} as const;

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24 } as const;
export const radii = { card: 16, control: 12, small: 8, round: 999 } as const;

export const typeScale = {
  title: { fontSize: 26, lineHeight: 32, fontWeight: '700' },
  figure: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  small: { fontSize: 14, lineHeight: 19, fontWeight: '400' },
  detail: { fontSize: 13, lineHeight: 17, fontWeight: '400' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
} as const;

export const layout = {
  touch: 44,
  icon: 24,
  smallPhone: 360,
  /** From this width the tabs become a rail and lists sit beside their details. */
  wide: 900,
  rail: 208,
  listPane: 360,
  column: 720,
  spread: 1200,
} as const;
