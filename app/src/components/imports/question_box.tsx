import type { ImportQuestion } from '@vitrine/domain/collections/imports';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ChipChoice, type Choice } from '@/components/ui/controls/chip';
import { RadioList } from '@/components/ui/forms/radio_list';
import { Column } from '@/components/ui/layout/layout';
import { Text } from '@/components/ui/text';
import { BORDER, space } from '@/theme/theme';
import { useTheme } from '@/theme/use_theme';
import { TypedAnswer } from './typed_answer';

const LONGEST_CHIP = 24;

interface Props {
  questions: ImportQuestion[];
  answers: Record<string, string>;
  onAnswer(questionId: string, optionId: string): void;
}

function choiceOf({ id, label }: ImportQuestion['options'][number]): Choice<string> {
  const [name = label, hint] = label.length > LONGEST_CHIP ? label.split(' · ') : [];
  return { value: id, label: name, hint };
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
      {questions.map(({ id, text, options, takesText }) => {
        const Choices = options.some(({ label }) => label.length > LONGEST_CHIP) ? RadioList : ChipChoice;
        const typed = options.some((option) => option.id === answers[id]) ? '' : (answers[id] ?? '');
        const answer = (given: string): void => onAnswer(id, given);
        return (
          <Column key={id} gap="xs">
            <Choices label={text} choices={options.map(choiceOf)} value={answers[id]} onChange={answer} />
            {takesText && <TypedAnswer key={typed} answer={typed} onAnswer={answer} />}
          </Column>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({ box: { borderWidth: BORDER, padding: space.md } });
