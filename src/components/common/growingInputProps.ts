import type { TextInputProps } from 'react-native';

/** iOS scrolls a focused multiline input above the keyboard only if it does not scroll itself. */
export const GROWING_INPUT_PROPS: TextInputProps = { multiline: true, scrollEnabled: false };
