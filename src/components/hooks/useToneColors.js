import { useTheme } from 'react-native-paper';

const TONE_TOKENS = {
  neutral: ['surfaceVariant', 'onSurfaceVariant'],
  info: ['primaryContainer', 'onPrimaryContainer'],
  success: ['successContainer', 'onSuccessContainer'],
  warning: ['warningContainer', 'onWarningContainer'],
  error: ['errorContainer', 'onErrorContainer'],
};

/** Returns { backgroundColor, color } for a `tone` of TONE_TOKENS. */
export function useToneColors(tone) {
  const { colors } = useTheme();
  const [backgroundColor, color] = TONE_TOKENS[tone].map((token) => colors[token]);
  return { backgroundColor, color };
}
