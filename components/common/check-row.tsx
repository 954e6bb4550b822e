import { Icon } from './icon';
import { ListRow, type ListRowProps } from './list-row';

type Props = ListRowProps & { checked: boolean };

export function CheckRow({ checked, ...props }: Props) {
  return (
    <ListRow
      role="checkbox"
      aria-checked={checked}
      repeats
      end={<Icon name={checked ? 'checkbox' : 'square-outline'} />}
      {...props}
    />
  );
}
