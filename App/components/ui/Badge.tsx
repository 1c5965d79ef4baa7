import { tones, type Tone } from '@/theme/colors';
import { corners, gaps } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Inline } from './Stack';

export function Badge(props: { label: string; tone?: Tone; icon?: IconName; testID?: string }) {
  const { ink, ground } = tones[props.tone ?? 'brand'];
  return (
    <Inline
      testID={props.testID}
      style={{
        alignSelf: 'flex-start',
        maxWidth: '100%',
        gap: 4,
        paddingHorizontal: gaps.sm,
        paddingVertical: 2,
        borderRadius: corners.small,
        backgroundColor: useColors()[ground],
      }}
    >
      {props.icon && <Icon name={props.icon} size={14} color={ink} />}
      <AppText variant="label" color={ink}>
        {props.label}
      </AppText>
    </Inline>
  );
}
