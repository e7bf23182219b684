import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { StyleSheet, View } from 'react-native';

import { useBackButton } from '@/hooks/app/useBackButton';

import { Divider, IconButton, Row, Typography } from '@/components/atoms';

interface ScreenHeaderProps {
  action?: ReactNode;
  backIcon?: LucideIcon;
  hasDivider?: boolean;
  /** Also handles Android's back button. The default leaves the screen. */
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
  const goBack = onBack ?? navigation.goBack;
  useBackButton(onBack !== undefined, goBack);

  return (
    <View>
      <Row gap={4} style={styles.header}>
        <IconButton icon={backIcon} label="Back" onPress={goBack} />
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
