import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useLargeText } from '@/hooks/useTextScale';

export function ViewToggle({
  to,
  ...rest
}: {
  to: 'list' | 'map';
  disabled: boolean;
  onPress: () => void;
}) {
  const { t } = useTranslation('places');
  const button = {
    icon: `${to}-outline` as const,
    label: t(`explore.${to}`),
    testID: `show-${to}`,
    ...rest,
  };
  return useLargeText() ? (
    <IconButton {...button} />
  ) : (
    <Button compact kind="outline" {...button} />
  );
}
