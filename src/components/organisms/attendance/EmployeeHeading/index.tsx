import { useEmployee } from '@/hooks/employees/useEmployees';

import { Avatar, Column, Row, Typography } from '@/components/atoms';

interface EmployeeHeadingProps {
  employeeId: string;
  subtitle: string;
}

export function EmployeeHeading({
  employeeId,
  subtitle,
}: EmployeeHeadingProps) {
  const name = useEmployee(employeeId).data?.name ?? '…';
  return (
    <Row>
      <Avatar name={name} size={48} />
      <Column gap={0} isFlexible>
        <Typography variant="header">{name}</Typography>
        <Typography tone="mutedText" variant="caption">
          {subtitle}
        </Typography>
      </Column>
    </Row>
  );
}
