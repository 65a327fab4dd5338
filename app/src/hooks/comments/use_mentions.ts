import { discoverRoutes } from '@vitrine/domain/social/discover';
import { useMe } from '@/hooks/accounts/use_session';
import { useApiQuery } from '@/hooks/use_api';
import { useDebounced } from '@/hooks/use_debounced';

const BEING_TYPED = /(?<=^|\s)@(\w{0,20})$/;
const MAX_OFFERED = 4;

/** Ways to finish a mention at the end of the text: those in the thread first, then anyone. */
export function useMentions(typed: string, nearby: string[]): { handle: string; text: string }[] {
  const me = useMe();
  const start = BEING_TYPED.exec(typed)?.[1]?.toLowerCase();
  const asked = useDebounced(start ?? '', 200);
  const { data } = useApiQuery(
    discoverRoutes.search,
    asked.length > 1 ? { query: { q: `@${asked}`, limit: MAX_OFFERED } } : null,
    { keepPrevious: true },
  );
  if (start === undefined) return [];
  return [...new Set([...nearby, ...(data?.people.map(({ handle }) => handle) ?? [])])]
    .filter((handle) => handle !== me.handle && handle.toLowerCase().startsWith(start))
    .slice(0, MAX_OFFERED)
    .map((handle) => ({ handle, text: typed.replace(BEING_TYPED, `@${handle} `) }));
}
