export const colors = {
  brand: '#23A2A4',
  brandFaint: '#A9DAD8',
  primary: '#007575',
  primaryTint: '#E4F1EF',
  primaryTintStrong: '#D3E8E5',
  background: '#EFF5F5',
  surface: '#FFFFFF',
  border: '#DCE6E6',
  borderStrong: '#C5D3D3',
  gridLine: '#E6EEEE',
  text: '#1F2D35',
  muted: '#5B6B74',
  /** 3:1 on white, which is enough for large text and the outline of a checkbox. */
  faint: '#84949B',
  inverse: '#FFFFFF',
  inverseMuted: '#B9CDD1',
  staleOnDark: '#93A5AA',
  dark: '#12333A',
  black: '#000000',
  success: '#17693A',
  warning: '#8A5300',
  danger: '#B42318',
  info: '#1D5BB5',
  live: '#4ADE80',
  attention: '#F0A522',
  attentionOnDark: '#FFD666',
  transparent: 'transparent',
} as const;

export type ColorName = keyof typeof colors;

export const tones = {
  neutral: { foreground: '#4A5962', background: '#ECF0F1' },
  primary: { foreground: colors.primary, background: colors.primaryTint },
  onMint: { foreground: colors.primary, background: colors.primaryTintStrong },
  solid: { foreground: colors.inverse, background: colors.primary },
  success: { foreground: colors.success, background: '#E3F5E9' },
  warning: { foreground: colors.warning, background: '#FFF3D6' },
  danger: { foreground: colors.danger, background: '#FDECEA' },
  info: { foreground: colors.info, background: '#E6EFFC' },
  designation: { foreground: '#6941C6', background: '#F0EAFC' },
} as const;

export type Tone = keyof typeof tones;

export const vitalColors = {
  hr: { onLight: '#17803D', onDark: '#6EE7A0' },
  bp: { onLight: '#C0302B', onDark: '#FF9C94' },
  spo2: { onLight: '#1D5BB5', onDark: '#7CCBFF' },
  etco2: { onLight: '#8A5300', onDark: '#FFD666' },
  rr: { onLight: '#6941C6', onDark: '#D0BCFF' },
  temp: { onLight: '#4A5962', onDark: colors.inverse },
} as const;

/** The hues follow ISO 26825 syringe labels. */
export const drugColors = {
  induction: { mark: '#F2C200', fill: '#FBEDB0' },
  benzodiazepine: { mark: '#F58220', fill: '#FDDDBF' },
  opioid: { mark: '#5DB2E8', fill: '#C9E4F7' },
  relaxant: { mark: '#F0524A', fill: '#FBD0CD' },
  vasopressor: { mark: '#B892DB', fill: '#E7DAF3' },
  anticholinergic: { mark: '#8CCB4E', fill: '#DAEEC6' },
  antiemetic: { mark: '#F5A08A', fill: '#FBDFD7' },
  localAnesthetic: { mark: '#8A9399', fill: '#DCDFE1' },
  inhaled: { mark: colors.brand, fill: '#C8E8E8' },
  fluid: { mark: '#9DB8D9', fill: '#DFE8F3' },
  other: { mark: '#AEB8BD', fill: '#E3E7E9' },
} as const;

export const shadows = {
  card: '0 1px 4px rgba(18, 51, 58, 0.09)',
  floating: '0 6px 20px rgba(18, 51, 58, 0.25)',
} as const;
