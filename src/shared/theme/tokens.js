export const ink = { full: '#26211A', soft: '#6A6052' };
export const amber = { line: '#BF7208', deep: '#935400', tint: '#F8E6C4' };
export const ground = {
  paper: '#F6F0E4',
  card: '#FDFAF3',
  sunken: '#EEE6D4',
  rule: '#E3D9C6',
  handle: '#CFC3AB',
  scrim: 'rgba(38, 33, 26, 0.4)',
};

export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 };
export const corner = { control: 12, card: 20, round: 999 };

export const TOUCH_TARGET = 44;
/** The app's width in a wide window. */
export const COLUMN_WIDTH = 480;

export const typeface = {
  serif: 'SourceSerif4_600SemiBold',
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  heavy: 'Inter_800ExtraBold',
  mono: 'IBMPlexMono_500Medium',
};
