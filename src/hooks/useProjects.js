import { useQuery } from '@tanstack/react-query';

import { getProjectTotals, listProjects } from '../services/projectService';
import { queryKeys } from './queryKeys';
import { usePagedQuery } from './usePagedQuery';

export function useProjectList() {
  return usePagedQuery({ queryKey: queryKeys.projectList, fetchPage: listProjects });
}

export function useProjectTotals(projectName) {
  return useQuery({
    queryKey: queryKeys.projectTotals(projectName),
    queryFn: () => getProjectTotals(projectName),
  });
}
