import { isOpenStage, OPEN_STAGES } from '@parafa/domain/opportunities';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BarRow } from './BarRow';
import { WinRateRow } from './WinRateRow';
import { HeroCard } from '../../../components/HeroCard';
import { joinParts } from '../../../components/joinParts';
import { SectionHeading } from '../../../components/layout/SectionHeading';
import { RowGroup } from '../../../components/list/RowGroup';
import { RadioChips } from '../../../components/RadioChips';
import { STAGE_CHART_COLORS } from '../../../entities/opportunities/opportunityAppearance';
import { useFormatters } from '../../../i18n/useFormatters';

function CurrencyPipeline({ pipeline, onOpenRows }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { currency, open, winRate, stages } = pipeline;
  const openStages = stages.filter(({ stage }) => isOpenStage(stage));
  const [won, lost] = stages.filter(({ stage }) => !isOpenStage(stage));
  const openRows = (title, stage) => onOpenRows(title, { currency, stage });
  const describeCount = count => t('reports.pipeline.opportunityCount', { count });

  function renderBars(figures) {
    const maxAmount = Math.max(...figures.map(({ amount }) => Number(amount)));
    return figures.map(({ stage, count, amount }) => (
      <BarRow
        key={stage}
        label={t(`crm.stage.${stage}`)}
        value={formatMoney(amount, currency)}
        detail={describeCount(count)}
        fraction={maxAmount && Number(amount) / maxAmount}
        color={STAGE_CHART_COLORS[stage]}
        onPress={count > 0 ? () => openRows(t(`crm.stage.${stage}`), [stage]) : undefined}
      />
    ));
  }

  return (
    <>
      <HeroCard
        overline={joinParts([t('reports.pipeline.open'), describeCount(open.count)])}
        amount={formatMoney(open.amount, currency)}
        onPress={
          open.count > 0 ? () => openRows(t('reports.pipeline.open'), OPEN_STAGES) : undefined
        }
      />
      <SectionHeading title={t('reports.pipeline.byStage')} />
      <RowGroup>{renderBars(openStages)}</RowGroup>
      <SectionHeading title={t('reports.pipeline.closed')} />
      <RowGroup>
        <WinRateRow
          winRate={winRate}
          wonCount={won.count}
          lostCount={lost.count}
          onPress={() => openRows(t('reports.pipeline.closed'), [won.stage, lost.stage])}
        />
        {winRate !== null && renderBars([won, lost])}
      </RowGroup>
    </>
  );
}

/** Shows one currency at a time, because amounts in different currencies cannot be compared. */
export function PipelineReport({ report: { currencies }, onOpenRows }) {
  const { t } = useTranslation();
  const [selectedCurrency, setSelectedCurrency] = useState(null);
  const pipeline =
    currencies.find(({ currency }) => currency === selectedCurrency) ?? currencies[0];

  return (
    <>
      {currencies.length > 1 && (
        <RadioChips
          label={t('crm.field.currency')}
          options={currencies.map(({ currency }) => ({ value: currency, label: currency }))}
          value={pipeline.currency}
          onChange={setSelectedCurrency}
        />
      )}
      <CurrencyPipeline pipeline={pipeline} onOpenRows={onOpenRows} />
    </>
  );
}
