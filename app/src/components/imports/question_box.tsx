import type { ImportQuestion } from '@vitrine/domain/collections/imports';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ChipChoice } from '@/components/ui/controls/chip';
import { Column } from '@/components/ui/layout/layout';
import { Text } from '@/components/ui/text';
import { BORDER, space } from '@/theme/theme';
import { useTheme } from '@/theme/use_theme';

interface Props {
  questions: ImportQuestion[];
  answers: Record<string, string>;
  onAnswer(questionId: string, optionId: string): void;
}

export function QuestionBox({ questions, answers, onAnswer }: Props): ReactNode {
  const { colors } = useTheme();
  if (questions.length === 0) return null;
  const color = questions.every(({ id }) => answers[id]) ? 'success' : 'danger';
  return (
    <Column gap="xs" style={[styles.box, { borderColor: colors[color] }]}>
      <Text size="small" weight="bold" color={color}>
        {questions.length === 1 ? 'One question' : `${questions.length} questions`}
      </Text>
      {questions.map(({ id, text, options }) => (
        <ChipChoice
          key={id}
          label={text}
          choices={options.map((option) => ({ value: option.id, label: option.label }))}
          value={answers[id]}
          onChange={(answer) => onAnswer(id, answer)}
        />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ box: { borderWidth: BORDER, padding: space.md } });
