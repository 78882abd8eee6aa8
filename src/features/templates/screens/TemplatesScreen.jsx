import { TEMPLATE_CATEGORIES } from '@parafa/domain/templates';
import { useTranslation } from 'react-i18next';

import { FloatingButton } from '../../../components/layout/FloatingButton';
import { Screen } from '../../../components/layout/Screen';
import { StackHeader } from '../../../components/layout/StackHeader';
import { GroupedList } from '../../../components/list/GroupedList';
import { EmptyState } from '../../../components/states/EmptyState';
import { ListPlaceholder } from '../../../entities/records/ListPlaceholder';
import { useRecordList } from '../../../entities/records/useRecordList';
import { TEMPLATE_LIST } from '../../../entities/templates/templateList';
import { TemplateRow } from '../components/TemplateRow';

function renderTemplate({ item }) {
  return <TemplateRow template={item} />;
}

export function TemplatesScreen({ navigation }) {
  const { t } = useTranslation();
  // Every template is in the cache.
  const list = useRecordList(TEMPLATE_LIST, { params: null });
  const addAction = {
    label: t('templates.add'),
    onPress: () => navigation.navigate('TemplateForm'),
  };
  const sections = [
    ...TEMPLATE_CATEGORIES.map(category => ({
      key: category,
      title: t(`templates.category.${category}`),
      items: list.records.filter(template => template.active && template.category === category),
    })),
    {
      key: 'archived',
      title: t('templates.archived'),
      items: list.records.filter(template => !template.active),
    },
  ];

  return (
    <Screen>
      <StackHeader title={t('admin.menu.templates.title')} />
      <GroupedList
        sections={sections}
        renderItem={renderTemplate}
        empty={
          <ListPlaceholder list={list}>
            <EmptyState
              icon="git-branch-outline"
              title={t('templates.empty.title')}
              message={t('templates.empty.message')}
              action={addAction}
            />
          </ListPlaceholder>
        }
        onRefresh={list.refresh}
        hasFloatingButton
      />
      {list.records.length > 0 && <FloatingButton {...addAction} />}
    </Screen>
  );
}
