import { StyleSheet } from 'react-native';

import { Card, IconTile, Row, Text, type IconName } from '@/components';
import type { Accent } from '@/lib/theme';

interface TopicCardProps {
  icon: IconName;
  accent: Accent;
  title: string;
  body: string;
}

export function TopicCard({ icon, accent, title, body }: TopicCardProps) {
  return (
    <Card>
      <Row>
        <IconTile icon={icon} accent={accent} />
        <Text variant="cardTitle" role="heading" style={styles.title}>
          {title}
        </Text>
      </Row>
      <Text size={15} color="textSecondary">
        {body}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
