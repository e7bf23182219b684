import { Avatar, Card, Column, SkeletonBlock } from '@/components/atoms';
import { ListSkeleton } from '@/components/molecules';

export function DetailSkeleton() {
  return (
    <>
      <Card>
        <Column isCentered>
          <Avatar name="" size={72} tone="mutedText" />
          <SkeletonBlock height={20} width="50%" />
          <SkeletonBlock height={12} width="25%" />
          <SkeletonBlock height={24} width="35%" />
        </Column>
      </Card>
      <ListSkeleton rowCount={3} />
    </>
  );
}
