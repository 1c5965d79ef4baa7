import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatRupees } from '@domain/money/amount';
import type { Tally } from '@domain/money/tally';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Inline } from '@/components/ui/Stack';
import { gaps } from '@/theme/metrics';

interface YearHeadingProps {
  year: string;
  /** Of the whole year, however few of its rows have been read. */
  given: Tally | undefined;
  isFirst: boolean;
}

export function YearHeading({ year, given, isFirst }: YearHeadingProps) {
  const { t } = useTranslation('giving');
  const navigation = useNavigation();
  const ink = isFirst ? 'onHero' : 'brand';
  return (
    <Card
      hero={isFirst}
      selected={!isFirst}
      gap="none"
      onPress={() => navigation.navigate('Statements', { year })}
      style={[styles.card, !isFirst && styles.later]}
      testID={`year-${year}`}
    >
      <Inline wrap gap="none" justify="space-between" style={styles.line}>
        <AppText variant="label" color={ink}>
          {t('history.givenIn', { year })}
        </AppText>
        <AppText variant="caption" color={ink}>
          {given && t('history.gifts', { count: given.count })}
        </AppText>
      </Inline>
      <Inline wrap gap="none" justify="space-between" style={styles.line}>
        <AppText variant={isFirst ? 'display' : 'title'} color={ink}>
          {given ? formatRupees(given.paise) : '…'}
        </AppText>
        <Inline gap="none">
          <AppText variant="strong" size={14} color={ink}>
            {t('history.statement')}
          </AppText>
          <Icon name="chevron-forward" size={18} color={ink} />
        </Inline>
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: gaps.md, borderWidth: 0 },
  later: { marginTop: gaps.md },
  line: { columnGap: gaps.md },
});
