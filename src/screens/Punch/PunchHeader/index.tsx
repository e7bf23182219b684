import Settings from 'lucide-react-native/icons/settings';
import { StyleSheet } from 'react-native';

import { useSettings } from '@/context/settings';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { BrandMark, IconButton, Row, Typography } from '@/components/atoms';

import { useIsSplitLayout } from '../useIsSplitLayout';

export function PunchHeader() {
  const navigation = useAppNavigation();
  const { workplaceName } = useSettings();
  const isSplit = useIsSplitLayout();
  return (
    <Row style={styles.header}>
      <BrandMark size={isSplit ? 36 : 28} />
      <Typography
        numberOfLines={1}
        role="heading"
        style={styles.name}
        variant={isSplit ? 'header' : 'bodyStrong'}
      >
        {workplaceName || 'Clockface'}
      </Typography>
      <IconButton
        icon={Settings}
        label="Admin"
        onPress={() => navigation.navigate('AdminGate')}
        tone="mutedText"
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  // Aligns the icon, rather than its larger touch target, with the content's edge.
  header: { marginRight: -12 },
  name: { flex: 1 },
});
