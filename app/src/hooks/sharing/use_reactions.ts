import { sharingRoutes, type Rarity, type Reactions } from '@vitrine/domain/social/sharing';
import { useInstantChoice } from '@/hooks/people/use_instant_choice';
import { useApiQuery, useRefresh } from '@/hooks/use_api';
import { call } from '@/services/api/http';

interface ReactionControls {
  reactions: Reactions | undefined;
  setLiked(liked: boolean): void;
  setVote(rarity: Rarity | null): void;
}

export function useReactions(id: string, key?: string): ReactionControls {
  const input = { params: { id }, query: { key } };
  const { data } = useApiQuery(sharingRoutes.reactions, input);
  const refresh = useRefresh();
  const [likedByMe, setLiked] = useInstantChoice(`like ${id}`, data?.likedByMe ?? false, async (liked) => {
    await call(liked ? sharingRoutes.like : sharingRoutes.unlike, input);
    await refresh(sharingRoutes.reactions);
  });
  const [myVote, setVote] = useInstantChoice(`vote ${id}`, data?.myVote ?? null, async (rarity) => {
    await (rarity
      ? call(sharingRoutes.vote, { ...input, body: { rarity } })
      : call(sharingRoutes.unvote, input));
    await refresh(sharingRoutes.reactions);
  });
  const reactions = data && {
    ...data,
    likedByMe,
    myVote,
    likeCount: data.likeCount + Number(likedByMe) - Number(data.likedByMe),
  };
  return { reactions, setLiked, setVote };
}
