import type { ReactNode } from 'react';
import { Tappable } from '@/components/ui/controls/tappable';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout/layout';
import { Text } from '@/components/ui/text';
import { BORDER, space, TOUCH_TARGET } from '@/theme/theme';
import { createStyles } from '@/theme/use_theme';
import type { IconName } from '@/types/icon_name';

interface Props {
  icon: IconName;
  /** Its first words, in bold. */
  lead: string;
  rest?: string;
  onPress(): void;
}

/** A framed line of news that leads somewhere. */
export function Notice({ icon, lead, rest, onPress }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Tappable label={null} onPress={onPress}>
      <Row style={styles.notice}>
        <Icon name={icon} size={20} />
        <Text size="small" style={styles.words}>
          <Text size="small" weight="bold">
            {lead}
          </Text>
          {rest && ` ${rest}`}
        </Text>
        <Icon name="chevron-right" size={20} />
      </Row>
    </Tappable>
  );
}

const useStyles = createStyles((colors) => ({
  notice: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: BORDER,
    borderColor: colors.line,
    backgroundColor: colors.field,
  },
  words: { flex: 1 },
}));
