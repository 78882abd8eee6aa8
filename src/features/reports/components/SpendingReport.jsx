import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BarRow } from './BarRow';
import { MonthChart } from './MonthChart';
import { Card } from '../../../components/Card';
import { HeroCard } from '../../../components/HeroCard';
import { joinParts } from '../../../components/joinParts';
import { SectionHeading } from '../../../components/layout/SectionHeading';
import { RowGroup } from '../../../components/list/RowGroup';
import { RadioChips } from '../../../components/RadioChips';
import { useReportFormatters } from '../hooks/useReportFormatters';

const CATEGORY_COLORS = ['accent', 'info', 'focus', 'success'];

function getCategoryColor(index) {
  return CATEGORY_COLORS[index] ?? 'muted';
}

function MonthlySpending({ report, onOpenRows }) {
  const { t } = useTranslation();
  const [categoryId, setCategoryId] = useState(null);
  const categoryIndex = report.categories.findIndex(({ id }) => id === categoryId);
  const category = report.categories[categoryIndex];
  const title = category?.name ?? t('reports.spending.total');

  return (
    <>
      <SectionHeading title={t('reports.spending.byMonth')} hint={report.currency} />
      {report.categories.length > 1 && (
        <RadioChips
          label={t('expenses.line.category')}
          options={[
            { value: null, label: t('reports.spending.allCategories') },
            ...report.categories.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={category?.id ?? null}
          onChange={setCategoryId}
        />
      )}
      <Card>
        <MonthChart
          months={(category ?? report).months}
          currency={report.currency}
          color={category ? getCategoryColor(categoryIndex) : 'button'}
          onPressMonth={({ from, to }) => onOpenRows(title, { from, to, categoryId: category?.id })}
        />
      </Card>
    </>
  );
}

export function SpendingReport({ report, onOpenRows }) {
  const { t } = useTranslation();
  const { formatMoney, formatShare } = useReportFormatters();
  const { amount, count, currency, categories } = report;
  const describeCount = lineCount => t('reports.spending.lineCount', { count: lineCount });

  return (
    <>
      <HeroCard
        overline={joinParts([t('reports.spending.total'), describeCount(count)])}
        amount={formatMoney(amount, currency)}
        onPress={() => onOpenRows(t('reports.spending.total'))}
      />
      <MonthlySpending report={report} onOpenRows={onOpenRows} />
      <SectionHeading title={t('reports.spending.byCategory')} />
      <RowGroup>
        {categories.map((category, index) => {
          const share = Number(category.amount) / Number(amount) || 0;
          return (
            <BarRow
              key={category.id}
              label={category.name}
              value={formatMoney(category.amount, currency)}
              detail={joinParts([formatShare(share), describeCount(category.count)])}
              fraction={share}
              color={getCategoryColor(index)}
              onPress={() => onOpenRows(category.name, { categoryId: category.id })}
            />
          );
        })}
      </RowGroup>
    </>
  );
}
