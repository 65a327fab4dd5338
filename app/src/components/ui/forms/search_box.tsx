import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { TOUCH_TARGET } from '@/theme/theme';
import { useFieldStyles } from './field';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/controls/icon_button';
import { Row } from '@/components/ui/layout/layout';
import { Input } from './text_field';

interface Props {
  /** Also its placeholder. */
  label: string;
  value: string;
  onChange(text: string): void;
  autoFocus?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SearchBox({ label, value, onChange, autoFocus, style }: Props): ReactNode {
  const fieldStyles = useFieldStyles();
  return (
    <Row style={[fieldStyles.box, styles.box, style]}>
      <Icon name="magnify" size={20} color="muted" />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={200}
        style={styles.input}
      />
      {value !== '' && <IconButton icon="close" label="Clear search" onPress={() => onChange('')} />}
    </Row>
  );
}

const styles = StyleSheet.create({ box: { paddingRight: 0 }, input: { flex: 1, minHeight: TOUCH_TARGET } });
