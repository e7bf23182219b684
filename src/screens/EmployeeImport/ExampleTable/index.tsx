import { ScrollView, StyleSheet, View } from 'react-native';

import { useTheme } from '@/context/theme';
import { useIsCompactWidth } from '@/hooks/app/useIsCompactWidth';
import { useLocalNow } from '@/hooks/clock/useLocalNow';

import { Typography } from '@/components/atoms';

import { getTint, RADII } from '@/assets/theme';
import { TEMPLATE_HEADINGS } from '@/domain/employees/roster/headings';
import { parseDate } from '@/domain/time/dates';

const NO_BREAK_SPACE = '\u00A0';

/** Returns two lines for every heading, so that the columns stay aligned. */
function wrapHeading(heading: string): string {
  const [firstWord, secondWord = NO_BREAK_SPACE] = heading.split(' ');
  return `${firstWord}\n${secondWord}`;
}

/** It is laid out by column, so that each is as wide as its text at any text size. */
export function ExampleTable() {
  const theme = useTheme();
  const isCompact = useIsCompactWidth();
  const cellStyle = {
    paddingHorizontal: isCompact ? 5 : 8,
    paddingVertical: 8,
  };
  const { year } = parseDate(useLocalNow().date);
  const exampleRows = [
    ['0001', 'Ana Ruiz', '20', `${year}-12-31`],
    ['0002', 'Sam Lee', '12.5', `${year + 1}-03-31`],
  ];
  return (
    <View style={[styles.frame, { borderColor: theme.colors.outline }]}>
      <ScrollView
        alwaysBounceHorizontal={false}
        contentContainerStyle={styles.flexible}
        horizontal
      >
        {TEMPLATE_HEADINGS.map((heading, columnIndex) => (
          <View key={heading} style={styles.flexible}>
            <Typography
              style={[cellStyle, { backgroundColor: getTint(theme, 'link') }]}
              tone="link"
              variant="pill"
            >
              {isCompact ? wrapHeading(heading) : heading}
            </Typography>
            {exampleRows.map((cells) => (
              <Typography key={cells[0]} style={cellStyle} variant="caption">
                {cells[columnIndex]}
              </Typography>
            ))}
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  flexible: { flexGrow: 1 },
  frame: { borderRadius: RADII.input, borderWidth: 1, overflow: 'hidden' },
});
