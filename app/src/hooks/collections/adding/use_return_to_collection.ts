import { useNavigate } from '@/hooks/use_navigate';

/** Leaves the present screen for a collection: back, if that is where it was opened from. */
export function useReturnToCollection(): (id: string) => void {
  const navigation = useNavigate();
  return (id) => {
    const previous = navigation.getState().routes.at(-2);
    const cameFromIt = previous?.name === 'Collection' && (previous.params as { id: string }).id === id;
    if (cameFromIt) navigation.goBack();
    else navigation.replace('Collection', { id });
  };
}
