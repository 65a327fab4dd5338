import type { ReactNode } from 'react';
import { BrowseScreen } from '@/components/collections/browsing/browse_screen';
import { ItemBrowser } from '@/components/collections/browsing/item_browser';
import { WithItemBeside } from '@/components/collections/desk/with_item_beside';
import { Button } from '@/components/ui/controls/button';
import { EmptyState } from '@/components/ui/feedback/empty_state';
import { IconButton } from '@/components/ui/controls/icon_button';
import { useBrowse } from '@/hooks/collections/browsing/use_browse';
import { useSelection } from '@/hooks/collections/browsing/use_selection';
import { useNavigate } from '@/hooks/use_navigate';
import type { ScreenProps } from '@/types/screen_params';
import { useLayout } from '@/hooks/collections/browsing/use_layout';

export default function MyItemsScreen({ params }: ScreenProps<'MyItems'>): ReactNode {
  const navigation = useNavigate();
  const browse = useBrowse({}, params);
  const selection = useSelection(browse);
  const layout = useLayout({ rememberAs: 'all' });
  return (
    <WithItemBeside>
      <BrowseScreen
        title="Your items"
        selection={selection}
        actions={
          <IconButton
            icon="image-search-outline"
            label="Do I own this?"
            onPress={() => navigation.navigate('OwnCheck')}
          />
        }
      >
        <ItemBrowser
          browse={browse}
          layout={layout}
          selection={selection}
          empty={
            <EmptyState
              icon="treasure-chest"
              title="Nothing here yet"
              message="Items from all of your collections will be here."
            >
              <Button label="Add an item" onPress={() => navigation.navigate('ItemEditor', {})} />
            </EmptyState>
          }
        />
      </BrowseScreen>
    </WithItemBeside>
  );
}
