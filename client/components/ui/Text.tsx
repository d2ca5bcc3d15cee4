import type { TextProps } from 'react-native';
import { BaseText } from './BaseText';

const SIZES = {
  display: 'text-display',
  title: 'text-title',
  header: 'text-header',
  row: 'text-row',
  body: 'text-body',
  detail: 'text-detail',
  label: 'text-label',
};
const WEIGHTS = { regular: 'font-regular', medium: 'font-medium', bold: 'font-bold' };
const USUAL_WEIGHT = {
  display: 'bold',
  title: 'bold',
  header: 'bold',
  row: 'medium',
  body: 'regular',
  detail: 'regular',
  label: 'medium',
} as const;
const TONES = {
  ink: 'text-ink',
  muted: 'text-muted',
  link: 'text-link',
  danger: 'text-danger',
  success: 'text-success',
  white: 'text-white',
  black: 'text-black',
};

export type Tone = keyof typeof TONES;

interface Props extends TextProps {
  size?: keyof typeof SIZES;
  weight?: keyof typeof WEIGHTS;
  tone?: Tone;
}

export function Text({ size = 'body', weight = USUAL_WEIGHT[size], tone = 'ink', className = '', ...props }: Props) {
  return <BaseText {...props} className={`${SIZES[size]} ${WEIGHTS[weight]} ${TONES[tone]} ${className}`} />;
}
