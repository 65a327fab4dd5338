import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { usePendingQuestion } from '@/hooks/use_confirm';
import { raised, space } from '@/theme/theme';
import { createStyles } from '@/theme/use_theme';
import { Button } from '@/components/ui/controls/button';
import { Layer } from './layer';
import { Column, Row } from '@/components/ui/layout/layout';
import { Text } from '@/components/ui/text';

/** Shows what `confirm` asks. */
export function QuestionDialog(): ReactNode {
  const styles = useStyles();
  const question = usePendingQuestion();
  if (!question) return null;
  const { title, message, action, cancel = 'Cancel', danger, answer } = question;
  return (
    <Layer label={title} onClose={() => answer(false)}>
      <View style={styles.scrim}>
        <Column padded style={styles.dialog}>
          <Text role="heading" size="title" weight="bold">
            {title}
          </Text>
          <ScrollView style={styles.message}>
            <Text>{message}</Text>
          </ScrollView>
          <Row wrap gap="md" style={styles.buttons}>
            <Button variant="secondary" label={cancel} onPress={() => answer(false)} />
            <Button variant={danger ? 'danger' : 'primary'} label={action} onPress={() => answer(true)} />
          </Row>
        </Column>
      </View>
    </Layer>
  );
}

const useStyles = createStyles((colors) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.lg,
    backgroundColor: colors.scrim,
  },
  dialog: {
    ...raised(colors.line),
    width: '100%',
    maxWidth: 400,
    maxHeight: '90%',
    backgroundColor: colors.background,
  },
  message: { flexGrow: 0 },
  buttons: { justifyContent: 'flex-end', marginTop: space.xs },
}));
