import type { StepProps } from '../steps';

import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/context/theme';

import {
  BrandMark,
  Button,
  Column,
  LinkButton,
  Row,
  Typography,
} from '@/components/atoms';
import { ScreenIntro } from '@/components/organisms/access/ScreenIntro';
import { ModeChoices } from '@/components/organisms/settings/ModeChoices';
import { ScreenLayout } from '@/components/templates';

export function ModeStep({
  draft,
  navigation,
  onRestore,
}: StepProps & { onRestore: () => void }) {
  const { colors } = useTheme();
  return (
    <ScreenLayout
      footer={
        <Column gap={0}>
          <Button
            label="Continue"
            onPress={() => navigation.navigate('Details')}
          />
          <LinkButton label="Restore from a backup" onPress={onRestore} />
        </Column>
      }
    >
      <Column gap={20} style={styles.content}>
        <ScreenIntro
          emblem={<BrandMark size={64} />}
          message="You can change this later in Settings."
          title="How will this device be used?"
        />
        <ModeChoices
          onChange={(mode) => draft.form.setValue('mode', mode)}
          value={draft.mode}
        />
        <Row>
          <ShieldCheck color={colors.success} size={20} />
          <Typography
            style={styles.privacyNote}
            tone="mutedText"
            variant="caption"
          >
            No account and no internet. Everything stays on this device.
          </Typography>
        </Row>
      </Column>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
  privacyNote: { flex: 1 },
});
