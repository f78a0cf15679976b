import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Badge, Card, Icon, IconTile, ListRow, Row } from '../../components';
import { COLORS } from '../../theme';
import { ORDER_STATUSES } from '../../utils/orderStatus';
import { formatTonnage } from '../../utils/quantity';
import { joinParts } from '../../utils/text';

// The most urgent status comes first.
const ATTENTION_TONES = {
  delivered: 'accent',
  flagged: 'warning',
  dispatched: 'primary',
  accepted: 'primary',
  requested: 'primary',
};

export function ProjectCard({ project }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const attentionEntries = Object.entries(ATTENTION_TONES).filter(
    ([status]) => project.statusCounts[status] > 0,
  );

  return (
    <Card onPress={() => navigation.navigate('ProjectDetail', { projectName: project.name })}>
      <ListRow
        leading={<IconTile icon={project.name ? 'office-building-outline' : 'folder-outline'} />}
        title={project.name ?? t('projects.withoutProject')}
        subtitle={joinParts(
          t('projects.orderCount', { count: project.orderCount }),
          formatTonnage(project.totalQuantityKg),
          t('wallet.pointCount', { count: project.points }),
        )}
        maxSubtitleLines={0}
        trailing={<Icon name="chevron-right" color={COLORS.text} />}
      />
      {attentionEntries.length > 0 ? (
        <Row isWrapping>
          {attentionEntries.map(([status, tone]) => (
            <Badge
              key={status}
              icon={ORDER_STATUSES[status].icon}
              tone={tone}
              label={t(`projects.attention.${status}`, {
                orderCount: project.statusCounts[status],
              })}
            />
          ))}
        </Row>
      ) : null}
    </Card>
  );
}
