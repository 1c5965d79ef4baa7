import { useTranslation } from 'react-i18next';

import { formatRupees } from '@domain/money/amount';
import type { StatementSummary } from '@domain/payments/calls';
import { yearsOfGiving } from '@domain/payments/givingSummary';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/Chip';
import { Divider } from '@/components/ui/Divider';
import { Fact } from '@/components/ui/Fact';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { Stack } from '@/components/ui/Stack';
import { EmptyState, Loaded } from '@/components/ui/States';
import { useGivingSummary, useStatements } from '@/hooks/giving/useHistory';
import { usePdf } from '@/hooks/giving/useReceipt';
import type { ScreenProps } from '@/navigation/routes';

import { PdfButton } from './PdfButton';
import { SignedIn } from './SignedIn';

function StatementCard({ statement, year }: { statement: StatementSummary; year: string }) {
  const { t } = useTranslation('giving');
  const { donorKey, donorName, panMasked, receiptCount, totalPaise, total80GPaise } = statement;
  const pdf = usePdf({ financialYear: year, donorKey });
  const pan = panMasked ? `${t('receipt.pan')} ${panMasked}` : t('statements.noPan');
  return (
    <Card testID="statement">
      <Stack gap="none">
        <AppText variant="heading" role="heading">
          {donorName}
        </AppText>
        <AppText variant="caption" color="inkSoft">
          {`${pan} · ${t('statements.receipts', { count: receiptCount })}`}
        </AppText>
      </Stack>
      <Divider />
      <Fact label={t('total')} value={formatRupees(totalPaise)} />
      <Fact label={t('statements.under80G')} value={formatRupees(total80GPaise)} />
      <PdfButton pdf={pdf} use="share" />
      <PdfButton pdf={pdf} use="print" />
    </Card>
  );
}

function NoStatements() {
  const { t } = useTranslation('giving');
  return (
    <EmptyState
      icon="document-text-outline"
      title={t('statements.none')}
      text={t('statements.noneText')}
      testID="no-statements"
    />
  );
}

function StatementsOfYear({ userId, year }: { userId: string; year: string }) {
  const { t } = useTranslation('giving');
  return (
    <Loaded query={useStatements(userId, year)}>
      {(statements) =>
        statements.length === 0 ? (
          <NoStatements />
        ) : (
          <>
            {statements.map((statement) => (
              <StatementCard key={statement.donorKey} statement={statement} year={year} />
            ))}
            <Notice text={t('statements.deduction')} />
          </>
        )
      }
    </Loaded>
  );
}

function OwnStatements(props: ScreenProps<'Statements'> & { userId: string }) {
  const { userId, route, navigation } = props;
  const { t } = useTranslation('giving');
  const summary = useGivingSummary(userId);
  const years = summary.data ? yearsOfGiving(summary.data) : [];
  const year = years.find((given) => given === route.params?.year) ?? years[0];
  return (
    <Page title={t('statements.title')} subtitle={t('statements.about')}>
      {year ? (
        <>
          <ChipGroup
            label={t('history.year')}
            choices={years.map((value) => ({ value, label: value }))}
            value={year}
            onChange={(chosen) => navigation.setParams({ year: chosen })}
            testID="statement-year"
          />
          <StatementsOfYear userId={userId} year={year} />
        </>
      ) : (
        <Loaded query={summary}>{() => <NoStatements />}</Loaded>
      )}
    </Page>
  );
}

export function StatementsScreen(props: ScreenProps<'Statements'>) {
  const { t } = useTranslation('giving');
  return (
    <SignedIn title={t('statements.title')}>
      {(userId) => <OwnStatements {...props} userId={userId} />}
    </SignedIn>
  );
}
