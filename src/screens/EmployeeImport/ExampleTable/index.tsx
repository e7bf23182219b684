import { ScrollView, StyleSheet, View } from 'react-native';

import { useTheme } from '@/context/theme';
import { useLocalNow } from '@/hooks/clock/useLocalNow';

import { Typography } from '@/components/atoms';

import { getTint, RADII } from '@/assets/theme';
import { TEMPLATE_HEADINGS } from '@/domain/employees/roster/headings';
import { parseDate } from '@/domain/time/dates';

/** It is laid out by column, so that each is as wide as its text at any text size. */
export function ExampleTable() {
  const theme = useTheme();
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
              style={[styles.cell, { backgroundColor: getTint(theme, 'link') }]}
              tone="link"
              variant="pill"
            >
              {heading}
            </Typography>
            {exampleRows.map((cells) => (
              <Typography key={cells[0]} style={styles.cell} variant="caption">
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
  cell: { padding: 8 },
  flexible: { flexGrow: 1 },
  frame: { borderRadius: RADII.input, borderWidth: 1, overflow: 'hidden' },
});
