import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { Icon } from '../icons/Icon';
import type { TableSort } from './columns';

interface SortArrowProps {
  sort: TableSort;
  size: number;
}

export function SortArrow({ sort, size }: SortArrowProps): ReactElement {
  return <Icon icon={sort.isDescending ? ArrowDown : ArrowUp} size={size} color="accent" />;
}
