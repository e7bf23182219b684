import { Card, Column, SkeletonBlock } from '@/components/atoms';
import { ListSkeleton } from '@/components/molecules';

export function DetailSkeleton() {
  return (
    <>
      <Card>
        <Column isCentered>
          <SkeletonBlock height={72} width={72} />
          <SkeletonBlock height={20} width="50%" />
          <SkeletonBlock height={12} width="25%" />
          <SkeletonBlock height={24} width="35%" />
        </Column>
      </Card>
      <ListSkeleton rowCount={3} />
    </>
  );
}
