import { useMutation } from '@tanstack/react-query';

import { useApiClient } from '../../api';

/** @param {import('../../api/schema').ReportCreate} report */
async function createReport(client, report) {
  await client.post('/reports', report);
}

export function useCreateReportMutation() {
  const client = useApiClient();
  return useMutation({ mutationFn: report => createReport(client, report) });
}
