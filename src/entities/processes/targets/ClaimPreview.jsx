import { RowGroup } from '../../../components/list/RowGroup';
import { ClaimRow } from '../../claims/ClaimRow';

export function ClaimPreview({ target }) {
  return (
    <RowGroup>
      <ClaimRow claim={target} />
    </RowGroup>
  );
}
