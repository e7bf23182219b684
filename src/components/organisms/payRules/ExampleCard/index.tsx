import type { RuleExample } from '@/domain/payRules/examples';

import { Card, Column, LiveText, Typography } from '@/components/atoms';

/** `example` is undefined while the form is invalid. */
export function ExampleCard({ example }: { example: RuleExample | undefined }) {
  return (
    <Card isHighlighted={example !== undefined}>
      <Column gap={4}>
        <Typography tone="mutedText" variant="caption">
          {example?.premise ?? 'Correct the values above to see an example.'}
        </Typography>
        {example && (
          <LiveText isTabular variant="button">
            {example.result}
          </LiveText>
        )}
      </Column>
    </Card>
  );
}
