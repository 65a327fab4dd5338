import {
  MODE_LABELS,
  VISIBILITY_LABELS,
  type Collection,
  type Mode,
  type Visibility,
} from '@vitrine/domain/collections/collections';
import type { ReactNode } from 'react';
import type { Choice } from '@/components/ui/controls/chip';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout/layout';
import { RadioList } from '@/components/ui/forms/radio_list';
import { Text } from '@/components/ui/text';
import { VISIBILITY_ICONS } from '@/const/visibility_icons';
import { space } from '@/theme/theme';
import { createStyles } from '@/theme/use_theme';

const MODES: Choice<Mode>[] = [
  {
    value: 'display_only',
    label: MODE_LABELS.display_only,
    icon: 'eye-outline',
    hint: 'No prices, and nothing is listed.',
  },
  {
    value: 'for_sale',
    label: MODE_LABELS.for_sale,
    icon: 'tag-outline',
    hint: 'Public, with prices and listings.',
  },
];

const AUDIENCE_HINTS: Record<Visibility, string> = {
  community: 'Anyone can see it, on your profile and in search.',
  link: 'Kept off your profile and out of search.',
  private: 'Nobody else can open it.',
};
const AUDIENCES = (Object.keys(AUDIENCE_HINTS) as Visibility[]).map((value) => ({
  value,
  label: VISIBILITY_LABELS[value],
  icon: VISIBILITY_ICONS[value],
  hint: AUDIENCE_HINTS[value],
}));

function modeConsequence(saved: Collection, mode: Mode): string | undefined {
  if (mode === saved.mode) return undefined;
  if (mode === 'display_only')
    return 'Asking prices will be hidden, and come back if you switch again. Any active listings have to end first.';
  const publishing = saved.visibility === 'community' ? '' : 'The collection will become Public. ';
  return `${publishing}Visitors will see any asking prices. Nothing is listed until you list it, and what you paid stays private.`;
}

function audienceConsequence(saved: Collection, visibility: Visibility): string | undefined {
  if (visibility === saved.visibility || saved.visibility === 'private' || visibility === 'community')
    return undefined;
  return visibility === 'link'
    ? 'It gets a new link. Followers, and links that you shared before, will no longer get in.'
    : 'Followers, and links that you shared before, will no longer get in.';
}

function Consequence({ text }: { text: string | undefined }): ReactNode {
  const styles = useStyles();
  if (!text) return null;
  return (
    <Row role="status" style={styles.note}>
      <Icon name="information-outline" size={20} />
      <Text size="small" style={styles.text}>
        {text}
      </Text>
    </Row>
  );
}

interface Props {
  /** As it is now, when it is being edited. */
  saved?: Collection;
  mode: Mode;
  visibility: Visibility;
  onMode(mode: Mode): void;
  onVisibility(visibility: Visibility): void;
}

/** The mode and the audience, each with what changing it will do. */
export function ModeFields({ saved, mode, visibility, onMode, onVisibility }: Props): ReactNode {
  return (
    <>
      <Column gap="sm">
        <RadioList label="Mode" choices={MODES} value={mode} onChange={onMode} />
        <Consequence text={saved && modeConsequence(saved, mode)} />
      </Column>
      {mode === 'display_only' && (
        <Column gap="sm">
          <RadioList label="Who can see it" choices={AUDIENCES} value={visibility} onChange={onVisibility} />
          <Consequence text={saved && audienceConsequence(saved, visibility)} />
        </Column>
      )}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  note: { alignItems: 'flex-start', padding: space.md, backgroundColor: colors.field },
  text: { flex: 1 },
}));
