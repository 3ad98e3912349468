import { useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import ExportProgressPanel from '../../../components/share/ExportProgressPanel';
import { Banner, BottomBar, Button } from '../../../components/ui';
import { MAX_TABLE_ROW_COUNT } from '../../../domain/fields/tableRows';
import type { Answer } from '../../../domain/merge/questions';
import { formatCount } from '../../../domain/text/counts';
import { useAppSelector } from '../../../redux/hooks';
import {
  planDepartment,
  planSeparateCopy,
  type IncidentPlan,
  type OpenedFile,
} from '../../../redux/incidentFile/importThunks';
import { commonStyles } from '../../../theme/commonStyles';
import { spacing } from '../../../theme/metrics';
import { getImportTexts, isKnownIncident } from '../planText';
import { useImport } from '../useOpenedFile';
import FileSummary from './FileSummary';
import QuestionList from './QuestionList';

interface Props {
  file: OpenedFile;
  onAnswer: (plan: IncidentPlan, questionId: string, answer: Answer) => void;
  onImported: (file: OpenedFile) => void;
  onClose: () => void;
}

export default function FileReview({ file, onAnswer, onImported, onClose }: Props): ReactElement {
  const { plans } = file;
  // The summary ignores answers, so that answering moves nothing above the question.
  const [initialFile] = useState(file);
  const scrollRef = useRef<ScrollView>(null);
  const questionsOffsetRef = useRef(0);
  const { job, hasFailed, startImport } = useImport(onImported);
  const changesDepartment = useAppSelector(state => planDepartment(state, file) !== null);
  const hasChanges = changesDepartment || plans.some(plan => plan.changes);
  const questionCount = plans.flatMap(plan => plan.questions).length;
  const exceedsRowLimit = plans.some(plan => plan.exceedsRowLimit);
  const knownPlan = plans.length === 1 ? plans.find(isKnownIncident) : undefined;

  return (
    <>
      <ScrollView
        ref={scrollRef}
        tabIndex={0}
        contentContainerStyle={[commonStyles.column, styles.content]}
      >
        <FileSummary file={initialFile} />
        {!hasChanges && questionCount === 0 && (
          <Banner
            tone="success"
            icon="check"
            title="Nothing new"
            message="This device already has everything in this file."
          />
        )}
        <View
          style={styles.questions}
          onLayout={event => (questionsOffsetRef.current = event.nativeEvent.layout.y)}
        >
          {plans
            .filter(plan => plan.questions.length > 0)
            .map(plan => (
              <QuestionList
                key={plan.remote.incident.id}
                questions={plan.questions}
                senderName={file.sentBy ?? 'In the file'}
                hint={plans.length > 1 ? plan.remote.incident.name : undefined}
                onAnswer={(questionId, answer) => onAnswer(plan, questionId, answer)}
              />
            ))}
        </View>
      </ScrollView>
      <BottomBar>
        {questionCount > 0 && !job && (
          <Banner
            tone="warning"
            icon="info"
            title={`Check ${formatCount(questionCount, 'difference')} first`}
            onPress={() => scrollRef.current?.scrollTo({ y: questionsOffsetRef.current })}
          />
        )}
        {exceedsRowLimit && (
          <Banner
            tone="warning"
            icon="alert"
            title="Too many rows to merge"
            message={`A table holds at most ${MAX_TABLE_ROW_COUNT} rows.`}
          />
        )}
        {hasFailed && (
          <Banner
            tone="danger"
            icon="alert"
            title="Could not save — nothing was changed"
            message="Free up space and try again."
          />
        )}
        {job ? (
          <ExportProgressPanel label="Import progress" job={job} />
        ) : (
          <View style={styles.buttons}>
            {knownPlan && (
              <Button
                label="Keep separate"
                variant="secondary"
                onPress={() => startImport({ ...file, plans: [planSeparateCopy(knownPlan)] })}
                style={styles.button}
              />
            )}
            <Button
              label={hasChanges ? getImportTexts(plans).label : 'Done'}
              isDisabled={exceedsRowLimit}
              onPress={hasChanges ? () => startImport(file) : onClose}
              style={styles.button}
            />
          </View>
        )}
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  questions: { gap: spacing.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, maxWidth: '100%' },
});
