import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { UploadProgress } from './UploadProgress';
import { useThumbnailUri } from './useThumbnailUri';
import { FileThumbnail } from '../../components/FileThumbnail';
import { ListRow } from '../../components/list/ListRow';
import { useFormatters } from '../../i18n/useFormatters';

/**
 * A row for a `RowGroup`. `subtitle` defaults to the size, and `action` is a control element.
 * `onPress` replaces opening the viewer, for a row in a sheet that must close first.
 */
export function FileRow({ file, subtitle, action, onPress }) {
  const navigation = useNavigation();
  const { formatFileSize } = useFormatters();
  const thumbnailUri = useThumbnailUri(file);

  return (
    <View>
      <ListRow
        leading={<FileThumbnail uri={thumbnailUri} />}
        title={file.fileName}
        subtitle={subtitle ?? formatFileSize(file.sizeBytes)}
        action={action}
        hasChevron={!action}
        onPress={onPress ?? (() => navigation.navigate('FileViewer', { file }))}
      />
      <UploadProgress fileKeys={[file.fileKey]} />
    </View>
  );
}
