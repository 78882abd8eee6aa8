import { useNavigation } from '@react-navigation/native';

import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/list/ListRow';
import { PendingBadge } from '../../../components/PendingBadge';
import { describeSteps } from '../../../entities/templates/describeSteps';
import { CATEGORY_APPEARANCE } from '../categoryAppearance';

export function TemplateRow({ template }) {
  const navigation = useNavigation();
  const { icon, tone } = CATEGORY_APPEARANCE[template.category];

  return (
    <ListRow
      leading={<IconTile icon={icon} tone={template.active ? tone : 'neutral'} />}
      title={template.name}
      subtitle={describeSteps(template.steps)}
      badge={template.isPending && <PendingBadge />}
      hasChevron
      onPress={() => navigation.navigate('TemplateForm', { id: template.id })}
    />
  );
}
