import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createNewsRelease, type NewsRelease } from '../../export/newsRelease';
import { useAppSelector } from '../../redux/hooks';
import { selectPeriod, selectPeriodIncident } from '../../redux/incidents/selectors';
import { selectFieldValues } from '../../redux/worksheets/selectors';
import { exportNewsRelease } from '../../redux/share/thunks';
import { commonStyles } from '../../theme/commonStyles';
import { spacing } from '../../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import { AppText, Banner, Button, Card, Divider, Sheet } from '../ui';
import ExportProgressPanel from './ExportProgressPanel';
import { useShareExport } from './useShareExport';

const TITLE = 'News release';

interface Props {
  periodId: string;
  onClose: () => void;
}

/** Shows the release exactly as it will be sent. */
export default function NewsReleaseSheet({ periodId, onClose }: Props): ReactElement | null {
  const incident = useAppSelector(state => selectPeriodIncident(state, periodId));
  const period = useAppSelector(state => selectPeriod(state, periodId));
  const values = useAppSelector(state => selectFieldValues(state, periodId, 'CS-P'));
  const { job, shareExport } = useShareExport(onClose);
  if (!incident || !period) {
    return null;
  }

  const release = createNewsRelease(incident, values);
  if (release.sections.length === 0) {
    return (
      <Sheet
        title={TITLE}
        onClose={onClose}
        footer={<Button label="Back to the worksheet" variant="secondary" onPress={onClose} />}
      >
        <Banner
          tone="accent"
          icon="info"
          title="Nothing to release yet"
          message="Fill in Confirmed facts, Public instructions, Key messages or the Initial statement."
        />
      </Sheet>
    );
  }

  const shareButtons = (
    <View style={styles.buttons}>
      <Button
        label="Share text"
        variant="secondary"
        maxFontScale={MAX_BAR_FONT_SCALE}
        onPress={() => shareExport(exportNewsRelease({ incident, period }, release, 'txt'))}
        style={commonStyles.fill}
      />
      <Button
        label="Share PDF"
        maxFontScale={MAX_BAR_FONT_SCALE}
        onPress={() => shareExport(exportNewsRelease({ incident, period }, release, 'pdf'))}
        style={commonStyles.fill}
      />
    </View>
  );

  return (
    <Sheet
      title={TITLE}
      subtitle="Only what is shown here is sent"
      onClose={onClose}
      footer={job ? <ExportProgressPanel job={job} /> : shareButtons}
    >
      {release.isDraft && (
        <Banner
          tone="warning"
          icon="alert"
          title="Marked as a draft"
          message="Fill in “Approved by” and the “Approved” time under Initial statement to remove the mark."
        />
      )}
      <ReleasePreview release={release} />
    </Sheet>
  );
}

function ReleasePreview({ release }: { release: NewsRelease }): ReactElement {
  const { isDraft, status, headline, dateline, sections } = release;
  return (
    <Card>
      <AppText variant="label" color={isDraft ? 'danger' : 'accent'}>
        {status}
      </AppText>
      <Divider />
      {/* Focusable, so that a hardware keyboard can scroll a sheet that holds only text. */}
      <View tabIndex={0}>
        <AppText role="heading" variant="title">
          {headline}
        </AppText>
        {dateline !== '' && (
          <AppText variant="caption" color="textSecondary">
            {dateline}
          </AppText>
        )}
      </View>
      {sections.map(({ heading, paragraphs }, index) => (
        <View key={index} style={styles.section}>
          {heading !== undefined && (
            <AppText role="heading" variant="subheading">
              {heading}
            </AppText>
          )}
          {paragraphs.map((paragraph, paragraphIndex) => (
            <AppText key={paragraphIndex} variant="paragraph">
              {paragraph}
            </AppText>
          ))}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.md },
  section: { gap: spacing.xs },
});
