import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Card, CheckboxMark, SectionLabel, Touchable } from '../../../components/ui';
import type { Answer, AnswerOption, Question } from '../../../domain/merge/questions';
import { formatRecentTime } from '../../../domain/time/timestamp';
import { commonStyles } from '../../../theme/commonStyles';
import { radius, sizes, spacing } from '../../../theme/metrics';
import { createThemedStyles } from '../../../theme/useTheme';

/** In this order, an answer adds or removes only questions below its own. */
const TOPIC_TITLES: Record<Question['topic'], string> = {
  deletedPeriod: 'Deleted on this device',
  value: 'Changed on both devices',
  sameUnit: 'Added on both devices',
  placement: 'Moved on both devices',
};

function getOptionCaption(option: AnswerOption, senderName: string): string | undefined {
  const { answer, description, recordedAt } = option;
  const author = answer === 'local' ? 'Yours' : senderName;
  return recordedAt ? `${author} · ${formatRecentTime(recordedAt, Date.now())}` : description;
}

interface OptionProps {
  label: string;
  caption: string | undefined;
  isChecked: boolean;
  onPress: () => void;
}

function OptionRow({ label, caption, isChecked, onPress }: OptionProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={[label, caption].filter(Boolean).join(', ')}
      aria-checked={isChecked}
      onPress={onPress}
      style={[styles.option, isChecked && styles.checkedOption]}
    >
      <CheckboxMark isChecked={isChecked} />
      <View style={commonStyles.fill}>
        <AppText variant="bodyStrong" color={isChecked ? 'accent' : 'text'}>
          {label}
        </AppText>
        {caption !== undefined && (
          <AppText variant="caption" color={isChecked ? 'accent' : 'textSecondary'}>
            {caption}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

interface Props {
  questions: readonly Question[];
  senderName: string;
  /** Names the incident beside each heading, for a file that holds several. */
  hint?: string;
  onAnswer: (questionId: string, answer: Answer) => void;
}

export default function QuestionList({
  questions,
  senderName,
  hint,
  onAnswer,
}: Props): ReactElement[] {
  const styles = useStyles();

  function renderQuestion({ id, title, options, answer }: Question): ReactElement {
    return (
      <Card key={id} style={styles.question}>
        <AppText variant="caption" color="textSecondary">
          {title}
        </AppText>
        <View role="radiogroup" aria-label={title} style={styles.question}>
          {options.map(option => (
            <OptionRow
              key={option.answer}
              label={option.label}
              caption={getOptionCaption(option, senderName)}
              isChecked={option.answer === answer}
              onPress={() => onAnswer(id, option.answer)}
            />
          ))}
        </View>
      </Card>
    );
  }

  return Object.entries(TOPIC_TITLES).map(([topic, title]) => {
    const topicQuestions = questions.filter(question => question.topic === topic);
    return (
      <Fragment key={topic}>
        {topicQuestions.length > 0 && <SectionLabel hint={hint}>{title}</SectionLabel>}
        {topicQuestions.map(renderQuestion)}
      </Fragment>
    );
  });
}

const useStyles = createThemedStyles(({ colors }) => ({
  question: { gap: spacing.sm },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.mainButton,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.surface,
  },
  checkedOption: { borderColor: colors.accent, backgroundColor: colors.accentTint },
}));
