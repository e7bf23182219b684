import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { StyleSheet, View } from 'react-native';

import { Divider, IconButton, Row, Typography } from '@/components/atoms';

interface ScreenHeaderProps {
  action?: ReactNode;
  backIcon?: LucideIcon;
  hasDivider?: boolean;
  /** The default leaves the screen. */
  onBack?: () => void;
  title: string;
}

export function ScreenHeader({
  action,
  backIcon = ArrowLeft,
  hasDivider = true,
  onBack,
  title,
}: ScreenHeaderProps) {
  const navigation = useNavigation();
  return (
    <View>
      <Row gap={4} style={styles.header}>
        <IconButton
          icon={backIcon}
          label="Back"
          onPress={onBack ?? (() => navigation.goBack())}
        />
        <Typography
          numberOfLines={1}
          role="heading"
          style={styles.title}
          variant="header"
        >
          {title}
        </Typography>
        {action}
      </Row>
      {hasDivider && <Divider />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56, paddingLeft: 4, paddingRight: 12 },
  title: { flex: 1 },
});
