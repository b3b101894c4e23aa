import { useServices } from '../../services/ServicesContext';
import { usePermission } from '../../services/usePermission';

/** `changePermission` prompts while the system still allows it, and opens its settings otherwise. */
export function usePermissionSetting(name) {
  const { permissions } = useServices();
  const { status, requestPermission } = usePermission(name);
  const changePermission = () =>
    status === 'denied' ? requestPermission() : permissions.openSettings();
  return { status, changePermission };
}
