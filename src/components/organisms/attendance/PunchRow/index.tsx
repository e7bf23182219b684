import type { StatusPillProps } from '@/components/atoms';
import type { PunchEntry } from '@/domain/attendance/punchLog';
import type { Punch } from '@/domain/attendance/types';

import Ban from 'lucide-react-native/icons/ban';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/context/theme';

import {
  Column,
  IconCircle,
  Row,
  StatusPill,
  Touchable,
  Typography,
} from '@/components/atoms';

import { isMissingPunchFlag } from '@/domain/attendance/punchLog';
import { formatClockTime } from '@/domain/time/format';

import { getFlagPill, PUNCH_TYPE_ICONS } from '../appearance';

interface PunchRowProps {
  /** The parts of the second line. The reason of a correction follows them. */
  details: string[];
  entry: PunchEntry;
  hasChevron?: boolean;
  onPress: () => void;
  title: string;
}

function listCorrectionPills({
  editedReason,
  voidedAt,
}: Punch): StatusPillProps[] {
  if (voidedAt !== null) {
    return [{ label: 'Voided', tone: 'mutedText' }];
  }
  return editedReason === null ? [] : [{ label: 'Edited', tone: 'warning' }];
}

/** A missing punch has a row of its own, so it gets no pill. */
function listFlagPills({ flags, isChecked }: PunchEntry): StatusPillProps[] {
  return flags
    .filter((flag) => !isMissingPunchFlag(flag))
    .map((flag) => getFlagPill(flag, isChecked));
}

export function PunchRow({
  details,
  entry,
  hasChevron = false,
  onPress,
  title,
}: PunchRowProps) {
  const { colors } = useTheme();
  const { editedReason, rawTime, type, utcOffsetMin, voidedAt } = entry.punch;
  const isVoided = voidedAt !== null;
  const tone = isVoided ? 'mutedText' : 'text';
  const pills = [...listFlagPills(entry), ...listCorrectionPills(entry.punch)];
  const reasons = editedReason === null ? [] : [`“${editedReason}”`];
  return (
    <Touchable onPress={onPress}>
      <Row style={styles.row}>
        {isVoided ? (
          <IconCircle icon={Ban} tone="mutedText" />
        ) : (
          <IconCircle {...PUNCH_TYPE_ICONS[type]} />
        )}
        <Row gap={4} style={styles.description}>
          <Column gap={0} style={styles.lines}>
            <Typography numberOfLines={2} tone={tone} variant="bodyStrong">
              {title}
            </Typography>
            <Typography numberOfLines={2} tone="mutedText" variant="caption">
              {[...details, ...reasons].join(' · ')}
            </Typography>
          </Column>
          {pills.length > 0 && (
            <Row gap={4} style={styles.pills}>
              {pills.map((pill) => (
                <StatusPill key={pill.label} {...pill} />
              ))}
            </Row>
          )}
        </Row>
        <Typography
          isTabular
          style={isVoided && styles.struckOut}
          tone={tone}
          variant="bodyStrong"
        >
          {formatClockTime(rawTime, utcOffsetMin)}
        </Typography>
        {hasChevron && <ChevronRight color={colors.mutedText} size={18} />}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The pills wrap below the text when they do not fit beside it.
  description: { flex: 1, flexWrap: 'wrap' },
  lines: { flexGrow: 1, maxWidth: '100%' },
  pills: { flexWrap: 'wrap', maxWidth: '100%' },
  row: { paddingVertical: 10 },
  struckOut: { textDecorationLine: 'line-through' },
});
