import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';

import { useFaceKeyStatus } from '@/hooks/settings/useFaceKey';

import { Button, Card, IconCircle, Row, Typography } from '@/components/atoms';
import {
  ButtonRow,
  ListCard,
  ListRow,
  ListSkeleton,
} from '@/components/molecules';
import { QueryContent } from '@/components/organisms';

import { KeyResetDialog } from '../KeyResetDialog';

const KEY_PROBLEMS = {
  mismatched: {
    message:
      'Some enrolled faces can’t be read with this device’s key, so those people aren’t recognised.',
    title: 'Face key doesn’t match',
  },
  missing: {
    message:
      'The enrolled faces can’t be read without it, so nobody is recognised.',
    title: 'Face key is missing',
  },
  unreadable: {
    message:
      'Nobody is recognised for now. Restart the device before you reset the key: that may be enough.',
    title: 'Face key can’t be read',
  },
};

export function FaceKeySection() {
  const query = useFaceKeyStatus();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  const readyCard = (
    <ListCard>
      <ListRow
        leading={<IconCircle icon={KeyRound} tone="success" />}
        subtitle="Faces are encrypted on this device"
        title="Face key is ready"
      />
    </ListCard>
  );

  const renderProblem = (status: keyof typeof KEY_PROBLEMS) => (
    <Card>
      <Row>
        <IconCircle icon={KeyRound} tone="danger" />
        <Typography variant="bodyStrong">
          {KEY_PROBLEMS[status].title}
        </Typography>
      </Row>
      <Typography tone="mutedText" variant="caption">
        {KEY_PROBLEMS[status].message} QR cards and PINs still work.
      </Typography>
      <ButtonRow>
        <Button
          isBusy={query.isFetching}
          label="Check again"
          onPress={query.refetch}
          variant="secondary"
        />
        <Button
          label="Reset face key"
          onPress={() => setIsDialogOpen(true)}
          variant="danger"
        />
      </ButtonRow>
    </Card>
  );

  return (
    <>
      <QueryContent query={query} skeleton={<ListSkeleton rowCount={1} />}>
        {(status) => (status === 'ready' ? readyCard : renderProblem(status))}
      </QueryContent>
      {isDialogOpen && (
        <KeyResetDialog onClose={() => setIsDialogOpen(false)} />
      )}
    </>
  );
}
