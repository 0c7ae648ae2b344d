import type { ReactElement } from 'react';
import { ListRow, type ListRowProps } from '../layout/ListRow';
import { SwitchIndicator } from './SwitchIndicator';

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'titleVariant' | 'icon' | 'hasDivider' | 'isDisabled'
> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A `ListRow` whose whole area toggles a switch. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      trailing={<SwitchIndicator isOn={value} />}
      onPress={() => onChange(!value)}
    />
  );
}
