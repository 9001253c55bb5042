import {api, type Schemas} from '../../api/client.ts';
import {queryClient} from '../../api/queryClient.ts';

/** Starts checking the file with a new mapping. */
export function usePreviewImport(importId: string) {
  const params = {path: {importId}};
  const {queryKey} = api.queryOptions('get', '/imports/{importId}', {params});
  const {mutate, isPending, error} = api.useMutation(
    'post',
    '/imports/{importId}/preview',
    {
      meta: {isReadOnly: true},
      // Showing the progress unmounts the old preview, however fast the check is.
      onSuccess: state =>
        queryClient.setQueryData(queryKey, {...state, status: 'validating'}),
    },
  );
  const previewImport = (body: Schemas['ImportMapping']) =>
    mutate({params, body});
  return {previewImport, isPending, error};
}
