import { AuthLayout } from './AuthLayout';
import { RingedIcon } from './RingedIcon';

/** The full-screen card of the lock and other blocking states. `children` are its buttons. */
export function RingedIconLayout({ icon, tone, ...props }) {
  return (
    <AuthLayout
      illustration={<RingedIcon icon={icon} tone={tone} />}
      {...props}
    />
  );
}
