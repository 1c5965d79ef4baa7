import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { toLatinDigits } from '@domain/core/digits';
import { locatePincode } from '@domain/geo/pincodes';
import { readPincode } from '@domain/geo/pincodeText';
import { regionName } from '@domain/geo/states';
import { townName, type Town } from '@domain/geo/town';
import { suggestTowns, type TownScope } from '@domain/geo/townSearch';

import { AppText } from '@/components/ui/AppText';
import { Field } from '@/components/ui/Field';
import { Row, RowGroup } from '@/components/ui/Row';
import { Inline, Stack } from '@/components/ui/Stack';
import { useLanguage } from '@/state/settingsStore';

interface TownSearchProps extends TownScope {
  onChoose: (town: Town) => void;
  label?: string;
  /** Chooses a pincode at its sixth digit, for a choice that is cheap to redo. */
  instantPincode?: boolean;
  /** A button at the field's side. */
  beside?: ReactNode;
}

/** A field that suggests towns, tirths and pincodes. The tables load at the first keystroke. */
export function TownSearch(props: TownSearchProps) {
  const { onChoose, label, worldwide, localities, instantPincode, beside } = props;
  const { t } = useTranslation('places');
  const language = useLanguage();
  const [text, setText] = useState('');
  const typed = text.trim();
  const towns = useMemo(
    () => (typed ? suggestTowns(typed, { worldwide, localities }) : []),
    [typed, worldwide, localities],
  );
  const isUnfinishedPincode = /^(\d ?){1,5}$/.test(toLatinDigits(typed));

  function choose(town: Town) {
    setText('');
    Keyboard.dismiss();
    onChoose(town);
  }

  function type(next: string) {
    const area = instantPincode && readPincode(next) && locatePincode(next);
    if (area) choose(area);
    else setText(next);
  }

  return (
    <Stack gap="xs">
      <Inline align="flex-end" gap="xs">
        <Stack fill>
          <Field
            label={label ?? t('search.label')}
            icon="search-outline"
            value={text}
            onChangeText={type}
            onSubmitEditing={() => towns[0] && choose(towns[0])}
            maxLength={80}
            autoCorrect={false}
            autoComplete="off"
            enterKeyHint="search"
            testID="town-search"
          />
        </Stack>
        {beside}
      </Inline>
      {towns.length > 0 && (
        <RowGroup>
          {towns.map((town) => (
            <Row
              key={town.name + town.lat}
              icon="location-outline"
              title={townName(town, language)}
              detail={[
                town.pincode,
                regionName(town.region, language),
                town.approximate && t('search.approximate'),
              ]
                .filter(Boolean)
                .join(' · ')}
              onPress={() => choose(town)}
              testID="town-suggestion"
            />
          ))}
        </RowGroup>
      )}
      {typed && towns.length === 0 ? (
        <AppText variant="caption" color="inkSoft" aria-live="polite" testID="town-not-found">
          {t(isUnfinishedPincode ? 'search.sixDigits' : 'search.notFound')}
        </AppText>
      ) : null}
    </Stack>
  );
}
