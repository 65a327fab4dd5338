import { useRoute } from '@react-navigation/native';
import type { ViewQuery } from '@vitrine/domain/collections/collections';
import { useMe } from '@/hooks/accounts/use_session';
import { useNavigate } from '@/hooks/use_navigate';

/** Goes into every link to the owner's other screens, so that viewing as a visitor carries on there. */
export function useViewAs(): Pick<ViewQuery, 'as'> {
  const { as } = (useRoute().params ?? {}) as ViewQuery;
  return as ? { as } : {};
}

export function useOpenProfile(): (id: string) => void {
  const navigation = useNavigate();
  const me = useMe();
  const viewAs = useViewAs();
  return (id) => navigation.push('User', { id, ...(id === me.id && viewAs) });
}
