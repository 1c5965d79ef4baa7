import { formatDuration, mediaItems, mediaKinds, type MediaItem } from '@domain/media/mediaItem';
import { mediaOfKind } from '@domain/media/queries';

import { deleteRows, requireRow } from '../../functions/src/core/documents';
import { allRows } from '../../functions/src/core/queries';
import type { Area } from '../area';
import { formatTable } from '../table';

const tableOf = (items: MediaItem[]) =>
  formatTable(
    items.map(({ id, kind, durationSec, title }) => ({
      id,
      kind,
      length: formatDuration(durationSec),
      title,
    })),
  );

export const mediaArea: Area = {
  addCommands(program, { connect, print }) {
    const command = program.command('media').description('publish bhajans and videos');

    command
      .command('publish <file>')
      .description('publish an .mp3 or .m4a as a bhajan, or an .mp4 as a video')
      .requiredOption('--title <words>')
      .action(async (file: string, { title }: { title: string }) => {
        const { publishMedia } = await import('../media/publish');
        print(tableOf([await publishMedia(await connect(), file, title.trim())]));
      });

    command
      .command('list')
      .description('list what is published')
      .action(async () => {
        const { db } = await connect();
        const byKind = await Promise.all(
          mediaKinds.map((kind) => allRows(db, mediaOfKind, [kind])),
        );
        print(tableOf(byKind.flat()) || 'Nothing is published.');
      });

    command
      .command('remove <id>')
      .description('remove a recording and its file')
      .action(async (id: string) => {
        const { db, media } = await connect();
        await media.remove((await requireRow(db, mediaItems, id)).storageKey);
        await deleteRows(db, mediaItems, [id]);
        print('Removed.');
      });
  },
};
