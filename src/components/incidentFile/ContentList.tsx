import { Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ContentSummary } from '../../domain/incidentFile/contents';
import { commonStyles } from '../../theme/commonStyles';
import { sizes, spacing } from '../../theme/metrics';
import { formatPeriodNumbers, getChoiceTitle } from '../share/formChoices';
import { AppText, Divider, IconTile } from '../ui';

interface RowProps {
  title: string;
  subtitle: string;
  /** An IconTile. */
  leading: ReactNode;
}

export function ContentRow({ title, subtitle, leading }: RowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      {leading}
      <View style={commonStyles.fill}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {subtitle}
        </AppText>
      </View>
    </View>
  );
}

interface Props {
  contents: readonly ContentSummary[];
  tone: 'accent' | 'success';
}

export default function ContentList({ contents, tone }: Props): ReactElement {
  return (
    <View>
      {contents.map(({ source, periodNumbers, countText }, index) => (
        <Fragment key={source}>
          {index > 0 && <Divider />}
          {source === 'board' ? (
            <ContentRow
              title="Board"
              subtitle={countText}
              leading={<IconTile icon="users" tone={tone} size={sizes.touchTarget} />}
            />
          ) : (
            <ContentRow
              title={getChoiceTitle(source)}
              subtitle={`OP ${formatPeriodNumbers(periodNumbers)} · ${countText}`}
              leading={<IconTile text={source} tone={tone} size={sizes.touchTarget} />}
            />
          )}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
});
