import {
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { billingOver, type Billing } from '@/api/billing';
import { useSetupEdit } from '@/store/setupEdit';
import { useWorkspace } from '@/store/workspace';

/** Reads from the server, and again when the company's dates change, as after a payment. */
export function useBillingQuery<Data>(
  name: string,
  read: (billing: Billing) => Promise<Data>,
): UseQueryResult<Data> {
  const { api, companyId } = useWorkspace();
  return useQuery({
    queryKey: ['billing', companyId, name],
    queryFn: () => read(billingOver(api)),
    refetchOnReconnect: true,
    meta: { topics: ['company'] },
  });
}

export function useBillingEdit<Input = void>(
  edit: (billing: Billing, input: Input) => Promise<unknown>,
): UseMutationResult<void, Error, Input> {
  const queries = useQueryClient();
  return useSetupEdit(async (api, input: Input) => {
    await edit(billingOver(api), input);
    await queries.invalidateQueries({ queryKey: ['billing'] });
  });
}
