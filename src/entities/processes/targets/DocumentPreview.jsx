import { listAttachments } from '@parafa/domain/attachments';

import { RowGroup } from '../../../components/list/RowGroup';
import { FileRow } from '../../attachments/FileRow';
import { DocumentRow } from '../../documents/DocumentRow';

export function DocumentPreview({ target }) {
  return (
    <RowGroup>
      <DocumentRow document={target} />
      {listAttachments(target).map(({ id, versions: [latestVersion] }) => (
        <FileRow key={id} file={latestVersion} />
      ))}
    </RowGroup>
  );
}
