import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { PostDraft } from '@domain/admin/postDraft';
import { HOUR, INDIA_ZONE } from '@domain/core/time';
import { instantAt, wallClock } from '@domain/panchang/zone';

import { Labelled } from '@/components/common/Labelled';
import { Button } from '@/components/ui/Button';

import { MomentPicker } from './MomentPicker';

const tomorrowAtNine = () =>
  instantAt(wallClock(Date.now(), INDIA_ZONE).day + 1, 9 * 60, INDIA_ZONE);

export function EventTimes({ control }: { control: Control<PostDraft> }) {
  const { t } = useTranslation('admin');
  const start = useController({ control, name: 'startsAt', rules: { deps: 'endsAt' } });
  const end = useController({ control, name: 'endsAt' });
  const [suggested] = useState(tomorrowAtNine);
  return (
    <>
      <Labelled label={t('posts.starts')} error={start.fieldState.error}>
        <MomentPicker
          label={t('posts.starts')}
          value={start.field.value}
          suggested={suggested}
          onChange={start.field.onChange}
          testID="starts"
        />
      </Labelled>
      <Labelled label={t('posts.ends')} error={end.fieldState.error}>
        <MomentPicker
          label={t('posts.ends')}
          value={end.field.value}
          suggested={(start.field.value ?? suggested) + 2 * HOUR}
          onChange={end.field.onChange}
          testID="ends"
        />
        {end.field.value !== null && (
          <Button
            compact
            kind="ghost"
            icon="close"
            label={t('posts.noEnd')}
            onPress={() => end.field.onChange(null)}
            style={{ alignSelf: 'flex-start' }}
          />
        )}
      </Labelled>
    </>
  );
}
