import type { ReactElement, ReactNode } from 'react';
import type { Employee } from '@/domain/employees/types';

import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useMemo, useState } from 'react';

import { Column } from '@/components/atoms';
import { SearchField, StateMessage } from '@/components/molecules';

import { searchEmployees } from '@/domain/employees/search';

import { CardList } from '../CardList';

interface EmployeeSearchListProps<Item> {
  employees: Item[];
  /** Shown above the rows while nothing is searched for. */
  header?: ReactElement;
  renderRow: (employee: Item) => ReactNode;
}

export function EmployeeSearchList<
  Item extends Pick<Employee, 'code' | 'id' | 'name'>,
>({ employees, header, renderRow }: EmployeeSearchListProps<Item>) {
  const [searchText, setSearchText] = useState('');
  const deferredText = useDeferredValue(searchText);
  const matches = useMemo(
    () => searchEmployees(employees, deferredText),
    [employees, deferredText],
  );
  return (
    <Column isFlexible>
      <SearchField
        label="Search by name or code"
        onChange={setSearchText}
        value={searchText}
      />
      <CardList
        emptyState={
          <StateMessage
            icon={SearchX}
            message="Check the spelling, or search by code."
            title="Nobody found"
          />
        }
        getKey={({ id }) => id}
        header={deferredText === '' ? header : undefined}
        items={matches}
        // Each search starts at the top of its results.
        key={deferredText}
        renderRow={renderRow}
      />
    </Column>
  );
}
