import { RowGroup } from '../../../components/list/RowGroup';
import { OpportunityRow } from '../../opportunities/OpportunityRow';

export function OpportunityPreview({ target }) {
  return (
    <RowGroup>
      <OpportunityRow opportunity={target} />
    </RowGroup>
  );
}
