export const COLORS = {
  primary: '#1B4272',
  primaryTint: '#E8EFF8',
  headerBackground: '#10294A',
  accent: '#F7BE3A',
  accentDark: '#C98F12',
  accentText: '#7D5400',
  accentTint: '#FFF5DB',
  success: '#0B7A53',
  successTint: '#E2F5EC',
  warning: '#A15208',
  warningTint: '#FFF0DC',
  danger: '#B92525',
  dangerTint: '#FDE9E9',
  text: '#162033',
  textMuted: '#55637A',
  textOnNavy: '#FFFFFF',
  textMutedOnNavy: '#C5D4E8',
  background: '#F4F6FA',
  surface: '#FFFFFF',
  surfaceOnNavy: 'rgba(255, 255, 255, 0.14)',
  border: '#DFE5EE',
  borderStrong: '#B9C7DA',
  track: '#E3E9F2',
  mapCircle: 'rgba(27, 66, 114, 0.14)',
  scrim: 'rgba(16, 41, 74, 0.75)',
};

/** Foreground and background pairs of badges, notices and icon tiles. */
export const TONES = {
  primary: { color: COLORS.primary, tint: COLORS.primaryTint },
  accent: { color: COLORS.accentText, tint: COLORS.accentTint },
  success: { color: COLORS.success, tint: COLORS.successTint },
  warning: { color: COLORS.warning, tint: COLORS.warningTint },
  danger: { color: COLORS.danger, tint: COLORS.dangerTint },
  selected: { color: COLORS.textOnNavy, tint: COLORS.primary },
  neutral: { color: COLORS.textMuted, tint: COLORS.track },
};

export const GRADIENTS = {
  header: [COLORS.headerBackground, COLORS.primary, '#22528C'],
  scrimTop: [COLORS.scrim, 'rgba(16, 41, 74, 0)'],
  scrimBottom: ['rgba(16, 41, 74, 0)', COLORS.scrim],
};

export const TIER_COLORS = {
  bronze: { gradient: ['#F3C9A2', '#CE8E56'], color: '#3F2206' },
  silver: { gradient: ['#F6F8FB', '#B9C4D3'], color: '#1F2D45' },
  gold: { gradient: ['#FFE59A', '#F0B22B'], color: '#4A3200' },
  platinum: { gradient: ['#55627C', '#1C2538'], color: '#FFFFFF' },
};
