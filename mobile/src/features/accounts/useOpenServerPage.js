import { useApiClient } from '../../api';
import { useToast } from '../../components';
import { useServices } from '../../services/ServicesContext';

/** Returns a function that opens a path of the server, such as `/privacy`, in the browser. */
export function useOpenServerPage() {
  const client = useApiClient();
  const { links } = useServices();
  const showToast = useToast();

  return path =>
    links
      .openUrl(client.getUri({ url: path }))
      .catch(() => showToast('No browser on this phone could open that page.', { tone: 'danger' }));
}
