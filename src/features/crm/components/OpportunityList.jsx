import { isOpenStage } from '@parafa/domain/opportunities';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { CrmList } from './CrmList';
import { PipelineCard } from './PipelineCard';
import { StageChips } from './StageChips';
import { joinParts } from '../../../components/joinParts';
import { OPPORTUNITY_LIST } from '../../../entities/opportunities/opportunityList';
import { OpportunityRow } from '../../../entities/opportunities/OpportunityRow';
import { useRecordList } from '../../../entities/records/useRecordList';
import { useFormatters } from '../../../i18n/useFormatters';
import { selectRecords } from '../../../sync/overlay';
import { groupByStage, selectPipeline } from '../pipeline';

function renderOpportunity({ item }) {
  return <OpportunityRow opportunity={item} isStageShown={false} />;
}

/** A search covers every stage. A null `stage` stands for the open ones. */
function useOpportunities(query, stage) {
  const filter = useCallback(
    opportunity => (stage ? opportunity.stage === stage : isOpenStage(opportunity.stage)),
    [stage],
  );
  const params = stage ? { stage } : { isOpen: true };
  return useRecordList(OPPORTUNITY_LIST, query ? { query } : { filter, params });
}

/** With a `pipeline`, the title of each open stage has its totals. */
function useStageSections(opportunities, pipeline) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();

  return useMemo(
    () =>
      groupByStage(opportunities).map(({ stage, items }) => {
        const totals = pipeline?.stages.find(summary => summary.stage === stage)?.totals ?? [];
        const amounts = totals.map(({ amount, currency }) => formatMoney(amount, currency));
        return { key: stage, title: joinParts([t(`crm.stage.${stage}`), ...amounts]), items };
      }),
    [opportunities, pipeline, t, formatMoney],
  );
}

export function OpportunityList({ search }) {
  const { t } = useTranslation();
  const [stage, setStage] = useState(null);
  const list = useOpportunities(search.query, stage);
  const pipeline = useSelector(selectPipeline);
  const hasOpportunities = useSelector(state => selectRecords(state, 'opportunity').length > 0);
  // Until the snapshot has ended, a total would cover only a part of the open opportunities.
  const isPipelineShown =
    list.status === 'ready' && !search.query && (hasOpportunities || stage !== null);
  const sections = useStageSections(list.records, isPipelineShown ? pipeline : null);

  const header = isPipelineShown && (
    <>
      {pipeline.totals.length > 0 && <PipelineCard pipeline={pipeline} />}
      <StageChips pipeline={pipeline} value={stage} onChange={setStage} />
    </>
  );

  return (
    <CrmList
      entity="opportunity"
      icon="trending-up-outline"
      formRouteName="OpportunityForm"
      list={list}
      search={search}
      header={header}
      sections={sections}
      renderItem={renderOpportunity}
      emptyMessage={isPipelineShown && t(stage ? 'crm.pipeline.emptyStage' : 'crm.pipeline.noOpen')}
    />
  );
}
