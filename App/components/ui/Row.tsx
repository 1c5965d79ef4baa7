import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLargeText } from '@/hooks/useTextScale';
import type { Tone } from '@/theme/colors';
import { gaps } from '@/theme/metrics';

import { AppText } from './AppText';
import { Card } from './Card';
import { Divider } from './Divider';
import { Icon, IconDisc, type IconName } from './Icon';
import { Stack } from './Stack';
import { Tappable, type TappableProps } from './Tappable';

export interface RowProps extends Omit<TappableProps, 'children'> {
  title: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  /** In place of the chevron. */
  trailing?: ReactNode;
}

export function Row({ title, detail, icon, tone, trailing, ...rest }: RowProps) {
  const isLargeText = useLargeText();
  const content = (
    <>
      {icon && !isLargeText && <IconDisc name={icon} tone={tone} size={40} />}
      <Stack gap="none" fill>
        <AppText variant="strong" color={tone === 'bad' ? 'bad' : 'ink'}>
          {title}
        </AppText>
        {detail ? (
          <AppText variant="caption" color="inkSoft">
            {detail}
          </AppText>
        ) : null}
      </Stack>
      {trailing ?? (rest.onPress && <Icon name="chevron-forward" color="inkSoft" size={18} />)}
    </>
  );
  return rest.onPress ? (
    <Tappable style={styles.row} {...rest}>
      {content}
    </Tappable>
  ) : (
    <View style={styles.row} testID={rest.testID}>
      {content}
    </View>
  );
}

/** A card of rows, with a line between them. */
export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <Card gap="none" style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: gaps.md, paddingVertical: gaps.sm },
  group: { paddingVertical: gaps.xs },
});
