import { View, type ViewProps, type ViewStyle } from 'react-native';

import { gaps, type Gap } from '@/theme/metrics';

interface StackProps extends ViewProps {
  gap?: Gap;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the room that its neighbours leave. */
  fill?: boolean;
}

export function Stack({ gap = 'md', align, justify, fill, style, ...rest }: StackProps) {
  const layout = { gap: gaps[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, fill && { flex: 1 }, style]} {...rest} />;
}

export function Inline({ wrap, style, ...rest }: StackProps & { wrap?: boolean }) {
  const layout: ViewStyle = { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' };
  return <Stack gap="sm" align="center" style={[layout, style]} {...rest} />;
}
