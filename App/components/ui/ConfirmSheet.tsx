import { useTranslation } from 'react-i18next';

import { AppText } from './AppText';
import { Button } from './Button';
import { ErrorNotice } from './Notice';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  title: string;
  text: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  busy?: boolean;
  error?: unknown;
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmSheet(props: ConfirmSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet title={props.title} onClose={props.onClose}>
      <AppText>{props.text}</AppText>
      <ErrorNotice error={props.error} />
      <Button
        kind={props.danger ? 'danger' : 'filled'}
        label={props.confirmLabel}
        busy={props.busy}
        onPress={props.onConfirm}
        testID="confirm"
      />
      <Button kind="ghost" label={props.cancelLabel ?? t('notNow')} onPress={props.onClose} />
    </Sheet>
  );
}
