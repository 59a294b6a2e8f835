export interface Palette {
  accent: string;
  onAccent: string;
  /** The tint behind an icon or a chosen row. */
  well: string;
  outline: string;
  page: string;
  card: string;
  field: string;
  text: string;
  secondary: string;
  line: string;
  danger: string;
  dangerWell: string;
  warning: string;
  warningWell: string;
  /** Amber for bars, where the warning text colour would read as brown. */
  warningFill: string;
  backdrop: string;
  shadow: string;
  /** Around the camera's picture and a full-screen photo, in both schemes. */
  stage: string;
  onStage: string;
}

export type Scheme = 'light' | 'dark';

const STAGE = { stage: '#000000', onStage: '#FFFFFF' };

export const PALETTES: Record<Scheme, Palette> = {
  light: {
    accent: '#2E7D32',
    onAccent: '#FFFFFF',
    well: '#4CAF500F',
    outline: '#4CAF501F',
    page: '#F8F9FA',
    card: '#FFFFFF',
    field: '#F1F3F4',
    text: '#202124',
    secondary: '#5F6368',
    line: '#E8EAED',
    danger: '#C5221F',
    dangerWell: '#C5221F12',
    warning: '#8A5A00',
    warningWell: '#FBBC0426',
    warningFill: '#E39500',
    backdrop: '#00000066',
    shadow: '#00000029',
    ...STAGE,
  },
  dark: {
    accent: '#81C784',
    onAccent: '#0B2410',
    well: '#81C7841A',
    outline: '#81C7841F',
    page: '#000000',
    card: '#1C1C1E',
    field: '#2C2C2E',
    text: '#FFFFFF',
    secondary: '#B0B3B8',
    line: '#333333',
    danger: '#F28B82',
    dangerWell: '#F28B821F',
    warning: '#FDD663',
    warningWell: '#FDD6631F',
    warningFill: '#FDD663',
    backdrop: '#000000B3',
    shadow: '#00000080',
    ...STAGE,
  },
};

export type Tone = 'accent' | 'secondary' | 'warning' | 'danger';

/** The background that goes with text of each tone. */
export const WELL_OF = {
  accent: 'well',
  secondary: 'field',
  warning: 'warningWell',
  danger: 'dangerWell',
} as const satisfies Record<Tone, keyof Palette>;
