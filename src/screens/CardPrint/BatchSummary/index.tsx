import type { PrintBatch } from '@/domain/employees/cards';

import { Card, Column, Divider, Row, Typography } from '@/components/atoms';
import { Notice, StatRow } from '@/components/molecules';

import {
  CARDS_PER_PAGE,
  listEmployeesWithoutCard,
} from '@/domain/employees/cards';
import { formatNumber } from '@/utils/text';

import { PageDiagram } from '../PageDiagram';

export function BatchSummary({ batch }: { batch: PrintBatch }) {
  const cardCount = batch.employees.length;
  const newCardCount = listEmployeesWithoutCard(batch.employees).length;
  const pageCount = Math.ceil(cardCount / CARDS_PER_PAGE);
  return (
    <>
      <Card>
        <Row gap={16}>
          <PageDiagram cardCount={cardCount} />
          <Column gap={4} isFlexible>
            <Typography variant="bodyStrong">
              {CARDS_PER_PAGE} cards to a page
            </Typography>
            <Typography tone="mutedText" variant="caption">
              Print on A4 or Letter, then cut along the dashed lines. Each card
              is the size of a bank card.
            </Typography>
          </Column>
        </Row>
        <Divider />
        <StatRow
          stats={[
            { label: 'Cards', value: formatNumber(cardCount) },
            {
              label: 'New cards',
              tone: 'link',
              value: formatNumber(newCardCount),
            },
            { label: 'Pages', value: formatNumber(pageCount) },
          ]}
        />
      </Card>
      <Notice message="People without a card are issued one. Cards you’ve already handed out keep working." />
    </>
  );
}
