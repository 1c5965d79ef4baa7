import { useEffect, useRef, type ReactNode } from 'react';
import type { FieldError } from 'react-hook-form';
import type { ScrollView } from 'react-native';

import { LeaveGuard } from '@/components/common/LeaveGuard';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { useLeaveOnceDone } from '@/hooks/admin/useLeaveOnceDone';

interface FormPageProps {
  title: string;
  saveLabel: string;
  onSave: () => void;
  saving: { isPending: boolean; error: unknown };
  isDirty: boolean;
  /** Of a control near the top that, unlike a text field, cannot take the focus to show it. */
  fault?: FieldError;
  /** What to say on leaving, once the work is done. */
  done: string | false;
  children: ReactNode;
}

export function FormPage(props: FormPageProps) {
  const { title, saveLabel, onSave, saving, isDirty, fault, done, children } = props;
  const scroller = useRef<ScrollView>(null);
  useLeaveOnceDone(done);
  useEffect(() => {
    if (saving.error || fault) scroller.current?.scrollTo({ y: 0, animated: false });
  }, [saving.error, fault]);

  return (
    <Page
      title={title}
      scrollRef={scroller}
      footer={<Button label={saveLabel} busy={saving.isPending} onPress={onSave} testID="save" />}
    >
      <ErrorNotice error={saving.error} />
      {children}
      <LeaveGuard hasUnsavedWork={isDirty && !done} />
    </Page>
  );
}
