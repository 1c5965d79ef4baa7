import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { changeIdol, placeIdol, removeIdol } from '@domain/mandir/arrange';
import { backgroundIds, idolIdOf, type Layout, type PlacedIdol } from '@domain/mandir/layout';
import { tirthankaras } from '@domain/panchang/tirthankaras';

import { Segments } from '@/components/ui/Segments';
import { useLanguage, useSect } from '@/state/settingsStore';

import { Idol } from './art/Idol';
import { Shrine } from './art/Shrine';
import { IdolControls } from './IdolControls';
import { MandirCanvas } from './MandirCanvas';
import { PictureStrip } from './PictureStrip';

const shelves = ['idols', 'backgrounds'] as const;

export function MandirEditor(props: { layout: Layout; onChange: (layout: Layout) => void }) {
  const { layout, onChange } = props;
  const { t } = useTranslation('mandir');
  const language = useLanguage();
  const lineage = useSect() === 'shwetambar' ? 'shwetambar' : 'digambar';
  const [shelf, setShelf] = useState<(typeof shelves)[number]>('idols');
  const [selectedId, setSelectedId] = useState<string>();
  const selected = layout.idols.find((idol) => idol.idolId === selectedId);
  const change = (idol: PlacedIdol) => onChange(changeIdol(layout, idol));

  const idols = tirthankaras[lineage].map((tirthankar) => ({
    id: idolIdOf(tirthankar),
    name: tirthankar.name[language],
    art: <Idol tirthankar={tirthankar} lineage={lineage} />,
    isChosen: layout.idols.some((idol) => idol.idolId === idolIdOf(tirthankar)),
  }));
  const backgrounds = backgroundIds.map((id) => ({
    id,
    name: t(`background.${id}`),
    art: <Shrine backgroundId={id} />,
    isChosen: id === layout.backgroundId,
  }));

  return (
    <>
      <MandirCanvas
        layout={layout}
        lineage={lineage}
        selectedId={selectedId}
        onSelect={setSelectedId}
        onMove={change}
      />
      <Segments
        label={t('title')}
        choices={shelves.map((value) => ({ value, label: t(value) }))}
        value={shelf}
        onChange={setShelf}
        testID="shelf"
      />
      {shelf === 'idols' ? (
        <PictureStrip
          key={shelf}
          pictures={idols}
          onPick={(idolId) => {
            onChange(placeIdol(layout, idolId));
            setSelectedId(idolId);
          }}
        />
      ) : (
        <PictureStrip
          key={shelf}
          pictures={backgrounds}
          onPick={(backgroundId) => onChange({ ...layout, backgroundId })}
        />
      )}
      {selected && (
        <IdolControls
          name={idols.find((idol) => idol.id === selectedId)?.name ?? ''}
          idol={selected}
          onChange={change}
          onRemove={() => onChange(removeIdol(layout, selected.idolId))}
        />
      )}
    </>
  );
}
