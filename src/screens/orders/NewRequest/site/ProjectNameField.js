import { useField } from 'formik';
import { useTranslation } from 'react-i18next';

import { ChipGroup, FormTextField } from '../../../../components';
import { useProjectList } from '../../../../hooks/useProjects';

const MAX_SUGGESTION_COUNT = 4;

export function ProjectNameField() {
  const { t } = useTranslation();
  const [{ value }, , { setValue }] = useField('projectName');
  const projects = useProjectList().data ?? [];
  const suggestions = projects
    .filter(({ name }) => name?.toLowerCase().includes(value.trim().toLowerCase()))
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ name }) => ({ value: name, label: name }));

  return (
    <>
      <FormTextField name="projectName" label={t('fields.projectName')} autoCapitalize="words" />
      {suggestions.length > 0 ? (
        <ChipGroup
          label={t('projects.title')}
          options={suggestions}
          value={value}
          onChange={setValue}
        />
      ) : null}
    </>
  );
}
