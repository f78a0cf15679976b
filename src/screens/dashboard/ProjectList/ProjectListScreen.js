import { useTranslation } from 'react-i18next';

import { NoOrdersState, PagedList, Screen, ScreenHeader } from '../../../components';
import { useProjectList } from '../../../hooks/useProjects';
import { ProjectCard } from '../ProjectCard';

export function ProjectListScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useProjectList();
  return (
    <Screen>
      <ScreenHeader title={t('projects.title')} query={query} onBack={navigation.goBack} />
      <PagedList
        query={query}
        keyExtractor={(project) => project.name ?? ''}
        renderItem={(project) => <ProjectCard project={project} />}
        emptyState={<NoOrdersState />}
      />
    </Screen>
  );
}
