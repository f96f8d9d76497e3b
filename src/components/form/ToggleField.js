import { useController } from 'react-hook-form';
import { ToggleRow } from '../Toggle';

export function ToggleField({ control, name, ...rowProps }) {
  const { field } = useController({ control, name });
  return <ToggleRow isOn={field.value} onChange={field.onChange} {...rowProps} />;
}
