import { countOf, formatCount } from '@vitrine/domain/core/wording';
import { wantRoutes, type SellerMatch, type WanterMatch } from '@vitrine/domain/market/wants';
import type { ReactElement, ReactNode } from 'react';
import { EmptyState } from '@/components/ui/feedback/empty_state';
import { PagedList } from '@/components/ui/layout/paged_list';
import { useApiPages } from '@/hooks/use_api';
import { MatchCard } from './match_card';
import { OfferWantedButton, TakeWantedButtons } from '@/components/offers/match_buttons';

const A_PAGE = { limit: 10 };
/** Others' shelves change without this app hearing of it. */
const ALWAYS_FRESH = { staleTime: 0 };

function SellerCard({ match, outOf }: { match: SellerMatch; outOf: number }): ReactNode {
  const { seller, count, inReturn } = match;
  return (
    <MatchCard
      person={seller}
      match={match}
      headline={`${formatCount(count)} of your ${formatCount(Math.max(count, outOf))}`}
      bothWays={`Wants ${formatCount(inReturn)} of your spares`}
    >
      <TakeWantedButtons match={match} />
    </MatchCard>
  );
}

function WanterCard({ match }: { match: WanterMatch }): ReactNode {
  const { collector, count, inReturn } = match;
  return (
    <MatchCard
      person={collector}
      match={match}
      headline={`Wants ${formatCount(count)} of yours`}
      bothWays={`Sells ${countOf(inReturn, 'piece')} that you want`}
    >
      <OfferWantedButton match={match} />
    </MatchCard>
  );
}

interface SellersProps {
  /** A set, to match what it lacks in place of the wants. */
  of?: { checklistId: string; variants: boolean };
  outOf: number;
  header: ReactElement;
  empty: ReactNode;
}

export function Sellers({ of, outOf, ...list }: SellersProps): ReactNode {
  const query = useApiPages(wantRoutes.matches, { query: { ...A_PAGE, ...of } }, ALWAYS_FRESH);
  return <PagedList query={query} render={(match) => <SellerCard match={match} outOf={outOf} />} {...list} />;
}

export function Wanters({ header }: { header: ReactElement }): ReactNode {
  return (
    <PagedList
      query={useApiPages(wantRoutes.wanters, { query: A_PAGE }, ALWAYS_FRESH)}
      header={header}
      render={(match) => <WanterCard match={match} />}
      empty={
        <EmptyState
          icon="account-search-outline"
          title="No takers yet"
          message="Put your spares in a For Sale collection. Collectors whose public wants they meet show here."
        />
      }
    />
  );
}
