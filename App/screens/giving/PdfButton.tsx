import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/Notice';
import type { PdfUse, usePdf } from '@/hooks/giving/useReceipt';

/** Both buttons of a paper share one `pdf`, since a phone shows one system dialog at a time. */
export function PdfButton({ pdf, use }: { pdf: ReturnType<typeof usePdf>; use: PdfUse }) {
  const { t } = useTranslation('giving');
  const wasPressed = pdf.variables === use;
  return (
    <>
      {wasPressed && <ErrorNotice error={pdf.error} />}
      <Button
        kind={use === 'share' ? 'filled' : 'outline'}
        icon={use === 'share' ? 'share-social-outline' : 'print-outline'}
        label={t(`pdf.${use}`)}
        busy={pdf.isPending && wasPressed}
        disabled={pdf.isPending}
        onPress={() => pdf.mutate(use)}
        testID={`${use}-pdf`}
      />
    </>
  );
}
